import type { PictureId } from '@/phone';

/** Something that the owner can do from a card. */
export interface Control {
  /** Its meaning, such as `answer` or `open`. Unique within its activity. */
  id: string;
  label: string;
  run(): Promise<void>;
  /** What the island does once it has worked. By default the card stays. */
  afterwards?: 'collapse' | 'dismiss';
  /** What the card says if it fails. */
  failure?: string;
}

/** All that an activity says. Views and the spoken summary draw on the same words. */
export interface Wording {
  /** The card's top row, left of the camera. */
  source: string;
  /** The card's top row, right of the camera. */
  status?: string;
  title: string;
  detail?: string;
  /** The short value in the compact island. */
  value?: string;
  /** Whatever else its card lists. */
  more?: string[];
}

/** The line that the compact island grows when a notification arrives. */
export interface PreviewLine {
  sender: string;
  text: string;
}

export interface Activity<Payload = unknown> {
  /** An update keeps the id, and with it the activity's place. */
  id: string;
  /** Names the views that draw it. */
  kind: string;
  priority: number;
  payload: Payload;
  controls: Control[];
  wording(now: number): Wording;
  /** When time alone next changes what it shows, if it ever does. */
  nextTickAt?(now: number, expanded: boolean): number | null;
  /** From 0 to 1, for rings and for borders that fill. */
  progress?(now: number): number | null;
  /** Colours the backdrop, the waveform and borders that follow the content. */
  art?: PictureId;
  /** The app whose rule covers it. */
  ruledBy?: string;
  /** A new edition under the same id is announced as if it had just arrived. */
  edition?: string | number;
  /** Comes first among equals and does not collapse by itself. */
  ringing?: boolean;
  /** Expands by itself on reaching the front. */
  demandsAttention?: boolean;
  /** Short-lived: it leaves after this long, not counting time with a card expanded. */
  displayMs?: number;
  /** Its display time does not run while the island is hidden. */
  waitsToBeSeen?: boolean;
  /** It leaves at this moment, whatever else happens. */
  expiresAt?: number;
  /** Lets the island go idle although it is there. */
  letsIslandRest?: boolean;
  /** Never takes the bubble. */
  ambient?: boolean;
  /** Nothing is going on in it, so it does not keep motion looping. */
  still?: boolean;
  /** Not in the queue: it opens from the bare notch and is the last of the cards. */
  onRequest?: boolean;
  previewLine?: PreviewLine;
  redDot?: boolean;
  /** Called whenever it can be seen, in front or in the bubble. */
  onSeen?(expanded: boolean): void;
  /** Called once its time is up or a control has dismissed it. */
  onDismissed?(): void;
}

export function findControl(activity: Activity, id: string): Control | undefined {
  return activity.controls.find((control) => control.id === id);
}

import type { PictureId } from './pictures';
import type { Unsubscribe } from './source';

export type NotificationFlag =
  | 'ongoing'
  | 'insistent'
  | 'onlyAlertOnce'
  | 'autoCancel'
  | 'noClear'
  | 'foregroundService'
  | 'localOnly'
  | 'groupSummary'
  | 'promotedOngoing';

export type LockScreenVisibility = 'public' | 'private' | 'secret';

export type ActionSemantic =
  | 'reply'
  | 'markAsRead'
  | 'markAsUnread'
  | 'delete'
  | 'archive'
  | 'mute'
  | 'unmute'
  | 'thumbsUp'
  | 'thumbsDown'
  | 'call';

export interface RawAction {
  title?: string;
  /** The resource name of the action's icon, which is the same in every language. */
  iconName?: string;
  semantic?: ActionSemantic;
  freeFormInput?: boolean;
}

export interface RawMessage {
  /** Absent for the owner's own message; empty when Android has redacted it. */
  sender?: string;
  senderPicture?: PictureId;
  text?: string;
  at?: number;
}

/** A ticking time. `at` is the moment at which it reads zero. */
export interface RawChronometer {
  at: number;
  countDown?: boolean;
  running?: boolean;
}

/** The visible parts of a notification that draws its own layout. Ids are resource names. */
export interface RawCustomView {
  texts?: { id?: string; text: string }[];
  buttons?: { id: string; label?: string }[];
  chronometer?: RawChronometer;
}

/** One value of a MetricStyle notification. */
export interface RawMetric {
  label?: string;
  critical?: boolean;
  countDown?: boolean;
  /** When a running time reads zero. */
  zeroAt?: number;
  /** What a paused time reads. */
  pausedMs?: number;
}

/** A notification as Android reports it. Null, false and empty fields may be left out. */
export interface RawNotification {
  key: string;
  packageName: string;
  appLabel?: string;
  postedAt: number;
  when?: number;
  category?: string;
  channelId?: string;
  importance?: number;
  flags?: NotificationFlag[];
  visibility?: LockScreenVisibility;
  /** The channel's own lock-screen setting. */
  visibilityOverride?: LockScreenVisibility;
  blockedByDnd?: boolean;
  /** The app is paused, for example by a focus mode. */
  suspended?: boolean;
  group?: string;
  groupAlert?: 'summary' | 'children';
  /** The style's simple class name, such as `MessagingStyle`. */
  template?: string;
  title?: string;
  text?: string;
  subText?: string;
  bigText?: string;
  shortCriticalText?: string;
  conversationTitle?: string;
  messages?: RawMessage[];
  callType?: 'incoming' | 'ongoing' | 'screening';
  callerNumber?: string;
  callerPicture?: PictureId;
  /** Present when the header ticks; it reads zero at `when`. */
  chronometer?: { countDown?: boolean };
  progress?: { value: number; max: number; indeterminate?: boolean };
  metrics?: RawMetric[];
  actions?: RawAction[];
  customView?: RawCustomView;
  largeIcon?: PictureId;
  hasContentIntent?: boolean;
  hasFullScreenIntent?: boolean;
  hasMediaSession?: boolean;
}

export type NotificationEvent =
  | { type: 'posted'; notification: RawNotification }
  /** Only its ranking changed: importance, Do Not Disturb, suspension or lock-screen override. */
  | { type: 'ranked'; notification: RawNotification }
  | { type: 'removed'; key: string }
  /** All that is posted right now. Sent on connecting and on request; empty on disconnecting. */
  | { type: 'snapshot'; notifications: RawNotification[] };

/** An index into `actions`, or the id of a custom view's button. */
export type ActionRef = number | string;

export type CallVerb = 'answer' | 'decline' | 'hangUp';

export interface Notifications {
  subscribe(listener: (event: NotificationEvent) => void): Unsubscribe;
  /** Asks for a `snapshot` event, which keeps its place among the other events. */
  requestSnapshot(): void;
  /** The accessibility service saw this app post an ongoing notification; it says no more. */
  onOngoingSignal(listener: (packageName: string) => void): Unsubscribe;
  fireAction(key: string, action: ActionRef): Promise<void>;
  /** Fires one of a CallStyle notification's own intents. */
  fireCallIntent(key: string, verb: CallVerb): Promise<void>;
  /** Also works for a while after the notification is removed, so that a draft can be sent. */
  reply(key: string, actionIndex: number, text: string): Promise<void>;
  /** Does what a tap in the shade does: unlocks, fires the content intent and obeys auto-cancel. */
  open(key: string): Promise<void>;
  /** Asks Android to bind a listener that is granted but not connected. */
  reconnect(): Promise<void>;
}

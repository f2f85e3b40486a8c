import { EVIDENCE, labelEvidence, likeliest, nameEvidence } from '../buttons';
import type { Button, Shape } from '../shape';
import { says, saysIn, saysOnly, without, type Meaning } from '../words';

const ANSWER_NAME = /\b(answer|accept|pick ?up)\b/;
const HANDSET_DOWN_NAME = /\b(hang ?up|(call|phone) (end|down|cancel)|end ?call)\b/;
const DECLINE_NAME = /\b(decline|reject|refuse)\b/;
const HANDSET_NAME =
  /(?<!add |hold )\b(call|phone)( (vd|theme|white|black|green|dp|fill|filled))*$/;
const CAMERA_NAME = /\bvideo(cam)?\b(?! off)/;
const SIDE_CONTROL_NAME = /\b(message|sms|chat|reply|mic|microphone|mute|speaker|volume)\b/;

export interface CallButtons {
  answer: Button | null;
  /** Declines a ringing call and hangs up an active one; apps use either word for both. */
  end: Button | null;
}

/** "End" and "End the call" say one thing; "Stop sharing" and "Do not answer" say another. */
function commands(label: string, ...verbs: Meaning[]): boolean {
  const about: Meaning[] = ['call', 'callMedium', 'filler'];
  return (
    saysOnly(without(label, ...about), ...verbs) ||
    (says(label, ...verbs) && saysOnly(label, ...verbs, ...about))
  );
}

function endLabelEvidence(button: Button): number {
  const { label } = button;
  if (!commands(label, 'hangUp', 'leave', 'dismiss')) return labelEvidence(button, 'decline');
  return says(label, 'hangUp', 'decline', 'call') ? EVIDENCE.wholeLabel : EVIDENCE.partOfLabel;
}

function labelLeaning(button: Button, locale: string): number {
  const { label } = button;
  const ends = endLabelEvidence(button);
  if (!commands(label, 'answer')) return -ends;
  if (ends === 0) return labelEvidence(button, 'answer') || EVIDENCE.partOfLabel;
  // The Arabic for "answer" is the Persian for "decline".
  if (saysIn(locale, label, 'decline')) return -EVIDENCE.partOfLabel;
  return saysIn(locale, label, 'answer') ? EVIDENCE.partOfLabel : 0;
}

/** Above zero for a button that answers, below for one that ends the call. */
function leaning(button: Button, locale: string): number {
  const answers = nameEvidence(button, ANSWER_NAME);
  const ends = nameEvidence(button, HANDSET_DOWN_NAME) || nameEvidence(button, DECLINE_NAME);
  if (!answers && !ends && SIDE_CONTROL_NAME.test(button.name)) return 0;
  return answers - ends + labelLeaning(button, locale);
}

export function callButtons(shape: Shape, locale: string): CallButtons {
  const end = likeliest(shape, (button) => -leaning(button, locale));
  // A plain handset also stands for "call back", so it answers only beside a way to refuse.
  const underWay = shape.ticker !== null || shape.lines.some((line) => says(line, 'callStatus'));
  const isPair = shape.ongoing && shape.buttons.length === 2 && !underWay;
  const refusable = end !== null && says(end.label, 'decline');
  const rings = refusable || (end !== null && (shape.urgent || isPair));
  const byVoice = ({ name }: Button): boolean => HANDSET_NAME.test(name);
  const byVideo = ({ name, label }: Button): boolean =>
    CAMERA_NAME.test(name) || (refusable && shape.urgent && saysOnly(label, 'callMedium'));
  const answering = (hints: (button: Button) => boolean): Button | null =>
    likeliest(shape, (button) => {
      const weight = leaning(button, locale);
      const hinted = (rings || weight > 0) && button !== end && hints(button);
      return weight + (hinted ? EVIDENCE.hint : 0);
    });
  return { answer: answering(byVoice) ?? answering(byVideo), end };
}

/** Whether the button could belong to nothing but a call, unlike "Disconnect" or "Cancel". */
export function endsOnlyCalls({ name, label }: Button): boolean {
  return HANDSET_DOWN_NAME.test(name) || saysOnly(label, 'hangUp');
}

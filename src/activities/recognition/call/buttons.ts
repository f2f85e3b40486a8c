import { EVIDENCE, labelEvidence, likeliest, nameEvidence } from '../buttons';
import type { Button, Shape } from '../shape';
import { says, saysOnly } from '../words';

const ANSWER_NAME = /\b(answer|accept|pick ?up)\b/;
const HANDSET_DOWN_NAME = /\b(hang ?up|(call|phone) (end|down|cancel)|end ?call)\b/;
const DECLINE_NAME = /\b(decline|reject|refuse)\b/;
const HANDSET_NAME = /\b(call|phone)\b(?! (in|back|missed|made|paused|mute|hold|speaker))/;
const SIDE_CONTROL_NAME = /\b(message|sms|chat|reply|mic|microphone|mute|speaker|volume)\b/;

export interface CallButtons {
  answer: Button | null;
  /** Declines a ringing call and hangs up an active one; apps use either word for both. */
  end: Button | null;
}

function endLabelEvidence(button: Button): number {
  const { label } = button;
  // "Stop" ends the call and so does "End call", but "Stop sharing" does not.
  const stops =
    says(label, 'hangUp', 'dismiss') && saysOnly(label, 'hangUp', 'dismiss', 'call', 'filler');
  if (!stops) return labelEvidence(button, 'decline');
  return says(label, 'hangUp', 'decline', 'call') ? EVIDENCE.wholeLabel : EVIDENCE.partOfLabel;
}

/** Above zero for a button that answers, below for one that ends the call. */
function leaning(button: Button): number {
  const answers = nameEvidence(button, ANSWER_NAME);
  const ends = nameEvidence(button, HANDSET_DOWN_NAME) || nameEvidence(button, DECLINE_NAME);
  if (!answers && !ends && SIDE_CONTROL_NAME.test(button.name)) return 0;
  return answers + labelEvidence(button, 'answer') - ends - endLabelEvidence(button);
}

export function callButtons(shape: Shape): CallButtons {
  const end = likeliest(shape, (button) => -leaning(button));
  // A plain handset also stands for "call back", so it answers only a call that is known to ring.
  const rings = end !== null && (shape.urgent || says(end.label, 'decline'));
  const answer = likeliest(shape, (button) => {
    const weight = leaning(button);
    const hinted = (rings || weight > 0) && button !== end && HANDSET_NAME.test(button.name);
    return weight + (hinted ? EVIDENCE.hint : 0);
  });
  return { answer, end };
}

/** Whether the button could belong to nothing but a call, as "Disconnect" or "Cancel" could. */
export function endsOnlyCalls({ name, label }: Button): boolean {
  return HANDSET_DOWN_NAME.test(name) || says(label, 'call');
}

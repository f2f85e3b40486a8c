import { EVIDENCE, labelEvidence, likeliest, nameEvidence } from '../buttons';
import type { Button, Shape } from '../shape';
import { says, saysOnly } from '../words';

const SNOOZE_NAME = /\bsnooze\b/;
const DISMISS_NAME = /\b(dismiss|stop|alarm off|close|cross|cancel)\b/;
const ADD_NAME = /\b(add|plus|more time)\b/;
const PAUSE_NAME = /\bpause\b/;
const RESUME_NAME = /\b(play|resume|start)\b/;
const PLUS_A_NUMBER = /[+＋] ?\p{Nd}|\p{Nd} ?\+/u;

export interface ClockButtons {
  snooze: Button | null;
  addTime: Button | null;
  dismiss: Button | null;
  pause: Button | null;
  resume: Button | null;
}

function namesTime({ label }: Button): boolean {
  return PLUS_A_NUMBER.test(label) || says(label, 'minutes');
}

/** Above zero for a button that snoozes, below for one that dismisses. */
function leaning(button: Button): number {
  const snoozes = labelEvidence(button, 'snooze') + nameEvidence(button, SNOOZE_NAME);
  const stops = labelEvidence(button, 'dismiss');
  // In several languages "pause" is "stop" and one more word.
  if (labelEvidence(button, 'pause') > stops) return snoozes;
  const drawnAsStop = namesTime(button) ? 0 : nameEvidence(button, DISMISS_NAME);
  return snoozes - stops - drawnAsStop;
}

function addTimeEvidence(button: Button): number {
  if (leaning(button) !== 0) return 0;
  return (namesTime(button) ? EVIDENCE.wholeLabel : 0) + nameEvidence(button, ADD_NAME);
}

/** One more word makes "Restart" of "start", and in many languages "Start break" of "pause". */
function toggle(shape: Shape, meaning: 'pause' | 'resume', name: RegExp): Button | null {
  return likeliest(shape, (button) => {
    const { label } = button;
    const worded = says(label, meaning) && saysOnly(label, meaning, 'timer', 'recording', 'filler');
    return (worded ? EVIDENCE.wholeLabel : 0) + nameEvidence(button, name);
  });
}

export function clockButtons(shape: Shape): ClockButtons {
  return {
    snooze: likeliest(shape, leaning),
    addTime: likeliest(shape, addTimeEvidence),
    dismiss: likeliest(shape, (button) => -leaning(button)),
    pause: toggle(shape, 'pause', PAUSE_NAME),
    resume: toggle(shape, 'resume', RESUME_NAME),
  };
}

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

/** Above zero for a button that snoozes, below for one that dismisses. */
function leaning(button: Button): number {
  const snoozes = labelEvidence(button, 'snooze') + nameEvidence(button, SNOOZE_NAME);
  const stops = labelEvidence(button, 'dismiss');
  // In several languages "pause" is "stop" and one more word.
  if (labelEvidence(button, 'pause') > stops) return snoozes;
  return snoozes - stops - nameEvidence(button, DISMISS_NAME);
}

function addTimeEvidence(button: Button): number {
  if (leaning(button) !== 0) return 0;
  const worded = PLUS_A_NUMBER.test(button.label) || says(button.label, 'duration');
  return (worded ? EVIDENCE.wholeLabel : 0) + nameEvidence(button, ADD_NAME);
}

function resumeEvidence(button: Button): number {
  // "Restart" is often "start" and one more word.
  const worded = says(button.label, 'resume') && saysOnly(button.label, 'resume', 'timer');
  return (worded ? EVIDENCE.wholeLabel : 0) + nameEvidence(button, RESUME_NAME);
}

export function clockButtons(shape: Shape): ClockButtons {
  return {
    snooze: likeliest(shape, leaning),
    addTime: likeliest(shape, addTimeEvidence),
    dismiss: likeliest(shape, (button) => -leaning(button)),
    pause: likeliest(
      shape,
      (each) => labelEvidence(each, 'pause') + nameEvidence(each, PAUSE_NAME),
    ),
    resume: likeliest(shape, resumeEvidence),
  };
}

import { othersOf } from './buttons';
import { clockButtons } from './clock/buttons';
import { isPaused, startOf } from './clock/face';
import { nameOf } from './fields';
import type { RecordingReading } from './reading';
import type { Button, Shape } from './shape';
import { says, saysOnly } from './words';

/** Phone makers' recorders, which keep a notification only while they work. */
const BUILT_IN_RECORDERS = [
  'com.samsung.android.app.smartcapture',
  'com.miui.screenrecorder',
  'com.huawei.screenrecorder',
  'com.oplus.screenrecorder',
  'com.coloros.screenrecorder',
];
const SYSTEM_UI = 'com.android.systemui';

const SCREEN_RECORDER_NAME = /screen ?(rec|cam)/;
const SCREEN_NAME = /\bscr(een|cast)/;
const RECORDER_NAME = /record|captur/;
const OTHER_USE_OF_SCREEN = /\b(screen ?shots?|cast|casting|mirror\w*|shar(e|ing)|stream\w*)\b/;

function isOfScreen({ channel, packageName, lines }: Shape): boolean {
  const names = `${nameOf(packageName)} ${channel}`;
  const ofScreen = lines.filter((line) => says(line, 'screen'));
  if (ofScreen.length > 0) {
    return RECORDER_NAME.test(names) || ofScreen.some((line) => says(line, 'recording'));
  }
  const recordsScreen = SCREEN_NAME.test(names) && lines.some((line) => says(line, 'recording'));
  return (
    (recordsScreen || SCREEN_RECORDER_NAME.test(names)) &&
    !lines.some((line) => says(line, 'sound'))
  );
}

function startsRecording({ name, label }: Button): boolean {
  if (name.includes('stop') || says(label, 'dismiss')) return false;
  return /\b(record|start rec\w*)$/.test(name) || saysOnly(label, 'recording');
}

/** Matches "Tap to stop recording", but not an idle recorder's "Tap to close". */
function isStopRecordingHint(line: string): boolean {
  return says(line, 'tap') && says(line, 'dismiss', 'pause') && says(line, 'recording');
}

export function readRecording(shape: Shape): RecordingReading | null {
  const { packageName, channel, ongoing, bar, endlessBar, ticker } = shape;
  // A recorder that shows a bar is saving or sending a file.
  if (!ongoing || bar || endlessBar || OTHER_USE_OF_SCREEN.test(channel)) return null;
  const builtIn =
    BUILT_IN_RECORDERS.includes(packageName) ||
    // The system's keeps its notification, less the button, while it saves the file.
    (packageName === SYSTEM_UI && SCREEN_RECORDER_NAME.test(channel) && shape.buttons.length > 0);
  if (!builtIn && !isOfScreen(shape)) return null;

  // Other recorders also keep a notification while they wait to be started.
  const buttons = clockButtons(shape);
  const isIdle = !ticker && !buttons.pause && shape.buttons.some(startsRecording);
  const stoppable = buttons.dismiss || buttons.pause || shape.lines.some(isStopRecordingHint);
  if (isIdle || !(builtIn || ticker || stoppable)) return null;
  return {
    kind: 'recording',
    paused: isPaused(shape, buttons),
    startedAt: startOf(shape),
    others: othersOf(shape),
  };
}

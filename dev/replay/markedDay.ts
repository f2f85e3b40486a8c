import {
  activeCall,
  directions,
  download,
  message,
  plugged,
  ringingAlarm,
  ringingCall,
  runningTimer,
  screenRecording,
} from './samples';
import type { Step } from './steps';

/** Stands in every private field, so that a search for it finds any leak. */
export const MARKER = 'zqprivate';
export const MARKED_NUMBER = '+12025550177';

const marked = (field: string): string => `${MARKER}-${field}`;
const words = { title: marked('title'), text: marked('text'), subText: marked('sub') };
const caller = { ...words, callerNumber: MARKED_NUMBER };

/** Gives every module something private to show. */
export const MARKED_DAY: Step[] = [
  { modules: { weather: true }, settings: { showProgress: true } },
  { device: { foreground: `org.${MARKER}.diary` } },
  { device: { contacts: { [MARKED_NUMBER]: { name: marked('contact'), picture: null } } } },
  { media: { sessionPackage: 'player', playing: true, title: marked('track'), artist: MARKER } },
  plugged(60),
  directions(words),
  runningTimer(words),
  screenRecording({ text: words.text }),
  download(words),
  activeCall({ ...caller, key: 'first' }),
  ringingAlarm(words),
  ringingCall(caller),
  { bluetooth: { address: marked('address'), name: marked('earbuds'), connected: true } },
  message(words.text, { ...words, packageName: `org.${MARKER}.chat`, appLabel: marked('app') }),
];

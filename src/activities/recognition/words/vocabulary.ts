/**
 * One language's words for each meaning, separated by commas. Case, accents and punctuation do not
 * count. An entry matches whole words, except where `*` stands for the rest of a word and in
 * scripts written without spaces. One that begins with `=` matches only a whole label.
 */
export interface Vocabulary {
  snooze: string;
  /** Buttons that stop, close or cancel whatever they are on. */
  dismiss: string;
  pause: string;
  resume: string;
  paused: string;
  timesUp: string;
  timer: string;
  stopwatch: string;
  alarm: string;
  /** Said of an alarm that is upcoming, snoozed or missed. */
  notDue: string;
  /** Marks a time as a time of day. */
  until: string;
  hours: string;
  minutes: string;
  seconds: string;
  answer: string;
  decline: string;
  /** Said of calls and nothing else. */
  hangUp: string;
  /** Ends a call, but also a connection or a visit. */
  leave: string;
  call: string;
  incoming: string;
  /** Said of a call that is being made, held or spoken on. */
  callStatus: string;
  callMedium: string;
  callOver: string;
  /** Articles and particles, as in "End the call". */
  filler: string;
  /** Marks a hint such as "Tap to return". */
  tap: string;
  screen: string;
  recording: string;
  sound: string;
  /** Units of distance, spelt exactly and in full. */
  units: string;
  /** What stands beside the distance to a turn, as in "In 300 m". Spelt exactly and in full. */
  leadIn: string;
  /** Titles that say only that the app is navigating. */
  navigation: string;
  /** Words found only in directions, unlike "left" in "3 km left". */
  manoeuvre: string;
}

export type Meaning = keyof Vocabulary;

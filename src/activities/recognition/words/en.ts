import type { Vocabulary } from './vocabulary';

export const en: Vocabulary = {
  snooze: 'snooze, remind me later, =later, remind me, remind later',
  dismiss:
    "dismiss, stop, turn off, switch off, cancel, close, =off, =finish, =done, =ok, =exit, i'm up, end, ignore",
  pause: 'pause',
  resume: 'resume, start, continue, play, unpause',
  paused: 'paused',
  timesUp:
    "time's up, time is up, times up, expired, finished, completed, complete, ended, is over, time expired",
  timer: 'timer, timers, countdown',
  stopwatch: 'stopwatch, stop watch',
  alarm: 'alarm, alarms',
  notDue: 'upcoming, next, missed, snoozed, snoozing, scheduled, set for',
  until: 'until, ends at, at, am, pm',
  hours: 'h, hr, hrs, hour*',
  minutes: 'min, mins, minute*',
  seconds: 's, sec, secs, second, seconds',
  answer: 'answer, accept, pick up, join',
  decline: 'decline, reject, refuse, deny',
  hangUp: 'hang up, hangup, end call',
  leave: 'leave, disconnect',
  call: 'call, calling, voice chat, video chat, live stream, meeting, huddle, conference, voice connected',
  incoming: 'incoming, is calling',
  callStatus:
    'ongoing, outgoing, active, current, in progress, on hold, dialing, dialling, ringing, connecting, reconnecting, in use, connected',
  callMedium: 'voice, video, audio, group',
  callOver: 'missed, ended',
  filler: 'the, a, in, on, with, as, only, to',
  screen: 'screen, screencast',
  recording: 'record*',
  sound: 'audio, sound, voice, microphone',
  units:
    'm, km, ft, mi, yd, yds, nmi, meter, meters, metre, metres, kilometer, kilometers, kilometre, kilometres, foot, feet, mile, miles, yard, yards',
  leadIn: 'in, after',
  navigation: 'navigation, navigating',
  manoeuvre:
    'turn left, turn right, keep left, keep right, slight left, slight right, straight, u turn, roundabout',
  tap: 'tap, touch, return to',
};

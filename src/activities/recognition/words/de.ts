import type { Vocabulary } from './vocabulary';

export const de: Vocabulary = {
  snooze: 'schlummer*, später, erneut erinnern',
  dismiss:
    'ausschalten, abstellen, verwerfen, beenden, schließen, stopp, stoppen, anhalten, abbrechen, deaktivieren, =aus',
  pause: 'pause, pausieren, anhalten',
  resume: 'fortsetzen, weiter, starten, fortfahren',
  paused: 'pausiert, angehalten',
  timesUp: 'abgelaufen, abgeschlossen, beendet, zeit ist um',
  timer: 'timer, kurzzeitwecker, kurzzeitmesser',
  stopwatch: 'stoppuhr',
  alarm: 'wecker, weckruf',
  notDue: 'anstehend*, bevorstehend*, nächste*, entgangen*, verpasst*, schlummern bis',
  until: 'bis, uhr',
  duration: 'minuten, std, stunde*, sek',
  answer: 'annehmen, akzeptieren, antworten, abheben, beitreten, beantworten',
  decline: 'ablehnen, abweisen',
  hangUp: 'auflegen, =verlassen',
  call: '*anruf, *gespräch, telefonat, sprachchat, ruft an',
  incoming: 'eingehend*, ruft an',
  callStatus:
    'laufend*, aktuell*, aktiv*, ausgehend*, gehalten*, rufaufbau, läuft, verbind*, wählt, klingel*',
  callMedium: 'video, gruppen',
  callOver: 'verpasst*, entgangen*, beendet',
  filler: 'den, der, ein',
  screen: 'bildschirm*',
  recording: '*aufnahme, *aufzeichnung, aufgenommen, aufgezeichnet',
  sound: 'ton, tonaufnahme, audioaufnahme, sprachaufnahme',
  units: 'meile, meilen, fuß, sm',
  leadIn: 'in, nach',
  navigation: 'navigation',
};

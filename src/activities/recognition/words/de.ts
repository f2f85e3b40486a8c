import type { Vocabulary } from './vocabulary';

export const de: Vocabulary = {
  snooze: 'schlummer*, später, erneut erinnern, =erinnern',
  dismiss:
    'ausschalten, abstellen, verwerfen, beenden, schließen, stopp, stoppen, anhalten, abbrechen, deaktivieren, =aus, ignorieren',
  pause: 'pause, pausieren, anhalten',
  resume: 'fortsetzen, weiter, starten, fortfahren, wieder aufnehmen',
  paused: 'pausiert, angehalten',
  timesUp: 'abgelaufen, abgeschlossen, beendet, zeit ist um, zeit ist abgelaufen, zeit abgelaufen',
  timer: 'timer, kurzzeitwecker, kurzzeitmesser',
  stopwatch: 'stoppuhr',
  alarm: 'wecker, weckruf',
  notDue: 'anstehend*, bevorstehend*, nächste*, entgangen*, verpasst*, schlummern bis',
  until: 'bis, uhr',
  hours: 'std, stunde*',
  minutes: 'minuten',
  seconds: 'sek, sekunde*',
  answer:
    'annehmen, akzeptieren, antworten, abheben, beitreten, beantworten, antwort, entgegennehmen',
  decline: 'ablehnen, abweisen',
  hangUp: 'auflegen, anruf beenden',
  leave: 'verlassen, trennen, verbindung trennen',
  call: '*anruf, *gespräch, telefonat, sprachchat, ruft an, besprechung, *konferenz',
  incoming: 'eingehend*, ruft an',
  callStatus:
    'laufend*, aktuell*, aktiv*, ausgehend*, gehalten*, rufaufbau, läuft, verbind*, wählt, klingel*, verbunden',
  callMedium: 'video, gruppen',
  callOver: 'verpasst*, entgangen*, beendet',
  filler: 'den, der, ein, mit',
  screen: 'bildschirm*',
  recording: '*aufnahme, *aufzeichnung, aufgenommen, aufgezeichnet',
  sound: 'ton, tonaufnahme, audioaufnahme, sprachaufnahme',
  units: 'meile, meilen, fuß, sm',
  leadIn: 'in, nach',
  navigation: 'navigation',
  manoeuvre: 'abbiegen, links halten, rechts halten, geradeaus, wenden, kreisverkehr',
  tap: 'tippen, tippe, antippen, zurück zum',
};

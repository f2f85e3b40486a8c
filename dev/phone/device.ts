import type { MediaSession, Phone } from '@/phone';

import type { Core } from './core';
import { screenOf } from './screen';
import { accessibilityConnected, appOpen, listenerConnected, type PhoneState } from './state';

type Facts = 'screen' | 'system' | 'foregroundApp' | 'appOpen' | 'online' | 'battery' | 'bluetooth';

export function simulateFacts({ source }: Core): Pick<Phone, Facts> {
  return {
    screen: source(screenOf, (a, b) => JSON.stringify(a) === JSON.stringify(b)),
    system: source((state) => ({
      locale: state.locale,
      timeZone: state.timeZone,
      uses24Hour: state.uses24Hour,
      batterySaver: state.batterySaver,
      reduceMotion: state.reduceMotion,
      lockScreenShowsNotifications: state.lockScreenShowsNotifications,
      lockScreenShowsPrivate: state.lockScreenShowsPrivate,
      defaultDialer: state.defaultDialer,
      clockApps: state.clockApps,
      nextAlarmAt: state.nextAlarmAt,
    })),
    foregroundApp: source((state) => (accessibilityConnected(state) ? state.foreground : null)),
    appOpen: source(appOpen),
    online: source(({ online }) => online),
    battery: source(({ battery }) => battery, Object.is),
    bluetooth: source(
      ({ granted, bluetooth }) => (granted.bluetooth ? bluetooth : null),
      Object.is,
    ),
  };
}

function visibleSessions(state: PhoneState): MediaSession[] {
  return listenerConnected(state) ? state.media : [];
}

function digitsOf(number: string): string {
  return number.replace(/\D/g, '');
}

export function simulateServices(core: Core): Pick<Phone, 'media' | 'calls' | 'apps' | 'location'> {
  const { send, show, demand } = core;
  const now = core.state.getState;
  const supports = (sessionId: string, verb: MediaSession['supports'][number]): boolean =>
    visibleSessions(now()).some((each) => each.id === sessionId && each.supports.includes(verb));

  return {
    media: {
      sessions: core.source(visibleSessions),
      send: (sessionId, verb) =>
        send({ type: 'media', sessionId, verb }, supports(sessionId, verb)),
      seek: (sessionId, positionMs) =>
        send({ type: 'seek', sessionId, positionMs }, supports(sessionId, 'seek')),
    },
    calls: {
      answer: () => send({ type: 'telecom', verb: 'answer' }, now().granted.phone),
      end: () => send({ type: 'telecom', verb: 'end' }, now().granted.phone),
      async findContact(number) {
        demand('contacts', now().granted.contacts);
        const known = Object.entries(now().contacts);
        return known.find(([each]) => digitsOf(each) === digitsOf(number))?.[1] ?? null;
      },
    },
    apps: {
      async list() {
        demand('apps');
        return now().granted.appList ? [...now().apps] : [];
      },
      launch: (packageName) => send({ type: 'launch', packageName }, true),
      openNotificationSettings: (packageName) =>
        show({ page: 'notificationSettings', packageName }),
      openLink: (url) => show({ page: 'link', url }),
    },
    location: {
      read: async () => (now().granted.location && appOpen(now()) ? now().position : null),
    },
  };
}

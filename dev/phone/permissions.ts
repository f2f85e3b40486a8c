import type { Permissions } from '@/phone';

import type { Core } from './core';
import { accessibilityConnected, listenerConnected } from './state';

export function simulatePermissions(core: Core): Permissions {
  const { state } = core;
  let before = state.getState().granted;

  core.onChange(
    ({ granted }) => granted,
    (granted) => {
      const lost = state.getState().watchedForLoss.filter((name) => before[name] && !granted[name]);
      before = granted;
      // The phone posts it by itself, so there is nobody to tell of a failure.
      if (granted.postNotifications) {
        lost.forEach(() => core.send({ type: 'notice' }, true).catch(() => {}));
      }
    },
  );

  return {
    access: core.source((now) => ({
      granted: now.granted,
      accessibilityConnected: accessibilityConnected(now),
      listenerConnected: listenerConnected(now),
      batteryRestricted: now.batteryRestricted,
      advancedProtection: now.advancedProtection,
    })),
    async request(name) {
      if (name !== 'appList') return core.show({ page: 'permission', name });
      // Stock Android has neither a page nor a dialog for package visibility.
      state.setState(({ granted }) => ({ granted: { ...granted, appList: true } }));
    },
    openPage: (page) => core.show({ page }),
    noticeLossOf: (names) => state.setState({ watchedForLoss: [...names] }),
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName } from '@/phone';

import type { PageRequest } from '../phone/commands';
import { PACKAGES } from './catalogue';
import type { Platform } from './platform';

export const LOSS_NOTICE_KEY = 'permission-lost';

export const PERMISSION_TITLES: Record<PermissionName, string> = {
  appList: 'App list',
  overlay: 'Display over other apps',
  notificationAccess: 'Notification access',
  accessibility: 'Accessibility',
  location: 'Location',
  phone: 'Phone',
  contacts: 'Contacts',
  bluetooth: 'Nearby devices',
  postNotifications: 'Notifications',
};

/** The permissions that have a dialog, and how it ends "Allow Eyot to…". */
export const DIALOG_QUESTIONS: Partial<Record<PermissionName, string>> = {
  location: 'access this device’s approximate location',
  phone: 'make and manage phone calls',
  contacts: 'access your contacts',
  bluetooth: 'find and connect to nearby devices',
  postNotifications: 'send you notifications',
};

/** After this many refusals, Android stops showing a permission's dialog. */
const MOST_REFUSALS = 2;

export interface SystemState {
  shadeOpen: boolean;
  /** The pages that are open in Settings, the top one last. */
  pages: PageRequest[];
  dialog: PermissionName | null;
  /** Eyot was installed from a file, so its two services cannot be switched on yet. */
  restricted: boolean;
}

/** The launcher, the shade, Settings and the permission dialogs. */
export interface System {
  state: StoreApi<SystemState>;
  /** Null is the home screen. On a locked phone, it waits for the unlock. */
  launch(packageName: string | null): void;
  openPage(page: PageRequest): void;
  answerDialog(allowed: boolean): void;
  /** Closes the top thing of the system's own, and says whether there was one. */
  back(): boolean;
}

export function startSystem({ sim, commands, post }: Platform): System {
  const closed = { shadeOpen: false, pages: [], dialog: null };
  const state = createStore<SystemState>(() => ({ ...closed, restricted: false }));
  const refusals: Partial<Record<PermissionName, number>> = {};
  let beneathSettings: string | null = null;

  const system: System = {
    state,
    launch(foreground) {
      state.setState(closed);
      sim.set({ foreground });
    },
    openPage(page) {
      const { foreground } = sim.state.getState();
      const pages = foreground === PACKAGES.settings ? state.getState().pages : [];
      if (pages.length === 0) beneathSettings = foreground;
      state.setState({ ...closed, pages: [...pages, page] });
      sim.set({ foreground: PACKAGES.settings });
    },
    answerDialog(allowed) {
      const name = state.getState().dialog;
      if (!name) return;
      refusals[name] = allowed ? 0 : (refusals[name] ?? 0) + 1;
      state.setState({ dialog: null });
      sim.grant({ [name]: allowed });
    },
    back() {
      const { shadeOpen, dialog, pages } = state.getState();
      if (shadeOpen || dialog) {
        state.setState(shadeOpen ? { shadeOpen: false } : { dialog: null });
        return true;
      }
      if (pages.length === 0 || sim.state.getState().foreground !== PACKAGES.settings) return false;
      state.setState({ pages: pages.slice(0, -1) });
      if (pages.length === 1) sim.set({ foreground: beneathSettings });
      return true;
    },
  };

  sim.onPageRequest((request) => {
    if (request.page !== 'permission' || !DIALOG_QUESTIONS[request.name]) {
      return system.openPage(request);
    }
    if (sim.state.getState().granted[request.name]) return;
    if ((refusals[request.name] ?? 0) < MOST_REFUSALS) state.setState({ dialog: request.name });
    else system.openPage({ page: 'appInfo' });
  });

  commands.subscribe((command) => {
    if (command.type === 'shade') state.setState({ shadeOpen: true });
    if (command.type === 'launch') system.launch(command.packageName);
    if (command.type === 'open') {
      const opened = sim.recall(command.key);
      if (opened) system.launch(opened.packageName);
      if (opened?.flags?.includes('autoCancel') || opened?.messages) sim.remove(command.key);
    }
    if (command.type === 'notice') {
      post({
        key: LOSS_NOTICE_KEY,
        packageName: PACKAGES.eyot,
        appLabel: 'Eyot',
        postedAt: sim.clock.now(),
        flags: ['autoCancel'],
        title: 'Eyot has lost a permission',
        text: 'Tap to grant it again.',
        hasContentIntent: true,
      });
    }
  });
  sim.state.subscribe(({ granted, watchedForLoss }, previousState) => {
    const isRestored =
      granted !== previousState.granted && watchedForLoss.every((name) => granted[name]);
    if (isRestored) sim.remove(LOSS_NOTICE_KEY);
  });
  return system;
}

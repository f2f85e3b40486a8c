import type { IconName } from '@/components/ui';
import type { PermissionName } from '@/phone';
import type { ModuleName } from '@/stores/modules';

interface ModuleEntry {
  title: string;
  icon: IconName;
  about: string;
  /** What its screen says while it has nothing to show. */
  quiet: string;
  /** Suits its card in the default look. A taller card is scaled to fit. */
  previewHeight: number;
  /** It works without these, but better with them. */
  likes?: PermissionName[];
}

export const MODULES: Record<ModuleName, ModuleEntry> = {
  music: {
    title: 'Music',
    icon: 'musical-notes',
    previewHeight: 215,
    about: 'Artwork, controls and a seek bar for any player',
    quiet: 'Nothing is playing',
  },
  notifications: {
    title: 'Notifications',
    icon: 'notifications',
    previewHeight: 185,
    about: 'Read, reply to and open them as they arrive',
    quiet: 'Nothing new',
    likes: ['appList'],
  },
  calls: {
    title: 'Calls',
    icon: 'call',
    previewHeight: 190,
    about: 'Answer, decline and hang up, in calling apps too',
    quiet: 'No call',
    likes: ['phone', 'contacts'],
  },
  weather: {
    title: 'Weather',
    icon: 'partly-sunny',
    previewHeight: 140,
    about: 'The temperature when you unlock, and at each update',
    quiet: 'No forecast yet',
    likes: ['location'],
  },
  battery: {
    title: 'Battery',
    icon: 'battery-half',
    previewHeight: 155,
    about: 'Time to full while charging, and alerts when full or low',
    quiet: 'On battery',
  },
  bluetooth: {
    title: 'Bluetooth',
    icon: 'bluetooth',
    previewHeight: 140,
    about: 'Devices as they come and go, with their battery levels',
    quiet: 'No device is connected',
  },
  recording: {
    title: 'Recording',
    icon: 'radio-button-on',
    previewHeight: 190,
    about: 'A red dot for as long as the screen is being recorded',
    quiet: 'No screen recording detected',
  },
  navigation: {
    title: 'Navigation',
    icon: 'navigate',
    previewHeight: 155,
    about: 'The next turn from your maps app, and how far it is',
    quiet: 'No route is under way',
  },
  alarms: {
    title: 'Alarms',
    icon: 'alarm',
    previewHeight: 190,
    about: 'Timers, the stopwatch and alarms, with snooze and dismiss',
    quiet: 'No alarm or timer is set',
  },
};

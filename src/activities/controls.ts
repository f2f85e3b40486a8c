import type { Control } from '@/island/activity';
import type { Phone, RawNotification } from '@/phone';

import type { LabelledAction } from './recognition/reading';

export type Command = () => Promise<void>;

/** One command that tries each way in turn; null if there is no way. */
export function firstThatWorks(...ways: (Command | false)[]): Command | null {
  const [first, ...rest] = ways.filter((way) => way !== false);
  return first ? () => rest.reduce((attempt, next) => attempt.catch(next), first()) : null;
}

export function launchControl(phone: Phone, packageName: string): Control {
  return {
    id: 'open',
    label: 'Open',
    run: () => phone.apps.launch(packageName),
    afterwards: 'collapse',
    failure: 'Couldn’t open the app',
  };
}

/** Opens by the notification's own intent, else launches its app. */
export function openControl(phone: Phone, raw: RawNotification): Control {
  const launch = launchControl(phone, raw.packageName);
  if (!raw.hasContentIntent) return launch;
  return { ...launch, run: () => phone.notifications.open(raw.key).catch(launch.run) };
}

/** Up to three of a notification's buttons, under their own labels. */
export function ownControls(phone: Phone, key: string, actions: LabelledAction[]): Control[] {
  return actions.slice(0, 3).map(({ ref, label }) => ({
    id: `action:${ref}`,
    label,
    run: () => phone.notifications.fireAction(key, ref),
  }));
}

/** Controls for a preview, by id and label. They send nothing. */
export function inertControls(labels: Record<string, string>): Control[] {
  return Object.entries(labels).map(([id, label]) => ({ id, label, run: async () => {} }));
}

import type { NotificationPayload } from '@/activities/notifications';
import { findControl } from '@/island/activity';
import type { Gesture } from '@/island/scene';
import type { BatteryFacts, BluetoothDevice, MediaSession, RawNotification } from '@/phone';
import type { ModuleSwitches } from '@/stores/modules';
import { settingsSchema, type Settings } from '@/stores/settings';
import { weatherSettingsSchema, type WeatherSettings } from '@/stores/weather';

import type { RunningPhone } from '../phone/setUp';
import type { Grants, PhoneState } from '../phone/state';

type World = Omit<RunningPhone, 'restart'>;

interface Track extends Partial<MediaSession> {
  sessionPackage: string;
  playing: boolean;
}

/** One thing that happens on the phone. */
export interface Step {
  post?: RawNotification;
  remove?: string;
  reconnect?: RawNotification[];
  media?: Track | null;
  battery?: BatteryFacts;
  bluetooth?: Partial<BluetoothDevice> & { address: string; connected: boolean };
  device?: Partial<PhoneState>;
  permissions?: Partial<Grants>;
  settings?: Partial<Settings & WeatherSettings>;
  modules?: Partial<ModuleSwitches>;
  appRule?: { packageName: string; showOnIsland: boolean };
  hiddenApps?: string[];
  refuse?: string[];
  gesture?: Gesture;
  /** Types into the reply field without sending. */
  draft?: string;
  reply?: string;
  press?: string;
  wait?: number;
}

function sessionOf({ sessionPackage, playing, ...rest }: Track, now: number): MediaSession {
  return {
    id: sessionPackage,
    packageName: sessionPackage,
    state: playing ? 'playing' : 'paused',
    durationMs: 0,
    positionMs: 0,
    positionAt: now,
    speed: 1,
    supports: ['play', 'pause', 'next', 'previous', 'seek'],
    ...rest,
  };
}

function changeWorld(sim: World, step: Step): void {
  if (step.post) sim.post(step.post);
  if (step.remove !== undefined) sim.remove(step.remove);
  if (step.reconnect) sim.reconnect(step.reconnect);
  if (step.media !== undefined) {
    sim.set({ media: step.media ? [sessionOf(step.media, sim.clock.now())] : [] });
  }
  if (step.battery) sim.set({ battery: step.battery });
  if (step.bluetooth) {
    const { connected, ...reported } = step.bluetooth;
    const device: BluetoothDevice = { name: '', kind: 'other', batteryPercent: null, ...reported };
    const others = sim.state.getState().bluetooth.filter((each) => each.address !== device.address);
    sim.set({ bluetooth: connected ? [...others, device] : others });
  }
  if (step.device) sim.set(step.device);
  if (step.permissions) sim.grant(step.permissions);
  step.refuse?.forEach(sim.refuse);
}

function choose({ runtime: { stores } }: World, step: Step): void {
  if (step.settings) {
    stores.settings.setState((last) => settingsSchema.parse({ ...last, ...step.settings }));
    stores.weatherSettings.setState((last) =>
      weatherSettingsSchema.parse({ ...last, ...step.settings }),
    );
  }
  if (step.modules) stores.modules.setState(step.modules);
  if (step.appRule) {
    const { packageName, showOnIsland } = step.appRule;
    stores.appRules.setState(({ rules }) => ({
      rules: { ...rules, [packageName]: { label: packageName, showOnIsland } },
    }));
  }
  if (step.hiddenApps) stores.hiddenApps.setState({ packages: step.hiddenApps });
}

async function touch({ runtime: { island } }: World, step: Step): Promise<void> {
  if (step.gesture) island.gesture(step.gesture);
  const { front, state } = island.scene.getState();
  if (!front || state === 'hidden') return;
  const typed = step.reply ?? step.draft;
  if (typed !== undefined && findControl(front, 'reply')) {
    (front.payload as NotificationPayload).setDraft(typed);
    if (step.draft !== undefined) await island.setTyping(true);
  }
  const button = step.reply === undefined ? step.press : 'reply';
  const card = island.scene.getState().front;
  const control = card && button && findControl(card, button);
  if (control) await island.press(card, control);
}

/** Settles once all that follows from the step has happened. */
export async function takeStep(sim: World, step: Step): Promise<void> {
  changeWorld(sim, step);
  choose(sim, step);
  await touch(sim, step);
  await sim.clock.advance(step.wait ?? 0);
}

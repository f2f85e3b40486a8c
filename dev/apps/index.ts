import type { RawNotification } from '@/phone';

import type { SimulatedPhone } from '../phone';
import type { Channel } from '../phone/channel';
import type { Command } from '../phone/commands';
import { startAlarm, type Alarm } from './alarm';
import { startCalls, type Calls } from './calls';
import { startDownload, type Download } from './download';
import { startHardware, type Hardware } from './hardware';
import { startMaps, type Maps } from './maps';
import { startMessages, type Messages } from './messages';
import { createPlatform } from './platform';
import { startPlayer, type Player } from './player';
import { startRecorder, type Recorder } from './recorder';
import type { Shape } from './shapes';
import { startStopwatch, type Stopwatch } from './stopwatch';
import { startSystem, type System } from './system';
import { startTimers, type Timers } from './timers';

export interface SimulatedApps {
  player: Player;
  messages: Messages;
  calls: Calls;
  timers: Timers;
  stopwatch: Stopwatch;
  alarm: Alarm;
  maps: Maps;
  recorder: Recorder;
  download: Download;
  hardware: Hardware;
  system: System;
  shapes: Shape[];
  commands: Channel<Command>;
  /** Posts a real shape, timed now. */
  postShape(id: string, changes?: Partial<RawNotification>): void;
  /** Ends all that is going on and empties the shade. */
  stopAll(): void;
}

/** Puts apps on a simulated phone that react to what Eyot and the owner do. */
export function startApps(sim: SimulatedPhone, shapes: Shape[]): SimulatedApps {
  const platform = createPlatform(sim, shapes);
  const stoppable = {
    player: startPlayer(platform),
    calls: startCalls(platform),
    timers: startTimers(platform),
    stopwatch: startStopwatch(platform),
    alarm: startAlarm(platform),
    maps: startMaps(platform),
    recorder: startRecorder(platform),
    download: startDownload(platform),
    hardware: startHardware(platform),
  };

  return {
    ...stoppable,
    messages: startMessages(platform),
    system: startSystem(platform),
    shapes,
    commands: platform.commands,
    postShape: (id, changes) => platform.post(platform.shape(id, changes)),
    stopAll() {
      Object.values(stoppable).forEach((app) => app.stop());
      sim.posted().forEach(({ key }) => sim.remove(key));
    },
  };
}

import type { IslandState } from '@/island/scene';
import { MINUTE, SECOND } from '@/lib/time';

import {
  activeCall,
  directions,
  download,
  plugged,
  ringingAlarm,
  ringingCall,
  runningTimer,
  screenRecording,
  song,
} from '../replay/samples';
import type { Step } from '../replay/steps';

/** A steady state of the island, in which work is counted. */
export interface Scenario {
  steps: Step[];
  expectedScene: { state: IslandState; kind: string | null };
  /** Shorter than a minute if the state expires sooner. */
  durationMs: number;
}

/** Exceeds the default `autoHideSec` and the duration of brief motion. */
const WAIT_FOR_STEADY_STATE: Step = { wait: 9 * SECOND };

export function createSongStep(artId: string = 'cover:dusk'): Step {
  return { media: { ...song().media!, art: artId } };
}

function createScenario(state: IslandState, kind: string | null, steps: Step[]): Scenario {
  return {
    steps: [...steps, WAIT_FOR_STEADY_STATE],
    expectedScene: { state, kind },
    durationMs: MINUTE,
  };
}

function createMovingBorderScenario(state: IslandState, ...steps: Step[]): Scenario {
  const selectBorder: Step = { settings: { borderStyleId: 'rainbow-spectrum' } };
  return createScenario(state, 'music', [selectBorder, createSongStep(), ...steps]);
}

/** Budget: no work at all. */
export const STATIC_SCENARIOS = {
  idle: createScenario('notch', null, []),
  'idle and hidden': createScenario('hidden', null, [{ settings: { whenIdle: 'hidden' } }]),
  'music, hidden in landscape': createMovingBorderScenario('hidden', {
    device: { landscape: true },
  }),
  'music, screen off': createMovingBorderScenario('hidden', { device: { screenOn: false } }),
  'music, battery saver': createMovingBorderScenario('compact', { device: { batterySaver: true } }),
  'paused music': {
    ...createMovingBorderScenario('compact', song(false)),
    durationMs: 40 * SECOND,
  },
  weather: createScenario('compact', 'weather', [
    { modules: { weather: true }, settings: { weatherStaysShowing: true } },
  ]),
  'settled charging': createScenario('compact', 'battery', [plugged(64)]),
  navigation: createScenario('compact', 'navigation', [directions()]),
  download: createScenario('compact', 'progress', [
    { settings: { showProgress: true } },
    download(),
  ]),
};

/** Budget: one update a second, with frames released between updates. */
export const TICKING_SCENARIOS = {
  countdown: createScenario('compact', 'alarms', [runningTimer()]),
  'active call': createScenario('compact', 'calls', [activeCall()]),
  'screen recording': createScenario('compact', 'recording', [screenRecording()]),
};

/** Budget: 30 draws a second, with no render or timer. */
export const ANIMATED_SCENARIOS = {
  music: createScenario('compact', 'music', [createSongStep()]),
  'music, moving border': createMovingBorderScenario('compact'),
  'ringing call': createScenario('expanded', 'calls', [ringingCall()]),
  'ringing alarm': createScenario('expanded', 'alarms', [ringingAlarm()]),
};

/** Budget: one update a second. */
export const SEEK_BAR_SCENARIO: Scenario = {
  ...createScenario('expanded', 'music', [
    createSongStep(),
    { settings: { autoHideSec: 30 }, gesture: 'hold' },
  ]),
  durationMs: 12 * SECOND,
};

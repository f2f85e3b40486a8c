import { createStore } from 'zustand/vanilla';

import { movableDeadline } from '@/lib/deadline';
import type { Readable } from '@/lib/readable';
import { formatTimeOfDay } from '@/lib/localTime';
import { SECOND } from '@/lib/time';
import type { PictureId } from '@/phone';

import type { Platform } from './platform';

const KEY = 'directions';
const STRIDE = { metres: 10, ms: 2 * SECOND };

const TURNS = [
  { atMetres: 350, arrow: 'arrow:right', instruction: 'Turn right onto Quince Street' },
  { atMetres: 850, arrow: 'arrow:left', instruction: 'Turn left onto Ferry Lane' },
  { atMetres: 1300, arrow: 'arrow:straight', instruction: 'Continue over Heron Bridge' },
  { atMetres: 1750, arrow: 'arrow:arrive', instruction: 'Arrive at North Pier' },
];

export const TRIP_METRES = TURNS.at(-1)!.atMetres;

export interface Guidance {
  travelledMetres: number;
  arrow: PictureId;
  distance: string;
  instruction: string;
  arrival: string;
}

export interface Maps {
  guidance: Readable<Guidance | null>;
  start(): void;
  nextTurn(): void;
  stop(): void;
}

export function startMaps({ sim, shape, post }: Platform): Maps {
  const guidance = createStore<Guidance | null>(() => null);
  const travelled = (): number => guidance.getState()?.travelledMetres ?? TRIP_METRES;
  const turnAfter = (metres: number): (typeof TURNS)[number] | undefined =>
    TURNS.find(({ atMetres }) => atMetres > metres);
  const moveAt = movableDeadline(sim.clock, () => travelTo(travelled() + STRIDE.metres));

  function stop(): void {
    moveAt(null);
    guidance.setState(null, true);
    sim.remove(KEY);
  }

  function travelTo(travelledMetres: number): void {
    const turn = turnAfter(travelledMetres);
    if (!turn) return stop();
    const now = sim.clock.now();
    const { arrow, instruction } = turn;
    const distance = `${turn.atMetres - travelledMetres} m`;
    const arrivesAt = now + ((TRIP_METRES - travelledMetres) / STRIDE.metres) * STRIDE.ms;
    const arrival = `Arrive ${formatTimeOfDay(arrivesAt, sim.state.getState())}`;
    guidance.setState({ travelledMetres, arrow, distance, instruction, arrival }, true);
    moveAt(now + STRIDE.ms);
    post(
      shape('google-maps-a16-turn-en', {
        key: KEY,
        title: `${distance} · ${instruction}`,
        subText: arrival,
        largeIcon: arrow,
        progress: { value: travelledMetres, max: TRIP_METRES },
      }),
    );
  }

  return {
    guidance,
    start: () => travelTo(0),
    nextTurn: () => travelTo(turnAfter(travelled())?.atMetres ?? TRIP_METRES),
    stop,
  };
}

import type { Wording } from '@/island/activity';
import { formatMinutes } from '@/lib/time';

import { minutesToFull, type Charge, type ChargeNews } from './charge';

const TITLES: Record<ChargeNews, string> = {
  charging: 'Charging',
  held: 'Charging paused',
  full: 'Fully charged',
  unplugged: 'Unplugged',
  low: 'Low battery',
};

export const SHORT_TITLES: Record<ChargeNews, string> = {
  charging: 'Charging',
  held: 'Paused',
  full: 'Charged',
  unplugged: 'Battery',
  low: 'Low',
};

const DETAILS: Record<Exclude<ChargeNews, 'charging'>, string> = {
  held: 'Holding this level',
  full: 'Ready to unplug',
  unplugged: 'On battery',
  low: 'Plug in soon',
};

const PLUGS = { ac: 'Charger', usb: 'USB', wireless: 'Wireless', none: undefined };

function estimateOf(charge: Pick<Charge, 'samples'>): string {
  const minutes = minutesToFull(charge);
  return minutes === null ? 'Estimating…' : `Full in ${formatMinutes(minutes)}`;
}

/** The battery's state in a few words. */
export function chargeSummary(charge: Charge): string {
  if (charge.phase === 'charging') return estimateOf(charge);
  return charge.phase === 'unplugged' ? DETAILS.unplugged : TITLES[charge.phase];
}

export function chargeWording(
  charge: Pick<Charge, 'percent' | 'plug' | 'samples'>,
  news: ChargeNews,
): Wording {
  return {
    source: 'Battery',
    status: PLUGS[charge.plug],
    title: TITLES[news],
    detail: news === 'charging' ? estimateOf(charge) : DETAILS[news],
    value: `${charge.percent}%`,
  };
}

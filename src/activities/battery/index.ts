import type { Activity } from '@/island/activity';
import { watch } from '@/lib/readable';
import { MINUTE, SECOND } from '@/lib/time';
import type { Settings } from '@/stores/settings';

import type { ActivityModule } from '../module';
import type { Charge, ChargeNews } from './charge';
import { chargeWording } from './wording';

const NOTICE_MS = 4 * SECOND;

export interface BatteryPayload {
  news: ChargeNews;
  percent: number;
}

function shown(
  charge: Pick<Charge, 'percent' | 'plug' | 'samples'>,
  news: ChargeNews,
): Activity<BatteryPayload> {
  return {
    id: 'battery',
    kind: 'battery',
    priority: 30,
    still: true,
    controls: [],
    payload: { news, percent: charge.percent },
    wording: () => chargeWording(charge, news),
    progress: () => charge.percent / 100,
  };
}

function displayMsOf(news: ChargeNews, settings: Settings): number | undefined {
  if (news === 'full') return settings.autoHideSec * SECOND;
  return news === 'charging' && !settings.chargingOnlyBriefly ? undefined : NOTICE_MS;
}

export const battery: ActivityModule<BatteryPayload> = {
  switchedBy: 'battery',
  needs: null,

  start({ stores, charge, own }, publish) {
    // A full battery dips and refills all night, so a plug-in's one alert is the first to be seen.
    const first = charge.getState();
    let seenFull = first.phase === 'full' ? first.edition : null;

    own(
      watch([charge, stores.settings], () => {
        const { phase, news, edition } = charge.getState();
        if (phase === 'unplugged') seenFull = null;
        const repeats = news === 'full' && seenFull !== null && seenFull !== edition;
        if (!news || repeats) return publish([]);
        const displayMs = displayMsOf(news, stores.settings.getState());
        publish([
          {
            ...shown(charge.getState(), news),
            // Charging that was shown briefly comes back when the owner asks to keep it.
            edition: `${edition} ${displayMs === undefined ? 'kept' : 'brief'}`,
            displayMs,
            waitsToBeSeen: news === 'full',
            onSeen() {
              if (news === 'full') seenFull = edition;
            },
          },
        ]);
      }),
    );
  },

  preview(now) {
    const samples = [
      { time: now - 4 * MINUTE, percent: 60 },
      { time: now, percent: 64 },
    ];
    return shown({ percent: 64, plug: 'ac', samples }, 'charging');
  },
};

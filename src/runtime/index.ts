import { followCharge } from '@/activities/battery/charge';
import { openFeed } from '@/activities/feed';
import type { Basics, ModuleContext } from '@/activities/module';
import { startWeather } from '@/activities/weather/service';
import { openCrashReports, type CrashReports } from '@/crashes';
import type { Phone, Unsubscribe } from '@/phone';
import { openStores } from '@/stores';

import { followFacts } from './facts';
import { startIsland, type Island } from './island';
import { keepListenerConnected } from './listenerWatch';
import { createPictureCache, type PictureCache } from './pictureCache';
import { followSetup } from './setup';

export interface Runtime extends ModuleContext {
  island: Island;
  pictures: PictureCache;
  crashes: CrashReports;
  stop(): void;
}

/** Starts all of Eyot that needs no screen, on whichever phone it is handed. */
export async function startRuntime(phone: Phone): Promise<Runtime> {
  const stops: Unsubscribe[] = [];
  const own = (stop: Unsubscribe): void => void stops.push(stop);
  const [stores, facts] = await Promise.all([openStores(phone), followFacts(phone, own)]);

  const basics: Basics = { phone, stores, facts, own };
  const crashes = openCrashReports(basics);
  followSetup(basics);
  keepListenerConnected(basics);
  const context: ModuleContext = {
    ...basics,
    feed: openFeed(basics),
    charge: followCharge(basics),
    weather: startWeather(basics),
  };
  const island = startIsland(context);
  phone.notifications.requestSnapshot();

  return {
    ...context,
    island,
    crashes,
    pictures: createPictureCache(phone.pictures),
    stop: () => stops.splice(0).forEach((stop) => stop()),
  };
}

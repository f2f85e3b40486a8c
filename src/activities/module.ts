import type { Activity } from '@/island/activity';
import type { TimeSettings } from '@/lib/localTime';
import type { Readable } from '@/lib/readable';
import type { PermissionName, Phone, Unsubscribe } from '@/phone';
import type { Facts } from '@/runtime/facts';
import type { Stores } from '@/stores';
import type { ModuleName } from '@/stores/modules';

import type { Charge } from './battery/charge';
import type { Feed } from './feed';
import type { WeatherService } from './weather/service';

/** The phone, its latest facts and the owner's choices. */
export interface Basics {
  phone: Phone;
  facts: Facts;
  stores: Stores;
  /** Stops this along with the runtime. */
  own(stop: Unsubscribe): void;
}

export interface ModuleContext extends Basics {
  feed: Feed;
  charge: Readable<Charge>;
  weather: WeatherService;
}

export interface ActivityModule<Payload = unknown> {
  /** The owner's switch that turns it off. */
  switchedBy: ModuleName | null;
  /** It stays off without this. */
  needs: PermissionName | null;
  /** Each call of `publish` replaces all that the module offered before. */
  start(context: ModuleContext, publish: (activities: Activity<Payload>[]) => void): void;
  /** A neutral activity for previews. Its controls send nothing. */
  preview(now: number, timeSettings: TimeSettings): Activity<Payload>;
}

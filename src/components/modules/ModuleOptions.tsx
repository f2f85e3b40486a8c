import type { ReactNode } from 'react';

import { SecondsSetting, SwitchSetting } from '@/components/settings/controls';
import { AppRulesLink, WeatherLink } from '@/components/settings/links';
import { Card, Section } from '@/components/ui';
import type { ModuleName } from '@/stores/modules';

const OPTIONS: Partial<Record<ModuleName, ReactNode>> = {
  music: (
    <Card>
      <SwitchSetting
        field="hideMusicInPlayer"
        title="Hide while the player is open"
        subtitle="Its own controls are on screen already"
      />
    </Card>
  ),
  notifications: (
    <Card divided>
      <AppRulesLink from="Notifications" />
      <SecondsSetting field="notifDisplaySec" label="Display time" />
      <SwitchSetting
        field="notifPreviewLine"
        title="Preview line"
        subtitle="The sender and the first words, under the camera"
      />
      <SwitchSetting
        field="showProgress"
        title="Downloads and live updates"
        subtitle="Follow their progress until they finish"
      />
    </Card>
  ),
  weather: (
    <Card divided>
      <WeatherLink from="Weather" />
      <SwitchSetting
        field="weatherStaysShowing"
        title="Keep the weather showing"
        subtitle="The island stays at full size when idle"
      />
    </Card>
  ),
  battery: (
    <Card>
      <SwitchSetting
        field="chargingOnlyBriefly"
        title="Show charging only briefly"
        subtitle="For a few seconds after you plug in"
      />
    </Card>
  ),
};

export function ModuleOptions({ name }: { name: ModuleName }): ReactNode {
  return OPTIONS[name] && <Section title="Options">{OPTIONS[name]}</Section>;
}

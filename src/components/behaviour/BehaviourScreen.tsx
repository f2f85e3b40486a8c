import type { ReactNode } from 'react';

import { ChoiceSetting, SecondsSetting, SwitchSetting } from '@/components/settings/controls';
import { HideListLink } from '@/components/settings/links';
import { Card, Screen, Section } from '@/components/ui';

export function BehaviourScreen(): ReactNode {
  return (
    <Screen title="Behaviour" parent="Settings">
      <Section
        title="Timing"
        note="After the delay, an untouched card closes and an idle island shrinks or hides."
      >
        <Card>
          <SecondsSetting field="autoHideSec" label="Auto-hide delay" />
          <SecondsSetting field="notifDisplaySec" label="Notification display time" />
        </Card>
      </Section>
      <ChoiceSetting
        field="whenIdle"
        title="When idle"
        choices={[
          {
            value: 'notch',
            title: 'Shrink to the bare notch',
            subtitle: 'Touch it for battery, weather and your next alarm',
          },
          {
            value: 'hidden',
            title: 'Hide completely',
            subtitle: 'It returns when something happens',
          },
        ]}
      />
      <Section title="Out of the way">
        <Card divided>
          <SwitchSetting
            field="hideLandscape"
            title="Hide in landscape"
            subtitle="Keeps films and games clear"
          />
          <HideListLink from="Behaviour" />
        </Card>
      </Section>
      <ChoiceSetting
        field="onTap"
        title="A tap on the island"
        choices={[
          { value: 'open', title: 'Opens the app', subtitle: 'Touch and hold to expand' },
          { value: 'expand', title: 'Expands the island', subtitle: 'Open the app from its card' },
        ]}
      />
      <Card>
        <SwitchSetting
          field="hapticOn"
          title="Haptic on expand"
          subtitle="A light tick as the card opens"
        />
      </Card>
      <ChoiceSetting
        field="loopingMotion"
        title="Looping motion"
        note="Borders and the waveform stand still in battery saver, with animations removed, and while the screen is off."
        choices={[
          { value: 'briefly', title: 'Briefly', subtitle: 'For a few seconds after each change' },
          {
            value: 'whileActive',
            title: 'While something is going on',
            subtitle: 'Such as music, a call or a timer',
          },
          {
            value: 'always',
            title: 'Always',
            subtitle: 'The bare notch moves too. This costs battery.',
          },
        ]}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { GrantHelp } from '@/components/permissions/GrantHelp';
import { PreviewCard } from '@/components/preview/PreviewCard';
import { Screen, Section, Text } from '@/components/ui';
import { SwitchTarget, SwitchTrack } from '@/components/ui/Switch';
import { PERMISSION_NAMES } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { HealthBanner } from './HealthBanner';
import { ModuleTiles } from './ModuleTiles';
import { PermissionList } from './PermissionList';

export function HomeScreen(): ReactNode {
  const { stores } = useRuntime();
  const settings = useStore(stores.settings);
  const masterSwitch = (
    <SwitchTarget
      label="Island"
      value={settings.enabled}
      onChange={(enabled) => stores.settings.setState({ enabled })}
      style={styles.master}
    >
      <Text variant="label" font="regular" tone="muted">
        Island {settings.enabled ? 'on' : 'off'}
      </Text>
      <SwitchTrack on={settings.enabled} />
    </SwitchTarget>
  );

  return (
    <Screen title="Eyot" trailing={masterSwitch}>
      <PreviewCard look={settings} />
      <HealthBanner />
      <GrantHelp names={PERMISSION_NAMES} />
      <Section title="Permissions">
        <PermissionList />
      </Section>
      <Section title="Modules">
        <ModuleTiles />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  master: {
    minHeight: SIZE.touch,
    marginRight: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
});

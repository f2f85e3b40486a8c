import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERMISSIONS } from '@/components/permissions/catalogue';
import { GrantHelp } from '@/components/permissions/GrantHelp';
import { GrantedMark, PermissionRow } from '@/components/permissions/PermissionRow';
import { useGranting } from '@/components/permissions/useGranting';
import { useSystemPage } from '@/components/permissions/useSystemPage';
import {
  Button,
  Card,
  Icon,
  LinkRow,
  Row,
  Section,
  useAttempt,
  type Action,
} from '@/components/ui';
import type { VitalPermission } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { SPACE } from '@/theme/tokens';

import { healthOf, SERVICES } from './health';

export function ServiceHealth(): ReactNode {
  const { batteryRestricted } = useGranting();
  const openPage = useSystemPage();
  const openBattery = (): void => openPage('batteryRestrictions');
  return (
    <Section title="Service health">
      <Card divided>
        {SERVICES.map((name) => (
          <Service key={name} name={name} />
        ))}
        {batteryRestricted ? (
          <Problem
            title="Battery restrictions"
            remedy="Android may stop Eyot in the background. If the island goes missing, set Eyot’s battery use to Unrestricted."
            actions={[{ label: 'Open battery settings', onPress: openBattery }]}
          />
        ) : (
          <LinkRow
            title="Battery restrictions"
            subtitle="None reported"
            leading={<GrantedMark />}
            onPress={openBattery}
          />
        )}
      </Card>
      <GrantHelp names={SERVICES} />
    </Section>
  );
}

function Service({ name }: { name: VitalPermission }): ReactNode {
  const { notifications } = useRuntime().phone;
  const granting = useGranting();
  const attempt = useAttempt();
  const health = healthOf(name, granting);
  const { title } = PERMISSIONS[name];

  if (health === 'missing') return <PermissionRow name={name} />;
  if (health === 'working')
    return <Row title={title} subtitle="Working" leading={<GrantedMark />} />;

  const open = {
    label: `Open ${title} settings`,
    text: 'Open settings',
    onPress: () => granting.grant(name),
  };
  const reconnect = {
    label: 'Reconnect',
    onPress: () => attempt(notifications.reconnect(), 'Couldn’t reconnect. Switch it off and on.'),
  };
  return name === 'notificationAccess' ? (
    <Problem
      title={title}
      remedy="Granted, but not connected. Reconnect it; if that does not help, switch it off and on again."
      actions={[reconnect, open]}
    />
  ) : (
    <Problem
      title={title}
      remedy="Granted, but not connected. Switch Eyot off and on again in Android’s accessibility settings."
      actions={[open]}
    />
  );
}

interface ProblemProps {
  title: string;
  remedy: string;
  actions: Action[];
}

function Problem({ title, remedy, actions }: ProblemProps): ReactNode {
  return (
    <View>
      <Row
        title={title}
        subtitle={remedy}
        tone="caution"
        leading={<Icon name="warning" tone="caution" />}
      />
      <View style={styles.remedies}>
        {actions.map((action) => (
          <Button key={action.label} small kind="secondary" {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  remedies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    padding: SPACE.lg,
    paddingTop: 0,
    paddingLeft: SPACE.lg + SPACE.xxl,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PERMISSIONS } from '@/components/permissions/catalogue';
import { useGranting } from '@/components/permissions/useGranting';
import { Button, Icon, LinkRow, Row, Text, type Action } from '@/components/ui';
import { counted } from '@/lib/counted';
import type { PermissionName } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { SIZE, SPACE } from '@/theme/tokens';

interface GrantRowProps {
  name: PermissionName;
  /** Its page is about it alone, so the row need not name it. */
  alone: boolean;
}

/** A live tick, and Grant until it is ticked. */
export function GrantRow({ name, alone }: GrantRowProps): ReactNode {
  const { granted, grant, agreeAndGrant, appsFound } = useGranting();
  const { finished } = useStore(useRuntime().stores.setup);
  const { title, purpose } = PERMISSIONS[name];

  // Most phones grant the app list unasked, so its proof is the list itself.
  const proven = name !== 'appList' || (appsFound === null ? finished : appsFound > 0);
  const done = granted[name] && proven;
  const found = name === 'appList' && appsFound ? ` · ${counted(appsFound, 'app')} found` : '';
  const state = done ? `Granted${found}` : 'Not granted yet';
  const label = `Grant ${title}`;
  const onPress = (): void => grant(name);
  const tick = (
    <Icon
      name={done ? 'checkmark-circle' : 'ellipse-outline'}
      tone={done ? 'good' : 'faint'}
      size={22}
    />
  );

  if (!alone) {
    if (done) return <Row title={title} subtitle={state} leading={tick} />;
    return (
      <LinkRow {...{ label, title, onPress }} subtitle={purpose} leading={tick} verb="Grant" />
    );
  }

  const action: Action =
    name === 'accessibility'
      ? { label: `Agree and grant ${title}`, text: 'Agree and grant', onPress: agreeAndGrant }
      : { label, text: 'Grant', onPress };
  return (
    <View aria-live="polite" style={styles.row}>
      <View style={styles.state}>
        {tick}
        <Text variant="label" font="regular" style={styles.words}>
          {state}
        </Text>
      </View>
      {!done && <Button small grow {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  // It outgrows the button by far, so the button fills a line only when it has one to itself.
  state: {
    flexGrow: 100,
    flexShrink: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PERMISSIONS } from '@/components/permissions/catalogue';
import { useGranting } from '@/components/permissions/useGranting';
import { Button, Icon, Row, type Action } from '@/components/ui';
import { counted } from '@/lib/counted';
import type { PermissionName } from '@/phone';
import { useRuntime } from '@/runtime/useRuntime';
import { SIZE } from '@/theme/tokens';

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
  const action: Action =
    name === 'accessibility'
      ? { label: `Agree and grant ${title}`, text: 'Agree and grant', onPress: agreeAndGrant }
      : { label: `Grant ${title}`, text: 'Grant', onPress: () => grant(name) };

  return (
    <View aria-live="polite">
      <Row
        title={alone ? state : title}
        subtitle={alone ? undefined : done ? state : purpose}
        leading={
          <Icon
            name={done ? 'checkmark-circle' : 'ellipse-outline'}
            tone={done ? 'good' : 'faint'}
            size={22}
          />
        }
        trailing={<View style={styles.slot}>{!done && <Button small {...action} />}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: SIZE.touch, maxWidth: '50%' },
});

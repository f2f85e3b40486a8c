import type { ReactNode } from 'react';

import { Icon, LinkRow, Row, Text } from '@/components/ui';
import type { PermissionName } from '@/phone';

import { PERMISSIONS } from './catalogue';
import { useGranting } from './useGranting';

export function GrantedMark(): ReactNode {
  return <Icon name="checkmark-circle" tone="good" />;
}

/** A permission's live state. While it is missing it is red, and a tap asks for it. */
export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { granted, grant } = useGranting();
  const { title, purpose } = PERMISSIONS[name];
  return granted[name] ? (
    <Row
      title={title}
      subtitle={purpose}
      leading={<GrantedMark />}
      trailing={
        <Text variant="caption" tone="faint">
          Granted
        </Text>
      }
    />
  ) : (
    <LinkRow
      label={`Grant ${title}`}
      title={title}
      subtitle={purpose}
      tone="danger"
      leading={<Icon name="alert-circle" tone="danger" />}
      verb="Grant"
      onPress={() => grant(name)}
    />
  );
}

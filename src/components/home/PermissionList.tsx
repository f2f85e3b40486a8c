import { useState, type ReactNode } from 'react';

import { GrantedMark, PermissionRow } from '@/components/permissions/PermissionRow';
import { useGranting } from '@/components/permissions/useGranting';
import { Card, Icon, LinkRow } from '@/components/ui';
import { PERMISSION_NAMES } from '@/phone';

/** The missing permissions, then the granted ones folded into one row. */
export function PermissionList(): ReactNode {
  const { granted } = useGranting();
  const [open, setOpen] = useState(false);
  const missing = PERMISSION_NAMES.filter((name) => !granted[name]);
  const given = PERMISSION_NAMES.filter((name) => granted[name]);
  return (
    <Card divided>
      {missing.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
      {given.length > 0 && (
        <LinkRow
          title={`${missing.length === 0 ? 'All ' : ''}${given.length} granted`}
          leading={<GrantedMark />}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} tone="faint" size={18} />}
          expanded={open}
          onPress={() => setOpen(!open)}
        />
      )}
      {open && given.map((name) => <PermissionRow key={name} name={name} />)}
    </Card>
  );
}

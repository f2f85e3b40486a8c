import type { ReactNode } from 'react';

import type { PermissionName } from '@/phone';

import { DIALOG_QUESTIONS } from '../../apps/system';
import { Glyph } from '../../parts/Glyph';
import { useDesk } from '../../parts/useDesk';

export function SystemDialog({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="sheet centred scrim">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <Glyph name="shield-half" />
        <b>{title}</b>
        {children}
      </div>
    </div>
  );
}

export function PermissionDialog({ name }: { name: PermissionName }): ReactNode {
  const { system } = useDesk().apps;
  return (
    <SystemDialog title={`Allow Eyot to ${DIALOG_QUESTIONS[name]}?`}>
      <button className="pill blue" onClick={() => system.answerDialog(true)}>
        Allow
      </button>
      <button className="pill" onClick={() => system.answerDialog(false)}>
        Don’t allow
      </button>
    </SystemDialog>
  );
}

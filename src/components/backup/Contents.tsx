import type { ReactNode } from 'react';

import type { BackupPart } from '@/backup/summary';
import { Card, Row, type IconName } from '@/components/ui';

const PARTS: { part: BackupPart; title: string; icon: IconName }[] = [
  { part: 'look', title: 'Look and behaviour', icon: 'options' },
  { part: 'presets', title: 'Presets', icon: 'bookmark' },
  { part: 'modules', title: 'Modules', icon: 'grid' },
  { part: 'rules', title: 'App rules', icon: 'apps' },
  { part: 'hidden', title: 'Hide list', icon: 'eye-off' },
  { part: 'weather', title: 'Weather', icon: 'partly-sunny' },
  { part: 'theme', title: 'Theme', icon: 'contrast' },
];

export function Contents({ lines }: { lines: Record<BackupPart, string> }): ReactNode {
  return (
    <Card divided>
      {PARTS.map(({ part, ...row }) => (
        <Row key={part} {...row} subtitle={lines[part]} />
      ))}
    </Card>
  );
}

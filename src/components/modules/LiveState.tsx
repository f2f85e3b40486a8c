import type { ReactNode } from 'react';

import { Card, Row, Section, Text } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import type { ModuleName } from '@/stores/modules';

import { MODULES } from './catalogue';
import { liveLinesOf, obstacleOf } from './status';
import { useSituation } from './useSituation';

export function LiveState({ name }: { name: ModuleName }): ReactNode {
  const { clock } = useRuntime().phone;
  const situation = useSituation();
  const obstacle = obstacleOf(name, situation);
  const lines = obstacle ? [] : liveLinesOf(name, situation, clock.now());
  return (
    <Section title="Right now">
      <Card divided>
        {lines.length === 0 && (
          <Row title={obstacle?.text ?? MODULES[name].quiet} tone={obstacle?.tone ?? 'muted'} />
        )}
        {lines.map(({ title, detail, value }, index) => (
          <Row
            key={index}
            title={title}
            subtitle={detail}
            lines={2}
            trailing={
              <Text variant="headline" tabular>
                {value}
              </Text>
            }
          />
        ))}
      </Card>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ACTIVITY_MODULES } from '@/activities/registry';
import { GrantHelp } from '@/components/permissions/GrantHelp';
import { PermissionRow } from '@/components/permissions/PermissionRow';
import { PreviewCard } from '@/components/preview/PreviewCard';
import { Card, Screen, Section, SwitchRow } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import type { ModuleName } from '@/stores/modules';

import { MODULES } from './catalogue';
import { LiveState } from './LiveState';
import { ModuleOptions } from './ModuleOptions';
import { useModuleSwitch } from './useModuleSwitch';

export function ModuleScreen({ name }: { name: ModuleName }): ReactNode {
  const look = useStore(useRuntime().stores.settings);
  const moduleSwitch = useModuleSwitch(name);
  const { title, icon, about, previewHeight, likes = [] } = MODULES[name];
  const { needs } = ACTIVITY_MODULES[name];

  return (
    <Screen
      title={title}
      parent="Home"
      lead={<PreviewCard look={look} kind={name} state="expanded" height={previewHeight} />}
    >
      <Card>
        <SwitchRow icon={icon} title="Show on the island" subtitle={about} {...moduleSwitch} />
      </Card>
      <GrantHelp names={needs ? [needs, ...likes] : likes} />
      <LiveState name={name} />
      <ModuleOptions name={name} />
      {needs && (
        <Section title="Needs">
          <Card>
            <PermissionRow name={needs} />
          </Card>
        </Section>
      )}
      {likes.length > 0 && (
        <Section title="Works better with">
          <Card divided>
            {likes.map((liked) => (
              <PermissionRow key={liked} name={liked} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}

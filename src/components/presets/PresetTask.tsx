import type { ReactNode } from 'react';

import { useLooks } from '@/components/editing/useLooks';
import { Dialog, LinkRow, Sheet } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import {
  changeLooks,
  createPreset,
  deletePreset,
  renamePreset,
  type Looks,
} from '@/stores/presetChanges';
import type { Preset } from '@/stores/presets';

import { NameDialog } from './NameDialog';

export type Task = { step: 'create' } | { step: 'choose' | 'rename' | 'delete'; preset: Preset };

interface PresetTaskProps {
  task: Task;
  /** The next step, or null once it is over. */
  onNext(task: Task | null): void;
  onActivate(preset: Preset): void;
}

/** The sheet or dialog for what the owner is doing to a preset. */
export function PresetTask({ task, onNext, onActivate }: PresetTaskProps): ReactNode {
  const { phone, stores } = useRuntime();
  const { presets } = useLooks();
  const close = (): void => onNext(null);

  function finish(change: (looks: Looks, now: number) => Looks): void {
    changeLooks(stores, (looks) => change(looks, phone.clock.now()));
    close();
  }

  if (task.step === 'create') {
    return (
      <NameDialog
        presets={presets}
        onClose={close}
        onNamed={(name) => finish((looks, now) => createPreset(looks, name, phone.newUuid(), now))}
      />
    );
  }

  const { step, preset } = task;
  if (step === 'rename') {
    return (
      <NameDialog
        presets={presets}
        preset={preset}
        onClose={close}
        onNamed={(name) => finish((looks, now) => renamePreset(looks, preset.id, name, now))}
      />
    );
  }
  if (step === 'delete') {
    const remove = (): void => finish((looks) => deletePreset(looks, preset.id));
    return (
      <Dialog
        title={`Delete “${preset.name}”?`}
        message="The island keeps its current look. This cannot be undone."
        onClose={close}
        actions={[
          { label: 'Cancel', onPress: close },
          { label: 'Delete', kind: 'danger', haptic: 'confirm', onPress: remove },
        ]}
      />
    );
  }
  return (
    <Sheet title={preset.name} onClose={close}>
      <LinkRow
        icon="checkmark-circle"
        title="Activate"
        trailing={null}
        onPress={() => {
          onActivate(preset);
          close();
        }}
      />
      <LinkRow
        icon="pencil"
        title="Rename"
        trailing={null}
        onPress={() => onNext({ step: 'rename', preset })}
      />
      <LinkRow
        icon="trash"
        title="Delete"
        tone="danger"
        trailing={null}
        onPress={() => onNext({ step: 'delete', preset })}
      />
    </Sheet>
  );
}

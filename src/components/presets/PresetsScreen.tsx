import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import { useLooks } from '@/components/editing/useLooks';
import { Button, EmptyState, ListScreen, useSnackbar } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';
import {
  activatePreset,
  changeLooks,
  isEdited,
  NO_ROOM_FOR_A_PRESET,
  saveLook,
  undoActivation,
} from '@/stores/presetChanges';
import { MOST_PRESETS, type Preset } from '@/stores/presets';

import { PresetCard } from './PresetCard';
import { PresetTask, type Task } from './PresetTask';

export function PresetsScreen(): ReactNode {
  const { phone, stores } = useRuntime();
  const current = useLooks();
  const list = useRef<FlashListRef<Preset>>(null);
  const [task, setTask] = useState<Task | null>(null);
  const say = useSnackbar();
  const newestFirst = [...current.presets].reverse();
  const edited = isEdited(current);

  function create(): void {
    if (newestFirst.length >= MOST_PRESETS) return say(NO_ROOM_FOR_A_PRESET);
    list.current?.scrollToTop();
    setTask({ step: 'create' });
  }

  function activate({ id, name }: Preset): void {
    // A second tap must not replace the first one's Undo with one that undoes nothing.
    if (id === current.activePresetId && !edited) return;
    const before = changeLooks(stores, (looks) => activatePreset(looks, id));
    say(`“${name}” is now active`, {
      label: 'Undo',
      onPress: () => changeLooks(stores, (looks) => undoActivation(looks, before)),
    });
  }

  function update(): void {
    changeLooks(stores, (looks) => saveLook(looks, looks.look, phone.clock.now()));
  }

  return (
    <>
      <ListScreen
        ref={list}
        title="Presets"
        parent="Style"
        footer={<Button grow icon="add" label="Save current look" onPress={create} />}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item: preset }) => (
          <PresetCard
            preset={preset}
            active={preset.id === current.activePresetId}
            edited={preset.id === current.activePresetId && edited}
            onActivate={() => activate(preset)}
            onUpdate={update}
            onOptions={() => setTask({ step: 'choose', preset })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title="No presets yet — save your current look"
            message="Then try any size, colour or border, and come back to it with one tap."
          />
        }
      />
      {task && <PresetTask task={task} onNext={setTask} onActivate={activate} />}
    </>
  );
}

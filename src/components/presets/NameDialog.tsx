import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/editing/FormField';
import { Dialog, useHaptics } from '@/components/ui';
import { newNameSchema, type Preset } from '@/stores/presets';

interface NameDialogProps {
  presets: Preset[];
  /** The one to rename. Without it, the name is for a new preset. */
  preset?: Preset;
  onNamed(name: string): void;
  onClose(): void;
}

export function NameDialog({ presets, preset, onNamed, onClose }: NameDialogProps): ReactNode {
  const feel = useHaptics();
  const others = presets.filter(({ id }) => id !== preset?.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: newNameSchema(others) })),
    defaultValues: { name: preset?.name ?? '' },
  });
  const submit = handleSubmit(
    ({ name }) => {
      feel('confirm');
      onNamed(name);
    },
    () => feel('refuse'),
  );

  return (
    <Dialog
      title={preset ? 'Rename preset' : 'New preset'}
      message={preset ? undefined : 'It keeps the island’s size, position, colours and border.'}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: preset ? 'Rename' : 'Create', onPress: submit },
      ]}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

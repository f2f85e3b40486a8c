import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner, useSnackbar } from '@/components/ui';
import { useRuntime } from '@/runtime/useRuntime';

import { setAsideMessage } from './wording';

/** Tells the owner of a write that failed, or of stored data that could not be read. */
export function StorageNotice(): ReactNode {
  const { saving } = useRuntime().stores;
  const { failed, setAside } = useStore(saving.status);
  const say = useSnackbar();

  async function retry(): Promise<void> {
    say((await saving.flush()) ? 'Your changes are saved' : 'Still not saved');
  }

  if (failed) {
    return (
      <Banner
        tone="danger"
        title="Couldn’t save your changes"
        message="They work for now, but a restart would lose them. Free up some storage, then try again."
        actions={[
          { label: 'Try saving again', text: 'Try again', onPress: retry },
          { label: 'Later', onPress: saving.dismissFailure },
        ]}
      />
    );
  }
  if (setAside.length === 0) return null;
  return (
    <Banner
      tone="caution"
      title="Some saved data couldn’t be read"
      message={setAsideMessage(setAside)}
      actions={[{ label: 'Dismiss', onPress: saving.dismissSetAside }]}
    />
  );
}

import { useState, type ReactNode } from 'react';

import { exportBackup, importBackup, pickBackup, type OfferedBackup } from '@/backup';
import { backupOf, BackupRefusal, type Backup } from '@/backup/format';
import { summarise } from '@/backup/summary';
import { Button, Dialog, Screen, Section, Text, useHaptics, useSnackbar } from '@/components/ui';
import type { Runtime } from '@/runtime';
import { useRuntime } from '@/runtime/useRuntime';
import { dataOf } from '@/stores';

import { Contents } from './Contents';
import { ImportReview } from './ImportReview';

interface Failure {
  title: string;
  message: string;
}

const NOT_SHARED: Failure = {
  title: 'Nothing was exported',
  message: 'The file could not be shared. Check that the phone has free storage, then try again.',
};
const NOT_OPENED: Failure = {
  title: 'Nothing was imported',
  message: 'The file could not be opened. Save a copy on this phone, then choose that.',
};
const NOT_SAVED: Failure = {
  title: 'Nothing was imported',
  message: 'The backup could not be saved. Free up some storage, then try again.',
};

function ownBackup({ phone, stores }: Runtime): Backup {
  return backupOf(dataOf(stores), phone.clock.now());
}

export function BackupScreen(): ReactNode {
  const runtime = useRuntime();
  const say = useSnackbar();
  const feel = useHaptics();
  const [own, setOwn] = useState(() => ownBackup(runtime));
  const [offered, setOffered] = useState<OfferedBackup | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  const failWith = (usual: Failure) => (error: unknown) => {
    feel('refuse');
    setFailure(error instanceof BackupRefusal ? { ...usual, message: error.message } : usual);
  };

  function imported(): void {
    setOwn(ownBackup(runtime));
    feel('confirm');
    say('Backup imported');
  }

  if (offered) {
    return (
      <ImportReview
        {...offered}
        onCancel={() => setOffered(null)}
        onImport={() =>
          importBackup(runtime, offered.backup)
            .finally(() => setOffered(null))
            .then(imported, failWith(NOT_SAVED))
        }
      />
    );
  }

  return (
    <Screen
      title="Backup"
      parent="Settings"
      footer={
        <>
          <Button
            kind="secondary"
            label="Import"
            onPress={() => pickBackup(runtime).then(setOffered, failWith(NOT_OPENED))}
          />
          <Button
            grow
            label="Export"
            onPress={() => exportBackup(runtime).catch(failWith(NOT_SHARED))}
          />
        </>
      }
    >
      <Text tone="muted">
        Eyot has no account and no cloud. Export one file to keep your choices safe, or to take them
        to a new phone.
      </Text>
      <Section
        title="In your backup"
        note="It never holds your coordinates, notifications or contacts. It does name the apps in your two lists."
      >
        <Contents lines={summarise(own)} />
      </Section>
      {failure && (
        <Dialog
          {...failure}
          onClose={() => setFailure(null)}
          actions={[{ label: 'OK', onPress: () => setFailure(null) }]}
        />
      )}
    </Screen>
  );
}

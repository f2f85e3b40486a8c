import { toLocalTime } from '@/lib/localTime';
import type { Phone } from '@/phone';
import type { Facts } from '@/runtime/facts';
import { dataOf, type Stores } from '@/stores';

import { backupOf, BackupRefusal, MOST_BYTES, type Backup } from './format';
import { planImport, type Arrival } from './plan';
import { readBackup } from './read';

interface BackupContext {
  phone: Pick<Phone, 'clock' | 'files' | 'newUuid'>;
  facts: Pick<Facts, 'system'>;
  stores: Stores;
}

/** A backup that can be imported, to be shown to the owner first. */
export interface OfferedBackup {
  backup: Backup;
  arrivals: Arrival[];
}

export async function exportBackup({ phone, facts, stores }: BackupContext): Promise<void> {
  const now = phone.clock.now();
  const json = `${JSON.stringify(backupOf(dataOf(stores), now), null, 2)}\n`;
  if (new TextEncoder().encode(json).length > MOST_BYTES) {
    throw new BackupRefusal('Your data is larger than the 1 MB that a backup can hold.');
  }
  const date = toLocalTime(now, facts.system.getState().timeZone).format('YYYY-MM-DD');
  await phone.files.share(`eyot-backup-${date}.json`, json);
}

/** Asks the owner for a file and checks it, changing nothing. Null if they cancel. */
export async function pickBackup({ phone, stores }: BackupContext): Promise<OfferedBackup | null> {
  const file = await phone.files.pick();
  if (!file) return null;
  if (file.bytes > MOST_BYTES) {
    throw new BackupRefusal('This file is larger than the 1 MB that a backup can hold.');
  }
  const backup = readBackup(await file.readText());
  return { backup, arrivals: planImport(backup, dataOf(stores), phone.newUuid).arrivals };
}

/** All or nothing: the stores change only once the whole of it has been written. */
export async function importBackup(
  { phone, stores }: BackupContext,
  backup: Backup,
): Promise<void> {
  await stores.saving.replace(planImport(backup, dataOf(stores), phone.newUuid).changes);
}

import { z } from 'zod';

import { borderStyle } from '@/borders/catalogue';
import { cleanTitle, cut } from '@/lib/text';
import type { Look } from '@/stores/look';
import { repairsOf, type Repair } from '@/stores/repairs';

import { BACKUP_FORMAT, BACKUP_VERSION, BackupRefusal, backupSchema, type Backup } from './format';

const LONGEST_QUOTE = 60;

const heading = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().catch(0) });

function quote(text: string): string {
  return cut(cleanTitle(text), LONGEST_QUOTE);
}

function damaged({ path, given }: Repair): BackupRefusal {
  const place = quote(z.core.toDotPath(path));
  if (given === undefined) return new BackupRefusal(`This backup is damaged: ${place} is missing.`);
  const value = given instanceof Object ? 'what it holds' : quote(JSON.stringify(given));
  return new BackupRefusal(`This backup is damaged: Eyot cannot use ${value} for ${place}.`);
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupRefusal('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    if (!text.replaceAll('\0', '').includes(BACKUP_FORMAT)) return null;
    throw new BackupRefusal(
      'This backup is damaged: it was cut short, or is no longer JSON saved as UTF-8.',
    );
  }
}

/** Values that have the right form, but point to nothing or to two things. */
function brokenLinks({ settings, presets }: Backup): Repair[] {
  const broken: Repair[] = [];
  function check(path: Repair['path'], given: unknown, holds: boolean): void {
    if (!holds) broken.push({ path, given });
  }
  function checkBorder(path: Repair['path'], { borderStyleId: id }: Look): void {
    check([...path, 'borderStyleId'], id, borderStyle(id).id === id);
  }

  const ids = new Set<string | null>([null]);
  presets.forEach(({ id, settingsSnapshot }, index) => {
    check(['presets', index, 'id'], id, !ids.has(id));
    checkBorder(['presets', index, 'settingsSnapshot'], settingsSnapshot);
    ids.add(id);
  });
  check(['settings', 'activePresetId'], settings.activePresetId, ids.has(settings.activePresetId));
  checkBorder(['settings'], settings);
  return broken;
}

/** The backup in a file's text, whole, or a `BackupRefusal` that names the cause. */
export function readBackup(text: string): Backup {
  // Trimming also takes off a byte-order mark.
  const json = parseJson(text.trim());
  const version = heading.safeParse(json).data?.version;
  if (version === undefined) throw new BackupRefusal('This file is not an Eyot backup.');
  if (version > BACKUP_VERSION) {
    throw new BackupRefusal('This backup is from a newer version of Eyot. Update Eyot to open it.');
  }

  const { data, error } = backupSchema.safeParse(json, { reportInput: true });
  const [fault] = data
    ? [...repairsOf(json, data), ...brokenLinks(data)]
    : error.issues.map(({ path, input }) => ({ path, given: input }));
  if (fault) throw damaged(fault);
  return data as Backup;
}

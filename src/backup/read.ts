import { z } from 'zod';

import { borderStyle } from '@/borders/catalogue';
import { cleanTitle, cut } from '@/lib/text';
import type { Look } from '@/stores/look';
import { repairsOf, type Repair } from '@/stores/repairs';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupRefusal,
  backupSchema,
  refusePastMostPresets,
  type Backup,
} from './format';

const LONGEST_QUOTE = 60;

const heading = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().catch(0),
  presets: z.array(z.unknown()).catch([]),
});

function quote(text: string): string {
  return cut(cleanTitle(text), LONGEST_QUOTE);
}

function damaged({ path, given, unknown }: Repair): BackupRefusal {
  const place = quote(z.core.toDotPath(path));
  if (given === undefined) return new BackupRefusal(`This backup is damaged: ${place} is missing.`);
  if (unknown) return new BackupRefusal(`This backup is damaged: Eyot cannot use ${place}.`);
  const value = given instanceof Object ? 'what it holds' : quote(JSON.stringify(given));
  return new BackupRefusal(`This backup is damaged: Eyot cannot use ${value} for ${place}.`);
}

function whyNotJson(text: string): string {
  if (text.includes('\0')) return 'it was not saved as UTF-8';
  if (text.split('{').length > text.split('}').length) return 'it was cut short';
  return 'it is not valid JSON. If it was edited, look for a stray comma, quote, word or comment';
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupRefusal('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    if (!text.replaceAll('\0', '').includes(BACKUP_FORMAT)) return null;
    throw new BackupRefusal(`This backup is damaged: ${whyNotJson(text)}.`);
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
  const head = heading.safeParse(json).data;
  if (!head) throw new BackupRefusal('This file is not an Eyot backup.');
  if (head.version > BACKUP_VERSION) {
    throw new BackupRefusal('This backup is from a newer version of Eyot. Update Eyot to open it.');
  }
  refusePastMostPresets(head.presets.length);

  const { data, error } = backupSchema.safeParse(json, { reportInput: true });
  const [fault] = data
    ? [...repairsOf(json, data), ...brokenLinks(data)]
    : error.issues.map(({ path, input }) => ({ path, given: input }));
  if (fault) throw damaged(fault);
  return data as Backup;
}

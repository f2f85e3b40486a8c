import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Reading } from '@/activities/recognition/reading';
import type { RawNotification } from '@/phone';

import { classifyCase, type Question } from '../cli/classifyCase';

export const NOW = 1_800_000_000_000;

/** The cases in one of this folder's files. */
export function sampleCases(file: string): (Question & { id: string; expect: object })[] {
  const lines = readFileSync(join(__dirname, file), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

/** Reads a notification that an unknown app has just posted. */
export function read(fields: Partial<RawNotification>, locale = 'en-GB'): Reading {
  const posted = { key: 'key', packageName: 'org.example.app', appLabel: 'Example', postedAt: NOW };
  return classifyCase({ locale, now: NOW, notification: { ...posted, ...fields } });
}

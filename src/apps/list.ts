import { cleanTitle } from '@/lib/text';
import type { InstalledApp } from '@/phone';

export interface ListedApp extends InstalledApp {
  /** The label as it is searched and sorted. */
  folded: string;
}

// Unicode does not take these letters apart, yet people search for them as the plain ones.
const PLAIN_LETTERS: Record<string, string> = { Æ: 'AE', Œ: 'OE', Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H' };

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .replace(/[\p{Mn}'’-]/gu, '')
    .replace(/[ÆŒØŁĐĦ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Each app once, by name. Where several sources label an app, the first label stands. */
export function listApps(found: InstalledApp[], ownPackage: string): ListedApp[] {
  const labels = new Map<string, string>();
  for (const { packageName, label } of found) {
    if (!labels.get(packageName)) labels.set(packageName, cleanTitle(label));
  }
  labels.delete(ownPackage);
  return [...labels]
    .map(([packageName, given]) => {
      const label = given || packageName;
      return { packageName, label, folded: fold(label) };
    })
    .sort((a, b) => Number(a.folded > b.folded) - Number(a.folded < b.folded));
}

/** The `folded` labels that more than one of `apps` has. */
export function findDuplicateLabels(apps: ListedApp[]): Set<string> {
  const seen = new Set<string>();
  const duplicates = new Set<string>();
  for (const { folded } of apps) {
    if (seen.has(folded)) duplicates.add(folded);
    seen.add(folded);
  }
  return duplicates;
}

/** The apps whose name has every word of the query. A query with a dot also finds packages. */
export function searchApps(apps: ListedApp[], query: string): ListedApp[] {
  const typed = cleanTitle(query);
  const words = fold(typed).split(' ');
  const packagePart = typed.includes('.') ? typed.toLowerCase() : null;
  return apps.filter(
    ({ folded, packageName }) =>
      words.every((word) => folded.includes(word)) ||
      (packagePart !== null && packageName.toLowerCase().includes(packagePart)),
  );
}

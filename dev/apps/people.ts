import type { Contact, PictureId } from '@/phone';

/** Invented people, with numbers from the range kept for fiction. */
export const NUMBERS: Record<string, string> = {
  'Mara Quill': '+1 202-555-0143',
  'Petra Vale': '+1 202-555-0167',
  'Oskar Fenn': '+1 202-555-0128',
  'Rhea Dunmore': '+1 202-555-0185',
  'Wren Calloway': '+1 202-555-0152',
};

export function avatarOf(name: string): PictureId {
  return `avatar:${name}`;
}

export const CONTACTS: Record<string, Contact> = Object.fromEntries(
  Object.entries(NUMBERS).map(([name, number]) => [number, { name, picture: avatarOf(name) }]),
);

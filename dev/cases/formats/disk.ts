import stored from './stored-1.json';

/** A phone's storage as version 1 left it, with every field off its default. */
export function diskOfVersion1(): Map<string, string> {
  return new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
}

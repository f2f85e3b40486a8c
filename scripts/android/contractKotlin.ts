import type { KotlinModule, KotlinSide, NativeFunction, Shape } from './contractModel';

const KINDS: Record<string, string> = {
  String: 'string',
  Boolean: 'boolean',
  Int: 'number',
  Long: 'number',
  Float: 'number',
  Double: 'number',
};

const STRING_OR_COMMENT = /("(?:[^"\\\n]|\\.)*")|\/\/.*|\/\*[\s\S]*?\*\//g;
const WORD = /"(\w+)"/g;
const MODULE = /\bclass (\w+) : Module\(\)/;
const RECORD = /\bclass (\w+)\(((?:[^()]|\([^()]*\))*)\)\s*:\s*Record\b/g;
const ENUM = /\benum class (\w+)\(val \w+: String\) : Enumerable \{([^;}]*)/g;
const FIELD = /@Field(?:\((?:key = )?"(\w+)"\))?\s+va[lr] (\w+): ([\w<>?]+)/g;
const FUNCTION =
  /\b(Async)?Function\("(\w+)"\)(?: Coroutine|\.SuspendBody<\S+>)? \{((?:\s*\w+: [\w<>?]+,?)+\s*->)?/g;

function captures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, captured = '']) => captured);
}

/** The bodies of the records and enums, by name. */
interface Declared {
  records: Map<string, string>;
  enums: Map<string, string>;
}

function bodiesOf(source: string, pattern: RegExp): Map<string, string> {
  return new Map([...source.matchAll(pattern)].map(([, name = '', body = '']) => [name, body]));
}

function shapeOf(type: string, declared: Declared): Shape {
  const nullable = type.endsWith('?');
  const name = type.replace(/\?$/, '');
  const item = /^List<(.+)>$/.exec(name)?.[1];
  if (item) return { kind: 'list', nullable, item: shapeOf(item, declared) };
  if (name.startsWith('Map<')) return { kind: 'object', nullable };
  const entries = declared.enums.get(name);
  if (entries) return { kind: 'string', nullable, words: captures(entries, WORD) };
  const body = declared.records.get(name);
  if (body === undefined) return { kind: KINDS[name] ?? name, nullable };
  const fields = [...body.matchAll(FIELD)].map(([, key, property = '', fieldType = '']) => [
    key ?? property,
    shapeOf(fieldType, declared),
  ]);
  return { kind: 'object', nullable, name, fields: Object.fromEntries(fields) };
}

function moduleIn(source: string, declared: Declared): KotlinModule {
  const functions: Record<string, NativeFunction> = {};
  for (const [, async, name = '', head = ''] of source.matchAll(FUNCTION)) {
    const types = captures(head, /: ([\w<>?]+)/g).filter((type) => type !== 'Promise');
    const parameters = types.map((type) => shapeOf(type, declared));
    functions[name] = { async: Boolean(async), parameters };
  }
  return {
    name: captures(source, /\bName\("(\w+)"\)/g)[0],
    functions,
    events: captures(captures(source, /\bEvents\(([^)]*)\)/g).join(), WORD),
    sentEvents: captures(source, /\b(?:forward|sendEvent)\(\s*"(\w+)"/g),
  };
}

/** Reads by pattern, which holds because ktlint fixes the layout. A file has one module at most. */
export function readKotlin(files: string[]): KotlinSide {
  const sources = files.map((file) => file.replace(STRING_OR_COMMENT, '$1'));
  const all = sources.join('\n');
  const declared = { records: bodiesOf(all, RECORD), enums: bodiesOf(all, ENUM) };
  const side: KotlinSide = { modules: {}, records: {}, words: new Set(captures(all, WORD)) };
  for (const name of declared.records.keys()) side.records[name] = shapeOf(name, declared);
  for (const source of sources) {
    const className = MODULE.exec(source)?.[1];
    if (className) side.modules[className] = moduleIn(source, declared);
  }
  return side;
}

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
const MODULE = /\bclass (\w+) : Module\(\)/;
const RECORD = /\bclass (\w+)\(((?:[^()]|\([^()]*\))*)\)\s*:\s*Record\b/g;
const FIELD = /@Field(?:\((?:key = )?"(\w+)"\))?\s+va[lr] (\w+): ([\w<>?]+)/g;
const FUNCTION =
  /\b(Async)?Function\("(\w+)"\)(?: Coroutine|\.SuspendBody<\S+>)? \{((?:\s*\w+: [\w<>?]+,?)+\s*->)?/g;

function captures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, captured = '']) => captured);
}

function shapeOf(type: string, recordBodies: Map<string, string>): Shape {
  const nullable = type.endsWith('?');
  const name = type.replace(/\?$/, '');
  const item = /^List<(.+)>$/.exec(name)?.[1];
  if (item) return { kind: 'list', nullable, item: shapeOf(item, recordBodies) };
  const body = recordBodies.get(name);
  if (body === undefined) return { kind: KINDS[name] ?? name, nullable };
  const fields = [...body.matchAll(FIELD)].map(([, key, property = '', fieldType = '']) => [
    key ?? property,
    shapeOf(fieldType, recordBodies),
  ]);
  return { kind: 'object', nullable, name, fields: Object.fromEntries(fields) };
}

function moduleIn(source: string, recordBodies: Map<string, string>): KotlinModule {
  const functions: Record<string, NativeFunction> = {};
  for (const [, async, name = '', head = ''] of source.matchAll(FUNCTION)) {
    const types = captures(head, /: ([\w<>?]+)/g).filter((type) => type !== 'Promise');
    const parameters = types.map((type) => shapeOf(type, recordBodies));
    functions[name] = { async: Boolean(async), parameters };
  }
  return {
    name: captures(source, /\bName\("(\w+)"\)/g)[0],
    functions,
    events: captures(captures(source, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g),
    sentEvents: captures(source, /\b(?:forward|sendEvent)\(\s*"(\w+)"/g),
  };
}

/** Reads by pattern, which holds because ktlint fixes the layout. A file has one module at most. */
export function readKotlin(files: string[]): KotlinSide {
  const sources = files.map((file) => file.replace(STRING_OR_COMMENT, '$1'));
  const all = sources.join('\n');
  const bodies = new Map([...all.matchAll(RECORD)].map(([, name = '', body = '']) => [name, body]));
  const side: KotlinSide = { modules: {}, records: {}, words: new Set(captures(all, /"(\w+)"/g)) };
  for (const name of bodies.keys()) side.records[name] = shapeOf(name, bodies);
  for (const source of sources) {
    const className = MODULE.exec(source)?.[1];
    if (className) side.modules[className] = moduleIn(source, bodies);
  }
  return side;
}

import type { KotlinModule, KotlinSide, Shape, TypeScriptModule } from './contractModel';

type Sender = 'Kotlin' | 'TypeScript';

function keyed(names: string[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, name]));
}

/** Each way in which the two sides of one folder in modules/ disagree, as a sentence. */
export function differences(
  declared: Record<string, TypeScriptModule>,
  kotlin: KotlinSide,
): string[] {
  const found = new Set<string>();
  const unmatchedRecords = new Set(Object.keys(kotlin.records));

  /** Reports what only one side has, and returns what both have. */
  function paired<A, B>(
    what: string,
    ours: Record<string, A>,
    theirs: Record<string, B>,
  ): [string, A, B][] {
    return Object.keys({ ...ours, ...theirs }).flatMap((name): [string, A, B][] => {
      const [a, b] = [ours[name], theirs[name]];
      if (a !== undefined && b !== undefined) return [[`${what}${name}`, a, b]];
      found.add(`${what}${name} is only in ${a === undefined ? 'Kotlin' : 'TypeScript'}`);
      return [];
    });
  }

  function compare(place: string, ours: Shape, theirs: Shape, sender: Sender): void {
    if (ours.kind !== theirs.kind) {
      found.add(`${place} is ${ours.kind} in TypeScript and ${theirs.kind} in Kotlin`);
    }
    const [sent, taken] = sender === 'Kotlin' ? [theirs, ours] : [ours, theirs];
    if (sent.nullable && !taken.nullable) found.add(`${place} may be null only in ${sender}`);
    if (theirs.words) paired(`${place} value `, keyed(ours.words ?? []), keyed(theirs.words));
    // Kotlin's plain strings and maps do not list their words, so each must at least be written.
    for (const word of ours.words ?? (theirs.fields ? [] : Object.keys(ours.fields ?? {}))) {
      if (!kotlin.words.has(word)) found.add(`${place} may be "${word}" only in TypeScript`);
    }
    if (ours.item && theirs.item) compare(place, ours.item, theirs.item, sender);
    if (!ours.fields || !theirs.fields || !theirs.name) return;
    unmatchedRecords.delete(theirs.name);
    for (const field of paired(`${theirs.name}.`, ours.fields, theirs.fields)) {
      compare(...field, sender);
    }
  }

  /** Kotlin infers what it returns and emits, so its record is found by the TypeScript name. */
  function compareReceived(place: string, ours: Shape): void {
    if (ours.item) compareReceived(place, ours.item);
    if (!ours.fields) return;
    const record = kotlin.records[ours.name ?? ''];
    if (record) compare(place, ours, record, 'Kotlin');
    else found.add(`${ours.name ?? place} has no record in Kotlin`);
  }

  function compareModule(module: string, ours: TypeScriptModule, theirs: KotlinModule): void {
    if (!ours.name || ours.name !== theirs.name) {
      found.add(`${module} is named ${ours.name} in TypeScript and ${theirs.name} in Kotlin`);
    }
    paired('event ', keyed(ours.events), keyed(theirs.events));
    paired('sending ', keyed(ours.events), keyed(theirs.sentEvents));
    for (const [name, call, body] of paired('function ', ours.functions, theirs.functions)) {
      if (call.async !== body.async) found.add(`${name} is asynchronous on one side only`);
      const [given, taken] = [call.parameters.length, body.parameters.length];
      if (given !== taken) found.add(`${name} takes ${given} in TypeScript and ${taken} in Kotlin`);
      call.parameters.forEach((argument, index) => {
        const parameter = body.parameters[index];
        if (parameter)
          compare(`${name}, argument ${index + 1},`, argument, parameter, 'TypeScript');
      });
    }
    for (const [place, shape] of Object.entries(ours.received)) compareReceived(place, shape);
  }

  for (const module of paired('', declared, kotlin.modules)) compareModule(...module);
  for (const name of unmatchedRecords) found.add(`${name} is only in Kotlin`);
  return [...found];
}

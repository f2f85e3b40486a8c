/** A value that crosses the bridge, in terms that both languages share. */
export interface Shape {
  /** `string`, `number`, `boolean`, `list`, `object`, or the name of a type that is none of them. */
  kind: string;
  nullable: boolean;
  /** A list's items. */
  item?: Shape;
  /** An object's fields, and its name where it has one. */
  fields?: Record<string, Shape>;
  name?: string;
  /** The values to which a string is narrowed. */
  words?: string[];
}

export interface NativeFunction {
  async: boolean;
  parameters: Shape[];
}

/** One native module, as one of the two languages sees it. */
export interface ModuleView {
  /** The name by which JavaScript asks for it. */
  name: string | undefined;
  functions: Record<string, NativeFunction>;
  events: string[];
}

export interface TypeScriptModule extends ModuleView {
  /** What Kotlin sends, by the function that returns it or the event that carries it. */
  received: Record<string, Shape>;
}

export interface KotlinModule extends ModuleView {
  sentEvents: string[];
}

/** All the Kotlin of one folder in modules/. */
export interface KotlinSide {
  modules: Record<string, KotlinModule>;
  records: Record<string, Shape>;
  /** Every string literal. */
  words: Set<string>;
}

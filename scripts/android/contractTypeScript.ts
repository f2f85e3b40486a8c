import {
  createProgram,
  isCallExpression,
  isClassDeclaration,
  isMethodDeclaration,
  isStringLiteral,
  parseJsonConfigFileContent,
  readConfigFile,
  sys,
  TypeFlags,
  type ClassDeclaration,
  type Node,
  type Type,
  type TypeChecker,
  type TypeReference,
} from 'typescript';

import type { Shape, TypeScriptModule } from './contractModel';

function membersOf(type: Type): Type[] {
  return type.isUnion() ? type.types : [type];
}

/** The `T` of a `wrapper<T>`. */
function unwrap(checker: TypeChecker, type: Type, ...wrappers: string[]): Type | undefined {
  if (!wrappers.includes(type.getSymbol()?.name ?? '')) return undefined;
  return checker.getTypeArguments(type as TypeReference)[0];
}

/** Inside `WithNulls`, nulls are dropped, so it is an optional field that matches Kotlin's null. */
function shapeOf(checker: TypeChecker, declared: Type, dropsNulls = false): Shape {
  const type = declared.getNonNullableType();
  const meant = unwrap(checker, type, 'WithNulls');
  if (meant) return shapeOf(checker, meant, true);

  const absence = dropsNulls ? TypeFlags.Undefined : TypeFlags.Null;
  const nullable = membersOf(declared).some(({ flags }) => flags & absence);
  const members = membersOf(type);
  const is = (kind: TypeFlags): boolean => members.every(({ flags }) => flags & kind);
  const item = unwrap(checker, type, 'Array', 'ReadonlyArray');
  if (item) return { kind: 'list', nullable, item: shapeOf(checker, item, dropsNulls) };
  if (is(TypeFlags.BooleanLike)) return { kind: 'boolean', nullable };
  if (is(TypeFlags.NumberLike)) return { kind: 'number', nullable };
  if (is(TypeFlags.StringLike)) {
    const words = members.flatMap((member) => (member.isStringLiteral() ? [member.value] : []));
    return { kind: 'string', nullable, words };
  }
  if (!is(TypeFlags.Object)) return { kind: checker.typeToString(declared), nullable };

  // One record stands for a union of objects. A field that only some of them have is null elsewhere.
  const fields: Record<string, Shape> = {};
  for (const property of members.flatMap((member) => member.getProperties())) {
    const field = shapeOf(checker, checker.getTypeOfSymbol(property), dropsNulls);
    field.nullable ||= members.some((member) => !member.getProperty(property.name));
    field.words?.push(...(fields[property.name]?.words ?? []));
    fields[property.name] = field;
  }
  const name = type.isClassOrInterface() || type.isUnion() ? checker.typeToString(type) : undefined;
  return { kind: 'object', nullable, name, fields };
}

function registeredName(node: Node, className: string): string | undefined {
  if (isCallExpression(node) && node.typeArguments?.[0]?.getText() === className) {
    return node.arguments.find(isStringLiteral)?.text;
  }
  return node.forEachChild((child) => registeredName(child, className));
}

function moduleOf(checker: TypeChecker, declaration: ClassDeclaration): TypeScriptModule {
  const name = registeredName(declaration.getSourceFile(), declaration.name?.text ?? '');
  const module: TypeScriptModule = { name, functions: {}, events: [], received: {} };

  for (const method of declaration.members.filter(isMethodDeclaration)) {
    const result = checker.getTypeAtLocation(method.type ?? method);
    const promised = unwrap(checker, result, 'Promise');
    module.functions[method.name.getText()] = {
      async: promised !== undefined,
      parameters: method.parameters.map((at) => shapeOf(checker, checker.getTypeAtLocation(at))),
    };
    module.received[method.name.getText()] = shapeOf(checker, promised ?? result);
  }

  const eventMap = declaration.heritageClauses?.[0]?.types[0]?.typeArguments?.[0];
  for (const event of eventMap ? checker.getTypeAtLocation(eventMap).getProperties() : []) {
    module.events.push(event.name);
    const body = checker.getTypeOfSymbol(event).getCallSignatures()[0]?.parameters[0];
    const value = body && checker.getTypeOfSymbol(body).getProperty('value');
    if (value) module.received[event.name] = shapeOf(checker, checker.getTypeOfSymbol(value));
  }
  return module;
}

/** For each `native.ts`, the modules that it declares, by class name. */
export function readTypeScript(root: string, files: string[]): Record<string, TypeScriptModule>[] {
  const { config } = readConfigFile(`${root}/tsconfig.json`, sys.readFile);
  const program = createProgram(files, parseJsonConfigFileContent(config, sys, root).options);
  const checker = program.getTypeChecker();
  return files.map((file) => {
    const classes = program.getSourceFile(file)?.statements.filter(isClassDeclaration) ?? [];
    return Object.fromEntries(classes.map((each) => [each.name?.text, moduleOf(checker, each)]));
  });
}

import path from 'node:path';

import ts from 'typescript';

import { read } from './project';

/** The modules that are evaluated when the island starts with no Activity. */
export const ISLAND_ENTRY_PATHS = ['index.ts', 'src/runtime/IslandRoot.tsx'];

const COMPILER_OPTIONS = {
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  jsx: ts.JsxEmit.Preserve,
};

/** Returns the specifiers of a file's static imports and re-exports, except type-only ones. */
function getImportSpecifiers(filePath: string): string[] {
  const { statements } = ts.createSourceFile(filePath, read(filePath), ts.ScriptTarget.Latest);
  return statements.flatMap((statement) => {
    const isValueImport =
      (ts.isImportDeclaration(statement) && !statement.importClause?.isTypeOnly) ||
      (ts.isExportDeclaration(statement) && !statement.isTypeOnly);
    const specifier = isValueImport ? statement.moduleSpecifier : undefined;
    return specifier && ts.isStringLiteral(specifier) ? [specifier.text] : [];
  });
}

/** Returns a project-relative path, or `specifier` itself for a package. */
function resolveImport(specifier: string, importerPath: string): string {
  const target = specifier.replace(/^@\//, `${path.resolve('src')}/`);
  if (!target.startsWith('.') && !path.isAbsolute(target)) return specifier;
  const importer = path.resolve(importerPath);
  const { resolvedModule } = ts.resolveModuleName(target, importer, COMPILER_OPTIONS, ts.sys);
  return resolvedModule ? path.relative('.', resolvedModule.resolvedFileName) : specifier;
}

/** Returns every project file and package that importing `entryPaths` evaluates. */
export function findTransitiveImports(entryPaths: string[]): string[] {
  const modules = new Set(entryPaths);
  // Iterating a Set also visits the entries added during the iteration.
  for (const modulePath of modules) {
    if (!/\.tsx?$/.test(modulePath)) continue;
    for (const specifier of getImportSpecifiers(modulePath)) {
      modules.add(resolveImport(specifier, modulePath));
    }
  }
  return [...modules];
}

export function isRouterModule(modulePath: string): boolean {
  return /^(expo-router|src\/app\/)/.test(modulePath);
}

import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import ts from 'typescript';

const PROJECT_DIRECTORY = join(__dirname, '..', '..');
const COMPILER_OPTIONS = { module: ts.ModuleKind.ESNext, jsx: ts.JsxEmit.ReactJSX };

/** Returns a path in the project for one of its sources, and otherwise `specifier`. */
function resolveImport(specifier, importerPath) {
  if (!/^(@\/|\.)/.test(specifier)) return specifier;
  const base = specifier.startsWith('@/')
    ? specifier.slice(2)
    : join(dirname(importerPath), specifier);
  const candidates = [`${base}.ts`, `${base}.tsx`, `${base}/index.ts`];
  return candidates.find((path) => existsSync(join(PROJECT_DIRECTORY, path))) ?? base;
}

/** Transpiling removes the imports that only name types. */
function listRuntimeImports(path) {
  const source = readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
  const { outputText } = ts.transpileModule(source, {
    fileName: path,
    compilerOptions: COMPILER_OPTIONS,
  });
  const { importedFiles } = ts.preProcessFile(outputText, true, true);
  return importedFiles.map(({ fileName }) => resolveImport(fileName, path));
}

/** Omits JSON files, which hold translations and no code. */
function listTransitiveImports(entryPath) {
  const modules = new Set([entryPath]);
  for (const path of modules) {
    if (/\.tsx?$/.test(path)) listRuntimeImports(path).forEach((module) => modules.add(module));
  }
  return [...modules].filter((path) => !path.endsWith('.json'));
}

const callRootImports = listTransitiveImports('app/call/call-root.tsx');

test('the import scan reaches indirect sources and packages', () => {
  expect(callRootImports).toEqual(
    expect.arrayContaining(['components/ui/sheet.tsx', '@gorhom/bottom-sheet']),
  );
});

test.each([
  ['navigator', /@react-navigation|\.navigator\./],
  ['contacts', /contact|address-book/],
  ['call history', /call-log|recents/],
  ['database', /^database\/|sqlite|services\/directory/],
  ['service of the main root', /use-services|create-services|^adapters\//],
])('the call root imports no %s', (_name, bannedPattern) => {
  expect(callRootImports.filter((module) => bannedPattern.test(module))).toEqual([]);
});

import {readdirSync, readFileSync} from 'node:fs';
import {posix} from 'node:path';
import ts from 'typescript';
import {expect, test} from 'vitest';

const FOLDERS = ['core', 'server', 'src', 'dev', 'test', 'bench'];
const ENDINGS = ['', '.ts', '.tsx', '.mts', '/index.ts'];

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, {withFileTypes: true}).flatMap(entry => {
    const path = posix.join(folder, entry.name);
    if (entry.isDirectory()) {
      return /^(node_modules|dist)$/.test(entry.name) ? [] : sourcesIn(path);
    }
    return /(?<!\.test)\.(tsx?|mts)$/.test(path) ? [path] : [];
  });
}

/** The simulation's parts may name the type of the world that holds them. */
function textOf(file: string): string {
  const text = readFileSync(file, 'utf8');
  return file.startsWith('test/simulation/')
    ? text.replace("import type {World} from './world';", '')
    : text;
}

const files = new Set(FOLDERS.flatMap(sourcesIn));
/** Pairs of a file and one that it imports, be it only for a type. */
const imports = [...files].flatMap(file =>
  ts
    .preProcessFile(textOf(file))
    .importedFiles.filter(({fileName}) => fileName.startsWith('.'))
    .flatMap(({fileName}) =>
      ENDINGS.map(ending => posix.join(file, '..', fileName) + ending),
    )
    .filter(target => files.has(target))
    .map(target => [file, target]),
);

/** Peels off the imports that nothing leads to or on from. Only circles can remain. */
function circlesIn(pairs: string[][]): string[] {
  const importers = new Set(pairs.map(([from]) => from));
  const imported = new Set(pairs.map(([, to]) => to));
  const rest = pairs.filter(
    ([from, to]) => from !== to && imported.has(from) && importers.has(to),
  );
  return rest.length < pairs.length
    ? circlesIn(rest)
    : [...new Set(rest.map(pair => pair.join(' -> ')))];
}

test('no files import each other in a circle', () => {
  expect(imports).toContainEqual(['core/src/index.ts', 'core/src/calendar.ts']);
  expect(circlesIn(imports)).toEqual([]);
});

test("nor do the app's folders", () => {
  const betweenFolders = imports
    .filter(pair => pair.every(path => path.startsWith('src/')))
    .map(pair =>
      pair.map(path => /^src\/(device\/native|[^/]+)/.exec(path)![1]),
    );
  expect(circlesIn(betweenFolders)).toEqual([]);
});

// Builds the server into a folder that runs anywhere: server/dist, or the one named.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {build} from 'esbuild';

const CORE = '@dayhaul/core';
const checkout = path.dirname(import.meta.dirname);
const outdir = path.resolve(
  process.argv[2] ?? path.join(checkout, 'server/dist'),
);

const read = file =>
  JSON.parse(readFileSync(path.join(checkout, file), 'utf8'));
const write = (file, json) =>
  writeFileSync(path.join(outdir, file), `${JSON.stringify(json, null, 2)}\n`);

await build({
  absWorkingDir: checkout,
  entryPoints: ['server/src/main.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  packages: 'external',
  // Core is TypeScript and is published nowhere, so it goes into the bundle.
  alias: {[CORE]: './core/src/index.ts'},
});

const server = read('server/package.json');
const {name, version} = server;
const dependencies = {
  ...read('core/package.json').dependencies,
  ...server.dependencies,
};
delete dependencies[CORE];

write('package.json', {
  ...server,
  engines: read('package.json').engines,
  // With its default limit on a large machine, Node lets garbage grow to thrice the live heap.
  scripts: {start: 'node --max-old-space-size=768 main.js'},
  dependencies,
});
write('package-lock.json', {
  name,
  version,
  lockfileVersion: 3,
  packages: lockedFor({name, version, dependencies}),
});
console.log(`Built the server into ${outdir}`);

/** The part of the checkout's lockfile that a manifest needs, so that production gets the tested versions. */
function lockedFor(manifest) {
  const {packages} = read('package-lock.json');
  const needed = new Map([['', manifest]]);
  for (const [place, entry] of needed) {
    for (const dependency of Object.keys({
      ...entry.dependencies,
      ...entry.optionalDependencies,
    })) {
      const found = placesToLook(place, dependency).find(
        other => other in packages,
      );
      if (found) {
        needed.set(found, packages[found]);
      }
    }
  }
  return Object.fromEntries(needed);
}

/** Node's own search: beside the dependent, then in each folder above it. */
function placesToLook(place, dependency) {
  const here = path.posix.join(place, 'node_modules', dependency);
  const above = place.slice(0, place.lastIndexOf('node_modules/'));
  return place ? [here, ...placesToLook(above, dependency)] : [here];
}

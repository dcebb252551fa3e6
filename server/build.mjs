// Builds the server into a folder that runs anywhere: server/dist, or the one named.
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';

const here = import.meta.dirname;
const outdir = path.resolve(process.argv[2] ?? path.join(here, 'dist'));
const CORE = '@dayhaul/core';

await build({
  entryPoints: [path.join(here, 'src/main.ts')],
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  packages: 'external',
  // Core is TypeScript and is published nowhere, so it goes into the bundle.
  alias: {[CORE]: path.join(here, '../core/src/index.ts')},
});

const [root, core, server] = await Promise.all(
  ['..', '../core', '.'].map(async folder =>
    JSON.parse(await readFile(path.join(here, folder, 'package.json'), 'utf8')),
  ),
);
const manifest = {
  ...server,
  engines: root.engines,
  scripts: {start: 'node main.js'},
  dependencies: {
    ...core.dependencies,
    ...server.dependencies,
    [CORE]: undefined,
  },
};
await writeFile(
  path.join(outdir, 'package.json'),
  `${JSON.stringify(manifest, null, 2)}\n`,
);
console.log(`Built the server into ${outdir}`);

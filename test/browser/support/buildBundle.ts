import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {ROOT} from '../../../dev/host/page';

/** Builds the dev entry once for the whole run, and tells the workers where it is. */
export default async function buildBundle() {
  const folder = await mkdtemp(join(tmpdir(), 'dayhaul-bundle-'));
  const bundle = join(folder, 'index.js');
  await promisify(execFile)(
    'npx',
    [
      ...'metro build dev/index.ts --platform web --dev --no-minify --out'.split(
        ' ',
      ),
      bundle,
    ],
    {cwd: ROOT},
  );
  process.env.DAYHAUL_TEST_BUNDLE = bundle;
  return () => rm(folder, {recursive: true});
}

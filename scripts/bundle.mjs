// Makes each phone's release bundle in the steps that Gradle and Xcode take.
import {execFile} from 'node:child_process';
import {mkdir, rm, stat} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {parseArgs, promisify} from 'node:util';

const HERMES_BINARIES = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-arm64': 'win64-bin/hermesc.exe',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const {values: options} = parseArgs({
  options: {'js-only': {type: 'boolean', default: false}},
});

const {resolve} = createRequire(import.meta.url);
const fileOf = (name, file) =>
  path.join(path.dirname(resolve(`${name}/package.json`)), file);
const run = (program, args) => promisify(execFile)(program, args.flat());
const runNode = args => run(process.execPath, args);

async function bundle(platform) {
  const folder = path.join('build', platform);
  const script = path.join(folder, 'index.js');
  await rm(folder, {recursive: true, force: true});
  await mkdir(folder, {recursive: true});
  await runNode([
    [fileOf('react-native', 'cli.js'), 'bundle'],
    ['--platform', platform],
    ['--entry-file', 'index.js'],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--bundle-output', script],
    ['--sourcemap-output', `${script}.map`],
    ['--assets-dest', folder],
  ]);
  return script;
}

async function compile(script) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_BINARIES[host]) {
    throw new Error(
      `Hermes has no compiler for ${host}. Pass --js-only to stop at JavaScript.`,
    );
  }
  const bytecode = script.replace(/\.js$/, '.hbc');
  await run(fileOf('hermes-compiler', `hermesc/${HERMES_BINARIES[host]}`), [
    ['-O', '-w', '-emit-binary', '-output-source-map'],
    ['-out', bytecode, script],
  ]);
  await runNode([
    fileOf('react-native', 'scripts/compose-source-maps.js'),
    [`${script}.map`, `${bytecode}.map`],
    ['-o', `${bytecode}.map`],
  ]);
  return bytecode;
}

async function build(platform) {
  const script = await bundle(platform);
  const result = options['js-only'] ? script : await compile(script);
  const {size} = await stat(result);
  console.log(`${result}: ${(size / 1e6).toFixed(1)} MB`);
}

for (const platform of ['android', 'ios']) {
  build(platform).catch(error => {
    console.error(`The ${platform} bundle failed. ${error.message}`);
    process.exitCode = 1;
  });
}

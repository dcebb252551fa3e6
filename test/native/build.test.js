import {execFile} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {dependencies} from '../../package.json';
import {STATUS_BAR_ICON} from '../../src/device/native/statusBarIcon';

const PLATFORMS = ['android', 'ios'];
const OUR_MODULE = 'modules/system-calls';
const read = file => readFileSync(file, 'utf8');
const readJson = file => JSON.parse(read(file));
const node = command =>
  promisify(execFile)(process.execPath, command.split(' '), {
    env: {...process.env, NODE_ENV: 'production'},
  });

const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

describe('release bundles', () => {
  beforeAll(() => node('scripts/bundle.mjs --js-only'), 600_000);

  test.each(PLATFORMS)('%s holds the app and none of its tooling', platform => {
    const {sources} = readJson(`build/${platform}/index.js.map`);
    const topLevel = sources
      .filter(source => existsSync(source))
      .map(source => path.relative('.', source).split(path.sep)[0]);
    expect(new Set(topLevel)).toEqual(
      new Set([
        'App.tsx',
        'app.json',
        'core',
        'index.js',
        'modules',
        'node_modules',
        'src',
      ]),
    );
  });
});

test('every native library autolinks on both platforms', async () => {
  const {stdout} = await node('node_modules/react-native/cli.js config');
  const config = JSON.parse(stdout);
  expect(config.project.android.packageName).toBe('com.dayhaul.app');
  const linked = Object.values(config.dependencies)
    .filter(({platforms}) => platforms.android && platforms.ios)
    .map(({name}) => name);
  expect(linked.sort()).toEqual(nativeLibraries.sort());

  const {android} = config.dependencies['@dayhaul/system-calls'].platforms;
  expect(read(android.cxxModuleCMakeListsPath)).toContain(
    `add_library(${android.cxxModuleCMakeListsModuleName} `,
  );
  expect(read(`${OUR_MODULE}/cpp/${android.cxxModuleHeaderName}.h`)).toContain(
    `class ${android.cxxModuleHeaderName} `,
  );
});

test.each(PLATFORMS)('codegen covers every library on %s', async platform => {
  const folder = `build/codegen/${platform}`;
  rmSync(folder, {recursive: true, force: true});
  await node(
    `node_modules/react-native/scripts/generate-codegen-artifacts.js -p . -t ${platform} -o ${folder}`,
  );
  const files = readdirSync(folder, {recursive: true});
  const generated = files.join('\n');
  const readGenerated = name =>
    read(
      path.join(
        folder,
        files.find(file => file.endsWith(name)),
      ),
    );
  const specs = nativeLibraries
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  expect(specs).toContain('RNCGeolocationSpec');
  expect(specs.filter(spec => !generated.includes(spec))).toEqual([]);

  const header = read(`${OUR_MODULE}/cpp/SystemCallsModule.h`);
  expect(new Set(header.match(/\w+(?=\(jsi::Runtime)/g))).toEqual(
    new Set(readGenerated('SystemCallsSpecJSI.h').match(/(?<=&T::)\w+/g)),
  );
  if (platform === 'ios') {
    expect(readGenerated('RCTModuleProviders.mm')).toContain(
      '@"SystemCalls": @"SystemCallsProvider"',
    );
  }
});

test('both projects hold the fonts and the icon that JavaScript names', () => {
  const fonts = readdirSync('src/assets/fonts').filter(file =>
    file.endsWith('.ttf'),
  );
  expect(
    read('ios/Dayhaul/Info.plist')
      .match(/[\w-]+\.ttf/g)
      .sort(),
  ).toEqual(['Ionicons.ttf', ...fonts].sort());
  for (const font of fonts) {
    expect(read('ios/Dayhaul.xcodeproj/project.pbxproj')).toContain(
      `/* ${font} in Resources */,`,
    );
  }
  expect(read('android/app/build.gradle')).toContain('"../../src/assets"');
  expect(readdirSync('android/app/src/main/res/drawable')).toContain(
    `${STATUS_BAR_ICON.name}.xml`,
  );
});

test.each([
  [
    '@react-native-community/geolocation/ios/RNCGeolocation.mm',
    'pausesLocationUpdatesAutomatically = NO',
  ],
  [
    'react-native-background-actions/android/src/main/java/com/asterinet/react/bgactions/RNBackgroundActionsTask.java',
    'catch (SecurityException',
  ],
])('installing patched %s', (file, mend) => {
  expect(read(`node_modules/${file}`)).toContain(mend);
});

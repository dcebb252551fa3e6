import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';
import {createSecrets} from '../../src/device/native/secrets';
import {
  createStorage,
  excludeStorageFromBackup,
} from '../../src/device/native/storage';
import {watchForStorageLoss} from '../../src/device/native/storageLoss';
import {log, onAndroid} from './phone';

const {ReactNativeFs, SystemCalls} = NativeModules;
const DATABASES = onAndroid
  ? '/documents/../databases/async-storage/databases'
  : '/library/Application Support/com.dayhaul.app/async-storage/databases';

describe('storage', () => {
  test('a slow write is not overtaken by a later one', async () => {
    const database = createAsyncStorage('slow');
    const write = database.setMany;
    jest.spyOn(database, 'setMany').mockImplementationOnce(async rows => {
      await new Promise(setImmediate);
      await write(rows);
    });
    const storage = createStorage('slow');
    await Promise.all([
      storage.setMany({key: 'first'}),
      storage.setMany({key: 'second'}),
    ]);
    expect(await storage.getMany(['key'])).toEqual({key: 'second'});
  });

  test('a failed write rejects and holds up nothing', async () => {
    jest
      .spyOn(createAsyncStorage('full'), 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    const storage = createStorage('full');
    await expect(storage.setMany({a: '1'})).rejects.toThrow('disk full');
    await storage.setMany({b: '2'});
    expect(await storage.getMany(['a', 'b'])).toEqual({a: null, b: '2'});
  });

  test('reads and removes more keys than one SQLite statement takes', async () => {
    const database = createAsyncStorage('large');
    for (const method of ['getMany', 'removeMany']) {
      const call = database[method];
      database[method] = keys =>
        keys.length > 999
          ? Promise.reject(new Error('too many SQL variables'))
          : call(keys);
    }
    const keys = Array.from({length: 2001}, (_, n) => `row${n}`);
    const rows = Object.fromEntries(keys.map(key => [key, key]));
    const storage = createStorage('large');
    await storage.setMany(rows);
    expect(await storage.getMany(keys)).toEqual(rows);
    await storage.removeMany(keys);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test("a flush takes the log, its folder once, and never the database's own file", async () => {
    const storage = createStorage('a');
    await storage.flush();
    await storage.flush();
    expect(SystemCalls.flush.mock.calls.flat()).toEqual([
      `${DATABASES}/a/a.sqlite-wal`,
      `${DATABASES}/a`,
      `${DATABASES}/a/a.sqlite-wal`,
    ]);
  });

  test('iOS backs up none of it', async () => {
    await excludeStorageFromBackup();
    expect(ReactNativeFs.mkdir.mock.calls).toEqual(
      onAndroid ? [] : [[DATABASES, {NSURLIsExcludedFromBackupKey: true}]],
    );
  });
});

describe('a database that the system emptied', () => {
  let name;
  const launch = () =>
    watchForStorageLoss(createStorage(name), createStorage(`${name}2`), log);

  beforeEach(() => {
    name = expect.getState().currentTestName;
  });

  test('is one loss at every launch, until it is reported', async () => {
    expect(await launch().unreported()).toBeNull();
    expect(await launch().unreported()).toBeNull();
    await createAsyncStorage(name).clear();
    const loss = await launch().unreported();
    expect(loss).toMatchObject({foundAt: expect.any(Number)});
    const losses = launch();
    expect(await losses.unreported()).toEqual(loss);
    await losses.markReported();
    expect(await launch().unreported()).toBeNull();
  });

  test('is not suspected after a first launch with a full disk', async () => {
    jest
      .spyOn(createAsyncStorage(name), 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    await launch().unreported();
    expect(await launch().unreported()).toBeNull();
  });
});

describe('secrets', () => {
  const keychain = NativeModules.RNKeychainManager;
  const install = name => createSecrets(createStorage(name));
  const entries = new Map();

  beforeEach(() => {
    entries.clear();
    keychain.getGenericPasswordForOptions.mockImplementation(
      async ({service}) => entries.get(service) ?? false,
    );
    keychain.setGenericPasswordForOptions.mockImplementation(
      async (options, username, password) =>
        entries.set(options.service, {...options, password}),
    );
    keychain.resetGenericPasswordForOptions.mockImplementation(
      async ({service}) => entries.delete(service),
    );
  });

  test('a token stays on this phone through a restart, until cleared', async () => {
    await install('kept').writeToken('token');
    expect(entries.get('com.dayhaul.app.session').accessible).toBe(
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    );
    expect(SystemCalls.flush).toHaveBeenCalled();
    const restarted = install('kept');
    expect(await restarted.readToken()).toBe('token');
    await restarted.clearToken();
    expect(await restarted.readToken()).toBeNull();
  });

  test("an install's reserved number outlasts the storage and the token", async () => {
    const secrets = install('numbered');
    await secrets.writeToken('token');
    await secrets.writeReservedSeq('ana', 1772528101004);
    expect(await secrets.readToken()).toBe('token');
    await secrets.clearToken();
    const emptied = install('emptied');
    expect(await emptied.readReservedSeq('ana')).toBe(1772528101004);
    expect(await emptied.readReservedSeq('ben')).toBeNull();
  });

  test('a flush that fails does not undo a sign-in', async () => {
    SystemCalls.flush.mockRejectedValueOnce(new Error('I/O error'));
    await install('unflushed').writeToken('token');
    expect(await install('unflushed').readToken()).toBe('token');
  });

  test("an earlier installation's token is discarded", async () => {
    await install('deleted').writeToken('token');
    expect(await install('fresh').readToken()).toBeNull();
    expect(entries.size).toBe(0);
  });

  test('an unreadable keychain rejects and loses nothing', async () => {
    const secrets = install('locked');
    await secrets.writeToken('token');
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
      new Error('locked'),
    );
    await expect(secrets.readToken()).rejects.toThrow('locked');
    expect(await secrets.readToken()).toBe('token');
  });

  test('a write that the keychain turns down rejects', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(install('refused').writeToken('token')).rejects.toThrow(
      'did not store',
    );
  });
});

import {Buffer} from 'node:buffer';
import {hash} from 'node:crypto';
import {NativeModules} from 'react-native';
import {photos} from '../../src/device/native/photos';
import {hybridObjects} from './nitro';
import {onAndroid} from './phone';

const {ReactNativeFs, RNCImageCropPicker, SystemCalls} = NativeModules;
const KEPT = '/documents/photos/p1.jpg';
const UPRIGHT = ['ab', 'cd'];
const disk = new Map();
let diskFull;

const fail = message => Promise.reject(new Error(message));

Object.assign(ReactNativeFs, {
  exists: async path => disk.has(path),
  stat: async path => disk.get(path),
  unlink: async path => disk.delete(path) || fail('ENOENT'),
  async moveFile(from, to) {
    if (disk.has(to) && !onAndroid) {
      return fail('EEXIST');
    }
    disk.set(to, disk.get(from)).delete(from);
  },
});

/** `corners` is the picture as two rows of two letters; `detail` scales its size. */
function image(picture) {
  const {width, height, detail = 1, corners = UPRIGHT} = picture;
  const changed = async change => image({...picture, ...change});
  const quarterTurn = ([[a, b], [c, d]]) => [c + a, d + b];
  const self = {
    width,
    height,
    resizeAsync: (w, h) => changed({width: w, height: h}),
    mirrorHorizontallyAsync: () =>
      changed({corners: corners.map(([left, right]) => right + left)}),
    rotateAsync: degrees =>
      changed({
        corners: Array.from({length: degrees / 90}).reduce(
          quarterTurn,
          corners,
        ),
      }),
    async saveToFileAsync(path, format, quality) {
      const size = (width * height * quality * detail) / 400;
      disk.set(path, {...picture, format, size: diskFull ? 1 : size});
      return diskFull && fail('ENOSPC');
    },
    async saveToTemporaryFileAsync(format, quality) {
      await self.saveToFileAsync('/cache/upright', format, quality);
      return '/cache/upright';
    },
  };
  return self;
}

hybridObjects.ImageFactory.loadFromFileAsync = async path =>
  image(disk.get(path.replace('file://', '')));

function keep(picture) {
  disk.set('/cache/shot', picture);
  return photos.keep('file:///cache/shot', 'p1');
}

beforeEach(() => {
  disk.clear();
  diskFull = false;
});

describe('keeping', () => {
  test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [640, 480, 640, 480],
  ])('%i×%i becomes a JPEG of %i×%i', async (w, h, width, height) => {
    await keep({width: w, height: h});
    expect(disk.get(KEPT)).toMatchObject({width, height, format: 'jpg'});
    expect(await photos.locate('p1')).toBe(`file://${KEPT}`);
  });

  test('a photo full of detail still ends near 500 KB', async () => {
    await keep({width: 4000, height: 3000, detail: 2});
    expect(disk.get(KEPT).size).toBe(480_000);
  });

  test('a write that is cut short leaves no half photo', async () => {
    diskFull = true;
    await expect(keep({width: 40, height: 30})).rejects.toThrow('ENOSPC');
    expect(await photos.locate('p1')).toBeNull();
  });

  test('its bytes are flushed before it has its name, and then its name', async () => {
    const flushes = [];
    SystemCalls.flush.mockImplementation(async path =>
      flushes.push([path, disk.has(KEPT)]),
    );
    await keep({width: 40, height: 30});
    expect(flushes).toEqual([
      ['/documents/photos/unfinished', false],
      ['/documents/photos', true],
      ['/documents', true],
    ]);
  });

  test('a photo that could not be flushed is not kept, and can be tried again', async () => {
    SystemCalls.flush.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(keep({width: 40, height: 30})).rejects.toThrow('ENOSPC');
    expect(await photos.locate('p1')).toBeNull();
    await photos.keep('file:///cache/shot', 'p1');
    expect(disk.get(KEPT).width).toBe(40);
  });

  test('a second photo under one id replaces the first', async () => {
    await keep({width: 40, height: 30});
    await keep({width: 80, height: 60});
    expect(disk.get(KEPT).width).toBe(80);
  });

  test('photos kept at the same time stay apart', async () => {
    disk.set('/a', {width: 1, height: 1}).set('/b', {width: 2, height: 2});
    await Promise.all([photos.keep('/a', 'p1'), photos.keep('/b', 'p2')]);
    expect(disk.get(KEPT).width).toBe(1);
    expect(disk.get('/documents/photos/p2.jpg').width).toBe(2);
  });

  test('removing leaves no copy behind, and succeeds twice', async () => {
    await keep({width: 40, height: 30});
    await Promise.all([photos.remove('p1'), photos.remove('p1')]);
    expect([...disk.keys()]).toEqual([]);
  });
});

describe('gallery', () => {
  // How a camera stores UPRIGHT under each of EXIF's orientations.
  test.each([
    [1, ['ab', 'cd']],
    [2, ['ba', 'dc']],
    [3, ['dc', 'ba']],
    [4, ['cd', 'ab']],
    [5, ['ac', 'bd']],
    [6, ['bd', 'ac']],
    [7, ['db', 'ca']],
    [8, ['ca', 'db']],
  ])('a photo of orientation %i ends upright', async (orientation, stored) => {
    const corners = onAndroid ? stored : UPRIGHT;
    disk.set('/picked', {width: 2, height: 2, corners});
    RNCImageCropPicker.openPicker.mockImplementation(async ({includeExif}) => ({
      path: 'file:///picked',
      exif: includeExif ? {Orientation: String(orientation)} : null,
    }));
    await photos.keep(await photos.pickFromGallery(), 'p1');
    expect(disk.get(KEPT).corners).toEqual(UPRIGHT);
  });

  test('cancelling gives no photo, and a refusal is an error', async () => {
    RNCImageCropPicker.openPicker
      .mockRejectedValueOnce({code: 'E_PICKER_CANCELLED'})
      .mockRejectedValueOnce({code: 'E_NO_LIBRARY_PERMISSION'});
    expect(await photos.pickFromGallery()).toBeNull();
    await expect(photos.pickFromGallery()).rejects.toEqual({
      code: 'E_NO_LIBRARY_PERMISSION',
    });
  });
});

describe('sending and receiving', () => {
  const BYTES = Buffer.from([0xff, 0xd8, 0x00, 0x80, 0xfe]);

  beforeEach(() => {
    Object.assign(ReactNativeFs, {
      async writeFile(path, base64) {
        const bytes = Buffer.from(base64, 'base64');
        disk.set(path, {bytes, size: bytes.length});
      },
      read: async (path, length, start) =>
        disk.get(path).bytes.toString('base64', start, start + length),
      hash: async (path, algorithm) => hash(algorithm, disk.get(path).bytes),
      readDir: async () => [{name: 'p1.jpg', path: KEPT, mtime: 1_800_000.5}],
    });
    return photos.write('p1', BYTES.toString('base64'));
  });

  test('a photo is described by its size and digest, unless it is gone', async () => {
    expect(await photos.describe('p1')).toEqual({
      size: 5,
      sha256: hash('sha256', BYTES, 'base64'),
    });
    expect(await photos.describe('gone')).toBeNull();
  });

  test('a part is read byte for byte, as an ArrayBuffer', async () => {
    const part = await photos.readPart('p1', 1, 3);
    expect(part).toBeInstanceOf(ArrayBuffer);
    expect([...new Uint8Array(part)]).toEqual([0xd8, 0x00, 0x80]);
  });

  test('photos are listed with the time of saving, once there is a folder', async () => {
    expect(await photos.list()).toEqual([]);
    disk.set('/documents/photos', {});
    expect(await photos.list()).toEqual([
      {photoId: 'p1', savedAt: 1_800_000_500},
    ]);
  });
});

import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SOURCES = 'modules/system-calls/cpp';
const folder = mkdtempSync(path.join(os.tmpdir(), 'dayhaul-'));
const program = path.join(folder, 'call');
const call = (...args) => execFileSync(program, args, {encoding: 'utf8'});
const flush = file => Number(call('flush', file));

// Nothing else needs a compiler, so only CI insists on one.
const compiles = process.env.CI || !spawnSync('c++', ['--version']).error;

(compiles ? describe : describe.skip)('system calls, compiled with c++', () => {
  beforeAll(() => {
    execFileSync('c++', [
      ...['-std=c++20', '-Wall', '-Werror', '-I', SOURCES, '-o', program],
      ...[`${SOURCES}/SystemCalls.cpp`, 'test/native/systemCalls.cpp'],
    ]);
  });
  afterAll(() => rmSync(folder, {recursive: true}));

  test('a file and a folder can be flushed', () => {
    expect([program, folder].map(flush)).toEqual([0, 0]);
  });

  test('a flush reports a missing file, and one that the system cannot flush', () => {
    expect(flush(`${folder}/missing`)).toBe(os.constants.errno.ENOENT);
    expect(flush('/dev/null')).not.toBe(0);
  });

  test("the time since boot is the system's, in milliseconds", () => {
    const before = os.uptime();
    const seconds = call('msSinceBoot') / 1000;
    expect(seconds).toBeGreaterThan(before - 2);
    expect(seconds).toBeLessThan(os.uptime() + 2);
  });

  test('two processes see one id of the boot', () => {
    expect(call('bootId')).toMatch(/^[\da-f-]{36}$/i);
    expect(call('bootId')).toBe(call('bootId'));
  });
});

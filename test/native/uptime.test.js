import 'react-native-get-random-values';
import {NativeModules} from 'react-native';
import {createStorage} from '../../src/device/native/storage';
import {createUptime} from '../../src/device/native/uptime';
import {log, settle} from './phone';

const {SystemCalls} = NativeModules;
let installation;

async function launch(systemId, msSinceBoot) {
  SystemCalls.bootId.mockReturnValue(systemId);
  SystemCalls.msSinceBoot.mockReturnValue(msSinceBoot);
  const uptime = createUptime(installation, log);
  await settle();
  return uptime;
}

beforeEach(() => {
  installation = createStorage(expect.getState().currentTestName);
});

test("launches in one boot share an id and a scale, and neither is the system's", async () => {
  const first = (await launch('boot-a', 70_000.25))();
  const second = (await launch('boot-a', 95_000.5))();
  expect(first).toEqual({bootId: expect.stringMatching(/^\w{8}$/), ms: 0});
  expect(second).toEqual({bootId: first.bootId, ms: 25_000});
});

test.each([
  ['a reboot', 'boot-a', 'boot-b', 95_000],
  ['a launch on a system that hides its id', '', '', 95_000],
  ['an id that the system repeats', 'boot-a', 'boot-a', 5000],
])('%s counts as another boot', async (_, idBefore, idAfter, msAfter) => {
  const before = (await launch(idBefore, 70_000))();
  const uptime = await launch(idAfter, msAfter);
  SystemCalls.msSinceBoot.mockReturnValue(msAfter + 1000);
  expect(uptime().bootId).not.toBe(before.bootId);
  expect(uptime().ms).toBe(1000);
});

test('so does a launch that cannot read its storage', async () => {
  const before = (await launch('boot-a', 70_000))();
  jest.spyOn(installation, 'getMany').mockRejectedValue(new Error('I/O'));
  expect((await launch('boot-a', 95_000))().bootId).not.toBe(before.bootId);
});

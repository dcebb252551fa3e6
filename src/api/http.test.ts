import {once} from 'node:events';
import {createServer} from 'node:http';
import {SESSION_ENDED} from '@dayhaul/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {startServer} from '../../server/test/support';
import {describeError} from '../i18n/describeError';
import {createHttp, isOffline, toErrorBody} from './http';

/** Calls something on loopback that is not our server. */
async function callStranger(status: number, body: string, request = {}) {
  const stranger = createServer((_, reply) =>
    reply.writeHead(status).end(body),
  );
  await once(stranger.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    stranger.close();
  });
  const onSessionEnded = vi.fn();
  const http = createHttp(`http://127.0.0.1:${stranger.address().port}`, {
    token: 'token',
    onSessionEnded,
  });
  const error = await http.request({url: '/me', ...request}).then(
    () => expect.unreachable('It passed for a result'),
    thrown => thrown,
  );
  expect(onSessionEnded).not.toHaveBeenCalled();
  return error;
}

test.each([
  [200, '{"portal":"Log in"}', {}],
  [200, '{}', {method: 'PUT'}],
  [200, '', {method: 'DELETE'}],
  [200, '<h1>Hotel Wi-Fi</h1>', {}],
  [200, '<h1>Hotel Wi-Fi</h1>', {responseType: 'arraybuffer'}],
  [401, JSON.stringify({code: SESSION_ENDED, message: 'Pay first'}), {}],
  [511, '', {}],
])(
  "a portal's %i with %j counts as no connection",
  async (status, body, request) => {
    expect(isOffline(await callStranger(status, body, request))).toBe(true);
  },
);

test.each([500, 502])("a proxy's %i is not called offline", async status => {
  const error = await callStranger(status, '<h1>Bad gateway</h1>');
  expect(isOffline(error)).toBe(false);
  expect(describeError(toErrorBody(error))).toMatch('cannot answer right now');
});

test("our server's results and errors come through", async () => {
  const server = await startServer();
  onTestFinished(server.stop);
  const http = createHttp(server.url);
  expect((await http.get('/health')).data).toEqual({status: 'ok'});
  expect(await http.get('/nothing').catch(toErrorBody)).toMatchObject({
    code: 'not_found',
  });
});

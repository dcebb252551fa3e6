import {once} from 'node:events';
import {createServer} from 'node:http';
import {SERVER_HEADER} from '@dayhaul/core';
import {expect, onTestFinished, test, vi} from 'vitest';
import {FakeClock} from '../../test/fakes/clock';
import {createHttp, isOffline} from './http';
import {limitSilence} from './silenceLimit';

/** A real call, whose answer the test lets through a few bytes every ten seconds. */
async function trickle(pieces: string[]) {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const clock = new FakeClock();
  const schedule = vi.spyOn(clock, 'schedule');
  const http = createHttp(`http://127.0.0.1:${server.address().port}`);
  limitSilence(http, {clock, network: {subscribe: () => () => {}}});

  const outcome = http.get('/').then(({data}) => data, isOffline);
  const [, response] = await once(server, 'request');
  response.setHeader(SERVER_HEADER, '1');
  for (const piece of pieces) {
    await clock.advance(10_000);
    schedule.mockClear();
    response.write(piece);
    await vi.waitUntil(() => schedule.mock.calls.length, {timeout: 30_000});
  }
  return {clock, response, outcome};
}

test('an answer that keeps coming is not cut off, however long it takes', async () => {
  const {response, outcome} = await trickle(['[1', ',2', ',3']);
  response.end(']');
  expect(await outcome).toEqual([1, 2, 3]);
});

test('an answer that stops for 15 s is given up, and its connection closed', async () => {
  const {clock, response, outcome} = await trickle(['[1']);
  const closed = once(response, 'close');
  await clock.advance(15_000);
  expect(await outcome).toBe(true);
  await closed;
});

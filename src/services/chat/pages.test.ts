import {toInstant, type Message} from '@dayhaul/core';
import {configureStore} from '@reduxjs/toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {chatSlice, threadActions} from '../../redux/chatSlice';
import {linesOf, toStored, unseenBy} from '../../redux/thread';
import {catchUp, loadPageBefore} from './pages';

const driverId = 'ana';
const TIME = '2026-03-02T07:00:00.000Z';

/** A driver's phone beside a thread that pages as the server's does. */
function openThread() {
  const onServer: Message[] = [];
  const own: any[] = [];
  const waiting = new Set<string>();
  const store = configureStore({
    reducer: {chat: chatSlice.reducer},
    middleware: () => [] as any,
  });
  const session: any = {
    store,
    outbox: {
      readOwnMessages: async () => own.slice(-50),
      sendNow() {},
      entry: (id: string) => waiting.has(id),
    },
    http: {
      async get(_: string, {params: {before = Infinity, limit}}: any) {
        return {data: {messages: onServer.slice(0, before - 1).slice(-limit)}};
      },
    },
  };
  const thread = () => store.getState().chat[driverId]!.thread;
  let made = 0;
  store.dispatch(threadActions.opened(driverId));

  function write(id: string) {
    own.push({id, createdAt: TIME, payload: {driverId, body: id}});
  }

  return {
    onServer,
    thread,
    shown: () => linesOf(thread(), own.slice(-50), driverId).map(({id}) => id),
    catchUp: () => catchUp(session, driverId),
    scrollUp: () =>
      loadPageBefore(session, driverId, thread().messages[0].position),
    writeOffline(id: string) {
      write(id);
      waiting.add(id);
    },
    store(senderId: string, count = 1) {
      for (let left = count; left > 0; left--) {
        const id = `m${++made}`;
        const position = onServer.length + 1;
        onServer.push({
          id,
          position,
          driverId,
          senderId,
          receivedAt: TIME,
          readAt: null,
        } as Message);
        if (senderId === driverId) {
          write(id);
        }
      }
    },
    /** The server forgets the messages from a position on, and their senders refill those kept. */
    restore(position: number, kept = (lost: Message[]) => lost) {
      for (const message of kept(onServer.splice(position - 1))) {
        const receivedAt = toInstant(Date.parse(TIME) + ++made);
        onServer.push({...message, position: onServer.length + 1, receivedAt});
      }
    },
    see: (position: number) =>
      store.dispatch(threadActions.seen({driverId, position})),
    restart() {
      const stored = toStored(thread(), driverId);
      store.dispatch(threadActions.restored({driverId, stored}));
    },
  };
}

test('after any gaps and restarts, the thread is the server’s, with each message once', async () => {
  const absence = fc.record({
    written: fc.nat(60),
    missed: fc.oneof(fc.nat(30), fc.nat(1500)),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(absence, {maxLength: 4}), async absences => {
      const chat = openThread();
      const idsFrom = (position: number) =>
        chat.onServer.slice(position - 1).map(({id}) => id);
      const oldest = () => chat.thread().messages[0]?.position ?? 1;
      for (const {written, missed, restart} of absences) {
        chat.store(driverId, written);
        chat.store('sam', missed);
        await chat.catchUp();
        if (restart) {
          chat.restart();
        }
        expect(chat.shown()).toEqual(idsFrom(oldest()));
      }
      while (oldest() > 1) {
        await chat.scrollUp();
      }
      expect(chat.shown()).toEqual(idsFrom(1));
    }),
    {numRuns: 50},
  );
});

test('a waiting message comes last, even when another sender has used its id', async () => {
  const chat = openThread();
  chat.writeOffline('m1');
  chat.store('sam', 2);
  await chat.catchUp();

  expect(chat.shown()).toEqual(['m1', 'm2', 'm1']);
});

test('what was read on another phone is no longer unread', async () => {
  const chat = openThread();
  chat.store('sam', 3);
  await chat.catchUp();
  chat.onServer[1] = {...chat.onServer[1], readAt: TIME};
  await chat.catchUp();

  expect(unseenBy('driver', chat.thread())).toMatchObject([{id: 'm3'}]);
});

test.each([1, 4])(
  'after a restore from a backup, %i new messages replace the lost ones',
  async count => {
    const chat = openThread();
    chat.store('sam', 5);
    await chat.catchUp();
    chat.onServer.splice(2);
    chat.store('sam', count);
    await chat.catchUp();

    expect(chat.thread().messages).toEqual(chat.onServer);
  },
);

test('whatever a restore loses and its refill brings back, no message is hidden or shown twice', async () => {
  const senders = fc.array(fc.constantFrom(driverId, 'sam'), {
    minLength: 1,
    maxLength: 40,
  });
  const later = fc.constantFrom(0, 1, 19, 20, 21, 220);
  await fc.assert(
    fc.asyncProperty(senders, fc.nat(), later, async (ids, from, count) => {
      const chat = openThread();
      ids.forEach(id => chat.store(id));
      await chat.catchUp();
      // Each phone refills in its own order, and the driver's is first.
      chat.restore(1 + (from % ids.length), lost =>
        lost.sort((a, b) => a.senderId.localeCompare(b.senderId)),
      );
      chat.store('sam', count);
      await chat.catchUp();
      while (chat.thread().messages[0].position > 1) {
        await chat.scrollUp();
      }
      expect(chat.shown()).toEqual(chat.onServer.map(({id}) => id));
    }),
    {numRuns: 300},
  );
});

test('a lost message of the user’s own stays in sight until it is refilled', async () => {
  const chat = openThread();
  chat.store('sam');
  chat.store(driverId);
  await chat.catchUp();
  chat.restore(2, () => []);
  await chat.catchUp();

  expect(chat.shown()).toEqual(['m1', 'm2']);
});

test('after a restore, what was read stays seen, and a new message in a read position does not', async () => {
  const chat = openThread();
  chat.store('sam', 3);
  const backup = chat.onServer.slice(0, 2);
  chat.restore(1, all => all.map(message => ({...message, readAt: TIME})));
  await chat.catchUp();
  chat.see(3);
  chat.onServer.splice(0, 3, ...backup);
  chat.store('sam');
  await chat.catchUp();

  expect(unseenBy('driver', chat.thread())).toEqual([chat.onServer[2]]);
});

test('a poll that finds nothing new changes nothing, so nothing is drawn or stored', async () => {
  const chat = openThread();
  chat.store(driverId, 3);
  await chat.catchUp();
  const before = chat.thread();
  await chat.catchUp();

  expect(chat.thread()).toBe(before);
});

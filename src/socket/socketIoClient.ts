import {SESSION_ENDED} from '@dayhaul/core';
import {io} from 'socket.io-client';
import type {Cancel, Clock, Logger} from '../device';
import type {ChatSocket} from './chatSocket';

const RECONNECT_AFTER_REFUSAL_MS = 30_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface SocketParts {
  serverUrl: string;
  token: string;
  clock: Clock;
  log: Logger;
  onSessionEnded(): void;
}

export function createSocketIoClient({
  serverUrl,
  token,
  clock,
  log,
  onSessionEnded,
}: SocketParts): ChatSocket {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: {token},
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let cancelReconnect: Cancel = () => {};

  // socket.io gives up by itself when the server turns it away or hangs up.
  socket.on('connect_error', error => {
    if (error.message === SESSION_ENDED) {
      onSessionEnded();
    } else if (!socket.active) {
      log.warn('socket turned away', error);
      cancelReconnect();
      cancelReconnect = clock.schedule(RECONNECT_AFTER_REFUSAL_MS, () =>
        socket.connect(),
      );
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });

  // An emit while disconnected would be buffered and go out of turn.
  const call = (
    name: string,
    argument: object,
    timeoutMs: number,
  ): Promise<unknown> =>
    socket.connected
      ? socket.timeout(timeoutMs).emitWithAck(name, argument)
      : Promise.reject(new Error('The socket is closed'));

  return {
    connectionId: () => (socket.connected && socket.id) || null,
    sendMessage: (envelope, timeoutMs) =>
      call('message:send', envelope, timeoutMs),
    markRead: (mark, timeoutMs) => call('message:read', mark, timeoutMs),
    on(name, listener) {
      socket.on<string>(name, listener);
      return () => socket.off<string>(name, listener);
    },
    connectNow() {
      if (!socket.connected) {
        socket.disconnect().connect();
      }
    },
    close() {
      cancelReconnect();
      socket.off().disconnect();
    },
  };
}

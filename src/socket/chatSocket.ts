import type {Envelope, MarkRead, ServerEvents} from '@dayhaul/core';
import type {Cancel} from '../device';

/** What the outbox needs of the socket. */
export interface MessageChannel {
  /** Differs for each connection; null while there is none. */
  connectionId(): string | null;
  /** Resolves with the acknowledgement. Rejects on a timeout or a closed socket. */
  sendMessage(envelope: Envelope, timeoutMs: number): Promise<unknown>;
}

export interface SocketEvents extends ServerEvents {
  connect(): void;
  disconnect(): void;
}

/** The app's one socket. It replays nothing, so listeners catch up over HTTP on `connect`. */
export interface ChatSocket extends MessageChannel {
  on<Name extends keyof SocketEvents>(
    name: Name,
    listener: SocketEvents[Name],
  ): Cancel;
  /** Settles as `sendMessage` does. */
  markRead(mark: MarkRead, timeoutMs: number): Promise<unknown>;
  /** Connects without waiting out the socket's own backoff. */
  connectNow(): void;
  close(): void;
}

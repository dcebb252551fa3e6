import {EventEmitter} from 'node:events';
import type {Envelope} from '@dayhaul/core';
import type {Clock} from '../../src/device';
import type {MessageChannel} from '../../src/socket/chatSocket';
import {never, withTimeout} from './clock';

/** The chat socket as an in-memory emitter of `connect` and `disconnect`. */
export class MemorySocket extends EventEmitter implements MessageChannel {
  /** The server still gets each message. */
  dropsAcknowledgements = false;
  private connections = 0;
  private connected = false;

  constructor(
    private readonly clock: Clock,
    private readonly onMessageSend: (envelope: Envelope) => Promise<unknown>,
  ) {
    super();
  }

  connectionId(): string | null {
    return this.connected ? `connection ${this.connections}` : null;
  }

  connect(): void {
    this.disconnect();
    this.connections++;
    this.connected = true;
    this.emit('connect');
  }

  disconnect(): void {
    this.connected = false;
    this.emit('disconnect');
  }

  sendMessage(envelope: Envelope, timeoutMs: number): Promise<unknown> {
    let onClosed = (): void => {};
    const closed = new Promise((_, reject) => {
      onClosed = () => reject(new Error('The socket closed'));
      this.once('disconnect', onClosed);
    });
    const acknowledged = this.onMessageSend(envelope).then(reply =>
      this.dropsAcknowledgements ? never() : reply,
    );
    return withTimeout(
      this.clock,
      timeoutMs,
      Promise.race([acknowledged, closed]),
    ).finally(() => this.off('disconnect', onClosed));
  }
}

import {EventEmitter} from 'node:events';
import type {Envelope} from '@dayhaul/core';
import type {Cancel, Clock} from '../../src/device';
import type {ChatSocket, SocketEvents} from '../../src/socket/chatSocket';
import {never, withTimeout} from './clock';

/** The chat socket as an in-memory emitter. */
export class MemorySocket implements ChatSocket {
  /** The server still gets each message. */
  dropsAcknowledgements = false;
  private readonly events = new EventEmitter().setMaxListeners(0);
  private connections = 0;
  private connected = false;

  constructor(
    private readonly clock: Clock,
    private readonly onMessageSend: (envelope: Envelope) => Promise<unknown>,
    private readonly canConnect: () => boolean,
  ) {}

  on<Name extends keyof SocketEvents>(
    name: Name,
    listener: SocketEvents[Name],
  ): Cancel {
    this.events.on(name, listener);
    return () => this.events.off(name, listener);
  }

  /** An event from the server. */
  emit<Name extends keyof SocketEvents>(
    name: Name,
    ...content: Parameters<SocketEvents[Name]>
  ): void {
    this.events.emit(name, ...content);
  }

  connectionId(): string | null {
    return this.connected ? `connection ${this.connections}` : null;
  }

  connectNow(): void {
    this.clock.schedule(
      0,
      () => !this.connected && this.canConnect() && this.connect(),
    );
  }

  connect(): void {
    this.disconnect();
    this.connections++;
    this.connected = true;
    this.emit('connect');
  }

  disconnect(): void {
    if (this.connected) {
      this.connected = false;
      this.emit('disconnect');
    }
  }

  close(): void {
    this.events.removeAllListeners();
    this.disconnect();
  }

  /** The app then marks them over HTTP. */
  markRead(): Promise<unknown> {
    return Promise.reject(new Error('This socket carries only messages'));
  }

  sendMessage(envelope: Envelope, timeoutMs: number): Promise<unknown> {
    let stopListening: Cancel;
    const closed = new Promise((_, reject) => {
      stopListening = this.on('disconnect', () =>
        reject(new Error('The socket closed')),
      );
    });
    const acknowledged = this.onMessageSend(envelope).then(reply =>
      this.dropsAcknowledgements ? never() : reply,
    );
    return withTimeout(
      this.clock,
      timeoutMs,
      Promise.race([acknowledged, closed]),
    ).finally(() => stopListening());
  }
}

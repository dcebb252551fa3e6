import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import type {Signal} from '../panelData';
import {Airwave} from './airwave';

/** What is left out is perfect. */
export interface Conditions {
  upKbitPerSecond?: number;
  downKbitPerSecond?: number;
  roundTripMs?: number;
  /** The chance that a connection breaks, each time it carries something. */
  breakRate?: number;
  /** Signal comes and goes, starting with a spell of it. */
  spells?: {onMs: number; offMs: number};
}

export const THIN_LINK = {
  upKbitPerSecond: 32,
  downKbitPerSecond: 64,
  roundTripMs: 600,
};
export const IN_THE_HILLS = {
  ...THIN_LINK,
  spells: {onMs: 20_000, offMs: 40_000},
};

const CONDITIONS: Record<Signal, Conditions> = {
  good: {},
  bad: {roundTripMs: 1200, breakRate: 0.12},
  thin: THIN_LINK,
  hills: IN_THE_HILLS,
  none: {},
};

/** One phone's way to the server, on loopback. Calls, uploads and the socket all pass through it. */
export class RadioLink {
  /** Without signal, every connection is cut as soon as it is made. */
  hasSignal = false;
  private readonly up = new Airwave();
  private readonly down = new Airwave();
  private readonly ends = new Set<Socket>();
  private readonly listeners = new Set<(hasSignal: boolean) => void>();
  private readonly relay = createServer({noDelay: true}, phone =>
    this.putThrough(phone),
  );
  private readonly serverUrls: string[];
  private conditions: Conditions = {};
  private spellTimer: NodeJS.Timeout | undefined;
  private connectionsMade = 0;
  private port = 0;

  constructor(serverUrls: string[]) {
    this.serverUrls = serverUrls;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  async listen(): Promise<void> {
    await once(this.relay.listen(0, '127.0.0.1'), 'listening');
    this.port = (this.relay.address() as AddressInfo).port;
  }

  bytesCarried(): {up: number; down: number} {
    return {up: this.up.bytesCarried, down: this.down.bytesCarried};
  }

  setSignal(signal: Signal | Conditions): void {
    const {up, down} = this;
    this.conditions = typeof signal === 'string' ? CONDITIONS[signal] : signal;
    up.kbitPerSecond = this.conditions.upKbitPerSecond ?? Infinity;
    down.kbitPerSecond = this.conditions.downKbitPerSecond ?? Infinity;
    up.delayMs = down.delayMs = (this.conditions.roundTripMs ?? 0) / 2;
    this.switchSignal(signal !== 'none');
  }

  /** Reports as NetInfo would: soon after subscribing, and on each change. */
  subscribe(onChange: (hasSignal: boolean) => void): () => void {
    this.listeners.add(onChange);
    queueMicrotask(() => onChange(this.hasSignal));
    return () => this.listeners.delete(onChange);
  }

  close(): void {
    this.setSignal('none');
    this.relay.close();
  }

  private switchSignal(on: boolean): void {
    const {spells} = this.conditions;
    clearTimeout(this.spellTimer);
    this.spellTimer =
      spells &&
      setTimeout(() => this.switchSignal(!on), on ? spells.onMs : spells.offMs);
    if (!on) {
      this.ends.forEach(end => end.destroy());
    }
    if (on !== this.hasSignal) {
      this.hasSignal = on;
      this.listeners.forEach(listener => listener(on));
    }
  }

  private putThrough(phone: Socket): void {
    const {serverUrls} = this;
    if (!this.hasSignal || serverUrls.length === 0) {
      phone.destroy();
      return;
    }
    const {hostname, port} = new URL(
      serverUrls[this.connectionsMade++ % serverUrls.length],
    );
    const server = connect({host: hostname, port: Number(port), noDelay: true});
    for (const end of [phone, server]) {
      this.ends.add(end.on('close', () => this.ends.delete(end)));
      end.on('data', () => {
        if (Math.random() < (this.conditions.breakRate ?? 0)) {
          phone.destroy();
          server.destroy();
        }
      });
    }
    const handshakeMs = this.conditions.roundTripMs ?? 0;
    this.up.carry(phone, server, performance.now() + handshakeMs);
    this.down.carry(server, phone);
  }
}

/** Given several servers, it deals its connections out among them. */
export async function openRadioLink(
  serverUrls: string | string[],
  signal: Signal | Conditions = 'good',
): Promise<RadioLink> {
  const link = new RadioLink([serverUrls].flat());
  await link.listen();
  link.setSignal(signal);
  return link;
}

import type {Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import pLimit from 'p-limit';

const PACKET_BYTES = 1400;
const BITS_PER_BYTE = 8;

async function sleepUntil(time: number): Promise<void> {
  if (time > performance.now()) {
    await sleep(time - performance.now());
  }
}

/** One direction of a link. Its connections share the bandwidth, a packet each in turn. */
export class Airwave {
  kbitPerSecond = Infinity;
  delayMs = 0;
  /** Of payload: TCP's own headers are neither counted nor charged for. */
  bytesCarried = 0;
  private freeAt = 0;

  /** Takes all that `from` writes at once, as a phone's kernel does, and passes it on at the link's pace. */
  carry(from: Socket, to: Socket, notBefore = 0): void {
    const departures = pLimit(1);
    const arrivals = pLimit(1);
    const arrive = (deliver: () => void): void => {
      const due = performance.now() + this.delayMs;
      void arrivals(() => sleepUntil(due).then(deliver));
    };

    from.on('data', (chunk: Buffer) =>
      departures(async () => {
        await sleepUntil(notBefore);
        for (let sent = 0; sent < chunk.length && !to.destroyed;) {
          const packet = this.nextPacket(chunk.subarray(sent));
          await this.transmit(packet);
          arrive(() => to.write(packet));
          sent += packet.length;
        }
      }),
    );
    from.on('close', () => departures(() => arrive(() => to.destroySoon())));
    from.on('error', () => from.destroy());
  }

  private nextPacket(bytes: Buffer): Buffer {
    return this.kbitPerSecond === Infinity
      ? bytes
      : bytes.subarray(0, PACKET_BYTES);
  }

  private async transmit({length}: Buffer): Promise<void> {
    this.freeAt =
      Math.max(this.freeAt, performance.now()) +
      (length * BITS_PER_BYTE) / this.kbitPerSecond;
    await sleepUntil(this.freeAt);
    this.bytesCarried += length;
  }
}

import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline, Transform} from 'node:stream';
import type {Signal} from '../panelData';

const BAD_DELAY_MS = 600;
const BAD_DROP_RATE = 0.12;

/** One phone's way to the server. Calls, uploads and the socket all pass through it. */
export interface RadioLink {
  url: string;
  signal(): Signal;
  setSignal(signal: Signal): void;
  close(): void;
}

export async function openRadioLink(serverUrl: string): Promise<RadioLink> {
  const {hostname, port} = new URL(serverUrl);
  const connections = new Set<Socket>();
  let signal: Signal = 'good';

  const air = (): Transform =>
    new Transform({
      transform(chunk, _encoding, pass) {
        if (signal === 'good') {
          pass(null, chunk);
        } else if (signal === 'none' || Math.random() < BAD_DROP_RATE) {
          pass(new Error('The signal dropped'));
        } else {
          setTimeout(pass, BAD_DELAY_MS, null, chunk);
        }
      },
    });

  const relay = createServer({noDelay: true}, phone => {
    const server = connect({host: hostname, port: Number(port), noDelay: true});
    const hangUp = (error: Error | null): void => {
      if (error) {
        phone.destroy();
        server.destroy();
      }
    };
    connections.add(phone);
    phone.on('close', () => connections.delete(phone));
    pipeline(phone, air(), server, hangUp);
    pipeline(server, air(), phone, hangUp);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function setSignal(next: Signal): void {
    signal = next;
    if (signal === 'none') {
      connections.forEach(connection => connection.destroy());
    }
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    signal: () => signal,
    setSignal,
    close() {
      setSignal('none');
      relay.close();
    },
  };
}

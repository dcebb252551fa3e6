import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** The last two also block WebSockets, so that no reconnecting socket prompts a try. */
type Quality = 'good' | 'none' | 'http_only' | 'loses_answers';

/** One phone's way to the server: a relay on loopback that a test can cut. */
export async function openSignal(serverUrl: string) {
  const {hostname, port} = new URL(serverUrl);
  const open = new Set<Socket>();
  let quality: Quality = 'good';

  const relay = createServer(phone => {
    const server = connect(Number(port), hostname);
    const hangUp = () => {
      phone.destroy();
      server.destroy();
      open.delete(phone);
    };
    open.add(phone);
    [phone, server].forEach(end => end.on('error', hangUp).on('close', hangUp));
    phone.on('data', bytes => {
      const blocked = quality !== 'good' && bytes.includes('GET /socket.io');
      return quality === 'none' || blocked ? hangUp() : server.write(bytes);
    });
    server.on('data', bytes =>
      quality === 'loses_answers' ? hangUp() : phone.write(bytes),
    );
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function set(next: Quality): void {
    quality = next;
    open.forEach(phone => phone.destroy());
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    set,
    close(): void {
      set('none');
      relay.close();
    },
  };
}

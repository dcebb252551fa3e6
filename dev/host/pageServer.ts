import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import {createConnectMiddleware, loadConfig} from 'metro';
import {SIGNALS, type PanelData, type Signal} from '../panelData';
import {renderPage, ROOT} from './page';
import {openRadioLink, type RadioLink} from './radioLink';

interface Options {
  port: number;
  apiUrl: string;
  readPanelData(): Promise<Omit<PanelData, 'apiUrl' | 'signal' | 'hasSignal'>>;
}

/** Serves the page, the panel's data, and through Metro the app's code and assets. */
export async function servePage({
  port,
  apiUrl,
  readPanelData,
}: Options): Promise<void> {
  const config = await loadConfig({cwd: ROOT});
  const metro = await createConnectMiddleware({
    ...config,
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
  });

  const links = new Map<string, Promise<RadioLink>>();
  const signals = new Map<string, Signal>();
  function linkOf(phone: string): Promise<RadioLink> {
    const link = links.get(phone) ?? openRadioLink(apiUrl);
    links.set(phone, link);
    return link;
  }

  async function answer(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const {hostname, pathname, search, searchParams} = new URL(
      request.url!,
      `http://${request.headers.host}`,
    );
    const phone = searchParams.get('phone') || '1';

    if (hostname !== 'localhost') {
      // Passkeys and the browser's storage both belong to one name.
      response
        .writeHead(302, {
          location: `http://localhost:${port}${pathname}${search}`,
        })
        .end();
    } else if (pathname === '/') {
      const page = renderPage((await linkOf(phone)).url);
      response.setHeader('content-type', 'text/html').end(page);
    } else if (pathname === '/panel-data') {
      const link = await linkOf(phone);
      const signal = SIGNALS.find(name => name === searchParams.get('signal'));
      if (request.method === 'PUT' && signal) {
        link.setSignal(signal);
        signals.set(phone, signal);
      }
      const data: PanelData = {
        ...(await readPanelData()),
        apiUrl,
        signal: signals.get(phone) ?? 'good',
        hasSignal: link.hasSignal,
      };
      response
        .setHeader('content-type', 'application/json')
        .end(JSON.stringify(data));
    } else {
      metro.middleware(request, response, () => response.writeHead(404).end());
    }
  }

  const server = createServer((request, response) =>
    answer(request, response).catch(error =>
      response.writeHead(500).end(String(error)),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
}

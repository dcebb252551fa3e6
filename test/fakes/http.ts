import {AxiosError, CanceledError, type AxiosAdapter} from 'axios';
import type {Clock} from '../../src/device';
import {withTimeout} from './clock';
import type {Answerer, Call, Headers, Reply} from './wire';

function inLowerCase(headers: object): Headers {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

function tokenIn({authorization = ''}: Headers): string {
  return authorization.replace('Bearer ', '');
}

/** Stands where the phone's XMLHttpRequest does, below all of axios and our interceptors. */
export function adapterOver(network: Answerer, clock: Clock): AxiosAdapter {
  return async config => {
    const {timeout, signal, validateStatus} = config;
    const answered = new Promise<Reply>((resolve, reject) => {
      signal?.addEventListener?.('abort', reject);
      network(toCall(config)).then(resolve, reject);
    });
    const {
      status,
      headers = {},
      body,
    } = await (
      timeout ? withTimeout(clock, timeout, answered) : answered
    ).catch(() => {
      throw signal?.aborted
        ? new CanceledError()
        : new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });
    const response = {status, statusText: '', headers, data: body, config};
    if (validateStatus && !validateStatus(status)) {
      throw new AxiosError(`Status ${status}`, '', config, null, response);
    }
    return response;
  };
}

function toCall(config: Parameters<AxiosAdapter>[0]): Call {
  const headers = inLowerCase(config.headers.toJSON());
  const token = tokenIn(headers);
  const id = `${config.method!.toUpperCase()} ${config.url}`;
  const [, photoId] = id.split('PUT /photos/');
  if (photoId) {
    const bytes = Buffer.from(config.data ?? '');
    return {route: 'photo', token, id: photoId, bytes, headers};
  }
  const body = config.data && JSON.parse(config.data);
  // As on the wire, an undefined parameter is left out.
  const query = JSON.parse(JSON.stringify(config.params ?? {}));
  return id === 'POST /outbox'
    ? {route: 'post', token, id: body.id, envelope: body}
    : {route: 'http', token, id, query, headers, body};
}

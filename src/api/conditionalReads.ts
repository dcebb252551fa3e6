import type {AxiosInstance, InternalAxiosRequestConfig} from 'axios';

const NOT_MODIFIED = 304;
const ANSWERS_KEPT = 20;

interface Answer {
  etag: string;
  data: unknown;
}

/**
 * Keeps the latest answers to GETs in memory, and has the server send only one
 * that differs. The phone's own HTTP cache stays unused, since it outlives a logout.
 */
export function makeReadsConditional(http: AxiosInstance): void {
  const latest = new Map<string, Answer>();
  // By call, since `latest` may have moved on by the time that its 304 comes.
  const offered = new WeakMap<InternalAxiosRequestConfig, Answer>();

  http.interceptors.request.use(request => {
    const held = request.method === 'get' && latest.get(http.getUri(request));
    if (held) {
      offered.set(request, held);
      request.headers.set('If-None-Match', held.etag);
      request.validateStatus = status => [200, NOT_MODIFIED].includes(status);
    }
    return request;
  });

  http.interceptors.response.use(response => {
    const {config, headers, status} = response;
    const data: unknown =
      status === NOT_MODIFIED ? offered.get(config)?.data : response.data;
    if (config.method === 'get' && typeof headers.etag === 'string') {
      const address = http.getUri(config);
      latest.delete(address);
      latest.set(address, {etag: headers.etag, data});
      [...latest.keys()]
        .slice(0, -ANSWERS_KEPT)
        .forEach(old => latest.delete(old));
    }
    return {...response, data};
  });
}

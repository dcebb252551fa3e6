import type {AxiosInstance, AxiosResponseTransformer} from 'axios';

const NOT_MODIFIED = 304;
const ANSWERS_KEPT = 20;

/**
 * Keeps the latest answers to GETs in memory, and has the server send only one
 * that differs. The phone's own HTTP cache stays unused, since it outlives a logout.
 */
export function makeReadsConditional(http: AxiosInstance): void {
  const latest = new Map<string, {etag: string; data: unknown}>();

  http.interceptors.request.use(request => {
    const held = request.method === 'get' && latest.get(http.getUri(request));
    if (held) {
      const orHeld: AxiosResponseTransformer = (data, _headers, status) =>
        status === NOT_MODIFIED ? held.data : data;
      request.headers.set('If-None-Match', held.etag);
      request.validateStatus = status => [200, NOT_MODIFIED].includes(status);
      request.transformResponse = [
        request.transformResponse ?? [],
        orHeld,
      ].flat();
    }
    return request;
  });

  http.interceptors.response.use(response => {
    const {config, headers, data} = response;
    if (config.method === 'get' && typeof headers.etag === 'string') {
      const address = http.getUri(config);
      latest.delete(address);
      latest.set(address, {etag: headers.etag, data});
      [...latest.keys()]
        .slice(0, -ANSWERS_KEPT)
        .forEach(old => latest.delete(old));
    }
    return response;
  });
}

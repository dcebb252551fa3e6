import type {AxiosInstance} from 'axios';
import type {Transport} from '../outbox';
import type {MessageChannel} from '../socket/chatSocket';
import {bearerHeader} from './http';

export function createTransport(
  http: AxiosInstance,
  socket: MessageChannel,
  token: string,
): Transport {
  return {
    socket,
    async post(envelope, timeout) {
      const {status, data} = await http.post<string>('/outbox', envelope, {
        timeout,
        responseType: 'text',
        validateStatus: null,
      });
      return {status, body: data};
    },
    photoTarget: photoId => ({
      url: http.getUri({url: `/photos/${photoId}`}),
      headers: bearerHeader(token),
    }),
  };
}

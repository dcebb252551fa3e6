import type {AxiosInstance} from 'axios';
import type {Transport} from '../outbox';
import type {MessageChannel} from '../socket/chatSocket';
import {bearerHeader, ForeignAnswer} from './http';

export function createTransport(
  http: AxiosInstance,
  socket: MessageChannel,
  token: string,
): Transport {
  return {
    socket,
    async post(path, body, timeout) {
      try {
        const {status, data} = await http.post<string>(path, body, {
          timeout,
          responseType: 'text',
          validateStatus: null,
        });
        return {status, body: data};
      } catch (error) {
        // Its status still tells Sync what stands in the way.
        if (error instanceof ForeignAnswer) {
          return {status: error.foreignStatus, body: ''};
        }
        throw error;
      }
    },
    photoTarget: photoId => ({
      url: http.getUri({url: `/photos/${photoId}`}),
      headers: bearerHeader(token),
    }),
  };
}

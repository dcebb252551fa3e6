import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import type {HttpReply, Transport} from '../outbox';
import type {MessageChannel} from '../socket/chatSocket';
import {ForeignAnswer} from './http';

export function createTransport(
  http: AxiosInstance,
  socket: MessageChannel,
): Transport {
  async function call(request: AxiosRequestConfig): Promise<HttpReply> {
    try {
      const {status, data} = await http.request<string>({
        responseType: 'text',
        validateStatus: null,
        ...request,
      });
      return {status, body: data};
    } catch (error) {
      // Its status still tells Sync what stands in the way.
      if (error instanceof ForeignAnswer) {
        return {status: error.foreignStatus, body: ''};
      }
      throw error;
    }
  }

  return {
    socket,
    post: (url, data, signal) => call({method: 'POST', url, data, signal}),
    putPhoto(photoId, {size, sha256, start, bytes}) {
      const range = bytes ? `${start}-${start + bytes.byteLength - 1}` : '*';
      return call({
        method: 'PUT',
        url: `/photos/${photoId}`,
        data: bytes,
        headers: {
          'Content-Type': 'image/jpeg',
          'Content-Range': `bytes ${range}/${size}`,
          'Repr-Digest': `sha-256=:${sha256}:`,
        },
      });
    },
  };
}

import type {PhotoFile} from '../device';
import type {MessageChannel} from '../socket/chatSocket';

/** Whatever answered an HTTP call, be it our server or a Wi-Fi portal. */
export interface HttpReply {
  status: number;
  body: string;
}

/** Without `bytes` it only asks how much of the photo the server holds. */
interface PhotoPart extends PhotoFile {
  start: number;
  bytes?: ArrayBuffer;
}

/** The ways to the server, under one user's token. A call resolves with any status, and rejects when it falls silent. */
export interface Transport {
  post(path: string, body: object, signal?: AbortSignal): Promise<HttpReply>;
  putPhoto(photoId: string, part: PhotoPart): Promise<HttpReply>;
  socket: MessageChannel;
}

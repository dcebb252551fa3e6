import {
  markReadSchema,
  type MarkRead,
  type Message,
  type MessagesReply,
  type ReadReceipt,
} from '@dayhaul/core';
import type {AxiosInstance} from 'axios';
import type {Logger} from '../device';
import type {ChatSocket} from '../socket/chatSocket';

const SOCKET_TIMEOUT_MS = 10_000;

interface PageRequest {
  driverId: string;
  /** A position. Without it, the page is the newest. */
  before?: number;
  limit: number;
}

export async function fetchMessages(
  http: AxiosInstance,
  params: PageRequest,
): Promise<Message[]> {
  const {data} = await http.get<MessagesReply>('/messages', {params});
  return data.messages;
}

/** By the socket, or over HTTP when that is closed, silent or refuses. */
export async function sendReadMark(
  http: AxiosInstance,
  socket: ChatSocket,
  mark: MarkRead,
  log: Logger,
): Promise<ReadReceipt> {
  try {
    const answer = await socket.markRead(mark, SOCKET_TIMEOUT_MS);
    markReadSchema.parse(answer);
    return answer as ReadReceipt;
  } catch (error) {
    log.warn('read mark not sent by socket', error);
    return (await http.post<ReadReceipt>('/messages/read', mark)).data;
  }
}

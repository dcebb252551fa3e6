import type {MarkRead, Message, ReadReceipt} from './chat';
import type {Envelope, ErrorBody, RefusedReply, StoredReply} from './items';
import type {DriverState} from './reads';

export interface ServerEvents {
  'message:new'(message: Message): void;
  'message:read'(receipt: ReadReceipt): void;
  'company:changed'(change: {about: 'people' | 'setup'}): void;
  /** To supervisors. */
  'driver:state'(state: DriverState): void;
  /** To supervisors. */
  'review:changed'(): void;
}

export interface ClientEvents {
  'message:send'(
    envelope: Envelope,
    answer: (reply: StoredReply | RefusedReply | ErrorBody) => void,
  ): void;
  'message:read'(
    mark: MarkRead,
    answer: (reply: ReadReceipt | ErrorBody) => void,
  ): void;
}

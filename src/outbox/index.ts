export type {Problem} from './answers';
export type {HttpReply, Transport} from './transport';
export type {JournalItem} from '../storage/keys';
export {Outbox, type OutboxParts, type SessionEnd} from './outbox';
export type {Entry} from './queue';
export type {OutboxStatus, OutboxView} from './status';

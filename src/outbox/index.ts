export type {Problem} from './answers';
export type {Transport} from './courier';
export {ignoreStorageFailure, StorageFailed} from './disk';
export type {JournalItem} from './keys';
export type {MemoName, Memos} from './memos';
export {Outbox, type OutboxParts, type SessionEnd} from './outbox';
export type {Entry} from './queue';
export {RetryLoop, type Outcome} from './retryLoop';
export type {OutboxStatus, OutboxView} from './status';

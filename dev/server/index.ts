export * from './accounts';
export * from './client';
export * from './database';
export * from './mailbox';
export * from './startServer';

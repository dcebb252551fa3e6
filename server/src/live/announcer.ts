import type {Message, ReadReceipt} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import type {Database} from '../database/open';
import {createBoardFeed, type BoardFeed} from './boardFeed';
import {rooms, type SocketServer} from './socketServer';

/** Tells connected phones, on every instance, about what has been committed. */
export interface Announcer extends BoardFeed {
  companyChanged(companyId: string): void;
  /** With `driverIds`, only they and the supervisors hear it. */
  setupChanged(companyId: string, driverIds?: string[]): void;
  /** Only supervisors hear this, since drivers see nothing of other people. */
  invitesChanged(companyId: string): void;
  messageStored(companyId: string, message: Message): void;
  messagesRead(companyId: string, receipt: ReadReceipt): void;
  sessionsEnded(tokenHashes: string[]): void;
  userDeactivated(userId: string): void;
}

export function createAnnouncer(
  app: FastifyInstance,
  io: SocketServer,
  db: Database,
): Announcer {
  const thread = (companyId: string, driverId: string): string[] => [
    rooms.user(driverId),
    rooms.supervisors(companyId),
  ];
  const hangUp = (room: string): void => io.in(room).disconnectSockets(true);
  return {
    ...createBoardFeed(app, io, db),
    companyChanged: companyId =>
      io
        .to(rooms.company(companyId))
        .emit('company:changed', {about: 'people'}),
    setupChanged: (companyId, driverIds) =>
      io
        .to(driverIds?.map(rooms.user) ?? rooms.company(companyId))
        .to(rooms.supervisors(companyId))
        .emit('company:changed', {about: 'setup'}),
    invitesChanged: companyId =>
      io
        .to(rooms.supervisors(companyId))
        .emit('company:changed', {about: 'people'}),
    messageStored: (companyId, message) =>
      io.to(thread(companyId, message.driverId)).emit('message:new', message),
    messagesRead: (companyId, receipt) =>
      io.to(thread(companyId, receipt.driverId)).emit('message:read', receipt),
    sessionsEnded: tokenHashes =>
      tokenHashes.map(rooms.session).forEach(hangUp),
    userDeactivated: userId => hangUp(rooms.user(userId)),
  };
}

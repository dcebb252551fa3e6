import type {FastifyInstance} from 'fastify';
import pLimit from 'p-limit';
import {readDriverStates} from '../board/drivers';
import type {Database} from '../database/open';
import {repeat} from '../repeat';
import {rooms, type BoardChange, type SocketServer} from './socketServer';

const GATHER_MS = 200;

export interface BoardFeed {
  driverUpdated(companyId: string, driverId: string): void;
  reviewsChanged(companyId: string, userId: string): void;
}

/**
 * Keeps boards live without a broadcast for each item of a backlog. Instances
 * tell each other who has changed, a few times a second, and each reads the
 * present state for the supervisors that it serves. So no state arrives stale.
 */
export function createBoardFeed(
  app: FastifyInstance,
  io: SocketServer,
  db: Database,
): BoardFeed {
  const gathered = new Map<string, BoardChange>();
  const inTurn = pLimit(1);

  function note(companyId: string, driverId: string): BoardChange {
    const change = gathered.get(companyId) ?? {
      companyId,
      driverIds: [],
      reviews: false,
    };
    gathered.set(companyId, change);
    if (!change.driverIds.includes(driverId)) {
      change.driverIds.push(driverId);
    }
    return change;
  }

  async function show({
    companyId,
    driverIds,
    reviews,
  }: BoardChange): Promise<void> {
    const room = rooms.supervisors(companyId);
    if (!io.sockets.adapter.rooms.has(room)) {
      return;
    }
    for (const state of await readDriverStates(db, driverIds)) {
      io.local.to(room).emit('driver:state', state);
    }
    if (reviews) {
      io.local.to(room).emit('review:changed');
    }
  }

  function showInTurn(changes: BoardChange[]): void {
    inTurn(() => Promise.all(changes.map(show))).catch(err =>
      app.log.warn({err}, 'a board could not be updated'),
    );
  }

  async function publish(): Promise<void> {
    const changes = [...gathered.values()];
    gathered.clear();
    if (changes.length > 0) {
      io.serverSideEmit('boards:changed', changes);
      showInTurn(changes);
    }
  }

  io.on('boards:changed', showInTurn);
  repeat(app, GATHER_MS, publish);
  app.addHook('onClose', publish);

  return {
    driverUpdated: note,
    reviewsChanged(companyId, userId) {
      note(companyId, userId).reviews = true;
    },
  };
}

import {lostPhotoSchema} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow, idOf} from '../http/access';
import {commitInTurn, type Turn} from '../outbox/arrival';
import {findInLedger, flagItem} from '../outbox/ledger';
import type {Services} from '../services';
import {isStored} from './parts';

/** A phone says that a photo will never come. If it is here after all, that changes nothing. */
export function lostPhotoRoute(app: FastifyInstance, services: Services): void {
  app.post('/photos/:id/lost', allow('sender'), async request => {
    const {caller, body} = request;
    const id = idOf(request);
    const {recordId} = lostPhotoSchema.parse(body);
    await services.limits.callsPerUser.spend(caller.id);
    const user = {userId: caller.id, companyId: caller.companyId};
    const lost = await commitInTurn(services, user, turn =>
      markLost(turn, id, recordId),
    );
    return {id, lost};
  });
}

async function markLost(
  turn: Turn,
  photoId: string,
  recordId: string,
): Promise<boolean> {
  const {tx, userId: ownerId} = turn;
  if (await isStored(tx, {ownerId, photoId})) {
    return false;
  }
  await tx
    .updateTable('recordPhotos')
    .set({lost: true})
    .where(eb => eb.and({photoId, ownerId, recordId}))
    .execute();
  // A refused record is in Review already.
  const before = await findInLedger(turn, recordId);
  if (before && !before.arrivalFlags.includes('photo_lost')) {
    await flagItem(turn, recordId, [{flag: 'photo_lost'}]);
  }
  return true;
}

import type {ItemOf} from '@dayhaul/core';
import type {Kind} from './kind';

export const logout: Kind<ItemOf<'logout'>> = {
  async apply({tx, caller: {tokenHash}, afterCommit}) {
    await tx
      .deleteFrom('sessions')
      .where('tokenHash', '=', tokenHash)
      .execute();
    afterCommit(announce => announce.sessionsEnded([tokenHash]));
  },
};

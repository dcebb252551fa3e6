import type {ItemOf} from '@dayhaul/core';
import {signPhoneOut} from '../../check/phones';
import type {Kind} from './kind';

export const logout: Kind<ItemOf<'logout'>> = {
  async receive({tx, caller: {tokenHash}, afterCommit}) {
    await signPhoneOut(tx, tokenHash);
    afterCommit(announce => announce.sessionsEnded([tokenHash]));
    return {};
  },
};

import type {MeReply} from '@dayhaul/core';
import type {Queries} from '../database/open';

export async function readCompany(
  db: Queries,
  id: string,
): Promise<Pick<MeReply, 'company' | 'workRule' | 'standardChanges'>> {
  const {name, timezone, standardChanges, ...workRule} = await db
    .selectFrom('companies')
    .innerJoin('workRules', 'companyId', 'id')
    .select([
      'name',
      'timezone',
      'standardChanges',
      'dailyStandardMin',
      'maxContinuousDriveMin',
      'minBreakMin',
      'mealMin',
      'overtimeAlert',
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {company: {id, name, timezone}, workRule, standardChanges};
}

/** Makes the transactions that call it for one company run one after another. */
export async function lockCompany(tx: Queries, id: string): Promise<void> {
  await tx
    .selectFrom('companies')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

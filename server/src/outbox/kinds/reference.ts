import type {Turn, Verdict} from '../arrival';

/** Flags a site or a template that the company has deleted, or never had. */
export async function judgeReference(
  {tx, companyId}: Turn,
  table: 'sites' | 'checklistTemplates',
  id: string,
): Promise<Pick<Verdict, 'findings'>> {
  const inUse = await tx
    .selectFrom(table)
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return inUse ? {} : {findings: [{flag: 'unknown_reference'}]};
}

import {
  inviteSchema,
  setPasswordSchema,
  type Invite,
  type InviteInput,
  type TokenReply,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {makeCode, OUT_OF_TRIES, redeemCode} from '../accounts/codes';
import {inviteMail, sendCodeMail} from '../accounts/codeMails';
import {joinCompany} from '../accounts/invited';
import {findUsers} from '../accounts/users';
import {allow, idOf} from '../http/access';
import {fieldError, notFound} from '../http/errors';
import type {Services} from '../services';
import {lockCompany, readCompany} from '../setup/company';

export const INVITE_COLUMNS = [
  'id',
  'email',
  'fullName',
  'role',
  'expiresAt',
  OUT_OF_TRIES.as('outOfTries'),
] as const;

export function inviteRoutes(app: FastifyInstance, services: Services): void {
  const {db, announce} = services;
  const supervisor = allow('supervisor');

  app.post('/invites', supervisor, ({caller, body}) =>
    invite(services, caller.companyId, inviteSchema.parse(body)),
  );

  app.put('/invites/:id', supervisor, async request => {
    const {companyId} = request.caller;
    const {id} = await db
      .selectFrom('invites')
      .select('id')
      .where(eb => eb.and({id: idOf(request), companyId}))
      .executeTakeFirstOrThrow(() => notFound('invite'));
    return invite(services, companyId, inviteSchema.parse(request.body), id);
  });

  app.delete('/invites/:id', supervisor, async request => {
    const {companyId} = request.caller;
    const deleted = await db
      .deleteFrom('invites')
      .where(eb => eb.and({id: idOf(request), companyId}))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('invite'));
    announce.invitesChanged(companyId);
    return deleted;
  });

  app.post(
    '/auth/accept-invite',
    allow('anyone'),
    ({body, ip}): Promise<TokenReply> => {
      const guess = {
        ...setPasswordSchema.parse(body),
        ip,
        purpose: 'invite',
      } as const;
      return redeemCode(services, guess, (tx, {inviteId}) =>
        joinCompany(tx, inviteId, guess.password),
      );
    },
  );
}

/**
 * Mails a new code, and only then replaces the edited invite and any other to
 * the same address. A mail that fails therefore changes nothing.
 */
async function invite(
  services: Services,
  companyId: string,
  input: InviteInput,
  editedId?: string,
): Promise<Invite> {
  const {db, announce, now} = services;
  const {email} = input;
  const users = await findUsers(db, email);
  const member = users.find(user => user.companyId === companyId);
  if (member) {
    throw fieldError(
      409,
      'already_member',
      'email',
      member.active
        ? 'Someone in your company already has this address.'
        : `${member.fullName} has this address and is deactivated. Reactivate them under People.`,
    );
  }
  const taken = users.some(user => user.active);
  const {company} = await readCompany(db, companyId);
  const {code, row} = makeCode('invite', email, now());
  const content = inviteMail(taken ? null : code, input, company.name);
  await sendCodeMail(services, companyId, email, content);

  const saved = await db.transaction().execute(async tx => {
    await lockCompany(tx, companyId);
    await tx
      .deleteFrom('invites')
      .where('companyId', '=', companyId)
      .where(eb => eb.or({email, id: editedId}))
      .execute();
    const made = await tx
      .insertInto('invites')
      .values({...input, id: editedId, companyId, expiresAt: row.expiresAt})
      .returning(INVITE_COLUMNS)
      .executeTakeFirstOrThrow();
    await tx
      .insertInto('codes')
      .values({...row, inviteId: made.id})
      .execute();
    return made;
  });
  announce.invitesChanged(companyId);
  return saved;
}

import {randomUUID} from 'node:crypto';
import {subjectOf, type Role} from '@dayhaul/core';
import {createClient, type Client} from './client';

interface Login {
  email: string;
  password: string;
}

export interface Account extends Client, Login {
  id: string;
  token: string;
}

/** Any running server whose mail can be read. */
interface Reachable {
  url: string;
  mailbox: {codeFor(email: string): string | Promise<string>};
}

export function newLogin(): Login {
  return {email: `${randomUUID()}@example.com`, password: randomUUID()};
}

interface SignUpForm extends Login {
  companyName: string;
  timezone: string;
  fullName: string;
}

export function signUpForm(details = {}): SignUpForm {
  return {
    companyName: 'Nordlicht Freight',
    timezone: 'Europe/Berlin',
    fullName: 'Sam Okafor',
    ...newLogin(),
    ...details,
  };
}

/** Signs a company up through the API, and gives its supervisor. */
export async function createCompany(
  {url, mailbox}: Reachable,
  details: Partial<SignUpForm> = {},
): Promise<Account> {
  const form = signUpForm(details);
  await createClient(url).ok('POST', '/auth/signup', form);
  return enter(url, '/auth/verify', form, await mailbox.codeFor(form.email));
}

/** Invites someone, by default a driver, and accepts the invite. */
export async function addUser(
  {url, mailbox}: Reachable,
  supervisor: Client,
  details: Partial<Login & {role: Role; fullName: string}> = {},
): Promise<Account> {
  const {password, ...invite} = {
    role: 'driver',
    fullName: 'Ana Silva',
    ...newLogin(),
    ...details,
  };
  const {email} = invite;
  await supervisor.ok('POST', '/invites', invite);
  return enter(
    url,
    '/auth/accept-invite',
    {email, password},
    await mailbox.codeFor(email),
  );
}

/** The same user with a new session, as on another phone. */
export function signInAgain(
  {url}: {url: string},
  login: Login,
): Promise<Account> {
  return enter(url, '/auth/login', login);
}

async function enter(
  url: string,
  path: string,
  {email, password}: Login,
  code?: string,
): Promise<Account> {
  const {token} = await createClient(url).ok('POST', path, {
    email,
    password,
    code,
  });
  return {
    ...createClient(url, token),
    id: subjectOf(token),
    email,
    password,
    token,
  };
}

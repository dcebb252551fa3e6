import type {
  Assignment,
  ChecklistItem,
  ChecklistTemplate,
  Company,
  Flag,
  Invite,
  Item,
  Message,
  Profile,
  Review,
  SiteInput,
  StandardChange,
  Vehicle,
  WorkRule,
} from '@dayhaul/core';
import type {Generated, GeneratedAlways, JSONColumnType} from 'kysely';

export type CodePurpose = 'sign_up' | 'invite' | 'reset';

/** A sign-up waits beside its code, so that it reserves no address. */
export interface PendingSignUp {
  companyName: string;
  timezone: string;
  fullName: string;
  passwordHash: string;
}

type WithServerId<Row> = Omit<Row, 'id'> & {id: Generated<string>};

interface SetupRow {
  companyId: string;
  id: string;
  deletedAt: string | null;
}

/** The tables that the query builder reaches. The migrations hold them all. */
export interface Tables {
  companies: WithServerId<Company>;
  users: WithServerId<Omit<Profile, 'active'>> & {
    passwordHash: string;
    deactivatedAt: string | null;
    active: GeneratedAlways<boolean>;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    deviceId: string | null;
    deviceModel: string | null;
    createdAt: string;
    lastUsedAt: string;
  };
  invites: WithServerId<Invite> & {companyId: string};
  codes: {
    id: string;
    purpose: CodePurpose;
    email: string;
    codeHash: string;
    tries: Generated<number>;
    expiresAt: string;
    inviteId: string | null;
    signUp: PendingSignUp | null;
  };
  passkeys: {userId: string; id: string; publicKey: Buffer; counter: number};
  passkeyChallenges: {
    id: Generated<string>;
    userId: string | null;
    challenge: string;
    expiresAt: string;
  };
  workRules: WorkRule & {
    companyId: string;
    standardChanges: JSONColumnType<StandardChange[], undefined>;
  };
  vehicles: SetupRow & Vehicle & {plateKey: string};
  checklistTemplates: SetupRow &
    Omit<ChecklistTemplate, 'items'> & {items: JSONColumnType<ChecklistItem[]>};
  sites: SetupRow &
    Omit<SiteInput, 'assignments'> & {
      assignments: JSONColumnType<Assignment[]>;
    };
  ledger: {
    userId: string;
    id: string;
    item: JSONColumnType<Item>;
    arrivalFlags: Flag[];
    replayFlags: Flag[];
  };
  threads: {
    driverId: string;
    lastPosition: number;
    unreadByDriver: number;
    unreadByCompany: number;
  };
  messages: Omit<Message, 'senderName'> & {companyId: string};
  photos: {
    ownerId: string;
    id: string;
    contentType: string;
    bytes: Buffer;
    receivedAt: string;
  };
  reviews: {
    id: GeneratedAlways<number>;
    companyId: string;
    userId: string;
    itemId: string;
    outcome: Review['outcome'];
    message: string;
    content: string;
    receivedAt: string;
    seenAt: string | null;
  };
}

import type {
  Assignment,
  Bind,
  BindReason,
  ChecklistItem,
  ChecklistTemplate,
  Company,
  Flag,
  Invite,
  Item,
  Message,
  Profile,
  Progress,
  Review,
  ReviewCause,
  SiteInput,
  StandardChange,
  Vehicle,
  VisitPayload,
  WorkRule,
  WorkState,
} from '@dayhaul/core';
import type {
  Generated,
  GeneratedAlways,
  Insertable,
  JSONColumnType,
} from 'kysely';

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

interface JourneyPart {
  driverId: string;
  id: string;
  journeyId: string;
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
  phones: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    deviceId: string | null;
    model: string | null;
    installId: string | null;
    heardAt: string;
    completeUpTo: string | null;
    waiting: Generated<number>;
  };
  invites: WithServerId<Omit<Invite, 'outOfTries'>> & {companyId: string};
  codes: {
    id: string;
    purpose: CodePurpose;
    email: string;
    codeHash: string;
    tries: Generated<number>;
    expiresAt: string;
    inviteId: string | null;
    signUp: PendingSignUp | null;
    formId: string | null;
    used: Generated<boolean>;
  };
  passkeys: {userId: string; id: string; publicKey: Buffer; counter: number};
  passkeyChallenges: {
    id: Generated<string>;
    userId: string | null;
    challenge: string;
    expiresAt: string;
  };
  setupChanges: {
    version: GeneratedAlways<string>;
    companyId: string;
    position: GeneratedAlways<number>;
    thingId: string | null;
    driverIds: string[] | null;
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
    position: number;
    kind: Item['kind'];
    installId: string;
    seq: number;
    journeyId: string | null;
    vehicleId: string | null;
    item: JSONColumnType<Item>;
    arrivalFlags: Flag[];
    replayFlags: Flag[];
    /** The truck's reading before this trip end, and when that was replaced, for an undo. */
    replacedReading: JSONColumnType<
      {
        id: string;
        startOdometer: number;
        odometerAt: string;
        replacedAt: string;
      } | null,
      string | undefined,
      string | null
    >;
    receivedAt: string;
  };
  pendingRebuilds: {userId: string};
  journeys: {
    driverId: string;
    id: string;
    vehicleId: string | null;
    manualPlate: string | null;
    bindMethod: Bind['method'] | null;
    bindReason: BindReason | null;
    unverified: boolean;
    state: WorkState;
    startedAt: string;
    reachedAt: string;
    endedAt: string | null;
    spansDays: GeneratedAlways<boolean>;
    overlapping: boolean;
    workedMin: Generated<number>;
    overtimeMin: Generated<number>;
    progress: JSONColumnType<Progress>;
  };
  /** A view of the ledger. */
  journeyEvents: {driverId: string; erasesNoteOf: string | null};
  trips: JourneyPart & {
    startedAt: string | null;
    startOdometer: number | null;
    endedAt: string | null;
    endOdometer: number | null;
    note: string | null;
  };
  visits: JourneyPart &
    Pick<VisitPayload, 'siteId' | 'source'> & {
      arrivedAt: string | null;
      leftAt: string | null;
    };
  threads: {
    driverId: string;
    lastPosition: number;
    unreadByDriver: number;
    unreadByCompany: number;
  };
  messages: Omit<Message, 'senderName'> & {
    companyId: string;
    adjustedDate: string | null;
  };
  photos: {
    ownerId: string;
    id: string;
    contentType: string;
    bytes: Buffer;
    receivedAt: string;
  };
  photoParts: {
    ownerId: string;
    photoId: string;
    uploadKey: string;
    start: number;
    contentType: string;
    bytes: Buffer;
    receivedAt: string;
  };
  recordPhotos: {
    ownerId: string;
    photoId: string;
    recordId: string;
    journeyId: string | null;
    installId: string;
    namedAt: string;
    lost: Generated<boolean>;
  };
  reviews: {
    id: GeneratedAlways<number>;
    companyId: string;
    userId: string;
    itemId: string;
    /** Who made the item, if not that user: an adjustment is reviewed under its driver. */
    authorId: string | null;
    outcome: Review['outcome'];
    /** These three are null for a refusal. */
    cause: ReviewCause | null;
    amount: number | null;
    date: string | null;
    /** A user's rows that share it show as one. */
    card: GeneratedAlways<string>;
    message: Generated<string>;
    content: Generated<string>;
    receivedAt: string;
    seenAt: string | null;
  };
}

export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;

import type {Position, Role} from '@dayhaul/core';

export const SIGNALS = ['good', 'bad', 'thin', 'hills', 'none'] as const;
export type Signal = (typeof SIGNALS)[number];

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

/** What the dev server tells one phone's panel. */
export interface PanelData {
  apiUrl: string;
  signal: Signal;
  /** False in airplane mode, and between two spells in the hills. */
  hasSignal: boolean;
  logins: {email: string; role: Role}[];
  password: string;
  vehicles: {plate: string; qrPayload: string}[];
  sites: (Position & {name: string})[];
  /** Oldest first. */
  mail: SentMail[];
}

import type {
  DeviceLabel,
  PasskeyCredential,
  PasskeyOptions,
} from '@dayhaul/core';

export interface Identity {
  describe(): Promise<DeviceLabel>;
}

/** The keychain. A rejection means unreadable, not missing. */
export interface Secrets {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** No item of that install has a higher `seq`. It is no secret, but here it outlasts a rollback of the storage. */
  readReservedSeq(installId: string): Promise<number | null>;
  writeReservedSeq(installId: string, seq: number): Promise<void>;
}

/** Both ceremonies take and give WebAuthn's JSON forms, and resolve null on cancel. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyOptions): Promise<PasskeyCredential | null>;
  get(options: PasskeyOptions): Promise<PasskeyCredential | null>;
}

/** Ids, kinds, codes and counts. Never a token, a position or anything that a user typed. */
export type LogFacts = Record<
  string,
  string | number | boolean | null | undefined
>;

/** What the app did, for diagnosing a stuck phone. `event` is a fixed phrase. It never throws. */
export interface Logger {
  info(event: string, facts?: LogFacts): void;
  /** For every error that is not shown to the user or thrown on. */
  warn(event: string, error: unknown, facts?: LogFacts): void;
  /** The newest lines, oldest first, for the Sync screen to share. */
  recent(): Promise<string>;
}

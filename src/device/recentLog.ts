import {toInstant} from '@dayhaul/core';
import type {Clock} from './clock';
import type {LogFacts, Logger} from './logger';
import type {KeyValueStorage} from './storage';

const LINES_KEPT = 500;
const STORE_AFTER_MS = 2000;
/** The engine words these itself. Any other error's message may quote what a user typed. */
const BUGS = [TypeError, RangeError, ReferenceError];

/** A logger that keeps its newest lines. Given a storage, they outlast the app. */
export function createRecentLog(
  clock: Pick<Clock, 'now' | 'schedule'>,
  storage?: KeyValueStorage,
): Logger {
  const lines: string[] = [];
  const ofEarlierRuns = storage?.getMany(['log']).then(
    rows => rows.log?.split('\n'),
    error => warn('earlier log not read', error),
  );
  let storeIsDue = false;

  async function recent(): Promise<string> {
    const earlier = (await ofEarlierRuns) ?? [];
    return [...earlier, ...lines].slice(-LINES_KEPT).join('\n');
  }

  async function store(): Promise<void> {
    storeIsDue = false;
    // The log's own failure has nowhere to go, and the next line tries again.
    await storage?.setMany({log: await recent()}).catch(() => {});
  }

  function add(level: string, event: string, facts: LogFacts = {}): void {
    const time = toInstant(clock.now());
    lines.push(`${time} ${level} ${event} ${JSON.stringify(facts)}`);
    if (lines.length > LINES_KEPT) {
      lines.shift();
    }
    if (storage && !storeIsDue) {
      storeIsDue = true;
      clock.schedule(STORE_AFTER_MS, store);
    }
  }

  function warn(event: string, error: unknown, facts?: LogFacts): void {
    add('warn', event, {...facts, error: nameError(error)});
  }

  return {
    info: (event, facts) => add('info', event, facts),
    warn,
    recent,
  };
}

function nameError(error: unknown): string {
  const {constructor, code, status, message, cause} = Object(error);
  const isBug = BUGS.some(kind => error instanceof kind);
  const name = [constructor?.name, code, status, isBug && message]
    .filter(Boolean)
    .join(' ');
  return cause ? `${name}, from ${nameError(cause)}` : name;
}

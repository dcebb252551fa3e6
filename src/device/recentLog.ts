import {toInstant} from '@dayhaul/core';
import type {Clock} from './clock';
import type {LogFacts, Logger} from './logger';

const LINES_KEPT = 500;
/** The engine words these itself. Any other error's message may quote what a user typed. */
const BUGS = [TypeError, RangeError, ReferenceError];

/** A logger that keeps its newest lines. */
export function createRecentLog(clock: Pick<Clock, 'now'>): Logger {
  const lines: string[] = [];

  function add(level: string, event: string, facts: LogFacts = {}): void {
    const time = toInstant(clock.now());
    lines.push(`${time} ${level} ${event} ${JSON.stringify(facts)}`);
    if (lines.length > LINES_KEPT) {
      lines.shift();
    }
  }

  return {
    info: (event, facts) => add('info', event, facts),
    warn: (event, error, facts) =>
      add('warn', event, {...facts, error: nameError(error)}),
    recent: async () => lines.join('\n'),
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

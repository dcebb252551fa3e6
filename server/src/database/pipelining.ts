import type pg from 'pg';

type Send = (statement: pg.QueryConfig) => Promise<{rows: unknown[]}>;

const RETURNS_NOTHING =
  /^(begin$|select from .* update$|(insert|update|delete) (?!.*returning))/s;

/**
 * In a transaction, a statement that returns nothing is not waited for, and has no count of rows.
 * It travels with the next one, at the latest the commit, and that one fails if it has failed.
 * It is here for the fleet suite's time: an ordinary item's transaction takes two round trips in place of seven.
 */
export function pipelining(client: pg.PoolClient): Send {
  const {stream} = client.connection;
  const unanswered: Promise<unknown>[] = [];
  let begun: Promise<unknown> | undefined;

  return async statement => {
    const {text} = statement;
    // Sent behind a `begin` that failed, a write would commit by itself.
    if (!text.startsWith('select')) {
      await begun;
    }
    stream.cork();
    setImmediate(() => stream.uncork());
    const answer = client.query(statement);
    unanswered.push(answer);
    if (['begin', 'commit', 'rollback'].includes(text)) {
      begun = text === 'begin' ? answer : undefined;
    }
    if (begun && RETURNS_NOTHING.test(text)) {
      answer.catch(() => {});
      return {rows: []};
    }
    await Promise.all(unanswered.splice(0));
    return answer;
  };
}

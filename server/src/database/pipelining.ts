import type pg from 'pg';

type Send = (statement: pg.QueryConfig) => Promise<{rows: unknown[]}>;

const ONLY_LOCKS = /^select from .* for no key update$/;

function returnsNothing(text: string): boolean {
  return text.startsWith('insert ')
    ? !text.includes('returning')
    : ONLY_LOCKS.test(text);
}

/**
 * In a transaction, an insert or a lock that returns nothing is not waited for, and has no count of rows.
 * It travels with the next one, at the latest the commit, and that one fails if it has failed.
 * It is here for the fleet suite's time: an item takes about six round trips in place of ten.
 */
export function pipelining(client: pg.PoolClient): Send {
  const {stream} = client.connection;
  const unanswered: Promise<unknown>[] = [];

  return async statement => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    const answer = client.query(statement);
    unanswered.push(answer);
    if (
      client.getTransactionStatus() === 'T' &&
      returnsNothing(statement.text)
    ) {
      answer.catch(() => {});
      return {rows: []};
    }
    await Promise.all(unanswered.splice(0));
    return answer;
  };
}

import {groupBy} from '@dayhaul/core';
import pg from 'pg';
import type {Database} from '../database/open';
import {isUniqueViolation} from '../database/pool';
import {batched} from './batched';
import {STEPS, type StepName, type Write} from './writes';

/** Makes all of one item's writes or none, and resolves once they are committed. */
export type Commit = (writes: Write[]) => Promise<void>;

// Even a step with no rows takes time to start, so the commonest items have a short statement.
const FOR_EVENTS = statementOf('commit_events', [
  'ledgerRow',
  'journey',
  'event',
]);
const FOR_ANY = statementOf('commit_any', Object.keys(STEPS) as StepName[]);

export function createCommit({pool}: Database): Commit {
  async function run(writes: Write[]): Promise<void> {
    const {name, text, steps} = writes.every(({step}) =>
      FOR_EVENTS.steps.includes(step),
    )
      ? FOR_EVENTS
      : FOR_ANY;
    const byStep = groupBy(writes, ({step}) => step);
    const values = steps.map(step =>
      JSON.stringify(byStep.get(step)?.map(({row}) => row)),
    );
    const client = await pool.connect();
    try {
      await client.query({name, text, values});
      client.release();
    } catch (error) {
      // Losing a race for a position is routine, and no reason to hang up.
      client.release(!isUniqueViolation(error));
      throw error;
    }
  }

  return batched<Write[], void>(async items => {
    try {
      await run(items.flat());
      return items.map(() => undefined);
    } catch (error) {
      if (items.length === 1 || !(error instanceof pg.DatabaseError)) {
        throw error;
      }
      // One item's trouble is not the others'.
      return Promise.all(
        items.map(writes => run(writes).catch((own: Error) => own)),
      );
    }
  });
}

/** Each step takes its rows as one JSON parameter. */
function statementOf(
  name: string,
  steps: StepName[],
): {name: string; text: string; steps: StepName[]} {
  const [ledgerRow, ...others] = steps.map((step, index) => {
    const {table, columns, statement} = STEPS[step];
    return statement(
      `(select ${columns} from json_populate_recordset(null::${table}, $${index + 1})) given`,
    );
  });
  const clauses = others.map((other, index) => `step_${index} as (${other})`);
  // PostgreSQL runs the main statement first, so a ledger position is won before any other row is touched.
  return {name, text: `with ${clauses.join()} ${ledgerRow}`, steps};
}

import type {Compilable, CompiledQuery} from 'kysely';
import type {Queries} from './open';

/**
 * Gives a function that runs a query, which it builds only once. `build` gets a symbol
 * in place of each value, so it can pass the values on but not look at them.
 * It is here for the fleet suite's time: building each item's statements anew is over a tenth of the server's work.
 */
export function compileOnce<Values extends object, Row>(
  build: (db: Queries, values: Values) => Compilable<Row>,
): (db: Queries, values: Values) => Promise<Row[]> {
  const byNames: Record<string, CompiledQuery<Row>> = {};

  return async (db, values) => {
    const names = Object.keys(values).join();
    byNames[names] ??= build(db, symbolsFor(values)).compile();
    const parameters = byNames[names].parameters.map(parameter =>
      typeof parameter === 'symbol'
        ? values[parameter.description as keyof Values]
        : parameter,
    );
    const {rows} = await db.executeQuery<Row>({...byNames[names], parameters});
    return rows;
  };
}

function symbolsFor<Values extends object>(values: Values): Values {
  const symbols = Object.keys(values).map(name => [name, Symbol(name)]);
  return Object.fromEntries(symbols);
}

import type {Compilable, CompiledQuery} from 'kysely';
import type {Queries} from './open';

/**
 * Gives a function that runs a query, having built it only the first time. `build` gets
 * a symbol in place of each value, so it can pass the values on but not look at them.
 * It is here for the fleet suite's time: building every item's statements is a fifth of the server's work.
 */
export function compileOnce<Values extends object, Row>(
  build: (db: Queries, values: Values) => Compilable<Row>,
): (db: Queries, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;

  return async (db, values) => {
    query ??= build(db, symbolsFor(values)).compile();
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'symbol'
        ? values[parameter.description as keyof Values]
        : parameter,
    );
    const {rows} = await db.executeQuery<Row>({...query, parameters});
    return rows;
  };
}

function symbolsFor<Values extends object>(values: Values): Values {
  const symbols = Object.keys(values).map(name => [name, Symbol(name)]);
  return Object.fromEntries(symbols);
}

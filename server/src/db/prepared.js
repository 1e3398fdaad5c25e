class Slot {
  constructor(name) {
    this.name = name;
  }

  /** A driver would take undefined for null, and the query would silently find nothing. */
  valueIn(values) {
    if (values[this.name] === undefined) throw new Error(`The query needs ${this.name}.`);
    return values[this.name];
  }
}

const SLOTS = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * Builds and compiles a query once, which costs more than running most of ours.
 * `prepared((db, { id }) => ...)` gives `(db, { id }) => rows`. The builder gets placeholders, so
 * it may use its values only as single SQL parameters.
 */
export const prepared = (build) => {
  const byDialect = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, build(db, SLOTS).compile());
    const query = byDialect.get(adapter);
    const parameters = query.parameters.map((it) => (it instanceof Slot ? it.valueIn(values) : it));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
};

/** The same, giving the first row or undefined. */
export const preparedRow = (build) => {
  const rows = prepared(build);
  return async (db, values) => (await rows(db, values))[0];
};

/** The row, or undefined. No other write can lock or change it until this one ends. */
export const lockRow = (trx, table, id) =>
  trx.selectFrom(table).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

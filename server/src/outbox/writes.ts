/** The names in a comma-separated list, so that the compiler checks rows against their SQL. */
type Names<List extends string> = List extends `${' ' | '\n'}${infer Rest}`
  ? Names<Rest>
  : List extends `${infer Name},${infer Rest}`
    ? Name | Names<Rest>
    : List;

interface Step<Columns extends string> {
  table: string;
  columns: Columns;
  /** `rows` is SQL for the step's rows, under the name `given`. */
  statement(rows: string): string;
}

function change<Columns extends string>(
  table: string,
  columns: Columns,
  statement: Step<Columns>['statement'],
): Step<Columns> {
  return {table, columns, statement};
}

function insert<Columns extends string>(
  table: string,
  columns: Columns,
  onConflict = '',
): Step<Columns> {
  return change(
    table,
    columns,
    rows =>
      `insert into ${table} as held (${columns}) select * from ${rows} ${onConflict}`,
  );
}

/** Every change that an item can make. They run as one statement, so no two may touch the same row. */
export const STEPS = {
  ledgerRow: insert(
    'ledger',
    `user_id, id, position, kind, install_id, seq, journey_id, item,
      arrival_flags, replay_flags, received_at`,
  ),
  ledgerRevision: change(
    'ledger',
    'user_id, id, item, replay_flags',
    rows => `update ledger as held set item = coalesce(given.item, held.item),
        replay_flags = coalesce(given.replay_flags, held.replay_flags)
      from ${rows} where (held.user_id, held.id) = (given.user_id, given.id)`,
  ),
  journey: insert(
    'journeys',
    `driver_id, id, vehicle_id, manual_plate, bind_method, bind_reason, unverified,
      state, started_at, reached_at, ended_at, overlapping, worked_min, overtime_min,
      progress, last_install_id, last_seq`,
    `on conflict (id, driver_id) do update set
      vehicle_id = excluded.vehicle_id, manual_plate = excluded.manual_plate,
      bind_method = excluded.bind_method, bind_reason = excluded.bind_reason,
      unverified = excluded.unverified, state = excluded.state,
      started_at = excluded.started_at, reached_at = excluded.reached_at,
      ended_at = excluded.ended_at, overlapping = excluded.overlapping,
      worked_min = excluded.worked_min, overtime_min = excluded.overtime_min,
      progress = excluded.progress,
      last_install_id = excluded.last_install_id, last_seq = excluded.last_seq`,
  ),
  hours: change(
    'journeys',
    'driver_id, id, worked_min, overtime_min',
    rows => `update journeys as held
      set worked_min = given.worked_min, overtime_min = given.overtime_min
      from ${rows} where (held.id, held.driver_id) = (given.id, given.driver_id)`,
  ),
  event: insert(
    'journey_events',
    'driver_id, id, journey_id, type, note, at, lat, lng, gps_weak, erases_note_of',
  ),
  erasedNote: change(
    'journey_events',
    'driver_id, id',
    rows => `update journey_events as held set note = null
      from ${rows} where (held.driver_id, held.id) = (given.driver_id, given.id)`,
  ),
  // A trip or a visit takes its two halves in either order, and the first of each stands.
  tripStart: insert(
    'trips',
    'driver_id, id, journey_id, started_at, start_odometer',
    `on conflict (driver_id, id) do update set started_at = excluded.started_at,
      start_odometer = coalesce(held.start_odometer, excluded.start_odometer)
    where held.started_at is null`,
  ),
  tripEnd: insert(
    'trips',
    'driver_id, id, journey_id, ended_at, start_odometer, end_odometer, note',
    `on conflict (driver_id, id) do update set ended_at = excluded.ended_at,
      start_odometer = coalesce(excluded.start_odometer, held.start_odometer),
      end_odometer = excluded.end_odometer, note = excluded.note
    where held.ended_at is null`,
  ),
  visit: insert(
    'visits',
    'driver_id, id, journey_id, site_id, source, arrived_at, left_at',
    `on conflict (driver_id, id) do update set
      source = case when held.arrived_at is null then excluded.source else held.source end,
      arrived_at = coalesce(held.arrived_at, excluded.arrived_at),
      left_at = coalesce(held.left_at, excluded.left_at)`,
  ),
  // The newest by time stands. Drivers share vehicles, so those are locked in one order.
  reading: change(
    'vehicles',
    'company_id, id, start_odometer, odometer_at',
    rows => `update vehicles as held
      set start_odometer = newest.start_odometer, odometer_at = newest.odometer_at
      from (
        select distinct on (company_id, id) * from ${rows}
        order by company_id, id, odometer_at desc
      ) newest, lateral (
        select from vehicles
        where (company_id, id) = (newest.company_id, newest.id) for update
      ) locked
      where (held.company_id, held.id) = (newest.company_id, newest.id)
        and held.odometer_at <= newest.odometer_at`,
  ),
  checklist: insert(
    'checklist_responses',
    'driver_id, id, journey_id, template_id, answers, photo_ids, submitted_at',
  ),
  message: insert(
    'messages',
    'sender_id, id, company_id, driver_id, position, body, photo_id, sent_at, received_at',
  ),
  thread: insert(
    'threads',
    'driver_id, last_position, unread_by_driver, unread_by_company',
    `on conflict (driver_id) do update set last_position = excluded.last_position,
      unread_by_driver = held.unread_by_driver + excluded.unread_by_driver,
      unread_by_company = held.unread_by_company + excluded.unread_by_company`,
  ),
  review: insert(
    'reviews',
    'company_id, user_id, item_id, outcome, received_at',
    'on conflict (item_id, user_id, outcome) do update set seen_at = null',
  ),
  withdrawnReview: change(
    'reviews',
    'user_id, item_id, outcome',
    rows => `delete from reviews as held using ${rows}
      where (held.item_id, held.user_id, held.outcome)
        = (given.item_id, given.user_id, given.outcome)`,
  ),
  erasedNoteInRefusal: change(
    'reviews',
    'user_id, item_id',
    rows => `update reviews as held set content = ${withoutNoteText('held.content')}
      from ${rows} where (held.item_id, held.user_id, held.outcome)
        = (given.item_id, given.user_id, 'refused')`,
  ),
  logout: change(
    'sessions',
    'token_hash',
    rows =>
      `delete from sessions as held using ${rows} where held.token_hash = given.token_hash`,
  ),
};

export type StepName = keyof typeof STEPS;

export interface Write {
  step: StepName;
  row: object;
}

export function write<Name extends StepName>(
  step: Name,
  row: Record<Names<(typeof STEPS)[Name]['columns']>, unknown>,
): Write {
  return {step, row};
}

/** SQL for a refused copy less its note. The copy may not parse, so the note is found by its look. */
export function withoutNoteText(column: string): string {
  return String.raw`regexp_replace(${column}, '"note"\s*:\s*"([^"\\]|\\.)*"', '"note":null', 'g')`;
}

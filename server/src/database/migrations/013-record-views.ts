import {sql, type Kysely} from 'kysely';

const ERASES_NOTE_OF = sql`case when kind = 'event' and item #>> '{payload,type}' = 'note_deleted'
  then (item #>> '{payload,eventId}')::uuid end`;

/** These two tables held nothing but a second copy of the ledger's records. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on ledger ((${ERASES_NOTE_OF}), user_id) where ${ERASES_NOTE_OF} is not null;

    drop table journey_events, checklist_responses;

    create view journey_events as
      select user_id as driver_id, id, journey_id,
        item #>> '{payload,type}' as type,
        item #>> '{payload,note}' as note,
        (item #>> '{payload,at}')::timestamptz as at,
        (item #>> '{payload,lat}')::double precision as lat,
        (item #>> '{payload,lng}')::double precision as lng,
        (item #>> '{payload,gpsWeak}')::boolean as gps_weak,
        ${ERASES_NOTE_OF} as erases_note_of
      from ledger where kind = 'event';

    create view checklist_responses as
      select user_id as driver_id, id, journey_id,
        (item #>> '{payload,templateId}')::uuid as template_id,
        (item #> '{payload,answers}')::jsonb as answers,
        array(
          select (answer ->> 'value')::uuid
          from json_array_elements(item #> '{payload,answers}') answer
          where answer ->> 'kind' = 'photo' and answer ->> 'value' is not null
        ) as photo_ids,
        (item #>> '{payload,at}')::timestamptz as submitted_at
      from ledger where kind = 'checklist';
  `.execute(db);
}

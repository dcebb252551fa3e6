import {BIND_REASONS, EVENT_TYPES, LIMITS} from '@dayhaul/core';
import fc from 'fast-check';

const {constant, constantFrom, oneof, option, record} = fc;

// Few ids, so that records keep meeting the same journeys, trips, visits and events.
export const SHARED_IDS = [1, 2, 3].map(
  digit => `00000000-0000-4000-8000-00000000000${digit}`,
);
const id = constantFrom(...SHARED_IDS);

const text = oneof(
  fc.string({unit: 'binary', minLength: 3}),
  fc.string({
    unit: constantFrom(
      ...'\0\ud800 \udfff"\'\\{},%\n',
      '\\u0000',
      'NULL',
      '🚚',
    ),
    minLength: 3,
  }),
);
const between = (min, max) =>
  fc
    .date({min: new Date(min), max: new Date(max), noInvalidDate: true})
    .map(date => date.toISOString());
const instant = oneof(
  between('2026-03-01', '2026-03-04'),
  between('1900-01-01', '2999-12-31'),
  constantFrom(
    '1900-01-01T00:00:00Z',
    '1970-01-01T00:00:00Z',
    '2999-12-31T23:59:59.999999999Z',
  ),
);
const number = limit => fc.double({min: -limit, max: limit, noNaN: true});
const odometer = fc.nat(LIMITS.odometerKm);
const maybe = arbitrary => option(arbitrary, {nil: undefined, freq: 3});
const answer = (kind, value) =>
  record({key: text, label: text, kind: constant(kind), value: option(value)});
const inJourney = fields => record({journeyId: id, at: instant, ...fields});

const event = inJourney({
  type: oneof(
    constantFrom(...EVENT_TYPES),
    constantFrom('start_day', 'driving', 'note_deleted'),
  ),
  note: maybe(text),
  lat: option(number(90)),
  lng: option(number(180)),
  gpsWeak: fc.boolean(),
  bind: record({
    method: constantFrom('qr', 'manual'),
    vehicleId: maybe(id),
    plate: text,
    reason: constantFrom(...BIND_REASONS),
  }),
  trip: maybe(record({id, startOdometer: odometer})),
  eventId: id,
  lateEnd: maybe(fc.boolean()),
});

/** Fields that one kind knows and the others do not, with anything in them. */
const strayFields = fc.dictionary(
  oneof(
    constantFrom('type', 'bind', 'trip', 'tripId', 'note', 'lateEnd', 'undoes'),
    constantFrom('answers', 'photoId', 'journeyId', 'at', 'source', 'skipped'),
    text,
  ),
  oneof(fc.jsonValue({stringUnit: 'binary', maxDepth: 2}), text),
  {maxKeys: 1},
);

const uptime = record({
  bootId: constantFrom('first', 'second'),
  ms: oneof(fc.nat(), fc.maxSafeNat()),
  aheadMs: maybe(fc.maxSafeInteger()),
});

/** Items at the edges of what the schema allows, most of them inside it. They lack only an id. */
export function arbitraryItem(driverId: string) {
  const payloads = [
    ['event', event],
    ['event', event],
    [
      'trip_end',
      inJourney({
        tripId: id,
        endOdometer: odometer,
        startOdometer: maybe(odometer),
        note: maybe(text),
      }),
    ],
    [
      'visit',
      inJourney({
        visitId: id,
        siteId: id,
        step: constantFrom('arrived', 'left'),
        source: constant('manual'),
      }),
    ],
    [
      'checklist',
      inJourney({
        templateId: id,
        answers: fc.array(
          oneof(
            answer('yes_no', fc.boolean()),
            answer('number', number(Number.MAX_VALUE)),
            answer('text', text),
            answer('photo', id),
          ),
        ),
      }),
    ],
    [
      'message',
      record({driverId: constant(driverId), body: text, photoId: maybe(id)}),
    ],
  ];
  return oneof(
    ...payloads.map(([kind, payload]) =>
      record({
        v: constant(1),
        installId: id,
        seq: oneof(fc.nat(5), fc.maxSafeNat()),
        createdAt: instant,
        kind: constant(kind),
        uptime: maybe(uptime),
        payload: fc
          .tuple(strayFields, payload)
          .map(([stray, own]) => ({...stray, ...own})),
      }),
    ),
  );
}

/** Any JSON at all, or an item with any JSON in one of its fields. */
export function arbitraryJunk(items) {
  const junk = oneof(fc.jsonValue({stringUnit: 'binary'}), text);
  const spoil = (object, place, value) => {
    const keys = Object.keys(object);
    return {...object, [keys[place % keys.length]]: value};
  };
  return oneof(
    junk,
    fc.tuple(items, fc.nat(), junk).map(parts => spoil(...parts)),
    fc.tuple(items, fc.nat(), junk).map(([item, ...how]) => ({
      ...item,
      payload: spoil(item.payload, ...how),
    })),
  );
}

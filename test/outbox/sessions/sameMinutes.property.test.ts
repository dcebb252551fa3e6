import {
  currentDate,
  dateIn,
  findCurrentJourney,
  isWorkRecord,
  MINUTE_MS,
  replayJourneys,
  RuleBroken,
  summarise,
} from '@dayhaul/core';
import {isAxiosError} from 'axios';
import fc from 'fast-check';
import {afterAll, expect, test, vi} from 'vitest';
import {addUser} from '../../../server/test/support';
import {datesOf, loadHistory} from '../../../src/redux/history';
import {
  selectCurrentDate,
  selectTotalsOf,
} from '../../../src/redux/journeySelectors';
import {selectOpenJourney} from '../../../src/redux/selectors';
import {DEFAULT_FACTORIES} from '../../../src/session/factories';
import {END_ACTIVITY, END_DAY, PAUSE, START_DAY} from '../../fakes/taps';
import {HeadlessApp, until} from './app';
import {openDepot} from './depot';

const depot = await openDepot();
afterAll(depot.server.stop);

const steps = fc.array(
  fc.record({
    afterMin: fc.oneof(
      fc.integer({min: 1, max: 300}),
      fc.integer({min: 300, max: 2000}),
    ),
    by: fc.constantFrom('own', 'own', 'other'),
    endsDay: fc.boolean(),
    fate: fc.constantFrom(
      'sent',
      'sent',
      'sent',
      'unsent',
      'refused',
      'left with the supervisor',
    ),
  }),
  {minLength: 4, maxLength: 10},
);

/** A phone whose records can be held back, or spoilt so that the server refuses them. Its reads go through. */
async function openPhone(account) {
  const app = await HeadlessApp.install(depot.server.url);
  const phone = Object.assign(app, {holdsBack: false, spoilt: new Set()});
  phone.factories = () => ({
    ...DEFAULT_FACTORIES,
    createHttp(...parts) {
      const http = DEFAULT_FACTORIES.createHttp(...parts);
      http.interceptors.request.use(request => {
        if (request.url === '/outbox' && phone.holdsBack) {
          throw new Error('No signal');
        }
        const {data} = request;
        return phone.spoilt.has(data?.id)
          ? {
              ...request,
              data: {...data, payload: {...data.payload, at: 'never'}},
            }
          : request;
      });
      return http;
    },
  });
  await phone.signIn(account);
  return phone;
}

async function tap(phone, {endsDay, fate}) {
  const state = selectOpenJourney(phone.state)?.state ?? 'off';
  const next = {off: START_DAY, working: endsDay ? END_DAY : PAUSE};
  const {outbox, record} = phone.session;
  phone.holdsBack = true;
  // The other phone's records can arrive just before the tap, and rule it out.
  const made = await record(next[state] ?? END_ACTIVITY).catch(error => {
    expect(error).toBeInstanceOf(RuleBroken);
    return [];
  });
  await until(() => !phone.status.sending);
  if (fate === 'unsent' || made.length === 0) {
    return;
  }
  if (fate !== 'sent') {
    phone.spoilt.add(made[0].id);
  }
  phone.holdsBack = false;
  outbox.sendNow();
  await phone.drained();
  if (fate === 'left with the supervisor') {
    await outbox.leaveWithSupervisor(made[0].id);
  }
}

const recordsOnDisk = ({storage}) =>
  storage
    .keysWith('/r/')
    .map(key => JSON.parse(storage.rows.get(key)))
    .filter(isWorkRecord);

const recordsOnServer = async ({id}) =>
  (
    await depot.server.rows(
      'select item from ledger where user_id = $1 and journey_id is not null',
      [id],
    )
  ).map(({item}) => item);

/** Opens each screen first after a restart, so that none leans on what another has loaded. */
async function expectOneReading(phone, driverId, records) {
  const {company, standardChanges, profile} = phone.state.profile.me;
  const context = {
    timezone: company.timezone,
    standardChanges,
    now: phone.clock.now(),
  };
  const journeys = replayJourneys(records);
  const counted = replayJourneys(
    records.filter(({id}) => !phone.spoilt.has(id)),
  );
  const stored = new Map(phone.storage.rows);
  const shown = dates =>
    selectTotalsOf(phone.state, driverId)(dates, context.now);
  const workedDates = new Set(
    [...journeys, ...counted].map(({startedAt}) =>
      dateIn(company.timezone, startedAt),
    ),
  );

  async function restart() {
    await phone.stop();
    phone.storage.rows.clear();
    await phone.storage.setMany(Object.fromEntries(stored));
    await phone.start();
  }

  const load = request =>
    phone.session.store
      .dispatch(loadHistory(request))
      .catch(error => expect(isAxiosError(error)).toBe(true));
  const expectMinutesOn = dates =>
    expect(shown(dates)).toEqual(summarise(dates, counted, context));

  if (profile.id === driverId) {
    await restart();
    await vi.waitFor(async () => {
      const {timezone, now} = context;
      const date = selectCurrentDate(phone.state, driverId, now);
      if (phone.status.holdUp) {
        await load({driverId, date});
      } else {
        expect(date).toBe(
          currentDate(findCurrentJourney(journeys, now), timezone, now),
        );
      }
      expectMinutesOn([date]);
    }, 20_000);
  }
  for (const range of [undefined, 'week']) {
    await restart();
    for (const date of workedDates) {
      await load({driverId, date, range});
      expectMinutesOn(datesOf({driverId, date, range}));
    }
  }
}

const step = (afterMin, fate, endsDay = false) => ({
  afterMin,
  by: 'own',
  endsDay,
  fate,
});
const REFUSED_END = [
  step(1, 'sent'),
  step(480, 'left with the supervisor', true),
  step(2000, 'sent'),
];

test('Home, Timeline and Hours give the minutes of all the records within reach that were not refused', () =>
  fc.assert(
    fc.asyncProperty(steps, async drawn => {
      const driver = await addUser(depot.server, depot.supervisor);
      const phones = {
        own: await openPhone(driver),
        other: await openPhone(driver),
        office: await openPhone(depot.supervisor),
      };
      const {own, office} = phones;
      try {
        for (const {afterMin, by, ...asked} of drawn) {
          for (const {clock} of Object.values(phones)) {
            clock.elapsed += afterMin * MINUTE_MS;
          }
          await tap(phones[by], asked);
        }
        own.holdsBack = true;
        const onServer = await recordsOnServer(driver);
        await expectOneReading(office, driver.id, onServer);

        own.signal.set('none');
        await own.restart();
        const onPhone = recordsOnDisk(own);
        await expectOneReading(own, driver.id, onPhone);
        own.signal.set('good');
        await expectOneReading(own, driver.id, [...onPhone, ...onServer]);
      } finally {
        await Promise.all(Object.values(phones).map(phone => phone.stop()));
      }
    }),
    {numRuns: 10, endOnFailure: true, examples: [[REFUSED_END]]},
  ));

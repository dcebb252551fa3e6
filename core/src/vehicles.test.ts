import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {BIND, logbook, monday} from '../test/days';
import {
  boundVehicle,
  makeQrPayload,
  platesLike,
  readQrPayload,
  startReading,
  toInstant,
  vehiclesMatching,
} from '.';

const fleet = ['ABC-1D23', 'B-AB 123', 'BA-B 123'].map(plate => ({
  id: randomUUID(),
  plate,
}));

test.each(['abc 1d23', 'ABC-1D23', ' abc1d23 ', 'a.b.c–1d23'])(
  '%j is the vehicle ABC-1D23',
  plate => {
    expect(boundVehicle({method: 'manual', plate}, fleet)).toBe(fleet[0]);
  },
);

test.each([
  ['kae1234', 'ΚΑΕ-1234'],
  ['ιβχ 5678', 'IBX-5678'],
  ['a123bc77', 'А 123 ВС 77'],
  ['MUX 202', 'M-ÜX 202'],
  ['ABC/1D23', 'ABC-1D23'],
  ['ab_o1 cde', 'AB01 CDE'],
  ['س ص ع 123', 'س ص ع ١٢٣'],
])('%j is the vehicle %s and no other', (typed, plate) => {
  const vehicle = {id: randomUUID(), plate};
  expect(vehiclesMatching(typed, [...fleet.slice(1), vehicle])).toEqual([
    vehicle,
  ]);
});

test('a new plate names those that it looks like, and an unchanged one none', () => {
  const id = randomUUID();
  expect(platesLike({id, plate: 'BAB123'}, fleet)).toEqual([
    'B-AB 123',
    'BA-B 123',
  ]);
  expect(platesLike({id, plate: 'BAB124'}, fleet)).toEqual([]);
  expect(platesLike(fleet[1], fleet)).toEqual([]);
});

test("a plate that fits two vehicles needs the driver's pick", () => {
  const bind = {method: 'manual', plate: 'bab123'};
  expect(vehiclesMatching(bind.plate, fleet)).toEqual(fleet.slice(1));
  expect(boundVehicle(bind, fleet)).toBeUndefined();
  expect(boundVehicle({...bind, vehicleId: fleet[2].id}, fleet)).toBe(fleet[2]);
});

test("only the company's own QR codes bind", () => {
  const company = randomUUID();
  const truck = {id: randomUUID(), plate: 'MÜ:K 12'};
  const code = makeQrPayload(company, truck);
  expect(readQrPayload(company, code)).toEqual({
    method: 'qr',
    vehicleId: truck.id,
    plate: truck.plate,
  });
  expect(readQrPayload(randomUUID(), code)).toBeNull();
  expect(readQrPayload(company, 'https://example.com')).toBeNull();
  expect(readQrPayload(company, code.slice(0, 70))).toBeNull();
});

test("the start reading is the newer of the list's and this phone's last trip", () => {
  const journeys = logbook()
    .at(monday('08:00'), 'start')
    .at(monday('09:00'), 'driving')
    .at(monday('12:00'), 'end')
    .journeys();
  const listedAt = time => [
    {...fleet[1], startOdometer: 700, odometerAt: toInstant(monday(time))},
  ];
  expect(startReading(BIND, listedAt('11:00'), journeys)).toBe(1200);
  expect(startReading(BIND, listedAt('13:00'), journeys)).toBe(700);
  expect(
    startReading({...BIND, plate: 'NEW 1'}, listedAt('13:00'), journeys),
  ).toBeNull();
});

test('a trip dated ahead by a wrong clock does not outrank the next one', () => {
  const book = logbook()
    .at(monday('08:00', 365), 'start')
    .at(monday('08:00', 365), 'driving')
    .at(monday('09:00', 365), 'end')
    .at(monday('10:00'), 'start')
    .at(monday('10:00'), 'driving');
  book.tap(monday('11:00'), {type: 'end_trip', endOdometer: 1500});
  expect(startReading(BIND, [], book.journeys())).toBe(1500);
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import MapView from 'react-native-maps';
import {DatePicker} from '../../src/device/native/DatePicker';
import {SiteMap} from '../../src/device/native/SiteMap';
import {log, onAndroid} from './phone';

const onPick = jest.fn();

describe('date picker', () => {
  const {RNCDatePicker} = NativeModules;
  const onDismiss = jest.fn();
  // Noon in Auckland falls on the day before in most of the world.
  const noonOn = day => Date.parse(`2026-03-${day}T12:00+13:00`);
  const picker = () => (
    <DatePicker
      date="2026-03-20"
      earliest="2026-03-10"
      latest="2026-03-25"
      timezone="Pacific/Auckland"
      onPick={date => onPick(date)}
      onDismiss={onDismiss}
      log={log}
    />
  );

  if (!onAndroid) {
    test("the calendar shows and gives dates in the company's timezone", () => {
      render(picker());
      expect(screen.root.props).toMatchObject({
        date: noonOn(20),
        minimumDate: noonOn(10),
        maximumDate: noonOn(25),
        timeZoneName: 'Pacific/Auckland',
      });
      fireEvent(screen.root, 'change', {nativeEvent: {timestamp: noonOn(12)}});
      expect(onPick.mock.calls).toEqual([['2026-03-12']]);
    });
    return;
  }

  let answer;
  beforeEach(() => {
    RNCDatePicker.open.mockReturnValue(new Promise(done => (answer = done)));
    RNCDatePicker.dismiss.mockImplementation(async () =>
      answer({action: 'dismissedAction'}),
    );
    render(picker());
  });

  test("the dialog opens once and gives a date in the company's timezone", async () => {
    screen.rerender(picker());
    expect(RNCDatePicker.open.mock.calls).toMatchObject([
      [{value: noonOn(20), timeZoneName: 'Pacific/Auckland'}],
    ]);
    await act(async () =>
      answer({action: 'dateSetAction', timestamp: noonOn(12)}),
    );
    expect(onPick.mock.calls).toEqual([['2026-03-12']]);
  });

  test('cancelling picks nothing', async () => {
    await act(async () => answer({action: 'dismissedAction'}));
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onPick).not.toHaveBeenCalled();
  });

  test('a dialog that fails is dismissed and logged', async () => {
    const error = new Error('No activity');
    await act(async () => answer(Promise.reject(error)));
    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(log.warn.mock.calls).toEqual([['date picker failed', error]]);
  });

  test('leaving the screen closes the dialog without a word', async () => {
    await act(async () => screen.unmount());
    expect(RNCDatePicker.dismiss).toHaveBeenCalledTimes(1);
    expect(onDismiss).not.toHaveBeenCalled();
  });
});

describe('site map', () => {
  const depot = {id: 'a', name: 'Depot', lat: 60, lng: 10, radiusM: 2000};
  const port = {id: 'b', name: 'Port', lat: 61, lng: 12, radiusM: 2000};
  const animate = jest
    .spyOn(MapView.prototype, 'animateToRegion')
    .mockImplementation(() => {});
  const map = sites => <SiteMap {...{sites, onPick}} color="#2563EB" />;

  test('fits whole circles, and moves only when the sites do', () => {
    render(map([depot]));
    fireEvent(screen.root, 'mapReady');
    screen.rerender(map([{...depot}]));
    screen.rerender(map([depot, port]));
    const [one, both, ...more] = animate.mock.calls.flat();
    // At this latitude 4 km is 0.036° north to south and 0.072° east to west.
    expect(one.latitudeDelta).toBeGreaterThan(0.036);
    expect(one.longitudeDelta).toBeGreaterThan(0.072);
    expect(both.latitude).toBeCloseTo(60.5);
    expect(both.longitudeDelta).toBeGreaterThan(2.072);
    expect(more).toEqual([]);
  });

  test('a tap on the map or on a named place picks it, and one on a pin does not', () => {
    render(map([]));
    const tap = (event, latitude, action) =>
      fireEvent(screen.root, event, {
        nativeEvent: {action, coordinate: {latitude, longitude: 9}},
      });
    tap('press', 1, 'press');
    tap('poiClick', 2);
    tap('press', 3, 'marker-press');
    expect(onPick.mock.calls.flat()).toEqual([
      {lat: 1, lng: 9},
      {lat: 2, lng: 9},
    ]);
  });
});

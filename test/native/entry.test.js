import {act, renderAsync, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {v4, validate} from 'uuid';
import {i18n} from '../../src/i18n';

let Root;

beforeAll(() => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  // React Navigation's stack uses a deprecated module, which warns on import.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.useFakeTimers();
  require('../../index');
  Root = Object.fromEntries(register.mock.calls).Dayhaul();
}, 600_000);

test('index.js opens Sign-in on a new phone', async () => {
  const logError = jest.spyOn(console, 'error');
  await renderAsync(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('ids and plurals work with what Hermes has', () => {
  expect(validate(v4())).toBe(true);
  const plural = count =>
    i18n.t('none', {
      count,
      defaultValue_one: 'day',
      defaultValue_other: 'days',
    });
  expect([0, 1, 2].map(plural)).toEqual(['days', 'day', 'days']);
});

import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {FieldError} from '../../src/components/FieldError';
import {ThemeProvider} from '../../src/theme';
import {onAndroid} from './phone';

test('a screen reader speaks each new error once', () => {
  const announce = jest.fn();
  AccessibilityInfo.announceForAccessibilityWithOptions = announce;
  render(<FieldError message={undefined} />, {wrapper: ThemeProvider});
  for (const message of ['Required', 'Required', 'Too low']) {
    screen.rerender(<FieldError message={message} />);
  }
  expect(screen.getByText('Too low')).toHaveProp('aria-live', 'polite');
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    onAndroid ? [] : ['Required', 'Too low'],
  );
});

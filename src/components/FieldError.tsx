import type {ReactElement} from 'react';
import {Text} from './Text';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      weight="semiBold"
      color="red">
      {message}
    </Text>
  ) : null;
}

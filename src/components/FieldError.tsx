import type {ReactElement} from 'react';
import {AnnouncedText} from './AnnouncedText';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? (
    <AnnouncedText role="alert" variant="caption" weight="semiBold" color="red">
      {message}
    </AnnouncedText>
  ) : null;
}

import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function ReviewScreen(): ReactElement {
  return <Screen title="Review" />;
}

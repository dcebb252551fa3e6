import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function VisitsScreen(): ReactElement {
  return <Screen title="Visits" />;
}

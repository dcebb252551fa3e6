import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function TimelineScreen(): ReactElement {
  return <Screen title="Timeline" />;
}

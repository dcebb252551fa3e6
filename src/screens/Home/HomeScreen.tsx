import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function HomeScreen(): ReactElement {
  return <Screen title="Home" />;
}

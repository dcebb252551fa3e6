import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function SetupScreen(): ReactElement {
  return <Screen title="Setup" />;
}

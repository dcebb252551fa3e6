import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function SignInScreen(): ReactElement {
  return <Screen title="Auth" />;
}

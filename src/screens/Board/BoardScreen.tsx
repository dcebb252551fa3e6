import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function BoardScreen(): ReactElement {
  return <Screen title="Board" />;
}

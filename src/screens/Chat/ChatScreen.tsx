import type {ReactElement} from 'react';
import {Screen} from '../../components';

export function ChatScreen(): ReactElement {
  return <Screen title="Chat" />;
}

import type {ComponentType, ReactNode} from 'react';
import type {Logger} from '../logger';

export type WithLog<Props> = Props & {log: Logger};

/** Hands a view the device's log, so that the screens need not. */
export function withLog<Props>(
  View: ComponentType<WithLog<Props>>,
  log: Logger,
): ComponentType<Props> {
  return (props): ReactNode => <View {...props} log={log} />;
}

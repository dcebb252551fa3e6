import {
  Component,
  type ErrorInfo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {ErrorState, Screen} from '../../components';
import type {Logger} from '../../device';
import {i18n} from '../../i18n';

/** Stands in for screens that failed to draw. The session lives outside it, so sending goes on. */
export class ErrorBoundary extends Component<PropsWithChildren<{log: Logger}>> {
  state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  componentDidCatch(error: Error, {componentStack}: ErrorInfo): void {
    const component = /at (\w+)/.exec(componentStack ?? '')?.[1];
    this.props.log.warn('a screen failed', error, {component});
  }

  render(): ReactNode {
    return this.state.failed ? (
      <Screen scroll>
        <ErrorState
          title={i18n.t('opening.screenFailedTitle')}
          message={i18n.t('opening.screenFailed')}
          onRetry={() => this.setState({failed: false})}
        />
      </Screen>
    ) : (
      this.props.children
    );
  }
}

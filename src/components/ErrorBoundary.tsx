import HeartCrack from 'lucide-react-native/icons/heart-crack';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type ErrorBoundaryState = { hasFailed: boolean };

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={HeartCrack}
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashMessage')}
      >
        <Button
          label={i18n.t('common.retry')}
          onPress={() => this.setState({ hasFailed: false })}
        />
      </EmptyState>
    );
  }
}

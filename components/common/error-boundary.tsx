import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { reportError } from '@/utils/report-error';

function ErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errors.screenTitle')}
        message={t('common.errors.screenMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  /** Replaces the general error screen. */
  renderFallback?(retry: () => void): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Confines a rendering error to its children, and offers to render them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError('render screen', error);
  }

  private readonly resetError = (): void => this.setState({ hasError: false });

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      this.props.renderFallback?.(this.resetError) ?? <ErrorScreen onRetry={this.resetError} />
    );
  }
}

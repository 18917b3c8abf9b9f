import { Component, type ErrorInfo, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorState, Screen, Stack } from '@/components/ui';

type ErrorBoundaryProps = PropsWithChildren<{
  onError: (error: Error, componentStack: string | undefined) => void;
}>;

type ErrorBoundaryState = { hasError: boolean };

/** Replaces children that failed to render with a screen from which they can be mounted again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error, { componentStack }: ErrorInfo): void {
    this.props.onError(error, componentStack ?? undefined);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Stack flex justify="center" padding="lg">
          <ErrorState
            message="Tickerlight ran into a problem. Your watchlist, alerts and chats are safe."
            onRetry={() => this.setState({ hasError: false })}
          />
        </Stack>
      </Screen>
    );
  }
}

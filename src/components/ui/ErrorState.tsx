import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  /** Fits one failed section of a screen instead of the whole screen. */
  compact?: boolean;
};

export function ErrorState({ title, message, onRetry, compact }: ErrorStateProps): ReactElement {
  const action = { label: 'Retry', onPress: onRetry };

  if (compact) {
    return (
      <Banner
        tone="neutral"
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      tone="loss"
      icon="alert-circle-outline"
      title={title ?? 'Something went wrong'}
      message={message}
      action={action}
    />
  );
}

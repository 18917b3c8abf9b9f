import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useAlerts } from '@/hooks/queries/alerts';
import type { ChartRange } from '@/services/api/market';

import { createEmptyDraft } from './alertDraft';
import { AlertEditorSheet } from './AlertEditorSheet';

type AlertButtonProps = { symbol: string; chartRange: ChartRange };

/** The bell of Ticker Detail, filled while the stock has an active alert, with its editor. */
export function AlertButton({ symbol, chartRange }: AlertButtonProps): ReactElement {
  const alerts = useAlerts().data ?? [];
  const [draft, setDraft] = useState(() => createEmptyDraft(symbol));
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const hasActiveAlert = alerts.some((alert) => alert.symbol === symbol && alert.active);

  function openEditor(): void {
    const isUnsavedDraft = draft.symbol === symbol && !alerts.some(({ id }) => id === draft.id);
    if (!isUnsavedDraft) setDraft(createEmptyDraft(symbol));
    setIsEditorOpen(true);
  }

  return (
    <>
      <IconButton
        icon={hasActiveAlert ? 'notifications' : 'notifications-outline'}
        color={hasActiveAlert ? 'accent' : 'text'}
        label={`Set an alert for ${symbol}`}
        selected={hasActiveAlert}
        onPress={openEditor}
      />
      <AlertEditorSheet
        visible={isEditorOpen}
        draft={draft}
        chartRange={chartRange}
        onChange={setDraft}
        onClose={() => setIsEditorOpen(false)}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui';
import { useAlerts } from '@/hooks/queries/alerts';
import type { Alert } from '@/services/api/alerts';
import type { ChartRange } from '@/services/api/market';

import { createDraftFromAlert, createEmptyDraft, type AlertDraft } from './alertDraft';
import { AlertEditorFooter } from './AlertEditorFooter';
import { AlertTypeControl } from './AlertTypeControl';
import { parseAlertValue } from './alertValue';
import { AlertValueField } from './AlertValueField';
import { EarningsAlertSummary } from './EarningsAlertSummary';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { StockAlertList } from './StockAlertList';
import { useAlertActions } from './useAlertActions';
import { useQuickPicks } from './useQuickPicks';

type AlertEditorSheetProps = {
  visible: boolean;
  /** The parent holds the draft, so that it outlives a closed sheet and the Paywall. */
  draft: AlertDraft;
  /** The range whose support and resistance are suggested. */
  chartRange?: ChartRange;
  onChange: (draft: AlertDraft) => void;
  onClose: () => void;
};

export function AlertEditorSheet({
  visible,
  draft,
  chartRange = '1Y',
  onChange,
  onClose,
}: AlertEditorSheetProps): ReactElement {
  const { id, symbol, type, textByType, isSubmitted = false } = draft;
  const storedAlert = useAlerts().data?.find((alert) => alert.id === id);
  const { saveAlert, removeAlert } = useAlertActions();
  const quickPicks = useQuickPicks(symbol, type, chartRange);
  const text = textByType[type] ?? quickPicks[0]?.text ?? '';

  function updateDraft(changes: Partial<AlertDraft>): void {
    onChange({ ...draft, isSubmitted: false, ...changes });
  }

  function handleSave(): void {
    const { value, error } = parseAlertValue(type, text);
    if (error !== undefined) return updateDraft({ isSubmitted: true });
    onClose();
    saveAlert(id, { symbol, type, value });
  }

  function handleDelete(alert: Alert): void {
    onClose();
    onChange(createEmptyDraft(symbol));
    removeAlert(alert);
  }

  return (
    <BottomSheet
      visible={visible}
      title={`${storedAlert ? 'Edit' : 'New'} alert for ${symbol}`}
      onClose={onClose}
      footer={
        <AlertEditorFooter
          onSave={handleSave}
          onDelete={storedAlert && (() => handleDelete(storedAlert))}
        />
      }
    >
      <AlertTypeControl
        symbol={symbol}
        value={type}
        onChange={(newType) => updateDraft({ type: newType })}
      />
      {type === 'earnings' ? (
        <EarningsAlertSummary symbol={symbol} />
      ) : (
        <AlertValueField
          symbol={symbol}
          type={type}
          text={text}
          quickPicks={quickPicks}
          isSubmitted={isSubmitted}
          onChangeText={(newText) =>
            updateDraft({ textByType: { ...textByType, [type]: newText } })
          }
        />
      )}
      <NotificationsOffBanner />
      {!storedAlert && (
        <StockAlertList symbol={symbol} onEdit={(alert) => onChange(createDraftFromAlert(alert))} />
      )}
    </BottomSheet>
  );
}

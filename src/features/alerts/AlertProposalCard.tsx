import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Badge, Button, IconCircle, Row, Stack, TextLink } from '@/components/ui';
import { useCachedQuote } from '@/hooks/queries/market';
import type { Schemas } from '@/services/api/types';

import { AlertHint } from './AlertHint';
import { ALERT_ICONS, describeCondition, describeStatus, getProposalHint } from './alertText';
import { useAlertActions } from './useAlertActions';

/** An alert that the assistant has prepared, saved with one tap. */
export function AlertProposalCard({ card }: { card: Schemas['AlertProposalCard'] }): ReactElement {
  const navigation = useNavigation();
  const { findAlert, saveAlert } = useAlertActions();
  const current = useCachedQuote(card.symbol) ?? { price: card.currentPrice };
  const proposal = { symbol: card.symbol, type: card.alertType, value: card.value };
  // Once saved, the stored alert counts: an edit, a split or a rename may have changed it.
  const storedAlert = findAlert(card.alertId, proposal);
  const condition = storedAlert ?? proposal;

  return (
    <Stack gap="md">
      <Row gap="md">
        <IconCircle icon={ALERT_ICONS[condition.type]} />
        <Stack flex>
          <AppText variant="rowTitle">{`${condition.symbol} · ${describeCondition(condition)}`}</AppText>
          <AlertHint
            hint={
              storedAlert?.active
                ? { text: describeStatus(storedAlert, current) }
                : getProposalHint(condition, current)
            }
          />
        </Stack>
      </Row>
      {storedAlert?.active ? (
        <Row justify="between" wrap>
          <Badge tone="gain" icon="checkmark" label="Alert set" />
          <TextLink label="Manage alerts" onPress={() => navigation.navigate('Alerts')} />
        </Row>
      ) : (
        <Button
          icon="notifications-outline"
          label="Set alert"
          onPress={() => saveAlert(card.alertId, condition)}
        />
      )}
    </Stack>
  );
}

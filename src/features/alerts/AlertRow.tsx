import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, IconCircle, PressableRow, Row, Stack, Switch } from '@/components/ui';
import { useCachedQuote } from '@/hooks/queries/market';
import type { Alert } from '@/services/api/alerts';

import { ALERT_ICONS, describeCondition, describeStatus } from './alertText';
import { useAlertActions } from './useAlertActions';

type AlertRowProps = { alert: Alert; onEdit: (alert: Alert) => void };

export function AlertRow({ alert, onEdit }: AlertRowProps): ReactElement {
  const { setAlertActive } = useAlertActions();
  const status = describeStatus(alert, useCachedQuote(alert.symbol));
  const condition = describeCondition(alert);
  const label = `${alert.symbol}: ${condition}`;

  // The switch is a sibling of the button, so that screen readers reach both.
  return (
    <Container>
      <EditButton
        accessibilityLabel={`${label}, ${status}`}
        accessibilityHint="Edits this alert"
        onPress={() => onEdit(alert)}
      >
        <IconCircle icon={ALERT_ICONS[alert.type]} tone={alert.active ? 'accent' : 'neutral'} />
        <Stack flex>
          <AppText weight="semibold" color={alert.active ? 'text' : 'secondaryText'} tabular>
            {condition}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {status}
          </AppText>
        </Stack>
      </EditButton>
      <Switch
        label={label}
        value={alert.active}
        onValueChange={(active) => setAlertActive(alert, active)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding-right: ${({ theme }) => theme.spacing.lg}px;
`;

const EditButton = styled(PressableRow)`
  flex: 1;
`;

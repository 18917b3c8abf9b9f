import type { ReactElement } from 'react';

import { AppText, Button, Row, Stack } from '@/components/ui';

import { useAlertQuota } from './useAlertQuota';

type AlertEditorFooterProps = { onSave: () => void; onDelete?: () => void };

export function AlertEditorFooter({ onSave, onDelete }: AlertEditorFooterProps): ReactElement {
  const quota = useAlertQuota();
  return (
    <>
      <Row gap="sm">
        {onDelete && (
          <Button
            variant="destructive"
            label="Delete"
            accessibilityLabel="Delete alert"
            onPress={onDelete}
          />
        )}
        <Stack flex>
          <Button label="Save alert" onPress={onSave} />
        </Stack>
      </Row>
      {quota && (
        <AppText
          variant="caption"
          color={quota.isFull ? 'warning' : 'secondaryText'}
          align="center"
        >
          {quota.summary}
        </AppText>
      )}
    </>
  );
}

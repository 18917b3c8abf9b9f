import type { ReactElement } from 'react';

import { AppText, Card, IconCircle, Row, Stack, type IconName } from '@/components/ui';
import type { Message } from '@/services/api/threads';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';

import { formatTimestamp } from '../formatTimestamp';

type KindDisplay = { label: string; icon: IconName; tone: Tone };

const DISPLAYS_BY_KIND: Record<Schemas['MessageKind'], KindDisplay> = {
  userAlert: { label: 'Your alert', icon: 'notifications', tone: 'warning' },
  dailySummary: { label: 'Daily summary', icon: 'sparkles', tone: 'accent' },
  earnings: { label: 'Earnings', icon: 'podium', tone: 'accent' },
  unusualMove: { label: 'Unusual move', icon: 'pulse', tone: 'accent' },
  insight: { label: 'New call', icon: 'bulb', tone: 'accent' },
  insightResult: { label: 'Call graded', icon: 'checkmark-done', tone: 'accent' },
};

/** A message that the server posted by itself: an alert, a move, a result or a summary. */
export function AlertMessage({ message }: { message: Message }): ReactElement {
  const { label, icon, tone } = DISPLAYS_BY_KIND[message.kind ?? 'userAlert'];
  return (
    <Card gap="md" accessible>
      <Row gap="md">
        <IconCircle icon={icon} tone={tone} />
        <Stack flex>
          <AppText weight="semibold">{message.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {label} · {formatTimestamp(message.createdAt)}
          </AppText>
        </Stack>
      </Row>
      {message.text !== '' && <AppText>{message.text}</AppText>}
    </Card>
  );
}

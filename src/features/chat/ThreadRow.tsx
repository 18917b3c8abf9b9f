import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, Dot, Icon, PressableRow, Row, Stack } from '@/components/ui';
import { formatAge } from '@/lib/formatDate';
import type { Thread } from '@/services/api/threads';

import { InlineStockName } from './InlineStockName';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  const { symbol, name, lastMessageAt, unreadCount, muted } = thread;
  const title = symbol ?? 'General';
  const preview = getPreview(thread);
  const age = lastMessageAt === null ? null : formatAge(lastMessageAt);
  const isUnread = unreadCount > 0;
  const labelParts = [
    title,
    name,
    isUnread && `${unreadCount} unread`,
    muted && 'muted',
    preview,
    age,
  ];

  return (
    <PressableRow
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Avatar $isFilled={symbol === null}>
        {symbol === null ? (
          <Icon name="sparkles" color="onAccent" />
        ) : (
          <AppText variant="rowTitle" color="accent">
            {symbol.charAt(0)}
          </AppText>
        )}
      </Avatar>
      <Stack flex>
        <Row gap="sm">
          <InlineStockName symbol={title} name={name} />
          {muted && <Icon name="volume-mute" size={14} color="mutedText" />}
          <AppText
            variant="footnote"
            color={isUnread ? 'accent' : 'mutedText'}
            style={{ flexShrink: 0 }}
          >
            {age}
          </AppText>
        </Row>
        <Row gap="md">
          <AppText
            variant="caption"
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={2}
            flex
          >
            {preview}
          </AppText>
          {isUnread && <Dot color="accent" size={10} />}
        </Row>
      </Stack>
    </PressableRow>
  );
}

function getPreview({ symbol, lastMessage }: Thread): string {
  if (!lastMessage)
    return symbol === null ? 'Ask about any stock or the market' : 'No messages yet';
  if (lastMessage.status === 'streaming') return 'Answering…';
  if (lastMessage.status === 'failed') return 'Couldn’t finish the last answer';
  return lastMessage.preview;
}

const Avatar = styled.View<{ $isFilled: boolean }>`
  width: ${({ theme }) => theme.sizes.touchTarget}px;
  height: ${({ theme }) => theme.sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme, $isFilled }) =>
    $isFilled ? theme.colors.accentFill : theme.tones.accent.fill};
`;

import type { ReactElement } from 'react';

import { AppText, BottomBar, PromptInput, Row } from '@/components/ui';
import { useQuotas } from '@/hooks/queries/account';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Thread } from '@/services/api/threads';
import type { Schemas } from '@/services/api/types';
import { setDraft, useChatStore } from '@/store/chatStore';
import type { ColorName } from '@/theme';

import type { QuestionSender } from './useQuestionSender';

const MAX_QUESTION_LENGTH = 500;
const COUNTER_THRESHOLD = 400;

type Hint = { text: string; color: ColorName };

type ComposerProps = { thread: Thread; sender: QuestionSender };

export function Composer({ thread, sender }: ComposerProps): ReactElement {
  const draft = useChatStore((state) => state.draftsByThreadId[thread.id] ?? '');
  const isOnline = useIsOnline();
  const quota = useQuotas().data?.questions;
  useErrorAnnouncement(sender.errorMessage);
  const question = draft.trim();
  // The server counts code points, not UTF-16 units.
  const length = [...question].length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const showsCounter = length >= COUNTER_THRESHOLD;

  function getHint(): Hint | null {
    if (isTooLong)
      return { text: `Shorten this to ${MAX_QUESTION_LENGTH} characters.`, color: 'loss' };
    if (!isOnline) return { text: 'Reconnect to ask a question.', color: 'secondaryText' };
    if (sender.errorMessage) return { text: sender.errorMessage, color: 'loss' };
    return quota ? getQuotaHint(quota) : null;
  }
  const hint = getHint();

  return (
    <BottomBar>
      {(hint !== null || showsCounter) && (
        <Row gap="md" paddingX="xs">
          <AppText variant="footnote" color={hint?.color} aria-live="polite" flex>
            {hint?.text}
          </AppText>
          {showsCounter && (
            <AppText variant="footnote" color={isTooLong ? 'loss' : 'secondaryText'} tabular>
              {length}/{MAX_QUESTION_LENGTH}
            </AppText>
          )}
        </Row>
      )}
      <PromptInput
        label="Question"
        sendLabel="Send"
        placeholder={`Ask about ${thread.symbol ?? 'any U.S. stock'}`}
        multiline
        value={draft}
        onChangeText={(text) => setDraft(thread.id, text)}
        onSubmit={() => sender.askQuestion(question)}
        sendDisabled={!sender.canAsk || isTooLong}
        loading={sender.isSending}
      />
    </BottomBar>
  );
}

function getQuotaHint({ remaining, limit }: Schemas['DailyQuota']): Hint | null {
  if (remaining === null) return null;
  if (remaining === 0)
    return { text: 'No free questions left until midnight ET', color: 'warning' };
  return { text: `${remaining} of ${limit} free questions left today`, color: 'secondaryText' };
}

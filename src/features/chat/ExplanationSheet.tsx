import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QueryContent } from '@/components/QueryContent';
import {
  AppText,
  BottomSheet,
  Chip,
  Disclaimer,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Stack,
  waitForSheetsToClose,
} from '@/components/ui';
import { useExplanation } from '@/hooks/queries/assistant';
import type { ExplanationTerm } from '@/services/api/assistant';
import { spacing } from '@/theme';

import { CitedContent } from './messages/CitedContent';

type ExplanationSheetProps = {
  symbol: string;
  /** Null closes the sheet. */
  term: ExplanationTerm | null;
  onClose: () => void;
};

/** "What does this mean?": a term's definition, and a reading of its value for `symbol`. */
export function ExplanationSheet({ symbol, term, onClose }: ExplanationSheetProps): ReactElement {
  const navigation = useNavigation();
  const query = useExplanation(symbol, term);

  async function openThread(question: string): Promise<void> {
    await waitForSheetsToClose();
    navigation.navigate('Thread', { symbol, question });
  }

  return (
    <BottomSheet
      visible={term !== null}
      title={query.data?.title ?? 'What does this mean?'}
      onClose={onClose}
    >
      <QueryContent
        query={query}
        skeleton={<ExplanationSkeleton />}
        errorTitle="Couldn’t load the explanation"
        compact
      >
        {({ definition, text, dataCards, followUps, disclaimer }) => (
          <>
            <AppText>{definition}</AppText>
            <Stack gap="sm">
              <SectionHeader title={`For ${symbol}`} icon="sparkles" color="accent" />
              <CitedContent text={text} dataCards={dataCards} />
            </Stack>
            <Row wrap style={{ columnGap: spacing.sm }}>
              {followUps.map((question) => (
                <Chip key={question} label={question} onPress={() => void openThread(question)} />
              ))}
            </Row>
            <Disclaimer text={disclaimer} />
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}

function ExplanationSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the explanation" gap="md">
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton height={14} width="55%" />
      <Skeleton height={14} width="25%" />
      <Skeleton height={14} />
      <Skeleton height={14} width="80%" />
      <Skeleton height={180} radius="card" />
    </SkeletonGroup>
  );
}

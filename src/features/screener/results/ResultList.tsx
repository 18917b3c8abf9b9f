import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import type { ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';

import { ListCardItem, SectionHeader } from '@/components/ui';
import type { ScreenResult, ScreenRun } from '@/services/api/screener';
import { sizes, spacing } from '@/theme';

import { ResultRow } from './ResultRow';
import { ResultsFooter } from './ResultsFooter';

const NO_RESULTS: ScreenResult[] = [];
const CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: sizes.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.lg,
};

type ResultListProps = {
  run: ScreenRun | undefined;
  /** Scrolls with the rows. */
  header: ReactElement;
  ref: Ref<FlashListRef<ScreenResult>>;
};

export function ResultList({ run, header, ref }: ResultListProps): ReactElement {
  const navigation = useNavigation();
  const results = run?.results ?? NO_RESULTS;

  const openStock = useCallback(
    (symbol: string) =>
      navigation.navigate('TickerDetail', { symbol, symbols: results.map(getSymbol) }),
    [navigation, results],
  );

  const renderResult = useCallback(
    ({ item, index }: ListRenderItemInfo<ScreenResult>) => {
      const isFirst = results[index - 1]?.exactMatch !== item.exactMatch;
      const isLast = results[index + 1]?.exactMatch !== item.exactMatch;
      return (
        <>
          {isFirst && !item.exactMatch && (
            <SectionTitle>
              <SectionHeader title="Close matches" />
            </SectionTitle>
          )}
          <ListCardItem isFirst={isFirst} isLast={isLast}>
            <ResultRow result={item} onPress={openStock} />
          </ListCardItem>
        </>
      );
    },
    [results, openStock],
  );

  return (
    <FlashList
      ref={ref}
      data={results}
      keyExtractor={getSymbol}
      renderItem={renderResult}
      ListHeaderComponent={header}
      ListFooterComponent={run?.asOf ? <ResultsFooter run={run} /> : null}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function getSymbol({ symbol }: ScreenResult): string {
  return symbol;
}

const SectionTitle = styled.View`
  padding: ${spacing.lg}px 0 ${spacing.md}px;
`;

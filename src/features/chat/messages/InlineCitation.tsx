import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { sizes } from '@/theme';

import { CITATION_BADGE_SIZE, CitationBadge } from '../cards/CitationBadge';

/** Prevents a line break between a figure and its citation. */
const WORD_JOINER = '\u2060';
const LEADING_GAP = 3;
const TRAILING_GAP = 1;
/** An inline view stands on the baseline. The badge extends below it to centre on the digits. */
const FRACTION_ABOVE_BASELINE = 0.8;

type InlineCitationProps = { cardNumber: number; isSelected: boolean; onPress: () => void };

export function InlineCitation({ onPress, ...badgeProps }: InlineCitationProps): ReactElement {
  const size = CITATION_BADGE_SIZE * useFontScale();
  return (
    <>
      {WORD_JOINER}
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`Show source ${badgeProps.cardNumber}`}
        aria-selected={badgeProps.isSelected}
        hitSlop={(sizes.touchTarget - size) / 2}
        onPress={onPress}
        style={{ width: LEADING_GAP + size + TRAILING_GAP, height: size * FRACTION_ABOVE_BASELINE }}
      >
        <View style={{ position: 'absolute', top: 0, left: LEADING_GAP }}>
          <CitationBadge {...badgeProps} />
        </View>
      </Pressable>
    </>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText, Stack } from '@/components/ui';
import type { Message } from '@/services/api/threads';

import { InlineCitation } from './InlineCitation';
import { parseCitations } from './parseCitations';
import { DataCardView } from '../cards/DataCardView';

type CitedContentProps = Pick<Message, 'text' | 'dataCards'> & {
  /** Scrolls the view of a cited card into the viewport. */
  onRevealCard?: (cardView: View) => void;
};

/** Text with its data cards below it. Pressing a citation selects its card. */
export function CitedContent({ text, dataCards, onRevealCard }: CitedContentProps): ReactElement {
  const cardViewsRef = useRef<(View | null)[]>([]);
  const [selectedNumber, setSelectedNumber] = useState<number | null>(null);

  function selectCard(cardNumber: number): void {
    const cardView = cardViewsRef.current[cardNumber - 1];
    if (cardView) onRevealCard?.(cardView);
    setSelectedNumber(cardNumber);
    AccessibilityInfo.announceForAccessibility(`Source: ${dataCards[cardNumber - 1]?.title}`);
  }

  return (
    <Stack gap="md">
      <AppText>
        {parseCitations(text, dataCards.length).map((segment, index) =>
          segment.type === 'citation' ? (
            // numberOfLines keeps a figure, its citation and its punctuation on one line.
            <AppText key={index} numberOfLines={1}>
              <AppText weight="bold">{segment.figure}</AppText>
              <InlineCitation
                cardNumber={segment.cardNumber}
                isSelected={segment.cardNumber === selectedNumber}
                onPress={() => selectCard(segment.cardNumber)}
              />
              {segment.punctuation}
            </AppText>
          ) : (
            segment.text
          ),
        )}
      </AppText>
      {dataCards.map((card, index) => (
        <View
          key={index}
          collapsable={false}
          ref={(view) => {
            cardViewsRef.current[index] = view;
          }}
        >
          <DataCardView
            card={card}
            cardNumber={index + 1}
            isSelected={index + 1 === selectedNumber}
          />
        </View>
      ))}
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { AppText, IconButton, PressableScale, Row } from '@/components/ui';
import { sizes, spacing } from '@/theme';

const VERTICAL_INSET = (sizes.touchTarget - sizes.chip) / 2;

type EditableChipProps = { label: string; onEdit: () => void; onRemove: () => void };

/** A removable chip with two touch targets: its label edits, and its cross removes. */
export function EditableChip({ label, onEdit, onRemove }: EditableChipProps): ReactElement {
  return (
    <Container>
      <Background />
      <LabelButton accessibilityLabel={`Edit ${label}`} onPress={() => onEdit()}>
        <AppText variant="caption" weight="semibold" color="accent">
          {label}
        </AppText>
      </LabelButton>
      <IconButton
        variant="plain"
        icon="close"
        size={14}
        color="accent"
        label={`Remove ${label}`}
        onPress={onRemove}
      />
    </Container>
  );
}

// The cross's touch target overlaps the gaps on both sides, which keeps the chip compact.
const Container = styled(Row)`
  max-width: 100%;
  margin-right: ${-spacing.xs}px;
`;

const LabelButton = styled(PressableScale)`
  min-height: ${sizes.touchTarget}px;
  flex-shrink: 1;
  justify-content: center;
  margin-right: ${-spacing.sm}px;
  padding: ${spacing.sm}px 0 ${spacing.sm}px ${spacing.md}px;
`;

const Background = styled.View`
  position: absolute;
  top: ${VERTICAL_INSET}px;
  right: ${spacing.xs}px;
  bottom: ${VERTICAL_INSET}px;
  left: 0;
  border-radius: ${({ theme }) => theme.radii.round}px;
  border: 1px solid ${({ theme }) => theme.colors.accentBorder};
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

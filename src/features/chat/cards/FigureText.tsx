import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/ui';
import type { Schemas } from '@/services/api/types';

type FigureTextProps = ComponentProps<typeof AppText> & { figure: Schemas['Figure'] };

export function FigureText({ figure, ...textProps }: FigureTextProps): ReactElement {
  const color = figure.tone === 'neutral' ? 'text' : figure.tone;
  return (
    <AppText weight="semibold" color={color} tabular {...textProps}>
      {figure.text}
    </AppText>
  );
}

import { styled } from 'styled-components/native';

import type { Tone } from '@/theme';

import { AppText } from './AppText';

/** Text that is drawn on the fill of `$tone`. */
export const ToneText = styled(AppText)<{ $tone: Tone }>`
  color: ${({ theme, $tone }) => theme.tones[$tone].text};
`;

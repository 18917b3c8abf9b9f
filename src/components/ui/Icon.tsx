import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorName, Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces `color` for an icon that is drawn on the tone's fill. */
  tone?: Tone;
};

/** A decorative glyph. Screen readers skip it, so its parent must carry the label. */
export function Icon({ name, size = 20, color = 'text', tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Ionicons name={name} size={size} color={tone ? tones[tone].text : colors[color]} aria-hidden />
  );
}

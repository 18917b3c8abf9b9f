import type { Insight } from '@/services/api/insights';
import type { ColorName, Tone } from '@/theme';

type StateAppearance = { label: string; tone: Tone; color: ColorName };

export const INSIGHT_STATES: Record<Insight['state'], StateAppearance> = {
  open: { label: 'Open', tone: 'accent', color: 'accent' },
  right: { label: 'Right', tone: 'gain', color: 'gain' },
  wrong: { label: 'Wrong', tone: 'loss', color: 'loss' },
  void: { label: 'Void', tone: 'neutral', color: 'mutedText' },
};

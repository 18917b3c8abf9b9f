export const LEVEL_STYLES = {
  support: { label: 'Support', color: 'gain' },
  resistance: { label: 'Resistance', color: 'loss' },
} as const;

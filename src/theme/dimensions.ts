export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export type Spacing = keyof typeof spacing;

export const radii = { small: 8, button: 12, card: 16, sheet: 24, round: 999 };

export const sizes = { gutter: 16, button: 50, input: 52, listRow: 66, chip: 36, touchTarget: 44 };

/** Durations are in milliseconds. */
export const motion = {
  pressDuration: 120,
  pressScale: 0.97,
  transitionDuration: 220,
  priceTintDuration: 900,
  pulseDuration: 800,
  sheetSpring: { damping: 20, stiffness: 180, mass: 1, overshootClamping: true },
};

export const opacities = { disabled: 0.45, pending: 0.5, chartArea: 0.28 };

/** Scaled window widths under which a layout becomes denser. */
export const breakpoints = { compact: 380, narrow: 310 };

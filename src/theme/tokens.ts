export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 6, md: 10, lg: 16, pill: 999 } as const;

export const SIZE = {
  touch: 48,
  button: 52,
  well: 36,
  /** Lines of text and rows stop growing here, in landscape and on tablets. */
  column: 600,
} as const;

export const DURATION = { quick: 160, calm: 220 } as const;

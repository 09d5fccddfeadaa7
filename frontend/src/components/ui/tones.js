/** Colour token pairs with a contrast of at least 4.5. */
export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  success: { background: 'successSurface', foreground: 'success' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  inverse: { background: 'surfaceInverseMuted', foreground: 'textInverse' },
};

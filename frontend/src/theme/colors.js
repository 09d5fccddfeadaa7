export const colors = {
  textPrimary: '#111318',
  textSecondary: '#4B5563',
  // Reaches a contrast of 4.5 on `surface` only.
  textMuted: '#6B7280',
  textDisabled: '#5B6370',
  textInverse: '#FFFFFF',
  textInverseMuted: '#D1D5DB',

  accent: '#6B1D52',
  danger: '#C81E1E',
  dangerStrong: '#9B1515',
  success: '#15733A',

  surface: '#FFFFFF',
  surfaceMuted: '#F3F4F6',
  surfaceInverse: '#111318',
  surfaceInverseMuted: '#2B303B',
  accentSurface: '#F3EEF3',
  dangerSurface: '#FEF2F2',
  successSurface: '#E7F6EC',

  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  borderInput: '#8B93A1',

  accentHalo: 'rgba(107, 29, 82, 0.08)',
  accentRing: 'rgba(107, 29, 82, 0.25)',
  successHalo: 'rgba(21, 115, 58, 0.1)',
  dangerHalo: 'rgba(200, 30, 30, 0.14)',
  scrim: 'rgba(17, 19, 24, 0.55)',
  transparent: 'transparent',
};

export const mapColors = {
  land: '#ECEEF1',
  road: '#FFFFFF',
  park: '#D9E8D8',
  water: '#C6DBEA',
  label: '#5F6775',
  travelledRoute: '#AEB4BF',
  vehicleRoof: '#9A5683',
};

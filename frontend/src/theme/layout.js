export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { plate: 8, compact: 12, control: 16, sheet: 28, pill: 999 };

export const sizes = {
  border: 1,
  borderSelected: 2,

  touchTarget: 44,
  control: 56,
  fieldCompact: 48,
  fieldMultiline: 88,
  composerMaxHeight: 132,
  codeCell: 60,
  codeCellLarge: 72,
  rideCodeCellWidth: 40,
  rideCodeCellHeight: 48,
  checkbox: 24,
  switchWidth: 52,
  switchThumb: 26,
  pill: 36,
  badge: 24,
  listRow: 62,
  rideOption: 66,

  iconTiny: 14,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconCircle: 40,
  statusDot: 10,
  stopMarker: 12,
  stopMarkerStroke: 3,

  avatarSmall: 44,
  avatarMedium: 56,
  avatarLarge: 72,
  vehicleImage: 90,
  vehicleImageLarge: 120,
  vehicleThumbnail: 54,
  vehicleImageSmall: 72,
  illustration: 260,
  shortScreenHeight: 720,
  illustrationSmall: 116,
  pinWidth: 40,
  pinHeight: 58,

  progressBar: 4,
  chartBarWidth: 30,
  chartBarHeight: 104,
  countdownRing: 80,
  countdownRingStroke: 6,
  sheetHandleWidth: 36,
  sheetHandleHeight: 4,
  photoFrame: 250,
  photoFrameShort: 176,
  mapMinHeight: 150,
  mapPreviewHeight: 204,
  tabBar: 50,
  tabIndicatorWidth: 32,
  tabIndicatorHeight: 3,
  amountCardMaxHeight: 280,
  emptyStateAction: 200,
};

export const shadows = {
  floating: { boxShadow: '0 3px 12px rgba(17, 19, 24, 0.14)' },
  sheet: { boxShadow: '0 -4px 20px rgba(17, 19, 24, 0.1)' },
};

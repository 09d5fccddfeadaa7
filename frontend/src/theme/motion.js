export const motion = {
  pressMs: 100,
  pressScale: 0.98,
  pressOpacity: 0.8,
  pressGuardMs: 500,
  doubleTapMs: 300,
  sheetMs: 280,
  toastMs: 200,
  toastVisibleMs: 3000,
  searchRingMs: 2000,
  // Far below the ping interval: the route line starts at the new position at once.
  vehicleAnimationMs: 800,
  skeletonMs: 800,
  countdownTickMs: 1000,
};

export const mapSizes = {
  route: 5,
  routeCasing: 9,
  stop: 20,
  stopCenter: 6,
  stopCasing: 2,
  stopRadius: 5,
  vehicleWidth: 24,
  vehicleHeight: 42,
  halo: 60,
  area: 72,
  areaArrow: 26,
  person: 28,
  personIcon: 16,
  labelHeight: 30,
  labelMaxWidth: 156,
  markerFrameWidth: 232,
  markerFrameHeight: 140,
  searchRing: 260,
};

export const STALE_MARKER_OPACITY = 0.6;

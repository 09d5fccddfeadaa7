const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const METRES_PER_DEGREE = 111_195;
const MIN_SPAN_M = 1500;
const PADDING_PX = 64;
const LABEL_GAP_PX = 10;
const MARKER_RADIUS_PX = 26;

function createShape(tag, attributes, ...children) {
  const shape = document.createElementNS(SVG_NAMESPACE, tag);
  Object.entries(attributes).forEach(([name, value]) => shape.setAttribute(name, value));
  shape.append(...children);
  return shape;
}

function measureRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: max - min };
}

/** Returns a function from `{lat, lng}` to pixels that fits `points` into `width` and `height`. */
function createProjection(points, { width, height }) {
  const lat = measureRange(points.map((point) => point.lat));
  const lng = measureRange(points.map((point) => point.lng));
  const lngRatio = Math.cos((lat.center * Math.PI) / 180);
  const minSpan = MIN_SPAN_M / METRES_PER_DEGREE;
  const pixelsPerDegree = Math.min(
    (width - 2 * PADDING_PX) / Math.max(lng.span * lngRatio, minSpan),
    (height - 2 * PADDING_PX) / Math.max(lat.span, minSpan),
  );
  return (point) => ({
    x: width / 2 + (point.lng - lng.center) * lngRatio * pixelsPerDegree,
    y: height / 2 - (point.lat - lat.center) * pixelsPerDegree,
  });
}

function createLine(className, pixels) {
  const points = pixels.map(({ x, y }) => `${x},${y}`).join(' ');
  return createShape('polyline', { class: `line ${className}`, points });
}

function createStreetLayer({ streetClass, lines }, project) {
  const formatPoint = ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`;
  const subpaths = lines.map((line) => `M${line.map(project).map(formatPoint).join(' ')}`);
  return createShape('path', { class: `street ${streetClass}`, d: subpaths.join('') });
}

function createStop({ x, y }, isDrop) {
  const size = { x: x - 6, y: y - 6, width: 12, height: 12, rx: isDrop ? 1 : 6 };
  return createShape('rect', { class: isDrop ? 'drop-marker' : 'pickup-marker', ...size });
}

function createVehicle({ x, y }, heading) {
  return createShape(
    'g',
    { class: 'vehicle-marker', transform: `translate(${x} ${y}) rotate(${heading ?? 0})` },
    createShape('circle', { r: MARKER_RADIUS_PX }),
    createShape('use', { href: '#vehicle-symbol' }),
  );
}

function doBoxesOverlap(a, b) {
  const isApart = (start, size, otherStart) => start + size + LABEL_GAP_PX < otherStart;
  return !(
    isApart(a.x, a.width, b.x) ||
    isApart(b.x, b.width, a.x) ||
    isApart(a.y, a.height, b.y) ||
    isApart(b.y, b.height, a.y)
  );
}

function isBoxInside({ x, y, width, height }, frame) {
  return x > 0 && y > PADDING_PX && x + width < frame.width && y + height < frame.height;
}

function createBoxAround({ x, y }, size) {
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

/** Draws each label that fits the frame and covers neither `obstacles` nor an earlier label. */
function drawLabels(layers, labels, obstacles, frame) {
  const occupiedBoxes = [...obstacles];
  for (const { x, y, name, isLocality } of labels) {
    const text = createShape('text', { x, y, class: isLocality ? 'locality' : 'landmark' }, name);
    layers.append(text);
    const box = text.getBBox();
    if (isBoxInside(box, frame) && !occupiedBoxes.some((other) => doBoxesOverlap(box, other))) {
      occupiedBoxes.push(box);
    } else {
      text.remove();
    }
  }
}

/** Redraws the map. `trip` must have a `progress` or a `position`. */
export function drawMap({ status, progress, position, mapLabels }, streetLayers) {
  const frame = document.getElementById('map').getBoundingClientRect();
  const layers = document.getElementById('map-layers');
  const travelledRoute = progress?.travelledRoute ?? [];
  const remainingRoute = progress?.remainingRoute ?? [];
  const routeEnd = remainingRoute.at(-1);
  const project = createProjection(
    [...travelledRoute, ...remainingRoute, position].filter(Boolean),
    frame,
  );

  layers.replaceChildren(
    ...streetLayers.map((layer) => createStreetLayer(layer, project)),
    createLine('travelled', travelledRoute.map(project)),
    createLine('casing', remainingRoute.map(project)),
    createLine('remaining', remainingRoute.map(project)),
  );
  const labels = mapLabels.map((label) => ({ ...label, ...project(label) }));
  const markers = [routeEnd, position].filter(Boolean);
  const obstacles = [
    ...markers.map((point) => createBoxAround(project(point), MARKER_RADIUS_PX)),
    ...remainingRoute.map((point) => createBoxAround(project(point), 0)),
  ];
  drawLabels(layers, labels, obstacles, frame);
  if (routeEnd) {
    layers.append(createStop(project(routeEnd), status === 'in_trip'));
  }
  if (position) {
    layers.append(createVehicle(project(position), position.heading));
  }
}

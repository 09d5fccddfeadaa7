const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const METRES_PER_DEGREE = 111_195;
const MIN_SPAN_M = 1500;
const PADDING_PX = 64;
const LABEL_GAP_PX = 10;
const MARKER_RADIUS_PX = 26;
const PERSON_RADIUS_PX = 9;
const CAPTION_HEIGHT_PX = 24;
const CAPTION_PADDING_PX = 10;
const CAPTION_OFFSET_PX = 34;
const DEFAULT_PADDING = { top: PADDING_PX, bottom: PADDING_PX };
// Room for a caption between the page header and the upper marker.
const CAPTIONED_PADDING = { top: 108, bottom: 56 };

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
function createProjection(points, { width, height }, { top, bottom } = DEFAULT_PADDING) {
  const lat = measureRange(points.map((point) => point.lat));
  const lng = measureRange(points.map((point) => point.lng));
  const lngRatio = Math.cos((lat.center * Math.PI) / 180);
  const minSpan = MIN_SPAN_M / METRES_PER_DEGREE;
  const pixelsPerDegree = Math.min(
    (width - 2 * PADDING_PX) / Math.max(lng.span * lngRatio, minSpan),
    (height - top - bottom) / Math.max(lat.span, minSpan),
  );
  return (point) => ({
    x: width / 2 + (point.lng - lng.center) * lngRatio * pixelsPerDegree,
    y: (height + top - bottom) / 2 - (point.lat - lat.center) * pixelsPerDegree,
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

function createPerson({ x, y }, source) {
  const className = source === 'phone' ? 'person-marker' : 'person-marker is-inferred';
  return createShape('circle', { class: className, cx: x, cy: y, r: PERSON_RADIUS_PX });
}

/** Draws `content` in a pill around `center`, moved sideways to stay in `frame`. */
function drawCaption(layers, className, content, center, frame) {
  const text = createShape('text', { y: center.y }, content);
  const caption = createShape('g', { class: `caption ${className}` }, text);
  layers.append(caption);
  const width = text.getComputedTextLength() + 2 * CAPTION_PADDING_PX;
  const maxX = frame.width - width - LABEL_GAP_PX;
  const x = Math.max(LABEL_GAP_PX, Math.min(center.x - width / 2, maxX));
  const box = { x, y: center.y - CAPTION_HEIGHT_PX / 2, width, height: CAPTION_HEIGHT_PX };
  text.setAttribute('x', x + width / 2);
  caption.prepend(createShape('rect', { ...box, rx: CAPTION_HEIGHT_PX / 2 }));
  return caption;
}

/** The upper marker's caption goes above it and the other below, so that they never overlap. */
function drawCaptions(layers, captions, person, vehicle, frame) {
  const offset =
    vehicle && vehicle.y < person.y - PERSON_RADIUS_PX ? CAPTION_OFFSET_PX : -CAPTION_OFFSET_PX;
  const personCenter = { x: person.x, y: person.y + offset };
  const shapes = [drawCaption(layers, 'person-caption', captions.person, personCenter, frame)];
  if (vehicle) {
    const vehicleCenter = { x: vehicle.x, y: vehicle.y - offset };
    shapes.push(drawCaption(layers, 'vehicle-caption', captions.vehicle, vehicleCenter, frame));
  }
  return shapes;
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

/** Redraws the map. `trip` must have a `progress`, a `position` or an `sos.location`. */
export function drawMap({ status, progress, position, sos, mapLabels }, streetLayers, captions) {
  const frame = document.getElementById('map').getBoundingClientRect();
  const layers = document.getElementById('map-layers');
  const travelledRoute = progress?.travelledRoute ?? [];
  const remainingRoute = progress?.remainingRoute ?? [];
  const routeEnd = remainingRoute.at(-1);
  const person = sos?.location;
  const project = person
    ? createProjection([person, position].filter(Boolean), frame, CAPTIONED_PADDING)
    : createProjection([...travelledRoute, ...remainingRoute, position].filter(Boolean), frame);

  layers.replaceChildren(
    ...streetLayers.map((layer) => createStreetLayer(layer, project)),
    createLine('travelled', travelledRoute.map(project)),
    createLine('casing', remainingRoute.map(project)),
    createLine('remaining', remainingRoute.map(project)),
  );
  const labels = mapLabels.map((label) => ({ ...label, ...project(label) }));
  const markers = [routeEnd, position, person].filter(Boolean);
  const captionShapes = person
    ? drawCaptions(layers, captions, project(person), position && project(position), frame)
    : [];
  const obstacles = [
    ...captionShapes.map((shape) => shape.getBBox()),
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
  if (person) {
    layers.append(createPerson(project(person), person.source), ...captionShapes);
  }
}

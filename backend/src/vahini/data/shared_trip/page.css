@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter.woff2);
}
@font-face {
  font-family: 'Noto Sans Devanagari';
  font-weight: 100 900;
  font-display: swap;
  src: url(noto-sans-devanagari.woff2);
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: 'Noto Sans Kannada';
  font-weight: 100 900;
  font-display: swap;
  src: url(noto-sans-kannada.woff2);
  unicode-range: U+0C80-0CF3, U+200C-200D;
}

/* The colours are those of frontend/src/theme/colors.js. */
:root {
  --text: #111318;
  --secondary: #4b5563;
  --accent: #6b1d52;
  --accent-surface: #f3eef3;
  --danger: #c81e1e;
  --success: #15733a;
  --surface: #fff;
  --muted: #f3f4f6;
  --border: #e5e7eb;
  --border-strong: #d1d5db;
  --land: #eceef1;
  --map-label: #5f6775;
  --shadow: 0 2px 12px rgb(17 19 24 / 12%);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: grid;
  grid-template: 1fr auto / 100%;
  min-height: 100dvh;
  background: var(--surface);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    'Noto Sans Devanagari',
    'Noto Sans Kannada',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
/* Tight leading and letter spacing break up the joined letters of these scripts. */
:is(h1, .duration, .locality):not(:lang(en)) {
  line-height: 1.45;
  letter-spacing: normal;
}
.secondary {
  color: var(--secondary);
}

header {
  position: absolute;
  inset: 16px 20px auto;
  z-index: 2;
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.brand,
.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 8px 14px;
  border-radius: 999px;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-weight: 800;
}
.brand img {
  width: 22px;
}
.badge {
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
}
.badge::before {
  content: '';
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentcolor;
}
[data-state='live'] .badge {
  color: var(--success);
}

.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  max-width: 26rem;
  margin: auto;
  padding: 72px 32px 32px;
  text-align: center;
}
.message img {
  width: 112px;
  margin-bottom: 16px;
  padding: 28px;
  border-radius: 50%;
  background: var(--accent-surface);
}

.map-frame {
  position: relative;
  overflow: hidden;
  height: 50vh;
  min-height: 320px;
  background: radial-gradient(var(--border-strong) 1px, transparent 1px) 0 0 / 20px 20px var(--land);
}
.map-frame svg {
  position: absolute;
  overflow: visible;
  width: 100%;
  height: calc(100% - 24px);
}
.line {
  fill: none;
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.has-streets {
  background: var(--land);
}
.street {
  fill: none;
  stroke: var(--surface);
  stroke-linecap: round;
  stroke-linejoin: round;
}
.arterial {
  stroke-width: 5;
}
.collector {
  stroke-width: 2.5;
}
.local {
  stroke-width: 1;
}
.travelled {
  stroke: #aeb4bf;
}
.casing {
  stroke: var(--surface);
  stroke-width: 9;
}
.remaining {
  stroke: var(--accent);
}
text {
  fill: var(--map-label);
  stroke: var(--land);
  stroke-width: 4;
  stroke-linejoin: round;
  paint-order: stroke;
  font-size: 11px;
  text-anchor: middle;
}
.locality {
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.pickup-marker,
.drop-marker {
  fill: var(--surface);
  stroke: var(--accent);
  stroke-width: 6;
}
.drop-marker {
  stroke: var(--text);
}
.vehicle-marker circle {
  fill: var(--surface);
  fill-opacity: 0.8;
}
.vehicle-body {
  fill: var(--accent);
}
.vehicle-glass {
  fill: var(--text);
}
.vehicle-roof {
  fill: #9a5683;
}
[data-state='delayed'] .vehicle-marker circle {
  stroke: var(--map-label);
  stroke-dasharray: 4 3;
}
[data-state='delayed'] .vehicle-marker use {
  opacity: 0.6;
}
.map-credit {
  position: absolute;
  left: 0;
  bottom: 24px;
  padding: 24px 20px 4px;
  color: var(--secondary);
  font-size: 0.6875rem;
  text-decoration: none;
  text-shadow:
    0 0 3px var(--land),
    0 0 3px var(--land);
}
.last-seen {
  position: absolute;
  right: 20px;
  bottom: 36px;
  padding: 6px 12px;
  border-radius: 10px;
  background: var(--text);
  color: var(--surface);
  font-size: 0.8125rem;
  font-weight: 600;
}

.sheet {
  position: relative;
  display: grid;
  align-content: start;
  gap: 12px;
  margin-top: -24px;
  padding: 24px 20px 8px;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
}
.map-frame[hidden] + .sheet {
  width: 100%;
  max-width: 30rem;
  margin: 72px auto 0;
}
.heading {
  display: grid;
  gap: 12px;
}
.arrival {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
}
.arrival > :nth-child(even) {
  text-align: end;
}
.duration {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
progress {
  grid-column: 1 / -1;
  width: 100%;
  height: 4px;
  margin: 12px 0 4px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--border);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--muted);
  color: var(--secondary);
  font-size: 0.875rem;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.vehicle {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 4px 12px;
}
.people {
  grid-column: 1 / -1;
  font-weight: 700;
}
.vehicle p {
  font-size: 0.875rem;
}
.plate {
  padding: 4px 8px;
  border: 2px solid;
  border-radius: 8px;
  font-size: 0.9375rem;
  font-weight: 800;
}
.verified {
  grid-column: 1 / -1;
  justify-self: start;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
}
.stops {
  display: grid;
  gap: 12px;
}
.stop {
  position: relative;
  padding-inline-start: 28px;
}
.stop::before {
  content: '';
  position: absolute;
  inset-inline-start: 0;
  top: 14px;
  box-sizing: border-box;
  width: 14px;
  height: 14px;
  border: 4px solid var(--accent);
  border-radius: 50%;
}
.position::before {
  border-color: var(--border-strong);
  background: var(--accent);
}
.drop::before {
  border-color: var(--text);
  border-radius: 3px;
}
dt {
  color: var(--secondary);
  font-size: 0.8125rem;
}
dd {
  font-weight: 600;
}
.coordinates {
  font-weight: 400;
  font-variant-numeric: tabular-nums;
  user-select: all;
}
.source {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 20px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.emergency {
  border-color: transparent;
  background: var(--danger);
  color: var(--surface);
}

.languages {
  display: flex;
  justify-content: center;
  padding-bottom: calc(8px + env(safe-area-inset-bottom));
}
.languages a {
  padding: 12px 16px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 20px;
  text-decoration: none;
}

@media (min-width: 56rem) {
  .map-frame {
    position: fixed;
    inset: 0 26rem 0 0;
    height: auto;
  }
  .map-frame svg {
    height: 100%;
  }
  .map-credit {
    bottom: 0;
  }
  .sheet {
    width: 26rem;
    margin: 0 0 0 auto;
    padding-top: 72px;
  }
  .trip:not([hidden]):has(.map-frame:not([hidden])) + .languages {
    width: 26rem;
    margin-left: auto;
  }
  .map-frame[hidden] + .sheet {
    padding-top: 24px;
  }
}

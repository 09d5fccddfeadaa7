[data-sos='active'] {
  --sos-surface: var(--danger);
  --sos-text: var(--surface);
}
[data-sos='safe'] {
  --sos-surface: var(--success);
  --sos-text: var(--surface);
}
[data-sos='resolved'] {
  --sos-surface: var(--muted);
  --sos-text: var(--text);
}
body:not([data-sos='none']) .heading {
  gap: 4px;
  margin: -24px -20px 4px;
  padding: 20px;
  border-radius: 24px 24px 0 0;
  background: var(--sos-surface);
  color: var(--sos-text);
}
body:not([data-sos='none']) .heading p {
  color: inherit;
}
body:not([data-sos='none']) .map-frame[hidden] + .sheet .heading {
  margin-inline: 0;
  border-radius: 16px;
}
[data-sos='active'] header .badge {
  background: var(--danger);
  color: var(--surface);
  font-weight: 800;
}
[data-sos='active'] .emergency {
  position: sticky;
  bottom: calc(12px + env(safe-area-inset-bottom));
  box-shadow: 0 0 0 12px var(--surface);
}

.steps h2 {
  font-size: 1rem;
  font-weight: 800;
}
.steps ol {
  display: grid;
  gap: 8px;
  margin: 8px 0 4px;
  padding: 0;
  list-style: none;
}
.steps li {
  display: grid;
  grid-template-columns: 24px 1fr;
  gap: 12px;
  counter-increment: step;
}
.steps li::before {
  content: counter(step);
  height: 24px;
  border-radius: 50%;
  background: var(--text);
  color: var(--surface);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
}

.stop.person::before {
  border-color: var(--danger);
  background: var(--danger);
}
.person-marker {
  fill: var(--danger);
  stroke: var(--surface);
  stroke-width: 3;
}
/* A position that the person's own phone did not report. */
.person-marker.is-inferred {
  fill: var(--surface);
  stroke: var(--danger);
  stroke-width: 4;
}
.caption text {
  fill: var(--surface);
  stroke: none;
  font-size: 12px;
  font-weight: 600;
  dominant-baseline: central;
}
.person-caption rect {
  fill: var(--danger);
}
.vehicle-caption rect {
  fill: var(--accent);
}

@media (width < 56rem) {
  [data-sos='active'] .map-frame {
    height: 38vh;
    min-height: 270px;
  }
}
@media (width >= 56rem) {
  body:not([data-sos='none']) .heading {
    margin: 0 0 4px;
    border-radius: 16px;
  }
}

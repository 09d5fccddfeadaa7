.is-guest :is(#emergency, #app-link) {
  display: none;
}
/* The plate is read with the code, so it comes before the arrival time and the positions. */
.is-guest :is(.arrival, .notice, .stops, .guest-actions) {
  order: 1;
}
button.button {
  background: var(--surface);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  border-color: transparent;
  background: var(--text);
  color: var(--surface);
}
button.emergency {
  background: var(--danger);
  font-weight: 800;
}
.button.danger-outline {
  border-color: var(--danger);
  color: var(--danger);
}

.panel {
  display: grid;
  gap: 6px;
  padding: 16px;
  border-radius: 16px;
}
:is(.panel, dialog) h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
.sos-status {
  background: var(--danger);
  color: var(--surface);
}
.check {
  border: 2px solid var(--accent);
}
.answers {
  display: grid;
  gap: 8px;
  margin-top: 6px;
}
.error {
  color: var(--danger);
  font-weight: 600;
}
.code-card {
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 2px 16px;
  background: var(--accent-surface);
}
.code-card p {
  font-size: 0.8125rem;
}
.code {
  grid-area: 1 / 2 / 3;
  color: var(--accent);
  font-size: 2rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.12em;
}

.guest-actions {
  position: sticky;
  bottom: 0;
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 12px;
  margin-inline: -20px;
  padding: 12px 20px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
  text-align: center;
}
.guest-actions .button {
  padding-inline: 8px;
}

dialog {
  width: 100%;
  max-width: 30rem;
  margin: auto auto 0;
  padding: 24px 20px calc(16px + env(safe-area-inset-bottom));
  border: 0;
  border-radius: 24px 24px 0 0;
  color: inherit;
}
dialog[open] {
  display: grid;
  gap: 12px;
}
dialog::backdrop {
  background: rgb(17 19 24 / 50%);
}

@media (width < 56rem) {
  .is-guest .map-frame {
    height: 36vh;
    min-height: 240px;
  }
}

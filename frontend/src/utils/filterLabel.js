/** ("Open", 2) → "Open · 2". A zero or unknown `count` is left out. */
export function formatFilterLabel(label, count) {
  return count > 0 ? `${label} · ${count}` : label;
}

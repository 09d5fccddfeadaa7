import { Timeline } from './Timeline';

/** `pickup` and `drop` are each `{title, subtitle?, trailing?}`. */
export function RouteStops({ pickup, drop }) {
  return (
    <Timeline
      entries={[
        { type: 'pickup', ...pickup },
        { type: 'drop', ...drop },
      ]}
    />
  );
}

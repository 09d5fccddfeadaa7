import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';

const STATE_TONES = { free: 'success', on_the_way: 'accent', in_trip: 'accent', silent: 'danger' };

export const FLEET_STATES = Object.keys(STATE_TONES);

export function filterByState(drivers, state) {
  return drivers.filter((driver) => driver.state === state);
}

export function FleetStateBadge({ state, count }) {
  const { t } = useTranslation();
  const name = t(`today.state.${state}`);
  return (
    <Badge
      label={count === undefined ? name : `${name} · ${count}`}
      tone={count === 0 ? 'neutral' : STATE_TONES[state]}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components/ui';
import { useRegularDriverAddition } from '../../../hooks/scheduling/useRegularDrivers';
import { getFirstName } from '../../../utils/personName';

/** For a passenger's rated `ride`. */
export function RegularDriverButton({ ride }) {
  const { t } = useTranslation();
  const name = getFirstName(ride.driver.name);
  const { isRegular, canAdd, addDriver, isAdding } = useRegularDriverAddition(
    ride,
    ride.rating.stars,
  );

  if (isRegular) {
    return <Notice tone="accent" icon="heart" message={t('upcoming.regulars.status', { name })} />;
  }
  return canAdd ? (
    <Button
      isCompact
      variant="secondary"
      icon="heart"
      label={t('upcoming.regulars.add', { name })}
      isLoading={isAdding}
      onPress={addDriver}
    />
  ) : null;
}

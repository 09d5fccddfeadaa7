import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice } from '../../components';
import { ChoiceGrid } from '../support/ChoiceGrid';

const REASON_ICONS = {
  changed_plans: 'calendar',
  long_wait: 'clock',
  wrong_pickup: 'map-pin',
  different_driver: 'user-x',
  felt_unsafe: 'shield',
  vehicle_problem: 'tool',
  pickup_unreachable: 'slash',
  no_show: 'clock',
  other: 'more-horizontal',
};

/**
 * Asks `userRole` for one of `reasons` and for a confirmation. `children` state the consequences,
 * and `confirmation` holds the props of the confirming button.
 */
export function CancellationSheet({
  userRole,
  title,
  reasons,
  selectedReason,
  onSelectReason,
  errorMessage,
  confirmation,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      <ChoiceGrid
        label={t(`cancellation.${userRole}.reasonLabel`)}
        icons={Object.fromEntries(reasons.map((reason) => [reason, REASON_ICONS[reason]]))}
        getLabel={(reason) => t(`cancellation.reason.${reason}`)}
        selectedValue={selectedReason}
        onSelect={onSelectReason}
      />
      {children}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('cancellation.confirm')} {...confirmation} />
      <Button variant="secondary" label={t(`cancellation.${userRole}.keep`)} onPress={onClose} />
    </ModalSheet>
  );
}

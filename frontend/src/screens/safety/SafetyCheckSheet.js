import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useOkayAnswer } from '../../hooks/safety/useSafetyCheck';
import { buildGuestOptions } from '../../utils/ride/guest';
import { CheckSheet } from './CheckSheet';
import { NeedHelpButton } from './NeedHelpButton';
import { ShareTripButton } from './ShareTripButton';

/** Asks "Are you okay?" or "Reached safely?". */
export function SafetyCheckSheet({ check }) {
  const { t } = useTranslation();
  const guestOptions = buildGuestOptions(check.guestName);
  const { isAnswering, errorMessage, answerOkay } = useOkayAnswer(check);
  const question = check.trigger === 'reached_safely' ? 'arrival' : 'wellbeing';

  const actions = (
    <>
      <Button
        label={t(`safety.check.${question}.answer`, guestOptions)}
        isLoading={isAnswering}
        onPress={answerOkay}
      />
      <NeedHelpButton rideId={check.rideId} guestName={check.guestName} />
      {question === 'wellbeing' && (
        <ShareTripButton isCompact variant="text" rideId={check.rideId} />
      )}
    </>
  );

  return (
    <CheckSheet
      check={check}
      title={t(`safety.check.${question}.title`, guestOptions)}
      errorMessage={errorMessage}
      actions={actions}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { useNewTicketForm } from '../../hooks/support/useTickets';
import { CATEGORY_ICONS } from './categoryIcons';
import { ChoiceGrid } from './ChoiceGrid';
import { EmergencyCallButton } from './EmergencyCallButton';
import { MessageField } from './MessageField';
import { MessageFormScreen } from './MessageFormScreen';
import { RideField } from './RideField';

/** The route's optional params `rideId` and `category` fill in the form. */
export function NewTicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useNewTicketForm(route.params ?? {}, (ticket) =>
    navigation.replace('Ticket', { ticketId: ticket.id }),
  );

  return (
    <MessageFormScreen
      title={t('support.newTicket.title')}
      submitLabel={t('support.newTicket.send')}
      form={form}
    >
      <ChoiceGrid
        label={t('support.newTicket.category')}
        icons={CATEGORY_ICONS}
        getLabel={(category) => t(`support.category.${category}`)}
        selectedValue={form.category}
        onSelect={form.setCategory}
        error={form.areErrorsShown && !form.category && t('support.newTicket.categoryRequired')}
      />
      {form.category === 'safety' && <EmergencyCallButton />}
      <MessageField
        form={form}
        label={t('support.newTicket.text')}
        placeholder={t('support.newTicket.placeholder')}
      />
      <RideField rideId={form.rideId} onChange={form.setRideId} />
    </MessageFormScreen>
  );
}

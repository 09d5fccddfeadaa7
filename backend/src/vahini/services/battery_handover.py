from uuid import UUID

from vahini.domain.enums import LinkPurpose
from vahini.models.account import User
from vahini.schemas.safety import BatteryHandoverView
from vahini.services.context import Context
from vahini.services.ride_announcements import text_passenger
from vahini.services.ride_state import check_matched_and_active, lock_own_ride
from vahini.services.sms_recipients import can_text_recipient
from vahini.services.trip_safety import text_live_link

LOW_BATTERY_PERCENT = 15


async def hand_over_ride(context: Context, passenger: User, ride_id: UUID) -> BatteryHandoverView:
    contact_phone = passenger.emergency_contact_phone
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_matched_and_active(ride)
        can_text_contact = contact_phone is not None and await can_text_recipient(
            session, passenger.phone, contact_phone, context.get_now()
        )
        if not ride.was_handed_over:
            ride.was_handed_over = True
            await text_passenger(session, ride, "low_battery", context.get_now())
            if can_text_contact:
                text_live_link(context, session, ride, passenger, LinkPurpose.LOW_BATTERY)
    return BatteryHandoverView(was_contact_texted=can_text_contact)

from uuid import UUID

from vahini.domain.enums import LinkPurpose
from vahini.errors import WrongStateError
from vahini.models.account import User
from vahini.schemas.safety import BatteryHandoverView
from vahini.services.common.context import Context
from vahini.services.notifications.sms_recipients import list_reachable_contact_phones
from vahini.services.rides.announcements import queue_passenger_sms
from vahini.services.rides.locking import lock_own_ride
from vahini.services.rides.state import check_matched_and_active
from vahini.services.safety.trip_events import queue_live_link_sms

LOW_BATTERY_PERCENT = 15


async def send_low_battery_sms(
    context: Context, passenger: User, ride_id: UUID
) -> BatteryHandoverView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_matched_and_active(ride)
        if ride.guest is not None:
            raise WrongStateError(f"ride_id={ride_id} has a guest, who does not use this phone")
        phones = await list_reachable_contact_phones(session, passenger, context.get_now())
        if not ride.was_handed_over:
            ride.was_handed_over = True
            await queue_passenger_sms(session, ride, "low_battery", context.get_now())
            if phones:
                queue_live_link_sms(
                    context, session, ride, passenger, phones, LinkPurpose.LOW_BATTERY
                )
    return BatteryHandoverView(was_contact_texted=bool(phones))

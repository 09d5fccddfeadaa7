from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind
from vahini.models.scheduling import ScheduledRide
from vahini.services.common.context import Context
from vahini.services.scheduling.announcements import announce_to_driver, announce_to_passenger
from vahini.services.scheduling.locking import process_due_rows


async def send_due_reminders(context: Context) -> None:
    await process_due_rows(context, ScheduledRide, ScheduledRide.remind_at, _send_reminders)


async def _send_reminders(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide
) -> None:
    scheduled_ride.remind_at = None
    if not scheduled_ride.is_pending or scheduled_ride.pickup_at <= context.get_now():
        return
    driver_id = scheduled_ride.driver_id
    if driver_id is None:
        await announce_to_passenger(
            context, session, scheduled_ride, NoticeKind.SCHEDULE_UNRESERVED
        )
    else:
        await announce_to_passenger(context, session, scheduled_ride, NoticeKind.SCHEDULE_REMINDER)
        await announce_to_driver(
            context, session, scheduled_ride, driver_id, NoticeKind.RESERVATION_REMINDER
        )

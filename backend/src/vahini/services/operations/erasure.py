"""Erases a deleted user's personal data. The user's rides keep their areas, times and amounts."""

from datetime import timedelta

from sqlalchemy import delete, exists, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind, ReportStatus, Role, TicketStatus
from vahini.domain.guest import ERASED_GUEST
from vahini.domain.incident import IncidentEventKind
from vahini.models.account import USER_AWAITS_ERASURE, SavedPlace, User
from vahini.models.audit import AuditEntry
from vahini.models.check_in import CheckIn, ReplacedSession
from vahini.models.driver import DriverPosition
from vahini.models.fare import Quote
from vahini.models.message import ChatMessage, Notice, OutboxMessage
from vahini.models.payment import Earning, Payment, Refund
from vahini.models.ride import LocationPing, Rating, Ride
from vahini.models.safety import INCIDENT_IS_UNRESOLVED, Incident, IncidentEvent, ShareLink
from vahini.models.scheduling import RegularDriver, RideSeries, ScheduledRide
from vahini.models.support import Report, Ticket, TicketMessage
from vahini.services.accounts.documents import erase_renewals
from vahini.services.common.context import Context
from vahini.services.ride_flow.check_ins import delete_check_ins
from vahini.services.ride_flow.drivers import lock_driver_profile
from vahini.services.rides.access import build_participant_condition
from vahini.services.support.reports import build_report_party_condition

EVIDENCE_RETENTION = timedelta(days=30)


async def erase_due_accounts(context: Context) -> None:
    has_open_report = exists().where(
        build_report_party_condition(User.id), Report.status == ReportStatus.OPEN
    )
    has_open_incident = exists().where(
        INCIDENT_IS_UNRESOLVED,
        IncidentEvent.incident_id == Incident.id,
        IncidentEvent.ride_id == Ride.id,
        (Ride.passenger_id == User.id) | (Ride.driver_id == User.id),
    ) | exists().where(INCIDENT_IS_UNRESOLVED, Incident.reporter_id == User.id)
    query = (
        select(User)
        .where(
            USER_AWAITS_ERASURE,
            User.deleted_at <= context.get_now() - EVIDENCE_RETENTION,
            ~has_open_report,
            ~has_open_incident,
        )
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with context.begin_transaction() as session:
            user = await session.scalar(query)
            if user is None:
                return
            await _erase_account(context, session, user)


async def _erase_account(context: Context, session: AsyncSession, user: User) -> None:
    await _erase_rides(session, user)
    await _erase_text(session, user)
    await _erase_safety_records(session, user)
    await _erase_bank_references(session, user)
    await _erase_driver_profile(context, session, user)
    for owner_column in (
        SavedPlace.user_id,
        Notice.user_id,
        ReplacedSession.user_id,
        OutboxMessage.user_id,
        Quote.passenger_id,
        DriverPosition.driver_id,
        ScheduledRide.passenger_id,
        RideSeries.passenger_id,
        RegularDriver.passenger_id,
        RegularDriver.driver_id,
    ):
        await session.execute(delete(owner_column.class_).where(owner_column == user.id))
    user.name = user.phone = ""
    user.emergency_contacts = ()
    user.pending_contact_name = user.suspension_reason = None
    user.erased_at = context.get_now()


async def _erase_rides(session: AsyncSession, user: User) -> None:
    """A driver's erasure keeps the stops, which are the passengers' data."""
    ride_ids = select(Ride.id).where(build_participant_condition(user))
    await session.execute(delete(LocationPing).where(LocationPing.ride_id.in_(ride_ids)))
    await session.execute(update(Rating).where(Rating.ride_id.in_(ride_ids)).values(comment=None))
    for ride in await session.scalars(select(Ride).where(build_participant_condition(user))):
        ride.approach_polyline = None
        if user.role is Role.DRIVER:
            ride.vehicle_plate = ""
        else:
            ride.pickup = ride.pickup.reduce_to_area()
            ride.drop = ride.drop.reduce_to_area()
            ride.route_polyline = None
            ride.guest = ride.guest and ERASED_GUEST


async def _erase_text(session: AsyncSession, user: User) -> None:
    """Also erase text that others wrote to or about the user: it can contain the user's name."""
    is_own_ticket = Ticket.user_id == user.id
    ticket_ids = select(Ticket.id).where(is_own_ticket)
    ride_ids = select(Ride.id).where(build_participant_condition(user))
    for statement in (
        update(TicketMessage).where(TicketMessage.ticket_id.in_(ticket_ids)).values(text=""),
        update(Ticket)
        .where(is_own_ticket)
        .values(last_message_preview="", status=TicketStatus.CLOSED),
        update(Report).where(build_report_party_condition(user.id)).values(text=""),
        update(AuditEntry).where(AuditEntry.user_id == user.id).values(detail=None),
        update(Notice)
        .where(Notice.kind == NoticeKind.FARE_REDUCED, Notice.ride_id.in_(ride_ids))
        .values(reason=None),
    ):
        await session.execute(statement)


async def _erase_safety_records(session: AsyncSession, user: User) -> None:
    """An incident keeps its type and times."""
    ride_ids = select(Ride.id).where(build_participant_condition(user))
    incident_ids = union(
        select(IncidentEvent.incident_id).where(IncidentEvent.ride_id.in_(ride_ids)),
        select(Incident.id).where(Incident.reporter_id == user.id),
    )
    is_own_event = IncidentEvent.incident_id.in_(incident_ids)
    for statement in (
        delete(ChatMessage).where(ChatMessage.ride_id.in_(ride_ids)),
        delete(ShareLink).where(ShareLink.ride_id.in_(ride_ids) | (ShareLink.sharer_id == user.id)),
        delete(IncidentEvent).where(is_own_event, IncidentEvent.kind == IncidentEventKind.NOTE),
        update(IncidentEvent).where(is_own_event).values(position=None, place_label=None),
        update(Incident)
        .where(Incident.id.in_(incident_ids))
        .values(
            reporter_position=None, reporter_position_at=None, place_label="", contact_alerts=()
        ),
    ):
        await session.execute(statement)


async def _erase_bank_references(session: AsyncSession, user: User) -> None:
    """A refund that is still due keeps its reference until it is made."""
    ride_ids = select(Ride.id).where(Ride.passenger_id == user.id)
    was_refunded = (Refund.passenger_id == user.id) & Refund.refunded_at.is_not(None)
    await session.execute(
        update(Payment).where(Payment.ride_id.in_(ride_ids)).values(provider_ref=None)
    )
    await session.execute(
        update(Refund).where(was_refunded).values(provider_ref=None, bank_reference=None)
    )
    await session.execute(
        update(Earning)
        .where(Earning.driver_id == user.id, Earning.reference.is_not(None))
        .values(reference=None)
    )


async def _erase_driver_profile(context: Context, session: AsyncSession, user: User) -> None:
    profile = await lock_driver_profile(session, user.id)
    if profile is None:
        return
    # Delete files before the commit: after a rollback, the next run still has their paths.
    await context.file_storage.delete_images(
        [*profile.photo_paths.values(), *profile.replaced_photo_paths]
    )
    await erase_renewals(context, session, user.id)
    await delete_check_ins(context, session, CheckIn.driver_id == user.id)
    profile.checked_in_at = None
    profile.photo_paths = {}
    profile.replaced_photo_paths = []
    profile.verified_name = profile.vehicle.plate = ""
    profile.rejection_reason = profile.previous_rejection_reason = profile.last_read_name = None

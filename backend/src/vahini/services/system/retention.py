from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Delete, delete, exists, func, inspect, select, tuple_, update
from sqlalchemy.orm import InstrumentedAttribute

from vahini.domain.check_in import SELFIE_VALIDITY
from vahini.domain.guest import ERASED_GUEST
from vahini.models.account import AuthSession, SignInChallenge, SignInCodeSend
from vahini.models.base import Base
from vahini.models.check_in import CheckIn, ReplacedSession
from vahini.models.fare import Quote
from vahini.models.message import ChatMessage, OpenSocket, SmsRecipient
from vahini.models.ride import LocationPing, Ride
from vahini.models.safety import IncidentEvent, ShareLink
from vahini.models.scheduling import ScheduledRide
from vahini.models.support import Report
from vahini.services.accounts.sessions import SESSION_LIFETIME
from vahini.services.accounts.sign_in import SEND_LIMIT_WINDOW
from vahini.services.common.context import Context
from vahini.services.notifications.presence import WORKER_LOCK_IS_RELEASED
from vahini.services.notifications.sms_recipients import build_expired_recipient_condition
from vahini.services.ride_flow.check_ins import delete_check_ins
from vahini.services.safety.share_links import build_expired_link_condition

RIDE_DETAIL_RETENTION = timedelta(days=90)
CHECK_IN_RETENTION = timedelta(days=30)
# Longer than any ride: a retried booking finds its ride through the quote.
QUOTE_RETENTION = timedelta(days=1)
BATCH_SIZE = 5000
# Per table and run. Shutdown waits for a running job, so a backlog is left to later runs.
MAX_BATCH_COUNT = 100
# An advisory lock. Negative, so that it cannot collide with a worker_key.
LOCK_KEY = -1


async def delete_expired_rows(context: Context) -> None:
    """Delete in batches, one transaction each. Stop if another worker is deleting a batch."""
    for model, is_expired in _build_expiry_conditions(context.get_now()).items():
        statement = _build_batch_delete(model, is_expired)
        for _ in range(MAX_BATCH_COUNT):
            async with context.begin_transaction() as session:
                if not await session.scalar(select(func.pg_try_advisory_xact_lock(LOCK_KEY))):
                    return
                connection = await session.connection()
                deleted_count = (await connection.execute(statement)).rowcount
            if deleted_count < BATCH_SIZE:
                break
    await _erase_expired_guests(context)
    await _delete_expired_check_ins(context)


async def _delete_expired_check_ins(context: Context) -> None:
    """An incident refers to the selfie that opened it, and to one that was valid for its ride."""
    has_ride_incident = exists().where(
        IncidentEvent.ride_id == Ride.id,
        Ride.driver_id == CheckIn.driver_id,
        Ride.matched_at.between(CheckIn.taken_at, CheckIn.taken_at + SELFIE_VALIDITY),
    )
    expired_ids = select(CheckIn.id).where(
        CheckIn.taken_at <= context.get_now() - CHECK_IN_RETENTION,
        CheckIn.incident_id.is_(None),
        ~has_ride_incident,
    )
    async with context.begin_transaction() as session:
        batch = await session.scalars(
            expired_ids.limit(BATCH_SIZE).with_for_update(of=CheckIn, skip_locked=True)
        )
        await delete_check_ins(context, session, CheckIn.id.in_(batch.all()))


async def _erase_expired_guests(context: Context) -> None:
    async with context.begin_transaction() as session:
        await session.execute(
            update(Ride)
            .where(
                Ride.guest.is_not(None),
                Ride.guest != ERASED_GUEST,
                Ride.requested_at <= context.get_now() - RIDE_DETAIL_RETENTION,
                ~_build_evidence_condition(Ride.id),
            )
            .values(guest=ERASED_GUEST)
        )


def _build_batch_delete(model: type[Base], is_expired: ColumnElement[bool]) -> Delete:
    key_columns = inspect(model).primary_key
    batch = (
        select(*key_columns)
        .where(is_expired)
        .limit(BATCH_SIZE)
        .with_for_update(of=model, skip_locked=True)
        # Materialized, because a subquery that the planner runs again could exceed its limit.
        .cte()
        .prefix_with("MATERIALIZED")
    )
    return delete(model).where(tuple_(*key_columns).in_(select(batch)))


def _build_expiry_conditions(now: datetime) -> dict[type[Base], ColumnElement[bool]]:
    cutoff = now - RIDE_DETAIL_RETENTION
    return {
        AuthSession: AuthSession.expires_at <= now,
        ReplacedSession: ReplacedSession.replaced_at <= now - SESSION_LIFETIME,
        SignInCodeSend: SignInCodeSend.sent_at <= now - SEND_LIMIT_WINDOW,
        # By then a lockout has expired, and one idle hour resets the failed attempt count.
        SignInChallenge: SignInChallenge.code_expires_at <= now - SEND_LIMIT_WINDOW,
        Quote: Quote.expires_at <= now - QUOTE_RETENTION,
        ScheduledRide: ScheduledRide.pickup_at <= cutoff,
        ShareLink: build_expired_link_condition(now),
        SmsRecipient: build_expired_recipient_condition(now),
        OpenSocket: WORKER_LOCK_IS_RELEASED,
        LocationPing: (LocationPing.at <= cutoff)
        & ~_build_evidence_condition(LocationPing.ride_id),
        ChatMessage: (ChatMessage.at <= cutoff) & ~_build_evidence_condition(ChatMessage.ride_id),
    }


def _build_evidence_condition(ride_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    has_incident = exists().where(IncidentEvent.ride_id == ride_id)
    return has_incident | exists().where(Report.ride_id == ride_id)

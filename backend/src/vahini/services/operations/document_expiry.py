"""Reminds drivers of expiring documents, and lists these documents for operations."""

from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    DateTime,
    Row,
    Select,
    Text,
    Uuid,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.document_expiry import (
    FIRST_REMINDER_LEAD,
    RenewalStatus,
    get_document_status,
    list_reminder_times,
)
from vahini.domain.enums import ExpiringDocument, NoticeKind
from vahini.domain.sms import SmsSubject
from vahini.messages import format_sms_date, render_message
from vahini.models.account import User
from vahini.models.driver import VALIDITY_COLUMNS, DocumentRenewal, DriverProfile
from vahini.models.message import Notice
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.base import Page
from vahini.schemas.documents import ExpiringDocumentView, PendingRenewalView
from vahini.schemas.events import Topic
from vahini.services.accounts.documents import DRIVER_IS_APPROVED
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.notifications.notices import add_notice
from vahini.services.notifications.outbox import queue_sms
from vahini.services.ride_flow.drivers import lock_driver_profile, take_driver_offline

# Per run. Shutdown waits for a running job, so a backlog is left to later runs.
BATCH_SIZE = 200


async def send_document_reminders(context: Context) -> None:
    """Also takes a driver offline when a document expires. An accepted ride continues."""
    now = context.get_now()
    query = (
        select(DriverProfile.user_id, DriverProfile.documents_expire_at <= now)
        .join(DriverProfile.user)
        .where(DriverProfile.next_reminder_at <= now, DRIVER_IS_APPROVED)
        .order_by(DriverProfile.next_reminder_at)
        .limit(BATCH_SIZE)
    )
    async with context.open_autocommit_session() as session:
        due_drivers = await session.execute(query)
    for driver_id, has_expired_document in due_drivers:
        async with context.begin_transaction() as session:
            if has_expired_document:
                await take_driver_offline(context, session, driver_id)
            if profile := await lock_driver_profile(session, driver_id):
                await _remind_driver(context, session, profile)


async def _remind_driver(context: Context, session: AsyncSession, profile: DriverProfile) -> None:
    """A document with several overdue reminders gets only one."""
    now = context.get_now()
    for document, valid_until in profile.validity_dates.items():
        due_at = profile.reminder_times.get(document)
        if valid_until is None or due_at is None or due_at > now:
            continue
        reminder_times = list_reminder_times(valid_until, context.settings.time_zone)
        next_at = next((at for at in reminder_times if at > now), None)
        profile.set_reminder_time(document, next_at)
        kind = NoticeKind.DOCUMENT_EXPIRING if next_at else NoticeKind.DOCUMENT_EXPIRED
        await notify_driver(context, session, profile, document, kind)
        publish_change(session, OPERATORS, Topic.OPERATIONS)


async def notify_driver(
    context: Context,
    session: AsyncSession,
    profile: DriverProfile,
    document: ExpiringDocument,
    kind: NoticeKind,
) -> None:
    now = context.get_now()
    driver = await session.get_one(User, profile.user_id)
    valid_until = profile.validity_dates[document]
    add_notice(session, Notice(user_id=driver.id, kind=kind, reason=document, created_at=now))
    text = render_message(
        driver.language,
        kind,
        document=render_message(driver.language, f"name_of_{document}"),
        valid_until=format_sms_date(valid_until) if valid_until else "",
    )
    queue_sms(session, driver, text, now, subject=SmsSubject(kind, driver.id))
    publish_change(session, driver.id, Topic.DRIVER)


async def list_expiring_documents(
    context: Context, cursor: str | None
) -> Page[ExpiringDocumentView]:
    today = context.get_local_now().date()
    documents = _select_listed_documents(today).subquery()
    sort_columns = (documents.c.rank, documents.c.sort_time, documents.c.sort_id)
    query = (
        select(User, *documents.c)
        .join_from(documents, User, User.id == documents.c.driver_id)
        .join(User.driver_profile)
        .where(DRIVER_IS_APPROVED)
    )
    query = limit_to_page(query, sort_columns, cursor, oldest_first=True)
    async with context.open_autocommit_session() as session:
        rows = (await session.execute(query)).all()
    return build_page(rows, sort_columns, partial(_build_view, today=today))


def _select_listed_documents(today: date) -> CompoundSelect[*tuple[Any, ...]]:
    """Two queries for each document: with OR, PostgreSQL would read every driver."""
    # On the join column, so that PostgreSQL plans the negation as an anti-join.
    has_renewal = DocumentRenewal.driver_id.is_not(None)
    queries = []
    for document, valid_until in VALIDITY_COLUMNS.items():
        query = _select_documents(document)
        queries.append(query.where(has_renewal))
        queries.append(query.where(~has_renewal, valid_until <= today + FIRST_REMINDER_LEAD))
    # Sorted before the join with users, which then stops at the end of the page.
    return union_all(*queries).order_by("rank", "sort_time", "sort_id")


def _select_documents(document: ExpiringDocument) -> Select[*tuple[Any, ...]]:
    valid_until = VALIDITY_COLUMNS[document]
    is_pending_renewal = (
        (DocumentRenewal.driver_id == DriverProfile.user_id)
        & (DocumentRenewal.document == document)
        & (DocumentRenewal.status == RenewalStatus.PENDING)
    )
    sort_time = func.coalesce(
        cast(valid_until, DateTime(timezone=True)), DocumentRenewal.submitted_at
    )
    # The cursor needs a unique UUID, and a driver can have a row for each document.
    sort_id = cast(func.md5(cast(DriverProfile.user_id, Text) + document.value), Uuid[UUID]())
    return (
        select(
            DriverProfile.user_id.label("driver_id"),
            literal(document.value).label("document"),
            valid_until.label("valid_until"),
            DocumentRenewal.id.label("renewal_id"),
            DocumentRenewal.submitted_at,
            case((DocumentRenewal.id.is_(None), 1), else_=0).label("rank"),
            sort_time.label("sort_time"),
            sort_id.label("sort_id"),
        )
        .select_from(DriverProfile)
        .outerjoin(DocumentRenewal, is_pending_renewal)
    )


def _build_view(row: Row[*tuple[Any, ...]], today: date) -> ExpiringDocumentView:
    renewal = None
    if row.renewal_id is not None:
        renewal = PendingRenewalView(
            id=row.renewal_id,
            photo_url=f"/ops/renewals/{row.renewal_id}/photo",
            submitted_at=row.submitted_at,
        )
    return ExpiringDocumentView(
        driver=row.User,
        document=row.document,
        valid_until=row.valid_until,
        status=get_document_status(row.valid_until, today),
        renewal=renewal,
    )

"""Resolves a notice's ride and person at read time, so that deletion and erasure apply to it."""

from typing import Any

from sqlalchemy import Row, func, select

from vahini.domain.enums import Role
from vahini.domain.text import get_first_name
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.models.driver import DriverProfile
from vahini.models.message import Notice
from vahini.models.support import Ticket
from vahini.schemas.base import Page
from vahini.schemas.notices import NoticeRideView, NoticeView
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.rides.rows import RIDE_ROW_QUERY, RideRow, fetch_ride_rows, rides
from vahini.services.rides.views import build_driver_view, build_passenger_view

NoticeRow = Row[*tuple[Any, ...]]

SORT_COLUMNS = (Notice.created_at, Notice.id)
NOTICE_ROW_QUERY = (
    select(
        *Notice.__table__.c,
        func.coalesce(Notice.ride_id, Ticket.ride_id).label("subject_ride_id"),
        # Erasure empties the name.
        func.nullif(User.name, "").label("subject_name"),
        DriverProfile.verified_name.label("subject_driver_name"),
    )
    .outerjoin(Ticket, Ticket.id == Notice.ticket_id)
    .outerjoin(User, User.id == func.coalesce(Notice.subject_user_id, Ticket.user_id))
    .outerjoin(DriverProfile, (DriverProfile.user_id == User.id) & USER_IS_NOT_DELETED)
)


async def list_notices(context: Context, viewer: User, cursor: str | None) -> Page[NoticeView]:
    query = NOTICE_ROW_QUERY.where(Notice.user_id == viewer.id)
    query = limit_to_page(query, SORT_COLUMNS, cursor, oldest_first=False)
    async with context.open_autocommit_session() as session:
        notices = (await session.execute(query)).all()
        ride_ids = {notice.subject_ride_id for notice in notices} - {None}
        ride_rows = await fetch_ride_rows(session, RIDE_ROW_QUERY.where(rides.c.id.in_(ride_ids)))
    rides_by_id = {ride.id: ride for ride in ride_rows}
    return build_page(
        notices,
        SORT_COLUMNS,
        lambda notice: _build_notice_view(notice, rides_by_id.get(notice.subject_ride_id), viewer),
    )


def _build_notice_view(notice: NoticeRow, ride: RideRow | None, viewer: User) -> NoticeView:
    return NoticeView(
        id=notice.id,
        kind=notice.kind,
        reason=notice.reason,
        amount=notice.amount,
        ride_id=notice.ride_id,
        ticket_id=notice.ticket_id,
        scheduled_ride_id=notice.scheduled_ride_id,
        pickup_at=notice.pickup_at,
        ride=None if ride is None else _build_notice_ride_view(ride),
        person_name=_get_person_name(notice, ride, viewer),
        created_at=notice.created_at,
        read_at=notice.read_at,
    )


def _build_notice_ride_view(ride: RideRow) -> NoticeRideView:
    """Areas are all that a driver may see of an ended ride, and all that erasure leaves."""
    return NoticeRideView(
        pickup_area=ride.pickup["area"],
        drop_area=ride.drop["area"],
        is_completed_by_operations=ride.is_completed_by_operations,
    )


def _get_person_name(notice: NoticeRow, ride: RideRow | None, viewer: User) -> str | None:
    if viewer.role is Role.OPS:
        subject_name: str | None = notice.subject_name
        return subject_name
    if ride is None:
        return get_first_name(notice.subject_driver_name) if notice.subject_driver_name else None
    if viewer.role is Role.DRIVER:
        return build_passenger_view(ride, viewer).first_name
    driver = build_driver_view(ride, viewer)
    return None if driver is None else driver.name

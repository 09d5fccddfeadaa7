"""Links to a ride's live page. Only a token's hash is stored; revoking a link deletes it."""

import secrets
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import LinkPurpose
from vahini.errors import LimitReachedError, NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_UNRESOLVED, Incident, ShareLink
from vahini.schemas.safety import ShareLinkView, ShareStateView
from vahini.services.common.context import Context
from vahini.services.rides.access import get_visible_ride
from vahini.services.rides.locking import lock_own_ride, lock_ride

MAX_LINK_COUNT = 20
TOKEN_BYTES = 18


async def share_ride(context: Context, user: User, ride_id: UUID) -> ShareLinkView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, user, ride_id)
        now = context.get_now()
        if not ride.has_safety_features_at(now):
            raise WrongStateError(f"ride_id={ride_id} is not matched, or ended too long ago")
        if await _count_own_links(session, user, ride_id, now) >= MAX_LINK_COUNT:
            raise LimitReachedError("too many links to this ride", limit=MAX_LINK_COUNT)
        return ShareLinkView(url=create_link(context, session, ride, user, LinkPurpose.MANUAL))


async def count_links(context: Context, user: User, ride_id: UUID) -> ShareStateView:
    async with context.begin_transaction() as session:
        await get_visible_ride(session, user, ride_id)
        link_count = await _count_own_links(session, user, ride_id, context.get_now())
        return ShareStateView(active_link_count=link_count)


async def revoke_links(context: Context, user: User, ride_id: UUID) -> None:
    async with context.begin_transaction() as session:
        await get_visible_ride(session, user, ride_id)
        await session.execute(
            delete(ShareLink).where(_build_revocable_link_condition(user.id, ride_id))
        )


async def move_links(session: AsyncSession, cancelled_ride: Ride, replacement: Ride) -> None:
    """Move only the passenger's links; the driver's links keep the cancelled ride."""
    await session.execute(
        update(ShareLink)
        .where(
            ShareLink.ride_id == cancelled_ride.id,
            ShareLink.sharer_id == cancelled_ride.passenger_id,
        )
        .values(ride_id=replacement.id)
    )


def create_link(
    context: Context, session: AsyncSession, ride: Ride, sharer: User, purpose: LinkPurpose
) -> str:
    link = ShareLink(ride_id=ride.id, sharer_id=sharer.id, purpose=purpose)
    return _store_link(context, session, link)


def create_sos_link(context: Context, session: AsyncSession, sos: Incident) -> str:
    link = ShareLink(
        ride_id=sos.ride_id, incident=sos, sharer_id=sos.reporter_id, purpose=LinkPurpose.SOS
    )
    return _store_link(context, session, link)


def _store_link(context: Context, session: AsyncSession, link: ShareLink) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTES)
    link.token_hash = _hash_token(token)
    session.add(link)
    # A registered SMS template lets a link vary only after "?".
    return f"{context.settings.public_url}/trip?t={token}"


async def find_live_link(session: AsyncSession, token: str, now: datetime) -> ShareLink | None:
    query = select(ShareLink).where(
        ShareLink.token_hash == _hash_token(token), ~build_expired_link_condition(now)
    )
    return (await session.scalars(query)).one_or_none()


async def lock_guest_ride(session: AsyncSession, token: str, now: datetime) -> Ride:
    """Lock the ride of a guest's link. Any other link is not found."""
    link = await find_live_link(session, token, now)
    if link is None or link.purpose is not LinkPurpose.GUEST or link.ride_id is None:
        raise NotFoundError("token names no live link with purpose=guest")
    return await lock_ride(session, link.ride_id)


def build_expired_link_condition(now: datetime) -> ColumnElement[bool]:
    has_current_ride = exists().where(
        Ride.id == ShareLink.ride_id, Ride.safety_ends_at.is_(None) | (Ride.safety_ends_at > now)
    )
    has_open_incident = exists().where(
        Incident.reporter_id == ShareLink.sharer_id,
        (Incident.ride_id == ShareLink.ride_id) | (Incident.id == ShareLink.incident_id),
        INCIDENT_IS_UNRESOLVED,
    )
    return ~has_current_ride & ~has_open_incident


def _build_revocable_link_condition(sharer_id: UUID, ride_id: UUID) -> ColumnElement[bool]:
    """An open SOS's link is irrevocable, because an attacker may hold the sharer's phone.
    So is a guest's link, which is the guest's only way to raise SOS."""
    serves_sos = exists().where(Incident.id == ShareLink.incident_id, INCIDENT_IS_UNRESOLVED)
    return and_(
        ShareLink.ride_id == ride_id,
        ShareLink.sharer_id == sharer_id,
        ShareLink.purpose != LinkPurpose.GUEST,
        ~serves_sos,
    )


async def _count_own_links(session: AsyncSession, user: User, ride_id: UUID, now: datetime) -> int:
    query = (
        select(func.count())
        .select_from(ShareLink)
        .where(
            _build_revocable_link_condition(user.id, ride_id), ~build_expired_link_condition(now)
        )
    )
    return (await session.execute(query)).scalar_one()


def _hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()

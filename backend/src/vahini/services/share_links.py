"""Links to a ride's live page. Only a token's hash is stored; revoking a link deletes it."""

import secrets
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import LinkPurpose
from vahini.errors import LimitReachedError, WrongStateError
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.models.safety import INCIDENT_IS_OPEN_SOS, INCIDENT_IS_UNRESOLVED, Incident, ShareLink
from vahini.schemas.safety import ShareLinkView, ShareStateView
from vahini.services.context import Context
from vahini.services.incidents import find_open_sos
from vahini.services.ride_history import get_visible_ride
from vahini.services.ride_state import lock_own_ride

MAX_LINK_COUNT = 20
TOKEN_BYTES = 18


async def share_ride(context: Context, user: User, ride_id: UUID) -> ShareLinkView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, user, ride_id)
        if not ride.has_safety_features_at(context.get_now()):
            raise WrongStateError(f"ride_id={ride_id} is not matched, or ended too long ago")
        if await count_own_links(session, user, ride_id) >= MAX_LINK_COUNT:
            raise LimitReachedError("too many links to this ride", limit=MAX_LINK_COUNT)
        return ShareLinkView(url=create_link(context, session, ride, user, LinkPurpose.MANUAL))


async def count_links(context: Context, user: User, ride_id: UUID) -> ShareStateView:
    async with context.begin_transaction() as session:
        await get_visible_ride(session, user, ride_id)
        return ShareStateView(active_link_count=await count_own_links(session, user, ride_id))


async def revoke_links(context: Context, user: User, ride_id: UUID) -> None:
    async with context.begin_transaction() as session:
        await get_visible_ride(session, user, ride_id)
        await session.execute(delete(ShareLink).where(filter_revocable_links(user.id, ride_id)))


async def move_links(session: AsyncSession, cancelled_ride: Ride, replacement: Ride) -> None:
    """The passenger's contacts follow her. The link of an open SOS stays with its vehicle."""
    await session.execute(
        update(ShareLink)
        .where(filter_revocable_links(cancelled_ride.passenger_id, cancelled_ride.id))
        .values(ride_id=replacement.id)
    )


def create_link(
    context: Context, session: AsyncSession, ride: Ride, sharer: User, purpose: LinkPurpose
) -> str:
    token = secrets.token_urlsafe(TOKEN_BYTES)
    session.add(
        ShareLink(
            token_hash=hash_token(token), ride_id=ride.id, sharer_id=sharer.id, purpose=purpose
        )
    )
    return f"{context.settings.public_url}/trip/{token}"


async def find_live_link(session: AsyncSession, token: str, now: datetime) -> ShareLink | None:
    query = select(ShareLink).where(ShareLink.token_hash == hash_token(token), ~filter_expired(now))
    return (await session.scalars(query)).one_or_none()


async def is_position_visible(session: AsyncSession, link: ShareLink, ride: Ride) -> bool:
    """After the ride, only an open SOS keeps the vehicle visible, and only to the sharer's contact:
    a passenger must not be able to follow her driver."""
    if ride.is_active:
        return True
    if link.purpose is LinkPurpose.MANUAL:
        return False
    sos = await find_open_sos(session, ride.id, link.sharer_id)
    return sos is not None and can_contact_see_vehicle(ride, sos)


def can_contact_see_vehicle(ride: Ride, sos: Incident) -> bool:
    """A passenger's SOS is accepted however late it arrives, but by then the driver may be home."""
    return sos.reporter_id == ride.driver_id or ride.has_safety_features_at(sos.created_at)


def filter_expired(now: datetime) -> ColumnElement[bool]:
    has_ended = exists().where(Ride.id == ShareLink.ride_id, Ride.safety_ends_at <= now)
    return has_ended & ~filter_sharer_incident(INCIDENT_IS_UNRESOLVED)


def filter_sharer_incident(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(
        Incident.ride_id == ShareLink.ride_id,
        Incident.reporter_id == ShareLink.sharer_id,
        condition,
    )


def filter_revocable_links(sharer_id: UUID, ride_id: UUID) -> ColumnElement[bool]:
    """Whoever takes her phone must not be able to cut off her contact during an SOS."""
    serves_sos = (ShareLink.purpose == LinkPurpose.SOS) & filter_sharer_incident(
        INCIDENT_IS_OPEN_SOS
    )
    return and_(ShareLink.ride_id == ride_id, ShareLink.sharer_id == sharer_id, ~serves_sos)


async def count_own_links(session: AsyncSession, user: User, ride_id: UUID) -> int:
    query = (
        select(func.count()).select_from(ShareLink).where(filter_revocable_links(user.id, ride_id))
    )
    return (await session.execute(query)).scalar_one()


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()

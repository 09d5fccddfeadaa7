"""Checks and changes a ride's status, and publishes the change."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.ride_status import RideStatus, is_transition_allowed
from vahini.errors import WrongStateError
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change, publish_events
from vahini.schemas.events import RideUpdateEvent, ServerEvent, Topic
from vahini.services.rides.announcements import announce_ride_status


def check_transition(ride: Ride, next_status: RideStatus) -> None:
    if not is_transition_allowed(ride.status, next_status):
        raise WrongStateError(
            f"ride_id={ride.id} has status={ride.status} and cannot change to {next_status}",
            status=ride.status,
        )


def check_status(ride: Ride, required_status: RideStatus) -> None:
    if ride.status is not required_status:
        raise WrongStateError(
            f"ride_id={ride.id} has status={ride.status}; this requires status={required_status}",
            status=ride.status,
        )


def check_matched_and_active(ride: Ride) -> None:
    if not ride.is_active or ride.driver_id is None:
        raise WrongStateError(
            f"ride_id={ride.id} has status={ride.status}; this requires an active, matched ride",
            status=ride.status,
        )


async def transition_ride(
    session: AsyncSession, ride: Ride, next_status: RideStatus, at: datetime
) -> None:
    check_transition(ride, next_status)
    ride.set_status(next_status, at)
    publish_ride_update(session, ride)
    if ride.pickup_at is not None:
        publish_change(session, ride.passenger_id, Topic.SCHEDULING)
    await announce_ride_status(session, ride, at)


def publish_ride_update(session: AsyncSession, ride: Ride) -> None:
    ride.version += 1
    event = RideUpdateEvent(ride_id=ride.id, status=ride.status, version=ride.version)
    publish_to_participants(session, ride, event)


def publish_to_participants(session: AsyncSession, ride: Ride, event: ServerEvent) -> None:
    participant_ids = [ride.passenger_id, ride.driver_id]
    publish_events(session, [(user_id, event) for user_id in participant_ids if user_id])

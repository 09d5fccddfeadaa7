from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.ride_status import RideStatus
from vahini.models.account import User
from vahini.models.audit import AuditEntry
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.schemas.base import Page
from vahini.schemas.pings import PositionView
from vahini.schemas.today import FleetDriverView, FleetState
from vahini.services.common.audit import record_audit_entry
from vahini.services.common.context import Context
from vahini.services.ride_flow.nearby_drivers import MAX_POSITION_AGE

AUDIT_ACTION = "view_fleet"
# The app polls the fleet, so one audit entry covers an operator's reads for this long.
AUDIT_INTERVAL = timedelta(minutes=15)


async def list_fleet(context: Context, operator: User) -> Page[FleetDriverView]:
    query = (
        select(DriverProfile, Ride.id, Ride.status)
        .outerjoin(Ride, (Ride.driver_id == DriverProfile.user_id) & RIDE_IS_ACTIVE)
        .options(joinedload(DriverProfile.vehicle), joinedload(DriverProfile.position))
        .where(DriverProfile.online)
        .order_by(DriverProfile.verified_name, DriverProfile.user_id)
    )
    async with context.begin_transaction() as session:
        await _audit_fleet_view(context, session, operator)
        rows = (await session.execute(query)).all()
    now = context.get_now()
    drivers = [
        FleetDriverView(
            id=driver.user_id,
            name=driver.verified_name,
            plate=driver.vehicle.plate,
            ride_type=driver.vehicle.type,
            state=_get_fleet_state(driver.position, ride_status, now),
            position=PositionView.model_validate(driver.position) if driver.position else None,
            ride_id=ride_id,
        )
        for driver, ride_id, ride_status in rows
    ]
    return Page(items=drivers, next_cursor=None)


async def _audit_fleet_view(context: Context, session: AsyncSession, operator: User) -> None:
    has_recent_entry = exists().where(
        AuditEntry.at > context.get_now() - AUDIT_INTERVAL,
        AuditEntry.operator_id == operator.id,
        AuditEntry.action == AUDIT_ACTION,
    )
    if not await session.scalar(select(has_recent_entry)):
        record_audit_entry(context, session, operator, AUDIT_ACTION)


def _get_fleet_state(
    position: DriverPosition | None, ride_status: RideStatus | None, now: datetime
) -> FleetState:
    if position is None or position.at <= now - MAX_POSITION_AGE:
        return FleetState.SILENT
    if ride_status is None:
        return FleetState.FREE
    return FleetState.IN_TRIP if ride_status is RideStatus.IN_TRIP else FleetState.ON_THE_WAY

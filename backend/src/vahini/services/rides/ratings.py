from uuid import UUID

from sqlalchemy import update

from vahini.domain.ride_status import RideStatus
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.ride import Rating
from vahini.schemas.rides import RatingRequest, RideView
from vahini.services.accounts.blocked_pairs import block_pair
from vahini.services.common.context import Context
from vahini.services.rides.locking import lock_own_ride
from vahini.services.rides.state import check_status
from vahini.services.rides.views import load_ride_view

BLOCKING_STAR_COUNT = 1


async def rate_ride(
    context: Context, passenger: User, ride_id: UUID, request: RatingRequest
) -> RideView:
    """Store the passenger's rating of the ride, replacing an earlier one."""
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        previous_rating = await session.get(Rating, ride.id)
        added_stars = request.stars - (previous_rating.stars if previous_rating else 0)
        await session.execute(
            update(DriverProfile)
            .where(DriverProfile.user_id == ride.driver_id)
            .values(
                rating_sum=DriverProfile.rating_sum + added_stars,
                rating_count=DriverProfile.rating_count + (0 if previous_rating else 1),
            )
        )
        await session.merge(
            Rating(
                ride_id=ride.id,
                from_user_id=passenger.id,
                stars=request.stars,
                comment=request.comment or None,
            )
        )
        if request.stars == BLOCKING_STAR_COUNT:
            await block_pair(session, ride)
        return await load_ride_view(context, session, ride, passenger)

from tests.support.actor import assert_success
from tests.support.scenario import DROP

TRIP_PATH = "/rides/934c4393-5985-4e50-be6c-c54410c17ee1"


async def test_started_trip_accepts_passenger_position(upgraded):
    passenger = await upgraded.sign_in("Passenger Trip")
    upgraded.context.adapters.clock.advance_time(250)

    assert_success(
        await passenger.put(f"{TRIP_PATH}/passenger-position", upgraded.build_ping(DROP))
    )

    assert (await passenger.fetch_json(TRIP_PATH))["cancellationFee"] == 139

from tests.support.actor import read_json
from tests.support.scenario import DROP

TRIP_PATH = "/rides/934c4393-5985-4e50-be6c-c54410c17ee1"


async def test_trip_under_way_accepts_passenger_position(upgraded):
    passenger = await upgraded.sign_in("Passenger Trip")
    upgraded.context.adapters.clock.advance_time(250)

    read_json(await passenger.put(f"{TRIP_PATH}/passenger-position", upgraded.build_ping(DROP)))

    assert (await passenger.fetch_json(TRIP_PATH))["cancellationFee"] == 139

from tests.support.debts import list_notice_values


async def test_released_passenger_has_no_upcoming_rides(upgraded):
    passenger = await upgraded.sign_in("Passenger Paid")

    assert (await passenger.fetch_json("/scheduled-rides"))["items"] == []


async def test_released_notice_has_no_scheduled_ride(upgraded):
    passenger = await upgraded.sign_in("Passenger Paid")

    assert await list_notice_values(passenger, "ride_matched", "scheduledRideId") == [None]

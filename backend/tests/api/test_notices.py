async def test_ride_adds_unread_notices(scenario):
    ride = await scenario.create_paid_ride()

    assert await ride.passenger.fetch_json("/notices/unread-count") == {"unreadCount": 3}


async def test_marking_read_spares_newer_notice(scenario):
    ride = await scenario.create_arriving_ride()
    [seen_notice] = (await ride.passenger.fetch_json("/notices"))["items"]
    await scenario.advance_clock(5)
    await ride.driver.post(f"{ride.path}/arrive")

    await ride.passenger.post("/notices/read", {"until": seen_notice["createdAt"]})

    assert await ride.passenger.fetch_json("/notices/unread-count") == {"unreadCount": 1}

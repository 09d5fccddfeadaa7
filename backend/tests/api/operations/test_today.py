from sqlalchemy import select

from tests.support.actor import assert_success
from vahini.models.audit import AuditEntry


async def fetch_states(operator):
    return [driver["state"] for driver in (await operator.fetch_json("/ops/fleet"))["items"]]


async def list_audit_actions(context):
    async with context.begin_transaction() as session:
        return list(await session.scalars(select(AuditEntry.action)))


async def create_replacement_search(scenario):
    ride = await scenario.create_arriving_ride()
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"cause": "vehicle_problem"}))
    return ride


async def test_fleet_omits_offline_driver(scenario, operator):
    await scenario.create_driver()

    assert await fetch_states(operator) == []


async def test_driver_without_ride_is_free(scenario, operator):
    await scenario.create_online_driver()

    assert await fetch_states(operator) == ["free"]


async def test_driver_before_pickup_is_on_the_way(scenario, operator):
    await scenario.create_arriving_ride()

    assert await fetch_states(operator) == ["on_the_way"]


async def test_driver_with_started_ride_is_in_trip(scenario, operator):
    await scenario.create_started_ride()

    assert await fetch_states(operator) == ["in_trip"]


async def test_driver_is_silent_60_s_after_last_ping(scenario, operator):
    await scenario.create_online_driver()

    await scenario.advance_clock(60)

    assert await fetch_states(operator) == ["silent"]


async def test_polling_fleet_writes_one_audit_entry(context, operator):
    await fetch_states(operator)
    await fetch_states(operator)

    assert await list_audit_actions(context) == ["view_fleet"]


async def test_fleet_is_audited_again_after_15_minutes(context, scenario, operator):
    await fetch_states(operator)
    await scenario.advance_clock(900)

    await fetch_states(operator)

    assert await list_audit_actions(context) == ["view_fleet", "view_fleet"]


async def test_fleet_is_audited_for_each_operator(context, scenario, operator):
    await fetch_states(operator)

    await fetch_states(await scenario.create_operator())

    assert await list_audit_actions(context) == ["view_fleet", "view_fleet"]


async def test_search_under_way_is_neither_served_nor_unserved(scenario, operator):
    await scenario.book_ride()

    today = await operator.fetch_json("/ops/today")

    assert (today["searchCount"], today["servedShare"], today["medianWaitS"]) == (1, None, None)


async def test_completed_ride_adds_its_fare_to_takings(scenario, operator):
    await scenario.create_paid_ride()

    today = await operator.fetch_json("/ops/today")

    assert (today["rideCount"], today["takings"]) == (1, 80)


async def test_served_share_compares_served_and_unserved_requests(scenario, operator):
    await scenario.book_ride()
    await scenario.advance_clock(121)
    await scenario.create_started_ride()

    assert (await operator.fetch_json("/ops/today"))["servedShare"] == 0.5


async def test_ride_and_expired_replacement_are_one_unserved_request(scenario, operator):
    await create_replacement_search(scenario)
    await scenario.advance_clock(121)

    today = await operator.fetch_json("/ops/today")

    assert [(group["hour"], group["count"]) for group in today["unserved"]] == [(10, 1)]


async def test_wait_starts_at_first_search_of_request(scenario, operator):
    first_ride = await scenario.create_arriving_ride()
    await scenario.advance_clock(30)
    cancellation = {"cause": "vehicle_problem"}
    assert_success(await first_ride.driver.post(f"{first_ride.path}/cancel", cancellation))
    driver = await scenario.create_online_driver(distance_m=100)
    await scenario.advance_clock(1)
    ride_id = (await driver.fetch_json("/driver/offer"))["rideId"]
    answer = {"rideId": ride_id, "accepted": True}
    assert_success(await driver.post("/driver/offer/response", answer))
    assert_success(await driver.post(f"/rides/{ride_id}/arrive"))
    code = (await first_ride.passenger.fetch_json(f"/rides/{ride_id}"))["code"]
    assert_success(await driver.post(f"/rides/{ride_id}/start", {"code": code}))

    assert (await operator.fetch_json("/ops/today"))["medianWaitS"] == 31


async def test_figures_omit_previous_day(scenario, operator):
    await scenario.create_paid_ride()
    await scenario.advance_clock(86_400)

    assert (await operator.fetch_json("/ops/today"))["rideCount"] == 0

"""A passenger's steps for scheduled rides. Tests start on Monday 11 January, 10:00 local time."""

from datetime import timedelta

from tests.support.actor import assert_success, read_json
from tests.support.scenario import DROP, PICKUP, build_booking

HOUR_S = 3600
DAY_S = 24 * HOUR_S


async def request_quote_ahead(scenario, passenger, lead_s):
    pickup_at = scenario.context.get_now() + timedelta(seconds=lead_s)
    body = {"pickup": PICKUP, "drop": DROP, "pickupAt": pickup_at.isoformat()}
    return await passenger.post("/quotes", body)


async def create_quote_ahead(scenario, passenger, lead_s=DAY_S):
    return read_json(await request_quote_ahead(scenario, passenger, lead_s))


async def request_booking_ahead(scenario, passenger, lead_s=DAY_S, **overrides):
    quote = await create_quote_ahead(scenario, passenger, lead_s)
    return await passenger.post("/scheduled-rides", build_booking(quote, **overrides))


async def book_ahead(scenario, passenger, lead_s=DAY_S, **overrides):
    return read_json(await request_booking_ahead(scenario, passenger, lead_s, **overrides))


async def book_many_ahead(scenario, passenger, count, **overrides):
    for index in range(count):
        await book_ahead(scenario, passenger, DAY_S + index * 60, **overrides)


async def list_upcoming(passenger, field):
    return [ride[field] for ride in (await passenger.fetch_json("/scheduled-rides"))["items"]]


async def add_reservation(scenario, ride, driver=None):
    driver = driver or await scenario.create_driver(name="Lakshmi Gowda")
    assert_success(await driver.put(f"/driver/scheduled-rides/{ride['id']}/reservation"))
    return driver


async def remove_reservation(driver, ride):
    assert_success(await driver.delete(f"/driver/scheduled-rides/{ride['id']}/reservation"))

"""Takes a scheduled ride through reservation and dispatch. Times are relative to its pickup."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from tests.support.actor import Actor, assert_success, read_json
from tests.support.scenario import DROP, PICKUP, BookedRide, Scenario, build_booking, move_north


@dataclass
class ScheduledBooking:
    scenario: Scenario
    id: str
    pickup_at: datetime
    passenger: Actor
    driver: Actor | None = None

    @property
    def reservation_path(self):
        return f"/driver/scheduled-rides/{self.id}/reservation"

    async def fetch_view(self):
        return await self.passenger.fetch_json(f"/scheduled-rides/{self.id}")

    async def fetch_status(self):
        return (await self.fetch_view())["status"]

    async def fetch_ride(self):
        ride = await self.passenger.fetch_json(f"/rides/{(await self.fetch_view())['rideId']}")
        return BookedRide(ride["id"], ride["code"], self.passenger, self.driver)

    def set_clock(self, offset_min):
        at = self.pickup_at + timedelta(minutes=offset_min)
        context = self.scenario.context
        context.adapters.clock.advance_time((at - context.get_now()).total_seconds())

    async def advance_to(self, offset_min, *drivers, distance_m=100):
        """Run the jobs at `offset_min`, after a ping of each of `drivers` from `distance_m`."""
        self.set_clock(offset_min)
        for driver in drivers:
            await self.scenario.send_ping(driver, move_north(distance_m))
        await self.scenario.advance_clock(0)

    async def match_reserved_driver(self, offset_min=-10, distance_m=100):
        await self.advance_to(offset_min, self.driver, distance_m=distance_m)
        ride = await self.fetch_ride()
        assert_success(await self.scenario.answer_offer(self.driver, ride))
        return ride


async def schedule_ride(scenario, lead_min=180, passenger=None, **overrides):
    passenger = passenger or await scenario.create_passenger()
    pickup_at = scenario.context.get_now() + timedelta(minutes=lead_min)
    body = {"pickup": PICKUP, "drop": DROP, "pickupAt": pickup_at.isoformat()}
    quote = read_json(await passenger.post("/quotes", body))
    view = read_json(await passenger.post("/scheduled-rides", build_booking(quote, **overrides)))
    return ScheduledBooking(scenario, view["id"], pickup_at, passenger)


async def schedule_reserved_ride(scenario, lead_min=180, driver=None, **options):
    """The driver is online, 100 m from the pickup, unless one is passed in."""
    booking = await schedule_ride(scenario, lead_min, **options)
    booking.driver = driver or await scenario.create_online_driver(distance_m=100)
    assert_success(await booking.driver.put(booking.reservation_path))
    return booking


async def list_notice_kinds(user):
    return {notice["kind"] for notice in (await user.fetch_json("/notices"))["items"]}


async def list_ids(user, path):
    return [item["id"] for item in (await user.fetch_json(path))["items"]]


async def has_offer(driver):
    return await driver.fetch_json("/driver/offer") is not None

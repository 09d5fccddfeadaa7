"""Creates accounts and rides in a given state through the API."""

from dataclasses import dataclass

from websockets.asyncio.client import connect

from dev.accounts import create_account, waive_selfie
from tests.support.actor import Actor, EventSocket, assert_success, read_json
from vahini.domain.enums import RideType, Role, Verification
from vahini.domain.geo import Point, move_point
from vahini.schemas.accounts import UserView
from vahini.services.accounts.sessions import create_session

PICKUP = {"lat": 12.9719, "lng": 77.6412, "label": "14 Jasmine Lane"}
DROP = {"lat": 12.9352, "lng": 77.6245, "label": "7 Tamarind Court"}


def move_north(distance_m, origin=PICKUP):
    point = move_point(Point(origin["lat"], origin["lng"]), 0, distance_m)
    return {"lat": point.lat, "lng": point.lng}


def build_booking(quote, **overrides):
    return {
        "quoteId": quote["id"],
        "rideType": "mini",
        "paymentMethod": "cash",
        "womanTravellerConfirmed": True,
        **overrides,
    }


@dataclass
class BookedRide:
    id: str
    code: str
    passenger: Actor
    driver: Actor | None = None

    @property
    def path(self):
        return f"/rides/{self.id}"

    async def fetch_view(self):
        """Return the ride as its passenger sees it."""
        return await self.passenger.fetch_json(self.path)

    async def fetch_fee(self):
        return (await self.fetch_view())["fee"]


class Scenario:
    def __init__(self, app, client):
        self.app = app
        self.client = client
        self.context = app.state.context
        self.socket_url = str(client.base_url.copy_with(scheme="ws", path="/ws"))
        self._sockets = []

    async def advance_clock(self, seconds):
        self.context.adapters.clock.advance_time(seconds)
        await self.app.state.job_runner.run_all_jobs()

    async def open_socket(self, actor):
        connection = await connect(self.socket_url, additional_headers=actor.headers, proxy=None)
        self._sockets.append(connection)
        return EventSocket(connection)

    async def close_sockets(self):
        for connection in self._sockets:
            await connection.close()

    async def create_actor(self, role, **options):
        session = await create_account(self.context, Role(role), **options)
        return Actor(self.client, session.token, session.user)

    async def create_passenger(self, **options):
        return await self.create_actor("passenger", **options)

    async def create_operator(self):
        return await self.create_actor("ops")

    async def sign_up(self, role, phone, name="Asha Rao"):
        async with self.context.begin_transaction() as session:
            token = create_session(self.context, session, phone)
        body = {"name": name, "role": role}
        user = read_json(await Actor(self.client, token, None).post("/me", body))
        return Actor(self.client, token, UserView.model_validate(user))

    async def create_driver(
        self, ride_type="mini", verification="approved", *, is_selfie_waived=True, **options
    ):
        """The waiver lets a test move the clock by days."""
        driver = await self.create_actor(
            "driver",
            ride_type=RideType(ride_type),
            verification=Verification(verification),
            **options,
        )
        if is_selfie_waived:
            await waive_selfie(self.context, driver.id)
        return driver

    async def create_online_driver(self, distance_m=1000, **options):
        driver = await self.create_driver(**options)
        assert_success(await driver.put("/driver/availability", {"online": True}))
        await self.send_ping(driver, move_north(distance_m))
        return driver

    def format_now(self):
        return self.context.get_now().isoformat()

    def build_ping(self, point, **overrides):
        at = self.format_now()
        return {"lat": point["lat"], "lng": point["lng"], "heading": 0, "at": at, **overrides}

    async def send_ping(self, driver, point, **overrides):
        assert_success(await driver.post("/driver/pings", [self.build_ping(point, **overrides)]))

    async def create_quote(self, passenger, pickup=PICKUP, drop=DROP):
        return read_json(await passenger.post("/quotes", {"pickup": pickup, "drop": drop}))

    async def book_ride(self, passenger=None, drop=DROP, **overrides):
        passenger = passenger or await self.create_passenger()
        booking = build_booking(await self.create_quote(passenger, drop=drop), **overrides)
        ride = read_json(await passenger.post("/rides", booking))
        return BookedRide(ride["id"], ride["code"], passenger)

    async def answer_offer(self, driver, ride, accepted=True):
        return await driver.post(
            "/driver/offer/response", {"rideId": ride.id, "accepted": accepted}
        )

    async def match_waiting_ride(self, **driver_options):
        """A new driver accepts the ride that is searching."""
        driver = await self.create_online_driver(**driver_options)
        await self.advance_clock(1)
        answer = {"rideId": (await driver.fetch_json("/driver/offer"))["rideId"], "accepted": True}
        assert_success(await driver.post("/driver/offer/response", answer))

    async def create_arriving_ride(self, passenger=None, driver=None, **overrides):
        """The driver is 100 m from the pickup, unless one is passed in."""
        driver = driver or await self.create_online_driver(distance_m=100)
        ride = await self.book_ride(passenger, **overrides)
        assert_success(await self.answer_offer(driver, ride))
        ride.driver = driver
        return ride

    async def create_arrived_ride(self, **options):
        ride = await self.create_arriving_ride(**options)
        assert_success(await ride.driver.post(f"{ride.path}/arrive"))
        return ride

    async def create_started_ride(self, **options):
        ride = await self.create_arrived_ride(**options)
        assert_success(await ride.driver.post(f"{ride.path}/start", {"code": ride.code}))
        return ride

    async def create_completed_ride(self, **options):
        """The trip ends as it starts, so it costs the minimum fare."""
        ride = await self.create_started_ride(**options)
        await self.complete_trip(ride)
        return ride

    async def complete_trip(self, ride):
        """End without a position, and answer the early-ending check that follows."""
        assert_success(await ride.driver.post(f"{ride.path}/complete"))
        assert_success(await ride.passenger.post(f"{ride.path}/safety-checks/okay"))

    async def create_paid_ride(self, **options):
        ride = await self.create_completed_ride(**options)
        assert_success(await ride.driver.post(f"{ride.path}/cash-confirmation"))
        return ride

    async def create_ride_with_fee(self, **options):
        """The passenger cancels after the driver has arrived, for ₹30. The driver goes offline."""
        ride = await self.create_arrived_ride(**options)
        assert_success(await ride.passenger.post(f"{ride.path}/cancel", {"acceptedFee": 30}))
        assert_success(await ride.driver.put("/driver/availability", {"online": False}))
        return ride

    async def wait_with_pings(self, driver, seconds, point=PICKUP, **overrides):
        """Advance the clock while `driver` keeps pinging from `point`."""
        pings = []
        for elapsed_s in range(0, seconds, 5):
            self.context.adapters.clock.advance_time(min(5, seconds - elapsed_s))
            pings.append(self.build_ping(point, **overrides))
        assert_success(await driver.post("/driver/pings", pings))
        await self.advance_clock(0)

    async def drive_north(self, ride, step_m, step_count, **overrides):
        """Move from the pickup in 5 s steps. Return the last ping, which is not yet sent."""
        pings = [self.build_ping(PICKUP, **overrides)]
        for step in range(1, step_count + 1):
            self.context.adapters.clock.advance_time(5)
            pings.append(self.build_ping(move_north(step * step_m), **overrides))
        assert_success(await ride.driver.post("/driver/pings", pings[:-1]))
        return pings[-1]

    async def change_destination(self, ride, point):
        body = {"drop": {**point, "label": "9 Peepal Road"}}
        quote = read_json(await ride.passenger.post(f"{ride.path}/destination-quotes", body))
        assert_success(
            await ride.passenger.put(f"{ride.path}/destination", {"quoteId": quote["id"]})
        )

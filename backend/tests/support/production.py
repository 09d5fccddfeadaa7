"""A client of a running `vahini serve`: requests over HTTP, sign-in codes over SMTP."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

import httpx

from benchmarks.harness import Deployment
from tests.support.actor import Actor, assert_success, read_json
from tests.support.documents import CHECKLIST, upload_application
from tests.support.scenario import DROP, PICKUP, BookedRide, build_booking
from tests.support.smtp import run_smtp_server

OPERATOR_PHONE = "9876500001"
DRIVER_PHONE = "9876500002"
PASSENGER_PHONE = "9876500003"


@dataclass
class ProductionServer:
    deployment: Deployment
    client: httpx.AsyncClient
    inbox: list

    def list_texts(self, phone):
        return [message.get_content() for message in self.inbox if phone in message["To"]]

    def read_log_entries(self):
        return [json.loads(line) for line in self.deployment.log_path.read_text().splitlines()]

    async def sign_in(self, phone):
        assert_success(await self.client.post("/auth/otp/request", json={"phone": phone}))
        body = {"phone": phone, "code": self.list_texts(phone)[-1][:6]}
        session = read_json(await self.client.post("/auth/otp/verify", json=body))
        return Actor(self.client, session["token"], None)

    async def sign_up(self, phone, role):
        actor = await self.sign_in(phone)
        actor.id = read_json(await actor.post("/me", {"name": "Asha Rao", "role": role}))["id"]
        return actor

    async def create_online_driver(self):
        arguments = ["create-ops-user", "--phone", OPERATOR_PHONE, "--name", "Night Desk"]
        await asyncio.to_thread(self.deployment.run_command, *arguments)
        operator = await self.sign_in(OPERATOR_PHONE)
        driver = await self.sign_up(DRIVER_PHONE, "driver")
        assert_success(await upload_application(driver))
        assert_success(await operator.post(f"/ops/drivers/{driver.id}/approval", CHECKLIST))
        assert_success(await driver.put("/driver/availability", {"online": True}))
        now = datetime.now(UTC).isoformat()
        ping = {"lat": PICKUP["lat"], "lng": PICKUP["lng"], "heading": 0, "at": now}
        assert_success(await driver.post("/driver/pings", [ping]))
        return driver

    async def create_paid_ride(self):
        passenger = await self.sign_up(PASSENGER_PHONE, "passenger")
        driver = await self.create_online_driver()
        quote = read_json(await passenger.post("/quotes", {"pickup": PICKUP, "drop": DROP}))
        view = read_json(await passenger.post("/rides", build_booking(quote, rideType="auto")))
        ride = BookedRide(view["id"], view["code"], passenger, driver)
        answer = {"rideId": ride.id, "accepted": True}
        assert_success(await driver.post("/driver/offer/response", answer))
        assert_success(await driver.post(f"{ride.path}/arrive"))
        assert_success(await driver.post(f"{ride.path}/start", {"code": ride.code}))
        assert_success(await driver.post(f"{ride.path}/complete"))
        assert_success(await driver.post(f"{ride.path}/cash-confirmation"))
        return ride


@asynccontextmanager
async def run_production_server(deployment):
    with (
        run_smtp_server(int(deployment.environment["SMTP_PORT"])) as inbox,
        deployment.run_server(worker_count=2),
    ):
        async with httpx.AsyncClient(
            base_url=deployment.base_url, trust_env=False, timeout=60
        ) as client:
            yield ProductionServer(deployment, client, inbox)

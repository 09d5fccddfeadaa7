import pytest
from click.testing import CliRunner
from sqlalchemy import select
from websockets.asyncio.client import connect

from benchmarks.harness import create_deployment
from benchmarks.population import create_users
from dev.database import create_throwaway_database
from tests.support.actor import EventSocket, assert_success
from tests.support.production import PASSENGER_PHONE, run_production_server
from vahini.cli import cli
from vahini.database import begin_standalone_transaction
from vahini.domain.enums import Role
from vahini.models.account import SignInCodeSend

# Random digits could match a sign-in code by chance.
VARYING_FIELDS = {"timestamp": None, "request_id": None}


@pytest.fixture(scope="module")
def deployment():
    with create_deployment() as deployment:
        yield deployment


def test_serve_refuses_unmigrated_database(deployment, server_url):
    with create_throwaway_database(server_url) as database_url:
        environment = deployment.environment | {"DATABASE_URL": database_url}

        result = CliRunner().invoke(cli, ["serve"], env=environment)

    assert (result.exit_code, result.output) == (
        1,
        "Error: The database does not have this release's schema. Run `vahini migrate`.\n",
    )


async def test_log_of_ride_holds_no_personal_data(deployment):
    async with run_production_server(deployment) as server:
        ride = await server.create_paid_ride()
        token = ride.passenger.token
        assert_success(await ride.passenger.get("/places?q=Jasmine&lat=12.9719&lng=77.6412"))
        assert (await server.client.get("/trip?t=share-token")).status_code == 404
        assert (await server.client.get("/trip/share-token/data")).status_code == 404
        socket_url = f"{deployment.socket_url}?token={token}"
        async with connect(socket_url, additional_headers=ride.passenger.headers, proxy=None):
            pass

    entries = server.read_log_entries()

    log = str([entry | VARYING_FIELDS for entry in entries])
    sign_in_code = server.list_texts(PASSENGER_PHONE)[0][:6]
    values = [PASSENGER_PHONE, sign_in_code, token, "share-token", "12.9719", "Jasmine"]
    assert "/trip/{token}/data" in log
    assert [value for value in values if value in log] == []


async def test_sign_in_limit_uses_address_that_proxy_appended(deployment):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    async with run_production_server(deployment) as server:
        body = {"phone": "+919876501234"}
        assert_success(await server.client.post("/auth/otp/request", json=body, headers=headers))

    async with begin_standalone_transaction(deployment.database_url) as session:
        query = select(SignInCodeSend.client_address).filter_by(phone="+919876501234")
        assert await session.scalar(query) == "203.0.113.7"


async def test_shutdown_closes_sockets_with_service_restart_code(deployment):
    [driver] = await create_users(deployment, Role.DRIVER, 1)
    with deployment.run_server(worker_count=2) as process:
        connection = await connect(
            deployment.socket_url, additional_headers=driver.headers, proxy=None
        )

        process.terminate()

        assert await EventSocket(connection).wait_for_close_code() == 1012

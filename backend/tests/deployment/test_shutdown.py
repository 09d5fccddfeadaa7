from tests.support.database import fetch_column
from vahini.app import create_app, run_realtime
from vahini.models.driver import DriverPosition
from vahini.schemas.pings import Ping


async def test_shutdown_stores_buffered_pings(scenario, context):
    await scenario.create_online_driver()
    await scenario.advance_clock(60)
    ping = Ping.model_validate(scenario.build_ping({"lat": 12.98, "lng": 77.64}))
    [driver_id] = await fetch_column(context, DriverPosition.driver_id)
    worker = create_app(context.settings, context.adapters)

    async with run_realtime(worker):
        await worker.state.ping_buffer.add_ping(driver_id, ping)
    await worker.state.context.engine.dispose()

    assert await fetch_column(context, DriverPosition.lat) == [12.98]

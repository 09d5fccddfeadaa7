from datetime import UTC, datetime, timedelta

import pytest

from dev.clock_jump import resume_clock
from vahini.models.monitoring import Heartbeat


@pytest.mark.parametrize(("heartbeat_offset_h", "expected_offset_h"), [(24, 24), (-24, 0)])
async def test_clock_resumes_only_from_future_heartbeat(
    dev_app, heartbeat_offset_h, expected_offset_h
):
    context, started_at = dev_app.state.context, datetime.now(UTC)
    async with context.begin_transaction() as session:
        session.add(Heartbeat(recorded_at=started_at + timedelta(hours=heartbeat_offset_h)))

    await resume_clock(context)

    assert round((context.get_now() - started_at) / timedelta(hours=1)) == expected_offset_h

import pytest

from benchmarks.faults import FAULTS, measure_recovery, start_fault_run

pytestmark = pytest.mark.faults


@pytest.fixture(scope="module")
def fault_run():
    with start_fault_run() as run:
        yield run


@pytest.mark.parametrize("fault_name", FAULTS)
async def test_rides_and_clients_recover_from_fault(fault_run, fault_name):
    report = await measure_recovery(fault_run, FAULTS[fault_name], ride_count=10)

    assert report.violations == []

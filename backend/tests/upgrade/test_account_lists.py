import pytest
from sqlalchemy import select

from vahini.models.account import User

RIDER_PATHS = ["/me", "/rides", "/rides/current", "/notices", "/tickets", "/safety"]
PASSENGER_PATHS = [
    *RIDER_PATHS,
    "/fees",
    "/me/saved-places",
    "/me/recent-places",
    "/me/regular-drivers",
    "/scheduled-rides",
]
DRIVER_PATHS = [
    *RIDER_PATHS,
    "/driver/profile",
    "/driver/earnings",
    "/driver/earnings/today",
    "/driver/earnings/entries?day=2027-01-11",
    "/driver/balance",
    "/driver/statement",
]
OPERATOR_PATHS = [
    "/me",
    "/notices",
    "/tickets",
    "/ops/balances",
    "/ops/check-ins",
    "/ops/drivers",
    "/ops/expiring-documents",
    "/ops/fare-rules",
    "/ops/fleet",
    "/ops/incidents",
    "/ops/places",
    "/ops/refunds",
    "/ops/reports",
    "/ops/rides",
    "/ops/scheduled-rides",
    "/ops/today",
    "/ops/users",
    "/ops/workload",
]


async def list_active_names(upgraded, role):
    async with upgraded.context.begin_transaction() as session:
        query = select(User.name).where(User.role == role, User.status == "active")
        return (await session.scalars(query)).all()


async def list_failed_requests(upgraded, names, paths):
    actors = {name: await upgraded.sign_in(name) for name in names}
    return [
        (name, path, response.text)
        for name, actor in actors.items()
        for path in paths
        if not (response := await actor.get(path)).is_success
    ]


@pytest.mark.parametrize(
    ("role", "account_count", "paths"),
    [("passenger", 10, PASSENGER_PATHS), ("driver", 10, DRIVER_PATHS), ("ops", 1, OPERATOR_PATHS)],
)
async def test_every_released_account_loads_its_lists(upgraded, role, account_count, paths):
    names = await list_active_names(upgraded, role)

    assert (len(names), await list_failed_requests(upgraded, names, paths)) == (account_count, [])

import pytest

from tests.support.actor import assert_success, read_json


async def search_accounts(operator, **params):
    return read_json(await operator.get("/ops/users", params=params))


async def list_linked_ids(operator, user):
    account = await operator.fetch_json(f"/ops/users/{user.id}")
    return [linked_account["id"] for linked_account in account["linkedAccounts"]]


@pytest.fixture
async def successor(scenario, passenger):
    assert_success(await passenger.delete("/me"))
    return await scenario.sign_up("passenger", passenger.phone)


@pytest.fixture
async def _two_pages_of_same_name(scenario):
    for _ in range(23):
        await scenario.create_passenger(name="Zarina Khan")


async def test_deleted_account_links_to_successor(operator, passenger, successor):
    assert await list_linked_ids(operator, passenger) == [successor.id]


async def test_successor_links_to_deleted_account(operator, passenger, successor):
    assert await list_linked_ids(operator, successor) == [passenger.id]


@pytest.mark.parametrize("query", ["Shobha", "Yamuna"])
async def test_renamed_driver_is_found_by_either_name(scenario, operator, query):
    driver = await scenario.create_driver(name="Shobha Naik")
    assert_success(await driver.patch("/me", {"name": "Yamuna Gowda"}))

    [account] = (await search_accounts(operator, q=query))["items"]

    assert (account["name"], account["verifiedName"]) == ("Yamuna Gowda", "Shobha Naik")


@pytest.mark.parametrize(("query", "expected_count"), [("zu", 1), ("qa", 1), ("ub", 0)])
async def test_short_word_matches_start_of_word(scenario, operator, query, expected_count):
    await scenario.create_passenger(name="Zubeida Qadri")

    assert len((await search_accounts(operator, q=query))["items"]) == expected_count


@pytest.mark.usefixtures("_two_pages_of_same_name")
async def test_search_continues_on_second_page(operator):
    cursor = (await search_accounts(operator, q="Zarina"))["nextCursor"]

    assert len((await search_accounts(operator, q="Zarina", cursor=cursor))["items"]) == 3

from dev.seed import TEST_ACCOUNTS, find_or_create_user
from tests.support.actor import read_json
from tests.support.check_ins import SELFIE_VALIDITY_S, go_online, sign_in_again


async def test_seeded_driver_signs_in_and_goes_online_a_day_later(scenario):
    user = await find_or_create_user(scenario.context, TEST_ACCOUNTS[1])
    await scenario.advance_clock(SELFIE_VALIDITY_S)

    driver = await sign_in_again(scenario, user)

    assert read_json(await go_online(driver))["online"] is True

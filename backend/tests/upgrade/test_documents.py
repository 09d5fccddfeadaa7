async def test_released_driver_has_no_recorded_dates_or_colour(upgraded):
    driver = await upgraded.sign_in("Driver Paid")

    profile = await driver.fetch_json("/driver/profile")

    assert [item["status"] for item in profile["documents"]] == ["not_recorded"] * 3
    assert profile["vehicle"]["colour"] is None

from tests.support.debts import list_notice_values


async def test_released_ride_notice_names_driver(upgraded):
    passenger = await upgraded.sign_in("Passenger Paid")

    assert await list_notice_values(passenger, "ride_matched", "personName") == ["Driver Paid"]


async def test_released_report_notice_names_reported_user(upgraded):
    operator = await upgraded.sign_in("Night Desk")

    assert await list_notice_values(operator, "report_filed", "personName") == ["Passenger Unpaid"]

async def test_released_tickets_are_in_queue_order(upgraded):
    operator = await upgraded.sign_in("Night Desk")

    tickets = (await operator.fetch_json("/tickets?status=open"))["items"]

    assert [(ticket["category"], ticket["isAwaitingSupport"]) for ticket in tickets] == [
        ("payment", True),
        ("other", False),
    ]

from uuid import uuid4

import pytest

from tests.support.actor import assert_success, read_json, send_concurrently

TICKET = {"category": "trip", "text": "I left my bag"}


@pytest.fixture
async def ticket_path(passenger):
    return f"/tickets/{read_json(await passenger.post('/tickets', TICKET))['id']}"


@pytest.mark.parametrize("text", ["", " \n ", "\u200b\u200d", "x" * 2001, "bag\x00"])
async def test_ticket_with_invalid_text_is_not_stored(passenger, text):
    response = await passenger.post("/tickets", TICKET | {"text": text})

    assert response.status_code == 422
    assert (await passenger.fetch_json("/tickets"))["items"] == []


async def test_ticket_keeps_longest_text_whole(passenger):
    text = "<b>'ಕ'</b>" * 200

    ticket = read_json(await passenger.post("/tickets", TICKET | {"text": text}))

    assert ticket["messages"][0]["text"] == text


async def test_ticket_cannot_link_ride_of_other_user(scenario, passenger):
    ride = await scenario.book_ride()

    assert (await passenger.post("/tickets", TICKET | {"rideId": ride.id})).status_code == 404


async def test_ticket_retry_stores_one_ticket(passenger):
    body = TICKET | {"requestId": str(uuid4())}

    await send_concurrently(passenger.post("/tickets", body) for _ in range(2))

    assert len((await passenger.fetch_json("/tickets"))["items"]) == 1


async def test_reply_retry_stores_one_message(passenger, ticket_path):
    body = {"text": "Any news?", "requestId": str(uuid4())}
    assert_success(await passenger.post(f"{ticket_path}/messages", body))

    ticket = read_json(await passenger.post(f"{ticket_path}/messages", body))

    assert [message["text"] for message in ticket["messages"]] == ["I left my bag", "Any news?"]


async def test_support_reply_publishes_event_to_owner(scenario, operator, passenger, ticket_path):
    socket = await scenario.open_socket(passenger)

    assert_success(await operator.post(f"{ticket_path}/messages", {"text": "We found it"}))

    assert (await socket.receive_event("data.changed"))["topic"] == "tickets"


async def test_closed_ticket_leaves_open_queue(operator, ticket_path):
    assert_success(await operator.post(f"{ticket_path}/closure"))

    assert (await operator.fetch_json("/tickets?status=open"))["items"] == []


async def test_owner_reply_reopens_ticket(operator, passenger, ticket_path):
    assert_success(await operator.post(f"{ticket_path}/closure"))

    ticket = read_json(await passenger.post(f"{ticket_path}/messages", {"text": "Not solved"}))

    assert ticket["status"] == "open"


async def test_list_omits_tickets_of_others(scenario, ticket_path):
    other_passenger = await scenario.create_passenger()

    assert (await other_passenger.fetch_json("/tickets"))["items"] == []


@pytest.mark.parametrize(("role", "expected_count"), [("operator", 0), ("passenger", 1)])
async def test_workload_counts_ticket_only_while_it_awaits_support(
    operator, passenger, ticket_path, role, expected_count
):
    author = {"operator": operator, "passenger": passenger}[role]

    assert_success(await author.post(f"{ticket_path}/messages", {"text": "Hello"}))

    assert (await operator.fetch_json("/ops/workload"))["openTicketCount"] == expected_count


async def test_retry_with_changed_category_updates_ticket(passenger):
    body = TICKET | {"requestId": str(uuid4())}
    assert_success(await passenger.post("/tickets", body))

    ticket = read_json(await passenger.post("/tickets", body | {"category": "safety"}))

    assert (ticket["category"], len(ticket["messages"])) == ("safety", 1)


async def test_retry_with_changed_text_appends_message(passenger):
    body = TICKET | {"requestId": str(uuid4())}
    assert_success(await passenger.post("/tickets", body))

    ticket = read_json(await passenger.post("/tickets", body | {"text": "A red bag"}))

    assert [message["text"] for message in ticket["messages"]] == ["I left my bag", "A red bag"]


async def test_request_id_of_another_user_amends_nothing(scenario, passenger):
    body = TICKET | {"requestId": str(uuid4())}
    assert_success(await passenger.post("/tickets", body))
    other_passenger = await scenario.create_passenger()

    assert (await other_passenger.post("/tickets", body)).status_code == 404


@pytest.fixture
def open_ticket(scenario, passenger):
    async def open_later_ticket(category, text):
        scenario.context.adapters.clock.advance_time(1)
        ticket = read_json(await passenger.post("/tickets", {"category": category, "text": text}))
        return f"/tickets/{ticket['id']}"

    return open_later_ticket


async def fetch_previews(actor, query="status=open"):
    page = await actor.fetch_json(f"/tickets?{query}")
    return [ticket["lastMessagePreview"] for ticket in page["items"]]


async def test_queue_orders_by_awaiting_reply_then_safety_then_age(operator, open_ticket):
    assert_success(
        await operator.post(f"{await open_ticket('other', 'Hi')}/messages", {"text": "Answered"})
    )
    assert_success(
        await operator.post(f"{await open_ticket('safety', 'Hi')}/messages", {"text": "Safe now"})
    )
    await open_ticket("trip", "Older")
    await open_ticket("safety", "Followed")
    await open_ticket("payment", "Newer")

    assert await fetch_previews(operator) == ["Followed", "Older", "Newer", "Safe now", "Answered"]


async def test_follow_up_keeps_queue_position(operator, passenger, open_ticket):
    older_path = await open_ticket("trip", "Older")
    await open_ticket("trip", "Newer")

    assert_success(await passenger.post(f"{older_path}/messages", {"text": "Any news?"}))

    assert await fetch_previews(operator) == ["Any news?", "Newer"]


@pytest.fixture
async def full_queue_page(open_ticket):
    for index in range(20):
        await open_ticket("other", f"Question {index}")


async def test_queue_continues_on_next_page(operator, open_ticket, full_queue_page):
    await open_ticket("safety", "Followed")

    cursor = (await operator.fetch_json("/tickets?status=open"))["nextCursor"]

    assert await fetch_previews(operator, f"status=open&cursor={cursor}") == ["Question 19"]


async def test_owner_list_starts_with_latest_update(passenger, open_ticket):
    await open_ticket("safety", "Older")
    await open_ticket("trip", "Newer")

    assert await fetch_previews(passenger) == ["Newer", "Older"]


async def test_ticket_of_deleted_account_refuses_reply(operator, passenger, ticket_path):
    assert_success(await passenger.delete("/me"))

    response = await operator.post(f"{ticket_path}/messages", {"text": "We found it"})

    assert response.status_code == 409


async def test_ticket_of_deleted_account_can_be_closed(operator, passenger, ticket_path):
    assert_success(await passenger.delete("/me"))

    assert read_json(await operator.post(f"{ticket_path}/closure"))["status"] == "closed"


async def test_support_reply_is_stored_after_closure(operator, ticket_path):
    assert_success(await operator.post(f"{ticket_path}/closure"))

    ticket = read_json(await operator.post(f"{ticket_path}/messages", {"text": "We found it"}))

    assert (ticket["status"], ticket["lastMessagePreview"]) == ("closed", "We found it")

import re

from tests.support.actor import assert_success, read_json
from tests.support.safety import CONTACT_PHONE, add_contact


def read_link_path(text):
    """Return the API path of the share link in `text`."""
    return "/trip/" + re.search(r"/trip\?t=([\w-]+)", text)[1]


async def create_link_path(ride, sharer):
    link = read_json(await sharer.post(f"{ride.path}/share-links"))
    return read_link_path(link["url"])


async def create_sos_link_path(scenario, ride, **sos_fields):
    """The passenger raises SOS. Return the link that the contact is texted."""
    await add_contact(ride.passenger)
    assert_success(await ride.passenger.post(f"{ride.path}/sos", sos_fields))
    await scenario.advance_clock(0)
    text = scenario.context.adapters.sms_sender.texts_by_phone[CONTACT_PHONE][-1]
    return read_link_path(text)


async def fetch_trip(client, link_path):
    return read_json(await client.get(f"{link_path}/data"))

import re
from urllib.parse import urlparse

from tests.support.actor import read_json
from tests.support.safety import CONTACT_PHONE, add_contact


async def create_link_path(ride, sharer):
    link = read_json(await sharer.post(f"{ride.path}/share-links"))
    return urlparse(link["url"]).path


async def create_sos_link_path(scenario, ride, **sos_fields):
    """The passenger raises SOS. Return the link that her contact is texted."""
    await add_contact(ride.passenger)
    read_json(await ride.passenger.post(f"{ride.path}/sos", sos_fields))
    await scenario.advance_clock(0)
    text = scenario.context.adapters.sms_sender.texts_by_phone[CONTACT_PHONE][-1]
    return re.search(r"/trip/[\w-]+", text)[0]


async def fetch_trip(client, link_path):
    return read_json(await client.get(f"{link_path}/data"))

from tests.support.sharing import read_link_path

GUEST_PHONE = "+919876505678"
GUEST = {"name": "Meera Nair", "phone": GUEST_PHONE}


async def list_texts(scenario, phone=GUEST_PHONE):
    """Run the jobs twice, so that an SMS that a job queues is also sent."""
    await scenario.advance_clock(0)
    await scenario.advance_clock(0)
    return scenario.context.adapters.sms_sender.texts_by_phone.get(phone, [])


async def find_guest_link_path(scenario):
    """Return the link in the guest's first SMS."""
    return read_link_path((await list_texts(scenario))[0])

from tests.support.actor import read_json

CONTACT_PHONE = "+919876501234"


async def add_contact(user, **fields):
    read_json(await user.patch("/me", {"emergencyContactPhone": CONTACT_PHONE, **fields}))


async def list_open_incidents(operator):
    return (await operator.fetch_json("/ops/incidents?status=unresolved"))["items"]


async def list_open_types(operator):
    return [incident["incidentType"] for incident in await list_open_incidents(operator)]


async def fetch_check_trigger(ride):
    check = (await ride.passenger.fetch_json("/safety"))["check"]
    return check and check["trigger"]

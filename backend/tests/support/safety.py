from tests.support.actor import assert_success

CONTACT_PHONE = "+919876501234"


async def add_contact(user, **fields):
    assert_success(await user.patch("/me", {"emergencyContactPhone": CONTACT_PHONE, **fields}))


async def list_open_incidents(operator):
    return (await operator.fetch_json("/ops/incidents?status=unresolved"))["items"]


async def list_open_types(operator):
    return [incident["incidentType"] for incident in await list_open_incidents(operator)]


async def fetch_check_trigger(ride):
    check = (await ride.passenger.fetch_json("/safety"))["check"]
    return check and check["trigger"]


async def fetch_open_incident(operator):
    """Return the details of the first unresolved incident."""
    incidents = await list_open_incidents(operator)
    return await operator.fetch_json(f"/ops/incidents/{incidents[0]['id']}")


async def raise_sos(actor, ride, **body):
    return await actor.post(f"{ride.path}/sos", body)

from tests.support.actor import Actor, assert_success, read_json
from tests.support.documents import build_image

SELFIE_VALIDITY_S = 20 * 3600


async def upload_selfie(driver, content=None):
    files = {"selfie": ("selfie.jpg", content or build_image())}
    return await driver.post("/driver/check-ins", files=files)


async def list_check_ins(operator):
    return (await operator.fetch_json("/ops/check-ins"))["items"]


async def check_in(driver, operator):
    """Upload a selfie, and return the path of the driver's newest pending check-in."""
    assert_success(await upload_selfie(driver))
    ids = [row["id"] for row in await list_check_ins(operator) if row["driver"]["id"] == driver.id]
    return f"/ops/check-ins/{ids[-1]}"


async def decide_check_in(operator, path, matches):
    assert_success(await operator.post(f"{path}/decision", {"matches": matches}))


async def go_online(driver):
    return await driver.put("/driver/availability", {"online": True})


async def sign_in_again(scenario, user):
    """Sign in with an SMS code, as on another phone."""
    client, body = scenario.client, {"phone": user.phone}
    assert_success(await client.post("/auth/otp/request", json=body))
    code = scenario.context.adapters.sms_sender.texts_by_phone[user.phone][-1][:6]
    session = read_json(await client.post("/auth/otp/verify", json=body | {"code": code}))
    return Actor(client, session["token"], user)

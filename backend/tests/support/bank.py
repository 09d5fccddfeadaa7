import hmac
import json

from tests.support.actor import assert_success, read_json

CALLBACK_SECRET = "fedcba9876543210" * 4


def sign_body(body, secret=CALLBACK_SECRET):
    return hmac.new(secret.encode(), body, "sha256").hexdigest()


async def report_result(client, payment, status="paid", secret=CALLBACK_SECRET, **overrides):
    """Call the payment callback as the operator's bank would."""
    result = {
        "reference": payment["id"].replace("-", ""),
        "status": status,
        "amount": payment["amount"],
        "providerRef": "BANK4711",
    }
    body = json.dumps(result | overrides).encode()
    headers = {
        "Content-Type": "application/json",
        "X-Signature": sign_body(body, secret),
    }
    return await client.post("/payments/callback", content=body, headers=headers)


async def start_checkout(ride):
    return read_json(await ride.passenger.post("/payments", {"rideId": ride.id}))


async def switch_method(ride, method):
    assert_success(
        await ride.passenger.put(f"{ride.path}/payment-method", {"paymentMethod": method})
    )


async def fetch_payment_state(ride):
    payment = (await ride.fetch_view())["payment"]
    return payment["method"], payment["status"]

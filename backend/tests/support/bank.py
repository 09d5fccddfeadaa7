import hmac
import json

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

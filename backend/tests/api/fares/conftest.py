import pytest

from tests.support.actor import read_json

# Every trip costs ₹100 before the optional terms.
FLAT_RULE = {"base": 100, "perKm": 0, "perMin": 0, "minimum": 100, "cancelFee": 30}


@pytest.fixture
def put_rule(operator):
    async def send_rule(**terms):
        return await operator.put("/ops/fare-rules/mini", FLAT_RULE | terms)

    return send_rule


@pytest.fixture
def set_rule(put_rule):
    async def save_rule(**terms):
        return read_json(await put_rule(**terms))

    return save_rule

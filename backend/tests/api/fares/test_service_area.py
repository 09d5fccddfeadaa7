import pytest

from dev.settings import DevSettings
from tests.support.actor import get_error
from tests.support.scenario import move_north
from vahini.settings import ProductionSettings

CITY_CENTRE = {"lat": 12.9716, "lng": 77.5946}


@pytest.fixture
def request_quote(context, passenger, monkeypatch):
    """Distances are north of the city centre, whose service radius is 60 km."""
    monkeypatch.setattr(context.settings, "service_radius_km", 60)

    async def send_request(pickup_m, drop_m):
        pickup = {**move_north(pickup_m, CITY_CENTRE), "label": "Pickup"}
        drop = {**move_north(drop_m, CITY_CENTRE), "label": "Drop"}
        return await passenger.post("/quotes", {"pickup": pickup, "drop": drop})

    return send_request


async def test_pickup_beyond_radius_is_refused(request_quote):
    assert get_error(await request_quote(60_100, 55_000)) == (422, "outside_service_area")


async def test_drop_beyond_radius_is_quoted(request_quote):
    assert (await request_quote(59_900, 65_000)).is_success


@pytest.mark.parametrize(
    ("settings_class", "expected_radius_km"), [(ProductionSettings, 60), (DevSettings, None)]
)
def test_default_service_radius(settings_class, expected_radius_km):
    assert settings_class.model_fields["service_radius_km"].default == expected_radius_km

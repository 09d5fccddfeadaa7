import asyncio

import pytest
from sqlalchemy import select

from tests.support.actor import assert_success, read_json
from tests.support.osm import OsmBuilder
from tests.support.places import search_labels
from vahini.models.audit import AuditEntry
from vahini.services.system.database_setup import prepare_database

GATE = {"name": "Zinnia Heights Gate", "lat": 12.9385, "lng": 77.6305}


@pytest.fixture
async def gate(operator):
    return read_json(await operator.post("/ops/places", GATE))


async def list_names(operator):
    return [place["name"] for place in (await operator.fetch_json("/ops/places"))["items"]]


@pytest.mark.parametrize("query", ["zinnia", "heights zin", "zinia heights"])
async def test_added_place_is_found(gate, passenger, query):
    assert (await search_labels(passenger, query))[0] == "Zinnia Heights Gate"


async def test_added_place_takes_area_of_nearest_place(gate):
    assert gate["area"] == "Koramangala"


async def test_place_far_from_map_has_no_area(operator):
    place = read_json(await operator.post("/ops/places", {**GATE, "lat": 19.07}))

    assert place["area"] == ""


async def test_added_place_names_nearby_pin(gate, passenger):
    place = await passenger.fetch_json("/places/nearest?lat=12.9386&lng=77.6305")

    assert place["label"] == "Zinnia Heights Gate"


async def test_concurrent_repeats_add_one_place(operator):
    await asyncio.gather(operator.post("/ops/places", GATE), operator.post("/ops/places", GATE))

    assert await list_names(operator) == ["Zinnia Heights Gate"]


async def test_same_name_elsewhere_is_another_place(gate, operator):
    assert_success(await operator.post("/ops/places", {**GATE, "lat": 12.9405}))

    assert await list_names(operator) == ["Zinnia Heights Gate", "Zinnia Heights Gate"]


@pytest.mark.parametrize("name", [" ", "...", "🏠", "a" * 81])
async def test_invalid_name_is_refused(operator, name):
    response = await operator.post("/ops/places", {**GATE, "name": name})

    assert response.status_code == 422


async def test_added_place_survives_map_import(gate, passenger, import_city):
    osm = OsmBuilder()
    osm.add_street((0, 0), (1000, 0))

    await import_city(osm)

    assert await search_labels(passenger, "zinia") == ["Zinnia Heights Gate"]


async def test_added_place_survives_migration(gate, passenger, settings):
    await prepare_database(settings.database_url)

    assert await search_labels(passenger, "zinia") == ["Zinnia Heights Gate"]


async def test_removed_place_is_not_found(gate, operator, passenger):
    assert_success(await operator.delete(f"/ops/places/{gate['id']}"))

    assert await search_labels(passenger, "zinnia") == []


async def test_repeated_changes_are_audited_once(gate, operator, context):
    assert_success(await operator.post("/ops/places", GATE))
    assert_success(await operator.delete(f"/ops/places/{gate['id']}"))
    assert_success(await operator.delete(f"/ops/places/{gate['id']}"))

    async with context.begin_transaction() as session:
        entries = await session.execute(select(AuditEntry.action, AuditEntry.detail))
    assert sorted(entries) == [
        ("add_place", "Zinnia Heights Gate"),
        ("remove_place", "Zinnia Heights Gate"),
    ]

import pytest

from tests.support.osm import ORIGIN, OsmBuilder, get_grid_point
from tests.support.places import find_nearest, search_labels, search_places
from vahini.domain.geo import Point
from vahini.services.system.database_setup import prepare_database

MUMBAI = Point(19.076, 72.8777)
SQUARE = [(0, 200), (50, 200), (50, 250), (0, 250), (0, 200)]


def build_city(origin=ORIGIN, **street_tags):
    osm = OsmBuilder(origin)
    osm.add_street((0, 0), (1000, 0), **street_tags)
    return osm


@pytest.mark.parametrize("query", ["tulsi cafe", "ತುಳಸಿ", "तुलसी कैफे", "basil house", "tulsy cafe"])
async def test_imported_place_is_found_by_any_name(passenger, import_city, query):
    osm = build_city()
    names = {"name:kn": "ತುಳಸಿ ಕೆಫೆ", "name:hi": "तुलसी कैफे", "old_name": "Udupi;Basil House"}
    osm.add_node((0, 50), {"amenity": "cafe", "name": "Tulsi Café", **names})
    await import_city(osm)

    assert (await search_labels(passenger, query))[0] == "Tulsi Café"


async def test_building_outline_is_found_once(passenger, import_city):
    osm = build_city()
    osm.add_way(SQUARE, {"building": "yes", "name": "Tulsi Towers"})
    await import_city(osm)

    assert await search_labels(passenger, "tulsi") == ["Tulsi Towers"]


async def test_multipolygon_is_found(passenger, import_city):
    osm = build_city()
    tags = {"type": "multipolygon", "leisure": "park", "name": "Tulsi Garden"}
    osm.add_relation([("w", osm.add_way(SQUARE, {}), "outer")], tags)
    await import_city(osm)

    assert await search_labels(passenger, "tulsi") == ["Tulsi Garden"]


async def test_street_of_several_ways_is_found_once(passenger, import_city):
    osm = build_city(name="Tulsi Road")
    osm.add_street((1000, 0), (1500, 0), name="Tulsi Road")
    await import_city(osm)

    assert await search_labels(passenger, "tulsi") == ["Tulsi Road"]


async def test_result_carries_nearest_locality(passenger, import_city):
    osm = build_city(MUMBAI, name="Tulsi Road")
    osm.add_node((500, 900), {"place": "suburb", "name": "Kurla"})
    osm.add_node((500, 4000), {"place": "suburb", "name": "Powai"})
    await import_city(osm)

    assert (await search_places(passenger, "tulsi"))[0]["area"] == "Kurla"


async def test_important_place_ranks_above_slightly_nearer_one(passenger, import_city):
    osm = build_city()
    osm.add_node((0, 100), {"shop": "bakery", "name": "Tulsi Bakery"})
    osm.add_node((0, 2000), {"railway": "station", "name": "Tulsi Junction"})
    await import_city(osm)

    labels = await search_labels(passenger, "tulsi", lat=ORIGIN.lat, lng=ORIGIN.lng)

    assert labels == ["Tulsi Junction", "Tulsi Bakery"]


@pytest.mark.parametrize(
    ("position", "expected_label"),
    [
        ((700, 20), "Tulsi Road"),
        ((10, 20), "Udupi Cafe, Tulsi Road"),
        ((0, 300), "Udupi Cafe"),
        ((0, -400), "Kurla"),
    ],
)
async def test_pin_is_named_by_street_and_area(passenger, import_city, position, expected_label):
    osm = build_city(MUMBAI, name="Tulsi Road")
    osm.add_node((0, 30), {"amenity": "cafe", "name": "Udupi Cafe"})
    osm.add_node((500, 900), {"place": "suburb", "name": "Kurla"})
    await import_city(osm)
    pin = get_grid_point(*position, MUMBAI)

    place = await find_nearest(passenger, pin.lat, pin.lng)

    assert (place["label"], place["area"]) == (expected_label, "Kurla")


@pytest.mark.parametrize("street_tags", [{}, {"name": "Tulsi Road"}])
async def test_import_of_bengaluru_keeps_bundled_places(passenger, import_city, street_tags):
    await import_city(build_city(**street_tags))

    assert await search_labels(passenger, "nimhans") == ["NIMHANS"]


async def test_import_of_another_city_removes_bundled_places(passenger, import_city):
    await import_city(build_city(MUMBAI, name="Tulsi Road"))

    assert await search_labels(passenger, "nimhans") == []


async def test_second_import_replaces_places_of_first(passenger, import_city):
    await import_city(build_city(name="Tulsi Road"))
    await import_city(build_city(name="Tulsi Avenue"))

    assert await search_labels(passenger, "tulsi") == ["Tulsi Avenue"]


async def test_migration_keeps_imported_places(passenger, import_city, settings):
    await import_city(build_city(name="Tulsi Road"))

    await prepare_database(settings.database_url)

    assert await search_labels(passenger, "tulsi") == ["Tulsi Road"]


async def test_name_that_ends_in_the_country_is_found(passenger, import_city):
    osm = build_city()
    osm.add_node((0, 50), {"amenity": "bank", "name": "Tulsi Bank"})
    osm.add_node((0, 900), {"amenity": "bank", "name": "Tulsi Bank of India"})
    await import_city(osm)

    assert await search_labels(passenger, "tulsi bank india") == ["Tulsi Bank of India"]


async def test_pin_on_map_without_localities_has_rounded_coordinates_as_area(
    passenger, import_city
):
    await import_city(build_city(MUMBAI, name="Tulsi Road"))

    assert (await find_nearest(passenger, MUMBAI.lat, MUMBAI.lng))["area"] == "19.1, 72.9"


async def test_address_lists_street_of_its_locality_then_locality(passenger, import_city):
    osm = build_city(MUMBAI, name="5th Cross")
    osm.add_street((0, 6000), (1000, 6000), name="5th Cross")
    osm.add_node((500, 300), {"place": "suburb", "name": "Kurla"})
    osm.add_node((500, 6300), {"place": "suburb", "name": "Powai"})
    await import_city(osm)

    results = await search_places(passenger, "#12, 5th cross, Powai")

    assert [(result["label"], result["area"]) for result in results] == [
        ("5th Cross", "Powai"),
        ("Powai", "Powai"),
    ]


@pytest.mark.parametrize(
    ("query", "tags"),
    [
        ("bus stand", {"highway": "bus_stop"}),
        ("medical shop near me", {"amenity": "pharmacy"}),
        ("ಪೊಲೀಸ್ ಠಾಣೆ", {"amenity": "police"}),
        ("मंदिर", {"amenity": "place_of_worship", "religion": "hindu"}),
    ],
)
async def test_kind_lists_imported_places_by_distance(passenger, import_city, query, tags):
    osm = build_city(MUMBAI, name="Tulsi Road")
    osm.add_node((0, 900), {"name": "Kurla", **tags})
    osm.add_node((0, 100), {"name": "Powai", **tags})
    await import_city(osm)

    labels = await search_labels(passenger, query, lat=MUMBAI.lat, lng=MUMBAI.lng)

    assert labels == ["Powai", "Kurla"]

import pytest
from sqlalchemy import func, select

from tests.support.actor import get_error
from tests.support.places import find_nearest, search_labels
from vahini.models.place import MapPlace
from vahini.services.maps.place_import import load_bundled_places


async def test_search_returns_position_area_and_distance(passenger):
    results = await passenger.fetch_json("/places?q=mg road metro&lat=12.9855&lng=77.6068")

    assert results[0] == {
        "label": "MG Road Metro Station",
        "area": "MG Road",
        "lat": 12.9755,
        "lng": 77.6068,
        "distanceM": 1112,
    }


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Koram", "Koramangala"),
        ("  KORAMANGALA   5th ", "Koramangala 5th Block"),
        ("5th block, koramangala", "Koramangala 5th Block"),
        ("koramangala ೫", "Koramangala 5th Block"),
        ("m.g. road", "MG Road Metro Station"),
        ("mgroad", "MG Road Metro Station"),
        ("Indira Nagar", "Indiranagar"),
        ("Indiranagar, Bangalore", "Indiranagar"),
        ("st johns", "St John's Medical College Hospital"),
        ("St John’s", "St John's Medical College Hospital"),
        ("airport", "Kempegowda International Airport Terminal 1"),
        ("itpl", "International Tech Park (ITPL)"),
        ("cubbon park", "Cubbon Park"),
        ("opp. cubbon park", "Cubbon Park"),
        ("📍Koramangala🏠", "Koramangala"),
        ("Kora\u200bmangala", "Koramangala"),
        ("Indiranagar 560038", "Indiranagar"),
        ("Indiranagar, Bengaluru, Karnataka 560038, India", "Indiranagar"),
    ],
)
async def test_search_normalizes_query(passenger, query, expected_label):
    assert (await search_labels(passenger, query))[0] == expected_label


@pytest.mark.parametrize("query", ["", "   ", "%", "_", "\\", "':* | !", "' OR 1=1 --zzzz"])
async def test_search_treats_wildcards_and_sql_as_text(passenger, query):
    assert await search_labels(passenger, query) == []


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Kormangala", "Koramangala"),
        ("Hodoi", "Hoodi"),
        ("Jebbal", "Hebbal"),
        ("cubbon parkk", "Cubbon Park"),
        ("park cubon", "Cubbon Park"),
        ("indira nagr", "Indiranagar"),
        ("Maratalli", "Marathahalli"),
    ],
)
async def test_search_corrects_typing_errors(passenger, query, expected_label):
    assert (await search_labels(passenger, query))[0] == expected_label


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("ಕೋರಮಂಗಲ", "Koramangala"),
        ("ಇಂದಿರಾ", "Indiranagar"),
        ("ಜಯನಗರ, ಬೆಂಗಳೂರು", "Jayanagar"),
        ("कब्बन पार्क", "Cubbon Park"),
        ("Majestic", "Kempegowda Bus Station (Majestic)"),
        ("Bengaluru Palace", "Bangalore Palace"),
        ("city market", "KR Market"),
    ],
)
async def test_search_matches_other_names(passenger, query, expected_label):
    assert (await search_labels(passenger, query))[0] == expected_label


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Indiranagar 2nd stage", "Indiranagar"),
        ("#12, 5th cross, Indiranagar", "Indiranagar"),
        ("3rd cross, Koramangala 5th block", "Koramangala 5th Block"),
        ("MG road near tulsi coffee house", "MG Road Metro Station"),
        ("hsr sector 2", "HSR Layout"),
        ("Tulsi Residency, 4th main, Marathalli", "Marathahalli"),
        ("Flat 4, Tulsi Residency, 2nd floor, 9th main, 3rd cross, JP Nagar", "JP Nagar"),
        ("Gate 2, Orion Mall, Rajajinagar", "Orion Mall"),
        ("ಇಂದಿರಾನಗರ 2ನೇ ಹಂತ", "Indiranagar"),
    ],
)
async def test_search_returns_best_partial_match_of_address(passenger, query, expected_label):
    assert (await search_labels(passenger, query))[0] == expected_label


async def test_search_returns_nothing_for_address_without_known_name(passenger):
    assert await search_labels(passenger, "#12, 5th cross, Eiffel") == []


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("bus stand", "Shivajinagar Bus Station"),
        ("बस अड्डा", "Shivajinagar Bus Station"),
        ("ಹತ್ತಿರದ ಬಸ್ ನಿಲ್ದಾಣ", "Shivajinagar Bus Station"),
        ("hospital near me", "Bowring and Lady Curzon Hospital"),
        ("nearest hospitals", "Bowring and Lady Curzon Hospital"),
        ("मेरे पास अस्पताल", "Bowring and Lady Curzon Hospital"),
        ("train station", "Bengaluru Cantonment Railway Station"),
        ("ದೇವಸ್ಥಾನ", "Bull Temple"),
    ],
)
async def test_search_for_kind_returns_nearest_first(passenger, query, expected_label):
    assert (await search_labels(passenger, query, lat=12.984, lng=77.603))[0] == expected_label


async def test_search_for_kind_that_map_lacks_returns_no_similar_name(passenger):
    assert await search_labels(passenger, "atm near me") == []


async def test_search_for_kind_in_locality_ignores_own_position(passenger):
    labels = await search_labels(passenger, "hospital in Malleshwaram", lat=12.98, lng=77.75)

    assert labels[0] == "KC General Hospital"


async def test_search_returns_nothing_for_unknown_name(passenger):
    assert await search_labels(passenger, "Eiffel") == []


async def test_search_lists_name_matches_before_area_matches(passenger):
    assert await search_labels(passenger, "hsr") == ["HSR Layout", "NIFT Bengaluru", "Agara Lake"]


async def test_search_lists_nearest_of_equal_matches_first(passenger):
    labels = await search_labels(passenger, "manipal", lat=12.98, lng=77.75)

    assert labels == [
        "Manipal Hospital Whitefield",
        "Manipal Hospital Old Airport Road",
        "Manipal Hospital Hebbal",
    ]


async def test_search_returns_at_most_ten_results(passenger):
    assert len(await search_labels(passenger, "metro")) == 10


@pytest.mark.parametrize(
    "path",
    ["/places", "/places?q=a%00", "/places?q=a&lat=91&lng=0", "/places/nearest?lat=nan&lng=0"],
)
async def test_invalid_query_is_refused(passenger, path):
    assert get_error(await passenger.get(path)) == (422, "invalid_input")


@pytest.mark.parametrize("path", ["/places?q=a", "/places/nearest?lat=0&lng=0"])
async def test_places_require_session(client, path):
    assert get_error(await client.get(path)) == (401, "unauthenticated")


async def test_pin_at_place_takes_its_name_and_keeps_own_coordinates(passenger):
    assert await find_nearest(passenger, 12.9756, 77.6069) == {
        "label": "MG Road Metro Station",
        "area": "MG Road",
        "lat": 12.9756,
        "lng": 77.6069,
    }


async def test_pin_close_to_locality_takes_its_name(passenger):
    place = await find_nearest(passenger, 12.9419, 77.7470)

    assert (place["label"], place["area"]) == ("Varthur", "Varthur")


async def test_pin_kilometres_from_any_place_is_labelled_by_coordinates(passenger):
    assert (await find_nearest(passenger, 12.94, 77.79))["label"] == "12.9400, 77.7900"


async def test_pin_in_another_city_names_no_bengaluru_place(passenger):
    place = await find_nearest(passenger, 19.076, 72.8777)

    assert (place["label"], place["area"]) == ("19.0760, 72.8777", "19.1, 72.9")


async def test_loading_bundled_places_again_adds_no_rows(context):
    async with context.begin_transaction() as session:
        await load_bundled_places(session)

        assert await session.scalar(select(func.count(MapPlace.id))) == 300

"""Each map is drawn in metres. The block is a square of 400 m, with its south side under test."""

from datetime import UTC, datetime

import polyline
import pytest

from tests.support.osm import OsmBuilder, get_grid_point
from vahini.adapters.osm_streets import read_street_network
from vahini.domain.streets.graph_builder import StreetGraphBuilder
from vahini.domain.streets.router import StreetRouter

MONDAY_NOON = datetime(2026, 1, 5, 12, tzinfo=UTC)


@pytest.fixture
def osm():
    return OsmBuilder()


@pytest.fixture
def find_route(osm, tmp_path):
    def find_route(origin, destination, local_time=MONDAY_NOON):
        network = read_street_network(osm.write_file(tmp_path / "map.osm"))
        router = StreetRouter(StreetGraphBuilder(network).build_graph())
        return router.find_route(get_grid_point(*origin), get_grid_point(*destination), local_time)

    return find_route


def add_block(osm, **south_side_tags):
    osm.add_street((0, 0), (200, 0), (400, 0), **south_side_tags)
    osm.add_street((400, 0), (400, 400), (0, 400), (0, 0))


def add_junction_with_loop(osm):
    """Return the west, north and east arms at (0, 0). A one-way loop leads from east to north."""
    west = osm.add_street((-400, 0), (0, 0))
    north = osm.add_street((0, 0), (0, 400))
    east = osm.add_street((0, 0), (400, 0), oneway="yes")
    osm.add_street((400, 0), (400, 400), (0, 400), oneway="yes")
    return west, north, east


def add_restricted_crossing(osm):
    """Two one-way carriageways. The U-turn is forbidden at x=400 and allowed at x=800."""
    eastbound = osm.add_street((0, 0), (400, 0), oneway="yes")
    crossing = osm.add_street((400, 0), (400, 50), (400, 100))
    westbound = osm.add_street((400, 100), (0, 100), oneway="yes")
    osm.add_street((400, 0), (800, 0), (800, 100), (400, 100), oneway="yes")
    osm.add_street((400, 100), (400, 500), oneway="yes")
    osm.add_relation(
        [("w", eastbound, "from"), ("w", crossing, "via"), ("w", westbound, "to")],
        {"type": "restriction", "restriction": "no_u_turn"},
    )


def test_distance_runs_between_points_inside_edges(osm, find_route):
    add_block(osm)

    assert find_route((300, -10), (410, 150)).distance_m == 250


def test_polyline_joins_both_pins_through_the_corner(osm, find_route):
    add_block(osm)

    route = find_route((410, 150), (300, -10))

    assert polyline.decode(route.polyline) == [
        (12.97295, 77.59838),
        (12.97295, 77.59829),
        (12.9716, 77.59829),
        (12.9716, 77.59737),
        (12.97151, 77.59737),
    ]


@pytest.mark.parametrize(("hour", "expected_duration_s"), [(3, 30), (18, 70)])
def test_duration_follows_the_hour(osm, find_route, hour, expected_duration_s):
    add_block(osm)

    route = find_route((50, 0), (350, 0), MONDAY_NOON.replace(hour=hour))

    assert route.duration_s == expected_duration_s


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({}, 200),
        ({"oneway": "-1"}, 200),
        ({"oneway": "yes"}, 1400),
        ({"junction": "roundabout"}, 1400),
        ({"highway": "motorway"}, 1400),
        ({"highway": "motorway", "oneway": "no"}, 200),
    ],
)
def test_westward_route_obeys_the_direction_of_travel(osm, find_route, tags, expected_distance_m):
    add_block(osm, **tags)

    assert find_route((300, 0), (100, 0)).distance_m == expected_distance_m


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"highway": "footway"}, 1000),
        ({"access": "private"}, 1000),
        ({"motor_vehicle": "no"}, 1000),
        ({"vehicle": "agricultural; forestry"}, 1000),
        ({"access": "destination"}, 1000),
        ({"oneway": "reversible"}, 1000),
        ({"oneway": "-1"}, 1000),
        ({"access": "no", "motorcar": "yes"}, 600),
    ],
)
def test_through_route_obeys_access_tags(osm, find_route, tags, expected_distance_m):
    add_block(osm, **tags)

    assert find_route((0, 100), (400, 100)).distance_m == expected_distance_m


def test_route_may_end_on_a_destination_only_street(osm, find_route):
    add_block(osm, access="destination")

    assert find_route((0, 100), (150, 0)).distance_m == 250


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"barrier": "bollard"}, 1400),
        ({"barrier": "gate", "access": "private"}, 1400),
        ({"barrier": "toll_booth"}, 200),
    ],
)
def test_route_obeys_barriers(osm, find_route, tags, expected_distance_m):
    osm.add_node((200, 0), tags)
    add_block(osm)

    assert find_route((100, 0), (300, 0)).distance_m == expected_distance_m


def test_route_takes_a_short_detour_on_a_main_road(osm, find_route):
    osm.add_street((0, 0), (1000, 0))
    osm.add_street((0, 0), (0, 100), (1000, 100), (1000, 0), highway="primary")

    assert find_route((0, 0), (1000, 0)).distance_m == 1200


def test_route_from_a_junction_may_leave_by_any_street(osm, find_route):
    add_block(osm, oneway="yes")

    assert find_route((0, 0), (0, 200)).distance_m == 200


def test_route_circles_a_closed_roundabout(osm, find_route):
    osm.add_street((0, 0), (400, 0), (400, 400), (0, 400), (0, 0), junction="roundabout")

    assert find_route((300, 0), (100, 0)).distance_m == 1400


def test_forbidden_turn_is_avoided(osm, find_route):
    west, north, _ = add_junction_with_loop(osm)
    osm.add_restriction("no_left_turn", west, (0, 0), north)

    assert find_route((-100, 0), (0, 100)).distance_m == 1600


def add_banned_turn_before_junction(osm):
    """The left turn at (0, 0) is forbidden. The next junction is 35 m further east."""
    west = osm.add_street((-400, 0), (0, 0), oneway="yes")
    north = osm.add_street((0, 0), (0, 400))
    osm.add_street((0, 0), (35, 0))
    osm.add_restriction("no_left_turn", west, (0, 0), north)


def test_route_past_a_forbidden_turn_makes_no_u_turn_at_a_junction(osm, find_route):
    add_banned_turn_before_junction(osm)
    osm.add_street((35, 0), (400, 0))
    osm.add_street((400, 0), (400, 400), (0, 400))
    osm.add_street((35, 0), (35, -2000))

    assert find_route((-100, 0), (0, 100)).distance_m == 1600


def test_route_past_a_forbidden_turn_makes_a_u_turn_at_a_dead_end(osm, find_route):
    add_banned_turn_before_junction(osm)
    osm.add_street((35, 0), (200, 0))

    assert find_route((-100, 0), (0, 100)).distance_m == 600


def test_route_back_to_its_own_one_way_street_makes_no_u_turn(osm, find_route):
    add_banned_turn_before_junction(osm)
    osm.add_street((35, 0), (400, 0), (400, 400), (0, 400))
    osm.add_street((0, 400), (-400, 400), (-400, 0), oneway="yes")

    assert find_route((-100, 0), (-300, 0)).distance_m == 2200


def test_u_turn_stays_when_no_other_route_exists(osm, find_route):
    add_banned_turn_before_junction(osm)
    osm.add_street((35, 0), (400, 0), oneway="yes")

    assert find_route((-100, 0), (0, 100)).distance_m == 270


def test_mandatory_turn_is_taken(osm, find_route):
    west, _, east = add_junction_with_loop(osm)
    osm.add_restriction("only_straight_on", west, (0, 0), east)

    assert find_route((-100, 0), (0, 100)).distance_m == 1600


def test_restriction_does_not_apply_to_other_approaches(osm, find_route):
    west, north, _ = add_junction_with_loop(osm)
    osm.add_street((0, -400), (0, 0), oneway="yes")
    osm.add_restriction("no_left_turn", west, (0, 0), north)

    assert find_route((0, -100), (0, 100)).distance_m == 200


@pytest.mark.parametrize(
    "tags",
    [
        {"restriction": "no_left_turn", "except": "bus;motorcar"},
        {"restriction:hgv": "no_left_turn"},
    ],
)
def test_restriction_for_other_vehicles_is_ignored(osm, find_route, tags):
    west, north, _ = add_junction_with_loop(osm)
    members = [("w", west, "from"), ("n", osm.get_node_id((0, 0)), "via"), ("w", north, "to")]
    osm.add_relation(members, {"type": "restriction", **tags})

    assert find_route((-100, 0), (0, 100)).distance_m == 200


def test_restriction_onto_a_missing_way_is_ignored(osm, find_route):
    west, _, _ = add_junction_with_loop(osm)
    osm.add_restriction("only_right_turn", west, (0, 0), 9999)

    assert find_route((-100, 0), (0, 100)).distance_m == 200


def test_turn_forbidden_via_a_way_is_avoided(osm, find_route):
    add_restricted_crossing(osm)

    assert find_route((300, 0), (300, 100)).distance_m == 1100


def test_via_way_stays_open_to_other_exits(osm, find_route):
    add_restricted_crossing(osm)

    assert find_route((300, 0), (400, 300)).distance_m == 400


def test_pin_on_an_isolated_lane_snaps_to_the_connected_network(osm, find_route):
    add_block(osm)
    osm.add_street((400, 0), (800, 0))
    osm.add_street((50, -40), (150, -40))

    assert find_route((100, -40), (300, 0)).distance_m == 200


def test_distance_includes_the_way_to_a_pin_far_from_the_street(osm, find_route):
    add_block(osm)

    assert find_route((100, -250), (300, 0)).distance_m == 400


def test_no_route_starts_off_the_map(osm, find_route):
    add_block(osm)

    assert find_route((100, -310), (300, 0)) is None


def test_no_route_joins_distant_disconnected_streets(osm, find_route):
    add_block(osm)
    osm.add_street((2000, 0), (2400, 0))

    assert find_route((100, 0), (2100, 0)) is None


def test_route_between_equal_points_has_no_length(osm, find_route):
    add_block(osm)

    assert find_route((100, 0), (100, 0)).distance_m == 0

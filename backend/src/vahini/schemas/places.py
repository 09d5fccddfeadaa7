from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from vahini.domain.enums import SavedPlaceKind
from vahini.domain.geo import Point
from vahini.domain.search.matching import split_query
from vahini.schemas.base import Schema
from vahini.schemas.fields import Latitude, Longitude, PlaceLabel, SearchQuery, ShortName


class Coordinates(Schema):
    lat: Latitude
    lng: Longitude

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class PlaceInput(Coordinates):
    label: PlaceLabel


class PlaceSearchRequest(Schema):
    q: SearchQuery
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def near(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)


class Place(Schema):
    lat: float
    lng: float
    label: str
    area: str


class PlaceResult(Place):
    # Straight-line distance from the search's `lat` and `lng`, when they were given.
    distance_m: int | None


def _check_searchable(name: str) -> str:
    if not split_query(name):
        raise ValueError("name must contain a letter or a digit")
    return name


class AddedPlaceRequest(Coordinates):
    name: Annotated[PlaceLabel, Field(max_length=80), AfterValidator(_check_searchable)]


class AddedPlaceView(Schema):
    id: UUID
    name: str
    # Empty when the map has no place within 10 km.
    area: str
    lat: float
    lng: float
    added_at: datetime


class SavedPlaceRequest(Schema):
    """Saving a home or a work place replaces the earlier one."""

    kind: SavedPlaceKind
    # The passenger's label for a place of kind `other`.
    name: ShortName | None = None
    place: PlaceInput


class SavedPlaceView(Schema):
    id: UUID
    kind: SavedPlaceKind
    name: str | None
    place: Place

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Double, ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.geo import Point
from vahini.models.base import Base, UuidPrimaryKey

Coordinate = float | ColumnElement[float]


class Located:
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @classmethod
    def build_distance_order(cls, lat: Coordinate, lng: Coordinate) -> ColumnElement[float]:
        """The distance in degrees, written so that the position index can order by it."""
        return func.point(cls.lng, cls.lat).op("<->")(func.point(lng, lat))


class AddedPlace(Located, Base):
    """A place that operations added. Each rebuild of `map_places` copies it there again."""

    __tablename__ = "added_places"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    area: Mapped[str]
    added_at: Mapped[datetime]


class MapPlace(Located, Base):
    __tablename__ = "map_places"
    __table_args__ = (
        Index("ix_map_places_position", text("point(lng, lat)"), postgresql_using="gist"),
        Index("ix_map_places_search_terms", "search_terms", postgresql_using="gin"),
    )

    # Assigned in order of decreasing importance.
    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    area: Mapped[str]
    category: Mapped[str]
    importance: Mapped[int]
    normalized_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    added_place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("added_places.id", ondelete="CASCADE"), index=True
    )


class MapPlaceWord(Base):
    """A word of any place's name. Typing errors are corrected against these."""

    __tablename__ = "map_place_words"
    __table_args__ = (
        Index(
            "ix_map_place_words_word",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        ),
        Index("ix_map_place_words_spelling_keys", "spelling_keys", postgresql_using="gin"),
    )

    word: Mapped[str] = mapped_column(primary_key=True)
    spelling_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))


class MapStreetPoint(Located, Base):
    """One of the closely spaced points along a named street, for reverse geocoding."""

    __tablename__ = "map_street_points"
    __table_args__ = (
        Index("ix_map_street_points_position", text("point(lng, lat)"), postgresql_using="gist"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]

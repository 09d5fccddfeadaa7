from sqlalchemy import Double, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.streets.classes import StreetClass
from vahini.models.base import Base


class StreetLine(Base):
    """A street's shape for drawing. Routing has its own graph."""

    __tablename__ = "map_streets"

    id: Mapped[int] = mapped_column(primary_key=True)
    street_class: Mapped[StreetClass]
    polyline: Mapped[str]
    south: Mapped[float] = mapped_column(Double)
    west: Mapped[float] = mapped_column(Double)
    north: Mapped[float] = mapped_column(Double)
    east: Mapped[float] = mapped_column(Double)


STREET_LINE_BOUNDS = func.box(
    func.point(StreetLine.west, StreetLine.south), func.point(StreetLine.east, StreetLine.north)
)
Index("ix_map_streets_bounds", STREET_LINE_BOUNDS, postgresql_using="gist")

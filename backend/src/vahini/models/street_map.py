from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vahini.models.base import Base, UuidPrimaryKey


class MapImport(Base):
    """The OpenStreetMap import in use. There is one row, or none before the first import."""

    __tablename__ = "map_imports"

    id: Mapped[UuidPrimaryKey]
    imported_at: Mapped[datetime]
    street_count: Mapped[int]
    turn_restriction_count: Mapped[int]
    # A serialized StreetGraph: megabytes for a city.
    street_graph: Mapped[bytes] = mapped_column(deferred=True, deferred_raiseload=True)

from sqlalchemy import Double
from sqlalchemy.orm import Mapped, mapped_column

from vahini.models.base import Base


class MapPlace(Base):
    __tablename__ = "map_places"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    area: Mapped[str]
    category: Mapped[str]
    search_text: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)

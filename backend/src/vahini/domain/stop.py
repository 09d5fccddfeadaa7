from dataclasses import dataclass

from vahini.domain.geo import Point


@dataclass(frozen=True, slots=True)
class Stop:
    """A ride's pickup or drop. `area` is all that a driver sees outside the ride."""

    lat: float
    lng: float
    label: str
    area: str

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    def reduce_to_area(self) -> "Stop":
        """Keep the area, and reduce the coordinates to a precision of about 100 km."""
        return Stop(round(self.lat), round(self.lng), self.area, self.area)

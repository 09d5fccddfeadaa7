"""How prominently a street is drawn."""

from enum import StrEnum


class StreetClass(StrEnum):
    """In descending order of importance."""

    ARTERIAL = "arterial"
    COLLECTOR = "collector"
    LOCAL = "local"


# Keyed by OpenStreetMap's highway tag. Driveways and paths are not drawn.
STREET_CLASS_BY_HIGHWAY = {
    "motorway": StreetClass.ARTERIAL,
    "trunk": StreetClass.ARTERIAL,
    "primary": StreetClass.ARTERIAL,
    "motorway_link": StreetClass.COLLECTOR,
    "trunk_link": StreetClass.COLLECTOR,
    "primary_link": StreetClass.COLLECTOR,
    "secondary": StreetClass.COLLECTOR,
    "secondary_link": StreetClass.COLLECTOR,
    "tertiary": StreetClass.COLLECTOR,
    "tertiary_link": StreetClass.COLLECTOR,
    "unclassified": StreetClass.LOCAL,
    "residential": StreetClass.LOCAL,
    "living_street": StreetClass.LOCAL,
}

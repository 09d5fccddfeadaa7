"""Importing the package registers every table on `Base.metadata`."""

from vahini.models import (
    account,
    audit,
    check_in,
    driver,
    fare,
    message,
    monitoring,
    offer,
    payment,
    place,
    ride,
    safety,
    scheduling,
    street_line,
    street_map,
    support,
)

__all__ = [
    "account",
    "audit",
    "check_in",
    "driver",
    "fare",
    "message",
    "monitoring",
    "offer",
    "payment",
    "place",
    "ride",
    "safety",
    "scheduling",
    "street_line",
    "street_map",
    "support",
]

"""Importing the package registers every table on `Base.metadata`."""

from vahini.models import account, driver, fare, payment, place, ride

__all__ = ["account", "driver", "fare", "payment", "place", "ride"]

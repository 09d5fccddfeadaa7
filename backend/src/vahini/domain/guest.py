from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Guest:
    """The traveller of a ride that another account has booked."""

    name: str
    # E.164.
    phone: str


# Replaces a ride's guest at erasure. Null would make the booker appear as the traveller.
ERASED_GUEST = Guest(name="", phone="")

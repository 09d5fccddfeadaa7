from vahini.schemas.base import Schema


class FarePreviewView(Schema):
    """One sample trip, priced under the current rule and under the proposed one."""

    distance_m: int
    duration_s: int
    current_fare: float
    proposed_fare: float

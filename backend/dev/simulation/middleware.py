"""Moves the simulated drivers to a pickup before the server estimates the pickup ETA."""

from fastapi import Request, Response
from pydantic import ValidationError
from starlette.middleware.base import RequestResponseEndpoint

from vahini.domain.geo import Point
from vahini.schemas.places import Coordinates
from vahini.schemas.quotes import QuoteRequest


async def move_fleet_to_pickup(request: Request, call_next: RequestResponseEndpoint) -> Response:
    pickup = await _read_pickup(request)
    if pickup is not None:
        await request.app.state.fleet.move_to_pickup(pickup)
    return await call_next(request)


async def _read_pickup(request: Request) -> Point | None:
    try:
        if request.url.path == "/pickup-estimate":
            return Coordinates.model_validate(dict(request.query_params)).point
        if request.url.path == "/quotes":
            return QuoteRequest.model_validate_json(await request.body()).pickup.point
    except ValidationError:
        # The endpoint itself reports the invalid input.
        return None
    return None

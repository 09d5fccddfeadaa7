from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentDriver, Cursor
from vahini.routers.responses import PrivateImageResponse
from vahini.schemas.base import Page
from vahini.schemas.drivers import (
    AvailabilityRequest,
    DriverPreferencesRequest,
    DriverProfileView,
    OfferAnswer,
    OfferView,
    PastOfferView,
)
from vahini.schemas.pings import PingBatch
from vahini.schemas.rides import RideView
from vahini.services.ride_flow import drivers, offers
from vahini.services.rides import pings

router = APIRouter(prefix="/driver", tags=["driver"])


@router.get("/profile")
async def get_driver_profile(context: AppContext, driver: CurrentDriver) -> DriverProfileView:
    return await drivers.get_driver_profile(context, driver)


@router.get("/selfie", response_class=PrivateImageResponse)
async def get_own_selfie(context: AppContext, driver: CurrentDriver) -> PrivateImageResponse:
    return PrivateImageResponse(await drivers.read_own_selfie(context, driver))


@router.put("/availability")
async def set_availability(
    context: AppContext, driver: CurrentDriver, body: AvailabilityRequest
) -> DriverProfileView:
    if body.online:
        return await drivers.go_online(context, driver)
    return await drivers.go_offline(context, driver)


@router.post("/pings", status_code=204)
async def store_pings(context: AppContext, driver: CurrentDriver, body: PingBatch) -> None:
    await pings.store_pings(context, [(driver.id, ping) for ping in body])


@router.get("/offer")
async def find_open_offer(context: AppContext, driver: CurrentDriver) -> OfferView | None:
    return await offers.find_open_offer(context, driver)


@router.post("/offer/response")
async def answer_offer(
    context: AppContext, driver: CurrentDriver, body: OfferAnswer
) -> RideView | None:
    return await offers.answer_offer(context, driver, body)


@router.get("/requests")
async def list_past_offers(
    context: AppContext, driver: CurrentDriver, cursor: Cursor = None
) -> Page[PastOfferView]:
    return await offers.list_past_offers(context, driver, cursor)


@router.put("/preferences")
async def set_preferences(
    context: AppContext, driver: CurrentDriver, body: DriverPreferencesRequest
) -> DriverProfileView:
    return await drivers.set_preferences(context, driver, body)

from fastapi import APIRouter, Request
from starlette.datastructures import UploadFile

from vahini.domain.enums import DocumentPart
from vahini.errors import DocumentsMissingError
from vahini.routers.dependencies import AppContext, CurrentDriver, Cursor
from vahini.routers.documents import PHOTO_PROPERTY, describe_form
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
from vahini.services.common.rate_limits import check_rate
from vahini.services.ride_flow import check_ins, drivers, offers
from vahini.services.rides import pings

CHECK_INS_PATH = "/driver/check-ins"

router = APIRouter(prefix="/driver", tags=["driver"])


@router.get("/profile")
async def get_driver_profile(context: AppContext, driver: CurrentDriver) -> DriverProfileView:
    return await drivers.get_driver_profile(context, driver)


@router.get("/selfie", response_class=PrivateImageResponse)
async def get_own_selfie(context: AppContext, driver: CurrentDriver) -> PrivateImageResponse:
    return PrivateImageResponse(await drivers.read_own_selfie(context, driver))


# The form is parsed here because FastAPI would read a declared one before authentication.
@router.post("/check-ins", openapi_extra=describe_form({"selfie": PHOTO_PROPERTY}))
async def submit_check_in(
    context: AppContext, driver: CurrentDriver, request: Request
) -> DriverProfileView:
    """Store the daily selfie. This does not change `online`."""
    check_rate(request.app.state.rate_limits.uploads_by_driver, driver.id, context.get_now())
    async with request.form(max_files=1, max_fields=1) as form:
        upload = form.get(DocumentPart.SELFIE)
        if not isinstance(upload, UploadFile):
            raise DocumentsMissingError("missing photos: selfie", parts=[DocumentPart.SELFIE])
        selfie = await upload.read()
    return await check_ins.submit_check_in(context, driver, selfie)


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

from typing import TypeVar

from fastapi import APIRouter, Request
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from vahini.domain.enums import DocumentPart, ExpiringDocument, RideType, VehicleColour
from vahini.errors import DocumentsMissingError
from vahini.routers.dependencies import AppContext, CurrentDriver
from vahini.routers.error_handlers import build_invalid_input_error
from vahini.schemas.documents import RenewalInput
from vahini.schemas.drivers import DriverProfileView
from vahini.schemas.verification import VehicleInput
from vahini.services.common.rate_limits import check_rate
from vahini.services.operations import renewals
from vahini.services.ride_flow import onboarding

DOCUMENTS_PATH = "/driver/documents"
RENEWALS_PATH = "/driver/renewals"
PHOTO_PROPERTY = {"type": "string", "format": "binary"}
VEHICLE_PROPERTIES: dict[str, object] = {
    "vehicleType": {"type": "string", "enum": list(RideType)},
    "vehicleModel": {"type": "string"},
    "vehicleColour": {"type": "string", "enum": list(VehicleColour)},
    "plate": {"type": "string"},
}
FORM_PROPERTIES = {part.value: PHOTO_PROPERTY for part in DocumentPart} | VEHICLE_PROPERTIES
RENEWAL_PROPERTIES: dict[str, object] = {
    "document": {"type": "string", "enum": list(ExpiringDocument)},
    "photo": PHOTO_PROPERTY,
}

FormInput = TypeVar("FormInput", VehicleInput, RenewalInput)

router = APIRouter(tags=["driver"])


def describe_form(properties: dict[str, object]) -> dict[str, object]:
    schema = {"type": "object", "properties": properties}
    return {"requestBody": {"content": {"multipart/form-data": {"schema": schema}}}}


# The forms are parsed here because FastAPI would read a declared one before authentication.
@router.post(DOCUMENTS_PATH, openapi_extra=describe_form(FORM_PROPERTIES))
async def submit_documents(
    context: AppContext, driver: CurrentDriver, request: Request
) -> DriverProfileView:
    """The first submission has every field. A later one has what changes or was rejected.
    `registration` and the vehicle fields always go together; `vehicleColour` is optional."""
    check_rate(request.app.state.rate_limits.uploads_by_driver, driver.id, context.get_now())
    async with request.form(max_files=len(DocumentPart), max_fields=len(FORM_PROPERTIES)) as form:
        photos = {
            part: await upload.read()
            for part in DocumentPart
            if isinstance(upload := form.get(part), UploadFile)
        }
        vehicle = _parse_vehicle(form)
    return await onboarding.submit_documents(context, driver, photos, vehicle)


@router.post(RENEWALS_PATH, openapi_extra=describe_form(RENEWAL_PROPERTIES))
async def submit_renewal(
    context: AppContext, driver: CurrentDriver, request: Request
) -> DriverProfileView:
    """The driver stays approved and online. A new photo replaces one that awaits review."""
    check_rate(request.app.state.rate_limits.uploads_by_driver, driver.id, context.get_now())
    async with request.form(max_files=1, max_fields=len(RENEWAL_PROPERTIES)) as form:
        document = _parse_form(RenewalInput, form).document
        if not isinstance(upload := form.get("photo"), UploadFile):
            raise DocumentsMissingError("missing photos: photo", parts=["photo"])
        photo = await upload.read()
    return await renewals.submit_renewal(context, driver, document, photo)


def _parse_vehicle(form: FormData) -> VehicleInput | None:
    if form.keys().isdisjoint({DocumentPart.REGISTRATION, *VEHICLE_PROPERTIES}):
        return None
    return _parse_form(VehicleInput, form)


def _parse_form(schema: type[FormInput], form: FormData) -> FormInput:
    try:
        return schema.model_validate(dict(form))
    except ValidationError as error:
        raise build_invalid_input_error(error.errors()) from error

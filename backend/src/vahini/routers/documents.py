from fastapi import APIRouter, Request
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from vahini.domain.enums import DocumentPart, RideType
from vahini.routers.dependencies import AppContext, CurrentDriver
from vahini.routers.error_handlers import build_invalid_input_error
from vahini.schemas.drivers import DriverProfileView
from vahini.schemas.verification import VehicleInput
from vahini.services.common.rate_limits import check_rate
from vahini.services.ride_flow import onboarding

DOCUMENTS_PATH = "/driver/documents"
FORM_PROPERTIES: dict[str, object] = {
    **{part.value: {"type": "string", "format": "binary"} for part in DocumentPart},
    "vehicleType": {"type": "string", "enum": list(RideType)},
    "vehicleModel": {"type": "string"},
    "plate": {"type": "string"},
}
FORM_CONTENT = {
    "multipart/form-data": {"schema": {"type": "object", "properties": FORM_PROPERTIES}}
}

router = APIRouter(tags=["driver"])


# The form is parsed here because FastAPI would read a declared one before authentication.
@router.post(DOCUMENTS_PATH, openapi_extra={"requestBody": {"content": FORM_CONTENT}})
async def submit_documents(
    context: AppContext, driver: CurrentDriver, request: Request
) -> DriverProfileView:
    """The first submission has every field. A later one has what changes or was rejected.
    `registration` and the three vehicle fields always go together."""
    check_rate(request.app.state.rate_limits.uploads_by_driver, driver.id, context.get_now())
    async with request.form(max_files=len(DocumentPart), max_fields=len(FORM_PROPERTIES)) as form:
        photos = {
            part: await upload.read()
            for part in DocumentPart
            if isinstance(upload := form.get(part), UploadFile)
        }
        vehicle = _parse_vehicle(form)
    return await onboarding.submit_documents(context, driver, photos, vehicle)


def _parse_vehicle(form: FormData) -> VehicleInput | None:
    if form.keys().isdisjoint({DocumentPart.REGISTRATION, "vehicleType", "vehicleModel", "plate"}):
        return None
    try:
        return VehicleInput.model_validate(dict(form))
    except ValidationError as error:
        raise build_invalid_input_error(error.errors()) from error

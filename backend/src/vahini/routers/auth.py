from fastapi import APIRouter, Request

from vahini.routers.dependencies import AppContext, CurrentCaller
from vahini.schemas.accounts import CodeRequest, CodeSentView, CodeVerificationRequest, SessionView
from vahini.services.accounts import sign_in
from vahini.services.operations import deletion
from vahini.services.ride_flow import driver_sign_in

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/otp/request")
async def request_code(context: AppContext, request: Request, body: CodeRequest) -> CodeSentView:
    client_address = request.client.host if request.client else ""
    return await sign_in.request_code(context, body, client_address)


@router.post("/otp/verify")
async def verify_code(context: AppContext, body: CodeVerificationRequest) -> SessionView:
    return await driver_sign_in.sign_in_user(context, body.phone, body.code)


@router.post("/sign-out", status_code=204)
async def sign_out(context: AppContext, caller: CurrentCaller) -> None:
    await deletion.sign_out(context, caller)

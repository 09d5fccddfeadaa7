from fastapi import APIRouter

from vahini.routers.dependencies import AppContext, CurrentCaller, CurrentUser
from vahini.schemas.accounts import RegistrationRequest, UserView
from vahini.services import accounts

router = APIRouter(prefix="/me", tags=["account"])


@router.post("")
async def register_user(
    context: AppContext, caller: CurrentCaller, body: RegistrationRequest
) -> UserView:
    return await accounts.register_user(context, caller.phone, body)


@router.get("")
async def get_own_user(user: CurrentUser) -> UserView:
    return UserView.model_validate(user)

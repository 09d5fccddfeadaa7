from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from vahini.domain.emergency_contact import MAX_CONTACT_COUNT
from vahini.routers.dependencies import (
    AppContext,
    CurrentCaller,
    CurrentParticipant,
    CurrentPassenger,
    CurrentUser,
)
from vahini.schemas.accounts import (
    DeletionBlockersView,
    EmergencyContactRequest,
    ProfileUpdateRequest,
    RegistrationRequest,
    UserView,
)
from vahini.schemas.places import Place, SavedPlaceRequest, SavedPlaceView
from vahini.services.accounts import profiles, saved_places
from vahini.services.operations import deletion

router = APIRouter(prefix="/me", tags=["account"])


@router.post("")
async def register_user(
    context: AppContext, caller: CurrentCaller, body: RegistrationRequest
) -> UserView:
    return await profiles.register_user(context, caller.phone, body)


@router.get("")
async def get_own_user(user: CurrentUser) -> UserView:
    return UserView.model_validate(user)


@router.patch("")
async def update_profile(
    context: AppContext, user: CurrentUser, body: ProfileUpdateRequest
) -> UserView:
    return await profiles.update_profile(context, user, body)


@router.put("/emergency-contacts")
async def replace_emergency_contacts(
    context: AppContext,
    user: CurrentParticipant,
    body: Annotated[list[EmergencyContactRequest], Body(max_length=MAX_CONTACT_COUNT)],
) -> UserView:
    return await profiles.replace_emergency_contacts(context, user, body)


@router.delete("", status_code=204)
async def delete_account(context: AppContext, user: CurrentParticipant) -> None:
    await deletion.delete_account(context, user)


@router.get("/deletion-blockers")
async def get_deletion_blockers(
    context: AppContext, user: CurrentParticipant
) -> DeletionBlockersView:
    return await deletion.get_deletion_blockers(context, user)


@router.get("/saved-places")
async def list_saved_places(
    context: AppContext, passenger: CurrentPassenger
) -> list[SavedPlaceView]:
    return await saved_places.list_saved_places(context, passenger)


@router.put("/saved-places/{place_id}")
async def save_place(
    context: AppContext, passenger: CurrentPassenger, place_id: UUID, body: SavedPlaceRequest
) -> SavedPlaceView:
    """Create or replace a saved place. The client chooses the ID of a new one."""
    return await saved_places.save_place(context, passenger, place_id, body)


@router.delete("/saved-places/{place_id}", status_code=204)
async def remove_saved_place(
    context: AppContext, passenger: CurrentPassenger, place_id: UUID
) -> None:
    await saved_places.remove_saved_place(context, passenger, place_id)


@router.get("/recent-places")
async def list_recent_places(context: AppContext, passenger: CurrentPassenger) -> list[Place]:
    return await saved_places.list_recent_places(context, passenger)

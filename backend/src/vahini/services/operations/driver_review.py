from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from vahini.domain.check_in import SELFIE_VALIDITY
from vahini.domain.enums import DocumentPart, ExpiringDocument, NoticeKind, Verification
from vahini.domain.ride_status import RideStatus
from vahini.domain.sms import SmsSubject
from vahini.errors import ApplicationChangedError, NotFoundError, WrongStateError
from vahini.messages import render_message
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.models.message import Notice
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.base import Page
from vahini.schemas.documents import DocumentView
from vahini.schemas.events import Topic
from vahini.schemas.verification import (
    ApprovalRequest,
    DriverApplicationView,
    RejectionRequest,
    ReviewRequest,
    SamePlateDriverView,
)
from vahini.services.accounts.documents import (
    build_document_views,
    list_open_renewals,
    record_validity_date,
)
from vahini.services.common.audit import record_audit_entry, record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.notifications.notices import add_notice
from vahini.services.notifications.outbox import queue_sms
from vahini.services.operations.suspension import stop_user_activity
from vahini.services.ride_flow.drivers import WITH_VEHICLE, lock_driver_profile
from vahini.services.rides.locking import lock_user_after_ride

APPLICATION_QUERY = (
    select(DriverProfile)
    .join(DriverProfile.user)
    .options(contains_eager(DriverProfile.user), *WITH_VEHICLE)
    .where(User.erased_at.is_(None))
)


async def list_applications(
    context: Context, verification: Verification, cursor: str | None
) -> Page[DriverApplicationView]:
    query = APPLICATION_QUERY.where(DriverProfile.verification == verification, USER_IS_NOT_DELETED)
    sort_columns = (DriverProfile.submitted_at, DriverProfile.user_id)
    query = limit_to_page(query, sort_columns, cursor, oldest_first=True)
    async with context.open_autocommit_session() as session:
        profiles = (await session.scalars(query)).all()
        return build_page(
            profiles, sort_columns, await _load_view_builder(context, session, profiles)
        )


async def get_application(context: Context, driver_id: UUID) -> DriverApplicationView:
    async with context.begin_transaction() as session:
        profile = await _load_application(session, driver_id)
        profile.last_read_name = profile.user.name
        return await _load_application_view(context, session, profile)


async def read_document(
    context: Context, operator: User, driver_id: UUID, part: DocumentPart
) -> bytes:
    async with context.begin_transaction() as session:
        profile = await _load_application(session, driver_id)
        record_audit_entry(context, session, operator, "view_document", driver_id, part)
    return await context.file_storage.read_image(profile.photo_paths[part])


async def approve_driver(
    context: Context, operator: User, driver_id: UUID, request: ApprovalRequest
) -> DriverApplicationView:
    async with context.begin_transaction() as session:
        await lock_driver_profile(session, driver_id)
        profile = await _load_application(session, driver_id)
        _check_reviewed_submission(profile, request, Verification.APPROVED)
        if profile.verification is Verification.REJECTED and request.verification is None:
            raise WrongStateError("reversing a rejection requires verification=rejected")
        if profile.verification is not Verification.APPROVED:
            if (request.name or profile.last_read_name) not in (None, profile.user.name):
                raise ApplicationChangedError(f"driver_id={driver_id} has changed name")
            profile.verified_name = profile.user.name
            profile.approved_at = context.get_now()
            profile.selfie_valid_until = profile.approved_at + SELFIE_VALIDITY
            _set_decision(profile, Verification.APPROVED, None, [])
            _notify_decision(context, session, profile, NoticeKind.VERIFICATION_APPROVED)
            record_operator_action(context, session, operator, "approve_driver", driver_id)
        await _record_changed_dates(context, session, operator, profile, request)
        return await _load_application_view(context, session, profile)


async def _record_changed_dates(
    context: Context,
    session: AsyncSession,
    operator: User,
    profile: DriverProfile,
    request: ApprovalRequest,
) -> None:
    requested_dates = {
        ExpiringDocument.LICENCE: request.licence_valid_until,
        ExpiringDocument.INSURANCE: request.insurance_valid_until,
        ExpiringDocument.POLICE_CHECK: request.police_check_valid_until,
    }
    for document, valid_until in requested_dates.items():
        if valid_until is not None and valid_until != profile.validity_dates[document]:
            await record_validity_date(context, session, profile, document, valid_until)
            detail = f"{document}={valid_until}"
            record_operator_action(
                context, session, operator, "record_validity", profile.user_id, detail
            )


async def reject_driver(
    context: Context, operator: User, driver_id: UUID, request: RejectionRequest
) -> DriverApplicationView:
    async with context.begin_transaction() as session:
        await stop_user_activity(context, session, await lock_user_after_ride(session, driver_id))
        profile = await _load_application(session, driver_id)
        _check_reviewed_submission(profile, request, Verification.REJECTED)
        parts = [part for part in DocumentPart if part in request.parts]
        if (profile.rejection_reason, profile.rejected_parts) != (request.reason, parts):
            _set_decision(profile, Verification.REJECTED, request.reason, parts)
            kind = (
                NoticeKind.APPROVAL_WITHDRAWN
                if profile.is_approval_withdrawn
                else NoticeKind.VERIFICATION_REJECTED
            )
            _notify_decision(context, session, profile, kind)
            record_operator_action(
                context, session, operator, "reject_driver", driver_id, request.reason
            )
        return await _load_application_view(context, session, profile)


def _check_reviewed_submission(
    profile: DriverProfile, request: ReviewRequest, decision: Verification
) -> None:
    """A repeated request finds `decision` already stored, and passes."""
    if request.submitted_at not in (None, profile.submitted_at):
        raise ApplicationChangedError(f"driver_id={profile.user_id} has submitted again")
    if request.verification and profile.verification not in (request.verification, decision):
        raise WrongStateError(
            f"driver_id={profile.user_id} has verification={profile.verification}"
        )


def _set_decision(
    profile: DriverProfile, decision: Verification, reason: str | None, parts: list[DocumentPart]
) -> None:
    was_approved = profile.verification is Verification.APPROVED or profile.is_approval_withdrawn
    profile.is_approval_withdrawn = was_approved and decision is Verification.REJECTED
    profile.verification = decision
    profile.rejection_reason = reason
    profile.rejected_parts = parts
    profile.resent_parts = []
    profile.previous_rejected_parts = []
    profile.previous_rejection_reason = None


async def _load_application(session: AsyncSession, driver_id: UUID) -> DriverProfile:
    profile = await session.scalar(APPLICATION_QUERY.where(DriverProfile.user_id == driver_id))
    if profile is None:
        raise NotFoundError(f"driver_id={driver_id} has no application")
    return profile


def _notify_decision(
    context: Context, session: AsyncSession, profile: DriverProfile, kind: NoticeKind
) -> None:
    now = context.get_now()
    reason = profile.rejection_reason
    add_notice(session, Notice(user_id=profile.user_id, kind=kind, reason=reason, created_at=now))
    text = render_message(profile.user.language, kind)
    queue_sms(session, profile.user, text, now, subject=SmsSubject(kind, profile.user_id))
    publish_change(session, profile.user_id, Topic.DRIVER)


async def _load_application_view(
    context: Context, session: AsyncSession, profile: DriverProfile
) -> DriverApplicationView:
    build_view = await _load_view_builder(context, session, [profile])
    return build_view(profile)


async def _load_view_builder(
    context: Context, session: AsyncSession, profiles: Sequence[DriverProfile]
) -> Callable[[DriverProfile], DriverApplicationView]:
    """Load the rides, plates and renewals of all `profiles` at once, in three queries."""
    driver_ids = [profile.user_id for profile in profiles]
    rides = await session.execute(
        select(Ride.driver_id, Ride.status).where(Ride.driver_id.in_(driver_ids), RIDE_IS_ACTIVE)
    )
    ride_statuses = {ride.driver_id: ride.status for ride in rides}
    plates = [profile.vehicle.plate for profile in profiles]
    has_plate = DriverProfile.vehicle.has(Vehicle.plate.in_(plates))
    query = APPLICATION_QUERY.where(has_plate, USER_IS_NOT_DELETED).order_by(User.name)
    plate_holders = (await session.scalars(query)).all()
    renewals = await list_open_renewals(session, *driver_ids)
    return lambda profile: _build_application_view(
        profile,
        ride_statuses.get(profile.user_id),
        plate_holders,
        build_document_views(context, profile, renewals),
    )


def _build_application_view(
    profile: DriverProfile,
    ride_status: RideStatus | None,
    plate_holders: Sequence[DriverProfile],
    documents: list[DocumentView],
) -> DriverApplicationView:
    version = profile.photo_version
    return DriverApplicationView(
        id=profile.user_id,
        name=profile.user.name,
        verified_name=profile.verified_name or None,
        phone=profile.user.phone,
        verification=profile.verification,
        submitted_at=profile.submitted_at,
        rejection_reason=profile.rejection_reason,
        rejected_parts=profile.rejected_parts,
        is_approval_withdrawn=profile.is_approval_withdrawn,
        resent_parts=profile.resent_parts,
        previous_rejected_parts=profile.previous_rejected_parts,
        previous_rejection_reason=profile.previous_rejection_reason,
        suspension_reason=profile.user.suspension_reason,
        active_ride_status=ride_status,
        same_plate_drivers=[
            SamePlateDriverView(
                id=other.user_id, name=other.user.name, verification=other.verification
            )
            for other in plate_holders
            if other.vehicle.plate == profile.vehicle.plate and other.user_id != profile.user_id
        ],
        vehicle=profile.vehicle,
        documents=documents,
        document_urls={
            part: f"/ops/drivers/{profile.user_id}/documents/{part}?version={version}"
            for part in DocumentPart
        },
    )

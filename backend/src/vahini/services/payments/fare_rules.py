from sqlalchemy import select

from vahini.domain.enums import RideType
from vahini.domain.fare import calculate_fare
from vahini.errors import InvalidInputError
from vahini.models.account import User
from vahini.models.fare import FareRule
from vahini.schemas.fares import FarePreviewView
from vahini.schemas.operations import FareRuleRequest, FareRuleView
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context

SAMPLE_DISTANCE_M = 5000
SAMPLE_DURATION_S = 900


async def list_fare_rules(context: Context) -> list[FareRuleView]:
    async with context.begin_transaction() as session:
        rules = await session.scalars(select(FareRule).order_by(FareRule.ride_type))
    return [FareRuleView.model_validate(rule) for rule in rules]


async def preview_fare_rule(
    context: Context, ride_type: RideType, request: FareRuleRequest
) -> FarePreviewView:
    async with context.open_autocommit_session() as session:
        rule = await session.get_one(FareRule, ride_type)
    # The session is closed, so the changes are not saved.
    current_tariff = rule.tariff
    _apply_changes(rule, request)
    return FarePreviewView(
        distance_m=SAMPLE_DISTANCE_M,
        duration_s=SAMPLE_DURATION_S,
        current_fare=calculate_fare(current_tariff, SAMPLE_DISTANCE_M, SAMPLE_DURATION_S),
        proposed_fare=calculate_fare(rule.tariff, SAMPLE_DISTANCE_M, SAMPLE_DURATION_S),
    )


async def update_fare_rule(
    context: Context, operator: User, ride_type: RideType, request: FareRuleRequest
) -> FareRuleView:
    """Existing quotes and rides keep the rule that they were priced under."""
    async with context.begin_transaction() as session:
        rule = await session.get_one(FareRule, ride_type, with_for_update=True)
        _apply_changes(rule, request)
        detail = f"{ride_type} {request.model_dump_json(exclude_none=True)}"
        record_operator_action(context, session, operator, "update_fare_rule", None, detail)
        return FareRuleView.model_validate(rule)


def _apply_changes(rule: FareRule, request: FareRuleRequest) -> None:
    for name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(rule, name, value)
    if rule.night_start == rule.night_end:
        raise InvalidInputError(f"nightStart and nightEnd are both {rule.night_start}")

from sqlalchemy import select, update

from vahini.domain.enums import RideType
from vahini.models.account import User
from vahini.models.fare import FareRule
from vahini.schemas.operations import FareRuleRequest, FareRuleView
from vahini.services.audit import record_operator_action
from vahini.services.context import Context


async def list_fare_rules(context: Context) -> list[FareRuleView]:
    async with context.begin_transaction() as session:
        rules = await session.scalars(select(FareRule).order_by(FareRule.ride_type))
    return [FareRuleView.model_validate(rule) for rule in rules]


async def update_fare_rule(
    context: Context, operator: User, ride_type: RideType, request: FareRuleRequest
) -> FareRuleView:
    """Existing quotes and rides keep the rule that they were priced under."""
    async with context.begin_transaction() as session:
        rules = await session.scalars(
            update(FareRule)
            .where(FareRule.ride_type == ride_type)
            .values(dict(request))
            .returning(FareRule)
        )
        detail = f"{ride_type} {request.model_dump_json()}"
        record_operator_action(context, session, operator, "update_fare_rule", None, detail)
        return FareRuleView.model_validate(rules.one())

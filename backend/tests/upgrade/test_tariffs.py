async def test_released_fare_rule_has_no_optional_charge(upgraded):
    operator = await upgraded.create_operator()

    rule = (await operator.fetch_json("/ops/fare-rules"))[1]

    assert (
        rule.items()
        >= {
            "includedKm": 0,
            "nightSurchargePercent": 0,
            "waitingPerMin": 0,
            "commissionPercent": 0,
        }.items()
    )

from fastapi import APIRouter

from vahini.routers.operations import (
    accounts,
    check_ins,
    drivers,
    exports,
    fare_rules,
    incidents,
    payments,
    places,
    renewals,
    reports,
    rides,
    scheduled_rides,
    today,
    workload,
)

router = APIRouter()
router.include_router(accounts.router)
router.include_router(check_ins.router)
router.include_router(drivers.router)
router.include_router(exports.router)
router.include_router(fare_rules.router)
router.include_router(incidents.router)
router.include_router(payments.router)
router.include_router(places.router)
router.include_router(renewals.router)
router.include_router(reports.router)
router.include_router(rides.router)
router.include_router(scheduled_rides.router)
router.include_router(today.router)
router.include_router(workload.router)

"""Who may call each route. test_access.py fails for a route that is missing here."""

from dataclasses import dataclass
from uuid import uuid4

from tests.support.scenario import PICKUP

PASSENGER = frozenset({"passenger"})
DRIVER = frozenset({"driver"})
OPS = frozenset({"ops"})
PARTICIPANTS = PASSENGER | DRIVER
EVERY_ROLE = PARTICIPANTS | OPS


@dataclass(frozen=True)
class Rule:
    """`body` is a valid body for a route whose path names a resource that a user owns."""

    roles: frozenset[str] | None
    body: dict | None = None


PUBLIC = Rule(None)
# Needs a shared secret, which no session replaces.
SIGNED = Rule(frozenset())

RULES = {
    "GET /health": PUBLIC,
    "GET /config": PUBLIC,
    "POST /client-errors": PUBLIC,
    "GET /trip": PUBLIC,
    "GET /trip/{token}/data": PUBLIC,
    "GET /trip/{token}/streets": PUBLIC,
    "POST /auth/otp/request": PUBLIC,
    "POST /auth/otp/verify": PUBLIC,
    "POST /auth/sign-out": Rule(EVERY_ROLE),
    "POST /me": Rule(EVERY_ROLE),
    "GET /me": Rule(EVERY_ROLE),
    "PATCH /me": Rule(EVERY_ROLE),
    "DELETE /me": Rule(PARTICIPANTS),
    "GET /me/deletion-blockers": Rule(PARTICIPANTS),
    "GET /me/saved-places": Rule(PASSENGER),
    "PUT /me/saved-places/{place_id}": Rule(PASSENGER, {"kind": "home", "place": PICKUP}),
    "DELETE /me/saved-places/{place_id}": Rule(PASSENGER),
    "GET /me/recent-places": Rule(PASSENGER),
    "POST /relay/lookup": SIGNED,
    "GET /notices": Rule(EVERY_ROLE),
    "GET /notices/unread-count": Rule(EVERY_ROLE),
    "POST /notices/read": Rule(EVERY_ROLE),
    "GET /places": Rule(EVERY_ROLE),
    "GET /places/nearest": Rule(EVERY_ROLE),
    "POST /route": Rule(EVERY_ROLE),
    "POST /quotes": Rule(PASSENGER),
    "GET /pickup-estimate": Rule(PASSENGER),
    "POST /rides": Rule(PASSENGER),
    "GET /rides": Rule(PARTICIPANTS),
    "GET /rides/current": Rule(EVERY_ROLE),
    "GET /rides/{ride_id}": Rule(EVERY_ROLE),
    "GET /rides/{ride_id}/driver-photo": Rule(EVERY_ROLE),
    "POST /rides/{ride_id}/arrive": Rule(DRIVER),
    "POST /rides/{ride_id}/start": Rule(DRIVER, {"code": "1234"}),
    "POST /rides/{ride_id}/complete": Rule(DRIVER),
    "POST /rides/{ride_id}/cancel": Rule(EVERY_ROLE),
    "POST /rides/{ride_id}/destination-quotes": Rule(PASSENGER, {"drop": PICKUP}),
    "PUT /rides/{ride_id}/passenger-position": Rule(
        PASSENGER, PICKUP | {"at": "2027-01-11T04:30:00Z"}
    ),
    "PUT /rides/{ride_id}/destination": Rule(PASSENGER, {"quoteId": str(uuid4())}),
    "PUT /rides/{ride_id}/payment-method": Rule(PASSENGER, {"paymentMethod": "cash"}),
    "POST /rides/{ride_id}/non-payment": Rule(DRIVER),
    "POST /rides/{ride_id}/cash-confirmation": Rule(DRIVER),
    "PUT /rides/{ride_id}/rating": Rule(PASSENGER, {"stars": 1}),
    "POST /rides/{ride_id}/reports": Rule(PARTICIPANTS, {"reason": "other", "text": "Late"}),
    "GET /safety": Rule(PARTICIPANTS),
    "POST /rides/{ride_id}/sos": Rule(PARTICIPANTS),
    "POST /rides/{ride_id}/sos/safe": Rule(PARTICIPANTS),
    "POST /rides/{ride_id}/safety-checks/okay": Rule(PASSENGER),
    "POST /rides/{ride_id}/safety-checks/in-vehicle": Rule(PASSENGER, {"isInVehicle": False}),
    "POST /driver/sos": Rule(DRIVER),
    "POST /safety/sos/safe": Rule(PARTICIPANTS),
    "PUT /safety/sos/position": Rule(PARTICIPANTS),
    "POST /rides/{ride_id}/share-links": Rule(PARTICIPANTS),
    "GET /rides/{ride_id}/share-links": Rule(PARTICIPANTS),
    "DELETE /rides/{ride_id}/share-links": Rule(PARTICIPANTS),
    "POST /rides/{ride_id}/battery-handover": Rule(PASSENGER),
    "GET /rides/{ride_id}/messages": Rule(EVERY_ROLE),
    "POST /rides/{ride_id}/messages": Rule(PARTICIPANTS, {"preset": "okay"}),
    "POST /payments": Rule(PASSENGER),
    "POST /payments/callback": SIGNED,
    "GET /fees": Rule(PASSENGER),
    "POST /fees/{fee_id}/payment": Rule(PASSENGER),
    "POST /fees/{fee_id}/dispute": Rule(PASSENGER, {"text": "Unfair"}),
    "PUT /driver/preferences": Rule(DRIVER),
    "GET /driver/earnings": Rule(DRIVER),
    "GET /driver/earnings/entries": Rule(DRIVER),
    "GET /driver/profile": Rule(DRIVER),
    "GET /driver/selfie": Rule(DRIVER),
    "POST /driver/documents": Rule(DRIVER),
    "PUT /driver/availability": Rule(DRIVER),
    "POST /driver/pings": Rule(DRIVER),
    "GET /driver/offer": Rule(DRIVER),
    "POST /driver/offer/response": Rule(DRIVER),
    "GET /driver/requests": Rule(DRIVER),
    "GET /driver/earnings/today": Rule(DRIVER),
    "POST /tickets": Rule(PARTICIPANTS),
    "GET /tickets": Rule(EVERY_ROLE),
    "GET /tickets/{ticket_id}": Rule(EVERY_ROLE),
    "POST /tickets/{ticket_id}/messages": Rule(EVERY_ROLE, {"text": "Hello"}),
    "POST /tickets/{ticket_id}/closure": Rule(OPS),
    "GET /ops/workload": Rule(OPS),
    "GET /ops/reports": Rule(OPS),
    "PUT /ops/reports/{report_id}/status": Rule(OPS),
    "GET /ops/fare-rules": Rule(OPS),
    "PUT /ops/fare-rules/{ride_type}": Rule(OPS),
    "GET /ops/users": Rule(OPS),
    "GET /ops/users/{user_id}": Rule(OPS),
    "GET /ops/users/{user_id}/rides": Rule(OPS),
    "POST /ops/users/{user_id}/suspension": Rule(OPS),
    "DELETE /ops/users/{user_id}/suspension": Rule(OPS),
    "POST /ops/sign-in-unlocks": Rule(OPS),
    "GET /ops/incidents": Rule(OPS),
    "GET /ops/incidents/{incident_id}": Rule(OPS),
    "POST /ops/incidents/{incident_id}/ownership": Rule(OPS),
    "POST /ops/incidents/{incident_id}/notes": Rule(OPS),
    "POST /ops/incidents/{incident_id}/resolution": Rule(OPS),
    "GET /ops/rides": Rule(OPS),
    "POST /ops/rides/{ride_id}/no-woman-traveller": Rule(OPS),
    "POST /ops/rides/{ride_id}/completion": Rule(OPS),
    "GET /ops/users/{user_id}/fees": Rule(OPS),
    "POST /ops/fees/{fee_id}/waiver": Rule(OPS),
    "GET /ops/rides/{ride_id}/completion-quote": Rule(OPS),
    "POST /ops/fees/{fee_id}/upholding": Rule(OPS),
    "POST /ops/fees/{fee_id}/payment": Rule(OPS),
    "GET /ops/refunds": Rule(OPS),
    "POST /ops/refunds/{refund_id}/completion": Rule(OPS),
    "GET /ops/drivers/{driver_id}/earnings": Rule(OPS),
    "GET /ops/drivers": Rule(OPS),
    "GET /ops/drivers/{driver_id}": Rule(OPS),
    "GET /ops/drivers/{driver_id}/documents/{part}": Rule(OPS),
    "POST /ops/drivers/{driver_id}/approval": Rule(OPS),
    "POST /ops/drivers/{driver_id}/rejection": Rule(OPS),
    "POST /ops/fare-rules/{ride_type}/preview": Rule(OPS),
}

from vahini.schemas.base import Schema
from vahini.schemas.fields import Phone


class RelayLookupRequest(Schema):
    caller: Phone

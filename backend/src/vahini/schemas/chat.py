from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from vahini.domain.enums import ChatPreset
from vahini.schemas.base import Schema
from vahini.schemas.fields import ChatText


class ChatMessageRequest(Schema):
    """Exactly one of `text` and `preset`. The app translates a preset for each reader."""

    request_id: UUID = Field(default_factory=uuid4)
    text: ChatText | None = None
    preset: ChatPreset | None = None

    @model_validator(mode="after")
    def require_one_content(self) -> Self:
        if (self.text is None) == (self.preset is None):
            raise ValueError("exactly one of text and preset is required")
        return self


class ChatMessageView(Schema):
    id: UUID
    sender_id: UUID
    text: str | None
    preset: ChatPreset | None
    at: datetime

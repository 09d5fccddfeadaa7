import re
from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from vahini.domain.text import normalize_phone

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "replace", "placeholder", "example")
# The domains that RFC 2606 reserves for documentation, as a host, in a URL or in an email address.
EXAMPLE_HOST_PATTERN = re.compile(r"(^|[./@])example(\.(com|net|org))?\.?($|[:/>])", re.IGNORECASE)
APP_VERSION_PATTERN = r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,4}$"


def _reject_placeholder(secret: SecretStr) -> SecretStr:
    text = secret.get_secret_value().lower()
    is_repetitive = len(set(text)) < MIN_DISTINCT_SECRET_CHARACTERS
    if is_repetitive or any(word in text for word in PLACEHOLDER_WORDS):
        raise ValueError("looks like a placeholder; generate one with `openssl rand -hex 32`")
    return secret


RadiusKm = Annotated[float, Field(gt=0, allow_inf_nan=False)]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
Secret = Annotated[
    SecretStr, Field(min_length=MIN_SECRET_LENGTH), AfterValidator(_reject_placeholder)
]


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    secret_key: Secret
    upload_directory: Path
    # The server's public base URL, which prefixes every share link.
    public_url: Annotated[
        str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
    ]
    relay_number: Annotated[str, AfterValidator(normalize_phone)] | None = None
    relay_secret: Secret | None = None
    payment_callback_secret: Secret | None = None
    metrics_token: Secret | None = None
    time_zone: ZoneInfo = ZoneInfo("Asia/Kolkata")
    city_name: str = "Bengaluru"
    city_lat: float = 12.9716
    city_lng: float = 77.5946
    service_radius_km: RadiusKm | None = None
    emergency_number: str = "112"
    min_app_version: Annotated[str, Field(pattern=APP_VERSION_PATTERN)] = "0.0.0"
    operator_name: str | None = None
    tax_number: str | None = None
    tax_rate_percent: Annotated[Decimal, Field(ge=0, le=100)] | None = None

    @field_validator("tax_rate_percent")
    @classmethod
    def require_all_tax_details(cls, rate: Decimal | None, info: ValidationInfo) -> Decimal | None:
        details = [info.data.get("operator_name"), info.data.get("tax_number"), rate]
        if 0 < details.count(None) < len(details):
            raise ValueError("OPERATOR_NAME, TAX_NUMBER and TAX_RATE_PERCENT must be set together")
        return rate


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    # A message for +919876543210 is mailed to 919876543210@<sms_gateway_domain>.
    sms_gateway_domain: str


class ProductionSettings(Settings, SmtpSettings):
    service_radius_km: RadiusKm = 60
    upi_merchant_address: Annotated[str, Field(pattern=r"^[\w.-]+@[\w.-]+$")] | None = None
    upi_merchant_name: str = "Vahini"
    upi_merchant_code: Annotated[str, Field(pattern=r"^[0-9]{4}$")] | None = None

    @field_validator("public_url", "smtp_host", "smtp_sender", "sms_gateway_domain")
    @classmethod
    def reject_example_host(cls, address: str) -> str:
        if EXAMPLE_HOST_PATTERN.search(address):
            raise ValueError("names an example host; set this deployment's own")
        return address

    @field_validator("upi_merchant_address")
    @classmethod
    def require_callback_secret(cls, address: str | None, info: ValidationInfo) -> str | None:
        if address is not None and info.data.get("payment_callback_secret") is None:
            raise ValueError("requires PAYMENT_CALLBACK_SECRET")
        return address

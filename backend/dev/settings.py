from pathlib import Path
from typing import Annotated, Self

import ifaddr
from pydantic import Field, SecretStr, model_validator

from dev.database import DEFAULT_DATABASE_URL
from vahini.settings import DatabaseUrl, Secret, Settings


def find_lan_address() -> str:
    """Return the address at which a phone on the same network reaches this machine."""
    addresses = (ip.ip for adapter in ifaddr.get_adapters() for ip in adapter.ips if ip.is_IPv4)
    return next(
        (address for address in addresses if not address.startswith(("127.", "169.254."))),
        "localhost",
    )


class DevSettings(Settings):
    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    # Constant, so that sessions survive a restart.
    secret_key: Secret = SecretStr("vahini-development-server-signing-key")
    upload_directory: Path = Path(__file__).parent / "uploads"
    relay_number: str = "+918000000000"
    relay_secret: Secret = SecretStr("vahini-development-relay-lookup-key")
    port: Annotated[int, Field(ge=1, le=65535)] = 8000
    simulated_driver_count: Annotated[int, Field(ge=0, le=100)] = 6
    public_url: str = ""

    @model_validator(mode="after")
    def default_to_lan_url(self) -> Self:
        self.public_url = self.public_url or f"http://{find_lan_address()}:{self.port}"
        return self

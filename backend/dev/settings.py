from pathlib import Path
from typing import Annotated

import ifaddr
from pydantic import Field, SecretStr

from dev.database import DEFAULT_DATABASE_URL
from vahini.settings import DatabaseUrl, Secret, Settings


class DevSettings(Settings):
    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    # Constant, so that sessions survive a restart.
    secret_key: Secret = SecretStr("vahini-development-server-signing-key")
    upload_directory: Path = Path(__file__).parent / "uploads"
    port: Annotated[int, Field(ge=1, le=65535)] = 8000
    simulated_driver_count: Annotated[int, Field(ge=0, le=100)] = 6


def find_lan_address() -> str:
    """Return the address at which a phone on the same network reaches this machine."""
    addresses = (ip.ip for adapter in ifaddr.get_adapters() for ip in adapter.ips if ip.is_IPv4)
    return next(
        (address for address in addresses if not address.startswith(("127.", "169.254."))),
        "localhost",
    )

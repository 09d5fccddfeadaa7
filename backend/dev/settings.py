from pathlib import Path
from typing import Annotated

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

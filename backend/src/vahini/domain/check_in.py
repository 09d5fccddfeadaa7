"""The daily selfie."""

from datetime import timedelta

# How long a selfie, or an approval, lets a driver go online and receive offers.
SELFIE_VALIDITY = timedelta(hours=20)

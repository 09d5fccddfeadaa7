"""Simulated drivers and passengers, who act through the same services as real ones."""

from vahini.models.account import User

# 999 is not a country's calling code, so nobody can sign in to a simulated account.
SIMULATED_PHONE_PREFIX = "+999"
USER_IS_SIMULATED = User.phone.startswith(SIMULATED_PHONE_PREFIX)

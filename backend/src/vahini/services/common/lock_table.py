import asyncio
from collections.abc import Hashable
from weakref import WeakValueDictionary


class LockTable:
    """One in-memory lock per key, which exists only while a task holds it or waits for it."""

    def __init__(self) -> None:
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    def get_lock(self, key: Hashable) -> asyncio.Lock:
        return self._locks.setdefault(key, asyncio.Lock())

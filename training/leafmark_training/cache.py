"""A key-value cache on disk, which makes every build resumable. Several processes may share it."""

import hashlib
import sqlite3
from collections.abc import Callable
from functools import cache

from .paths import CACHE_DIRECTORY


@cache
def _open_cache() -> sqlite3.Connection:
    CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    connection = sqlite3.connect(CACHE_DIRECTORY / "cache.sqlite", timeout=300, isolation_level=None)
    connection.executescript(
        "PRAGMA journal_mode=WAL; PRAGMA synchronous=OFF;"
        "CREATE TABLE IF NOT EXISTS cache (key PRIMARY KEY, value)"
    )
    return connection


def get_or_compute(key: str, compute_value: Callable[[], bytes]) -> bytes:
    row = _open_cache().execute("SELECT value FROM cache WHERE key = ?", [key]).fetchone()
    if row:
        return bytes(row[0])
    value = compute_value()
    _open_cache().execute("INSERT OR REPLACE INTO cache VALUES (?, ?)", [key, value])
    return value


def hash_bytes(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:24]

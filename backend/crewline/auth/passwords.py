"""Password hashing with argon2, outside the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

_crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Each running hash allocates 19 MiB, so the thread count bounds the process's memory.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hash")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_crypt_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. A missing password_hash takes the same time to fail."""
    return await asyncio.wrap_future(
        _executor.submit(_crypt_context.verify, password, password_hash)
    )

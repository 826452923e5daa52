"""Password hashing, off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# bcrypt_sha256 uses every character of the password; plain bcrypt stops at 72 bytes.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])
# Half of the cores, so that a class signing in at once leaves CPU for other requests.
HASHING_EXECUTOR = ThreadPoolExecutor(max(1, (os.cpu_count() or 1) // 2), "password-hashing")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_EXECUTOR, PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy hash, so timing reveals no account."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        HASHING_EXECUTOR, PASSWORD_CONTEXT.verify, password, password_hash
    )

import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from dayleaf.settings import Settings

# Argon2id with OWASP's recommended parameters: 19 MiB, two passes, one lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# The thread count bounds the memory that a burst of sign-ins takes.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long when `password_hash` is None, so that timing reveals no account."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, password_context.verify, password, password_hash)


def compute_keyed_hash(settings: Settings, value: str) -> str:
    """Hash a guessable `value`, so that it cannot be enumerated without the secret key."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()

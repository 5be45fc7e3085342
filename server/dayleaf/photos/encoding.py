"""Re-encodes an upload in a child process.

Decoding 50 megapixels can take several hundred megabytes, which a long-lived process does not
return to the system. A decoder that crashes or runs out of memory also fails only its own upload.
"""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from dayleaf.errors import ApiError, TooLargeError
from dayleaf.photos import converter

CONVERSION_TIMEOUT_SECONDS = 60

# The thread count is the number of child processes, and so bounds their memory.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photos")


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


async def encode_photo(upload: BinaryIO) -> bytes:
    """Return `upload` as an upright JPEG without metadata, no larger than MAX_STORED_SIZE."""
    result = await asyncio.get_running_loop().run_in_executor(_executor, _run_converter, upload)
    if result.returncode == converter.TOO_LARGE_EXIT_CODE:
        raise TooLargeError(f"photo exceeds {converter.MAX_MEGAPIXELS} megapixels.")
    if result.returncode == converter.INVALID_IMAGE_EXIT_CODE:
        raise InvalidImageError("photo is not a valid JPEG, PNG or WebP image.")
    result.check_returncode()
    return result.stdout


def _run_converter(upload: BinaryIO) -> subprocess.CompletedProcess[bytes]:
    return subprocess.run(
        [sys.executable, converter.__file__],
        input=upload.read(),
        capture_output=True,
        timeout=CONVERSION_TIMEOUT_SECONDS,
    )

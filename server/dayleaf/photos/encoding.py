import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from dayleaf.errors import ApiError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85

# One thread bounds memory: a decoded PNG of 50 megapixels takes 200 MB.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photos")


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


async def encode_photo(upload: BinaryIO) -> bytes:
    """Return `upload` as an upright JPEG without metadata, no larger than MAX_STORED_SIZE."""
    try:
        return await asyncio.get_running_loop().run_in_executor(_executor, _encode_jpeg, upload)
    except Image.DecompressionBombError:
        raise TooLargeError(f"photo exceeds {MAX_MEGAPIXELS} megapixels.") from None
    except Exception as error:
        # Pillow's decoders report a damaged file through many unrelated exception types.
        raise InvalidImageError("photo is not a valid JPEG, PNG or WebP image.") from error


def _encode_jpeg(upload: BinaryIO) -> bytes:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        image.thumbnail(MAX_STORED_SIZE)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image carries over pixels alone, and puts transparent ones on white.
    output_image = Image.new("RGB", upright_image.size, "white")
    output_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()

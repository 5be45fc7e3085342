"""A script that converts the image on standard input to a JPEG on standard output.

It imports only Pillow, because it is started for every upload.
"""

import sys
from io import BytesIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85

INVALID_IMAGE_EXIT_CODE = 3
TOO_LARGE_EXIT_CODE = 4


def convert_to_jpeg(content: bytes) -> bytes:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        # A large JPEG is decoded at a fraction of its size.
        image.draft(None, MAX_STORED_SIZE)
        image.thumbnail(MAX_STORED_SIZE)
        upright_image = ImageOps.exif_transpose(image)
    if upright_image.mode == "I;16":
        # Conversion would clip 16-bit grey to white.
        upright_image = upright_image.point(lambda value: value / 256)

    # A new image carries over pixels alone, and puts transparent ones on white.
    rgba_image = upright_image.convert("RGBA")
    output_image = Image.new("RGB", rgba_image.size, "white")
    output_image.paste(rgba_image, mask=rgba_image)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def main() -> None:
    try:
        jpeg = convert_to_jpeg(sys.stdin.buffer.read())
    except Image.DecompressionBombError:
        sys.exit(TOO_LARGE_EXIT_CODE)
    except Exception:
        # Pillow's decoders report a damaged file through many unrelated exception types.
        sys.exit(INVALID_IMAGE_EXIT_CODE)
    sys.stdout.buffer.write(jpeg)


if __name__ == "__main__":
    main()

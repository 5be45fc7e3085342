from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from dayleaf.estimates.estimator import EstimateError
from tests.support.api import (
    create_entry,
    create_photo_entry,
    encode_image,
    get_day,
    get_usage,
    post_photo,
    read_error,
    request_estimate,
    update_entry,
)


async def download_photo(client, entry):
    return (await client.get(f"/entries/{entry['id']}/photo")).content


async def store_image(client, content):
    entry = await create_photo_entry(client, content)
    return Image.open(BytesIO(await download_photo(client, entry)))


def encode_camera_jpeg():
    """4000 x 3000, with a GPS position. The red left edge is the top once it is upright."""
    image = Image.new("RGB", (4000, 3000), "blue")
    image.paste("red", (0, 0, 1000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return encode_image(image, exif=exif, comment="at home", xmp=b"<gps/>")


def list_files(settings):
    return list(settings.photo_directory.glob("*/*"))


async def test_a_photo_becomes_a_pending_entry_for_one_photo_credit(client):
    entry = await create_photo_entry(client)

    usage = await get_usage(client)
    assert (entry["source"], entry["status"], entry["hasPhoto"]) == ("photo", "pending", True)
    assert (usage["photos"], usage["parses"]) == (1, 0)


async def test_the_estimator_gets_the_stored_photo_and_the_note(client, estimator, run_jobs):
    entry = await create_photo_entry(client, note="with butter")

    await run_jobs()

    assert estimator.photo_calls == [(await download_photo(client, entry), "with butter")]


async def test_a_photo_counts_in_totals_once_it_is_confirmed(client, run_jobs):
    entry = await create_photo_entry(client)
    await run_jobs()
    assert (await get_day(client))["totals"]["kcal"] == 0

    await update_entry(client, entry, confirmed=True)

    assert (await get_day(client))["totals"]["kcal"] == 220


async def test_a_failed_estimate_refunds_the_photo_credit(client, estimator, run_jobs):
    estimator.result = EstimateError()
    await create_photo_entry(client)

    await run_jobs()

    assert (await get_usage(client))["photos"] == 0


async def test_a_manual_photo_is_free_and_confirmed(client):
    entry = await create_photo_entry(client, source="manual")

    assert (entry["status"], entry["confirmed"], entry["kcal"]) == ("edited", True, 0)
    assert (await get_usage(client))["photos"] == 0


async def test_estimating_a_manual_photo_costs_a_photo_credit(client):
    await request_estimate(client, await create_photo_entry(client, source="manual"))

    assert (await get_usage(client))["photos"] == 1


async def test_a_photo_over_the_daily_limit_leaves_no_file(client, settings):
    for _ in range(3):
        await create_photo_entry(client)

    assert read_error(await post_photo(client)) == (429, "limit")
    assert len(list_files(settings)) == 3


async def test_uploading_with_the_same_id_again_costs_nothing(client):
    entry = await create_photo_entry(client, id=str(uuid4()))

    assert await create_photo_entry(client, id=entry["id"]) == entry
    assert (await get_usage(client))["photos"] == 1


async def test_a_camera_photo_is_stored_upright_and_smaller(client):
    image = await store_image(client, encode_camera_jpeg())

    assert image.size == (1200, 1600)
    assert image.getpixel((1100, 10)) == pytest.approx((255, 0, 0), abs=5)


async def test_a_camera_photo_is_stored_without_metadata(client):
    image = await store_image(client, encode_camera_jpeg())

    assert [key for key in image.info if not key.startswith("jfif")] == []


async def test_a_transparent_png_is_stored_as_a_jpeg_on_white(client):
    image = await store_image(client, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


async def test_a_16_bit_png_keeps_its_brightness(client):
    image = await store_image(client, encode_image(Image.new("I;16", (8, 8), 2**15), "PNG"))

    assert image.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", encode_image()[:-20]], ids=["empty", "pdf", "truncated"]
)
async def test_a_file_that_is_not_an_image_is_refused_for_no_credit(client, content):
    assert read_error(await post_photo(client, content)) == (422, "invalid_image")
    assert (await get_usage(client))["photos"] == 0


@pytest.mark.parametrize("byte_count", [10 * 2**20 + 1, 11 * 2**20])
async def test_a_file_over_ten_megabytes_is_refused(client, byte_count):
    assert read_error(await post_photo(client, bytes(byte_count))) == (413, "too_large")


async def test_an_image_over_fifty_megapixels_is_refused(client):
    content = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    assert read_error(await post_photo(client, content)) == (413, "too_large")


async def test_deleting_the_entry_deletes_the_file(client, settings):
    entry = await create_photo_entry(client)

    await client.delete(f"/entries/{entry['id']}")

    assert list_files(settings) == []


async def test_a_text_entry_has_no_photo(client):
    entry = await create_entry(client)

    assert read_error(await client.get(f"/entries/{entry['id']}/photo")) == (404, "not_found")

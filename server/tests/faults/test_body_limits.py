"""A real API process answers while the body is incomplete, so it cannot have buffered it."""

import asyncio

import pytest

from tests.support.waiting import TIMEOUT_SECONDS

MEGABYTE = 2**20
JSON_START = ("application/json", b'{"text": "')
PHOTO_START = (
    "multipart/form-data; boundary=part",
    b'--part\r\nContent-Disposition: form-data; name="photo"; filename="plate.jpg"\r\n\r\n',
)

pytestmark = pytest.mark.parametrize(
    ("path", "content_type", "body_prefix", "byte_count"),
    [
        ("/entries", *JSON_START, MEGABYTE + 1),
        ("/chat", *JSON_START, MEGABYTE + 1),
        ("/entries/photo", *PHOTO_START, 11 * MEGABYTE),
    ],
    ids=["entry", "chat", "photo"],
)


async def post_incomplete_body(client, path, headers, content):
    """Return the status code. httpx would not read a response before the body has ended."""
    url = client.base_url
    headers = {"Host": url.host, "Authorization": client.headers["Authorization"]} | headers
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    reader, writer = await asyncio.open_connection(url.host, url.port)
    writer.write(f"POST {path} HTTP/1.1\r\n{header_lines}\r\n".encode() + content)
    status_line = await asyncio.wait_for(reader.readline(), TIMEOUT_SECONDS)
    writer.transport.abort()
    return int(status_line.split()[1])


async def test_an_oversized_content_length_is_refused_before_the_body_arrives(
    live_client, path, content_type, body_prefix, byte_count
):
    headers = {"Content-Type": content_type, "Content-Length": byte_count}

    assert await post_incomplete_body(live_client, path, headers, body_prefix) == 413


async def test_a_chunked_body_is_refused_once_it_passes_the_limit(
    live_client, path, content_type, body_prefix, byte_count
):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    first_chunk = b"%x\r\n%b\r\n" % (byte_count, body_prefix.ljust(byte_count))

    assert await post_incomplete_body(live_client, path, headers, first_chunk) == 413

import asyncio
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit


class TcpProxy:
    """Stands between the server and PostgreSQL or Redis, so that a test can cause an outage."""

    def __init__(self, host, port):
        self.url = None
        self._target = (host, port)
        self._is_available = True
        self._writers = []

    def start_outage(self):
        self._is_available = False
        for writer in self._writers:
            writer.close()

    def end_outage(self):
        self._is_available = True

    async def relay_connection(self, client_reader, client_writer):
        if not self._is_available:
            client_writer.close()
            return
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            _copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer)
        )


@asynccontextmanager
async def open_tcp_proxy(target_url, default_port):
    target = urlsplit(target_url)
    proxy = TcpProxy(target.hostname, target.port or default_port)
    async with await asyncio.start_server(proxy.relay_connection, "127.0.0.1", 0) as server:
        credentials, separator, _ = target.netloc.rpartition("@")
        port = server.sockets[0].getsockname()[1]
        proxy.url = target._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()
        yield proxy
        proxy.start_outage()


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(2**16):
            writer.write(chunk)
    writer.close()

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import httpx
import pytest
import uvicorn

EVENT_TIMEOUT_SECONDS = 20


class StreamReader:
    def __init__(self, response):
        self.response = response
        self.lines = response.aiter_lines()

    async def read_event(self):
        """Return the next (name, data) pair that is not a heartbeat, or None at the end."""
        name = "message"
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            async for line in self.lines:
                field, _, value = line.partition(": ")
                if field == "event":
                    name = value
                elif field == "data" and name != "heartbeat":
                    return name, json.loads(value)
                elif not line:
                    name = "message"
        return None


@pytest.fixture
async def open_stream(app, authorize, session_factory):
    """Serve `app` on a socket, because httpx's ASGI transport buffers a whole response."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    server_task = asyncio.create_task(server.serve([listener]))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"

    async with AsyncExitStack() as stack:
        client = httpx.AsyncClient(base_url=base_url, timeout=EVENT_TIMEOUT_SECONDS)
        await stack.enter_async_context(client)

        async def open_path(path, user=None):
            stream = client.stream("GET", path, headers=authorize(user))
            return StreamReader(await stack.enter_async_context(stream))

        yield open_path

    server.should_exit = True
    await server_task

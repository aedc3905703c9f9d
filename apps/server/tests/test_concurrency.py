"""Behaviour when requests outnumber the worker threads and database connections."""

import asyncio
from contextlib import asynccontextmanager
from threading import Event

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import event

from tests.builders import build_pack

REQUEST_COUNT = 200

pytestmark = pytest.mark.anyio


@pytest.fixture
def async_client(client):
    return AsyncClient(transport=ASGITransport(client.app), base_url="http://testserver")


@pytest.fixture
def start_blocked_requests(client, async_client):
    """Starts requests whose statements hang until the `async with` block ends."""

    @asynccontextmanager
    async def start_blocked_requests():
        resume_event = Event()
        event.listen(client.app.state.engine, "before_execute", lambda *_: resume_event.wait())
        tasks = [asyncio.create_task(async_client.get("/health")) for _ in range(REQUEST_COUNT)]
        try:
            yield tasks
        finally:
            resume_event.set()
            await asyncio.gather(*tasks)

    return start_blocked_requests


@pytest.mark.parametrize("url", ["/health", "/packs"])
async def test_completes_200_concurrent_requests(async_client, publish_packs, monkeypatch, url):
    monkeypatch.setattr("app.dependencies.POOL_TIMEOUT_SECONDS", 60)
    publish_packs(build_pack())

    responses = await asyncio.gather(*(async_client.get(url) for _ in range(REQUEST_COUNT)))

    assert {response.status_code for response in responses} == {200}


async def test_serves_media_while_statements_hang(
    async_client, publish_packs, start_blocked_requests
):
    publish_packs(build_pack())

    async with start_blocked_requests():
        response = await asyncio.wait_for(async_client.get("/media/squat-v1"), timeout=60)

    assert response.status_code == 200


async def test_answers_503_when_no_connection_becomes_free(start_blocked_requests, monkeypatch):
    monkeypatch.setattr("app.dependencies.POOL_TIMEOUT_SECONDS", 0.01)

    async with start_blocked_requests() as tasks:
        response = await asyncio.wait_for(tasks[-1], timeout=60)

    assert response.status_code == 503

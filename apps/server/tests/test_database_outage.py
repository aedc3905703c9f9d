import socket
from contextlib import contextmanager
from threading import Event

import pytest
from sqlalchemy import event

from tests.builders import CLIP_CONTENT, build_feedback, build_pack


@pytest.fixture
def simulate_outage(admin_connection, database_name):
    """Closes the test database's connections, and refuses new ones inside the `with` block."""

    @contextmanager
    def simulate_outage():
        execute = admin_connection.exec_driver_sql
        execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
        try:
            execute(
                "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
                " WHERE datname = %s AND usename = current_user",
                (database_name,),
            )
            yield
        finally:
            execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")

    return simulate_outage


def test_reports_health_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("url", ["/health", "/packs"])
def test_answers_503_during_an_outage(client, simulate_outage, url):
    client.get(url)

    with simulate_outage():
        response = client.get(url)

    assert (response.status_code, response.json()) == (503, {"detail": "Database unavailable"})


def test_refuses_feedback_during_an_outage(client, simulate_outage):
    with simulate_outage():
        assert client.post("/feedback", json=build_feedback()).status_code == 503


def test_answers_503_when_the_database_never_responds(create_client):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        client = create_client(database_url=f"postgresql://127.0.0.1:{listener.getsockname()[1]}/a")

        assert client.get("/health").status_code == 503


def test_starts_and_serves_media_during_an_outage(client, publish_packs, simulate_outage):
    publish_packs(build_pack())

    with simulate_outage(), client:
        assert client.get("/media/squat-v1").content == CLIP_CONTENT


def test_answers_the_first_request_after_an_outage(client, simulate_outage):
    client.get("/health")
    with simulate_outage():
        pass

    assert client.get("/health").status_code == 200


def test_resumes_forwarding_after_an_outage(client, smtp_server, simulate_outage):
    poll_failed = Event()
    event.listen(client.app.state.engine, "handle_error", lambda _: poll_failed.set())

    with client:
        with simulate_outage():
            assert poll_failed.wait(timeout=60)
        client.post("/feedback", json=build_feedback())

        assert smtp_server.message_received.wait(timeout=60)

from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from app.feedback.mail import send_feedback_mail
from app.feedback.outbox import forward_next_feedback, get_retry_delay
from app.settings import Settings
from tests.builders import build_feedback


@pytest.fixture
def forward_by_smtp(engine):
    return partial(forward_next_feedback, engine, partial(send_feedback_mail, Settings()))


def test_forwards_feedback_in_the_background(client, smtp_server):
    with client:
        client.post("/feedback", json=build_feedback())

        assert smtp_server.message_received.wait(timeout=60)


def test_sends_a_message_once(client, smtp_server, forward_by_smtp):
    client.post("/feedback", json=build_feedback())

    forward_by_smtp()
    forward_by_smtp()

    assert len(smtp_server.messages) == 1


def test_accepts_feedback_during_a_mail_outage(client, smtp_server):
    smtp_server.is_available = False

    with client:
        assert client.post("/feedback", json=build_feedback()).status_code == 204


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_retries_a_minute_after_a_mail_outage(
    client, smtp_server, forward_by_smtp, time_machine, elapsed_seconds, expected_count
):
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC), tick=False)
    client.post("/feedback", json=build_feedback())
    smtp_server.is_available = False
    forward_by_smtp()
    smtp_server.is_available = True

    time_machine.shift(elapsed_seconds)
    forward_by_smtp()

    assert len(smtp_server.messages) == expected_count


@pytest.mark.parametrize(
    ("attempt_count", "expected_minutes"), [(1, 1), (2, 2), (6, 32), (7, 60), (10_000, 60)]
)
def test_doubles_the_retry_delay_up_to_an_hour(attempt_count, expected_minutes):
    assert get_retry_delay(attempt_count) == timedelta(minutes=expected_minutes)


def test_forwards_pending_feedback_after_a_restart(create_client, smtp_server):
    create_client().post("/feedback", json=build_feedback())

    with create_client():
        assert smtp_server.message_received.wait(timeout=60)


def test_resends_a_message_whose_worker_exited_while_sending(
    client, engine, smtp_server, forward_by_smtp
):
    client.post("/feedback", json=build_feedback())
    with pytest.raises(SystemExit):
        forward_next_feedback(engine, Mock(side_effect=SystemExit))

    forward_by_smtp()

    assert len(smtp_server.messages) == 1


def test_sends_the_next_message_after_a_rejected_one(client, smtp_server, forward_by_smtp):
    smtp_server.rejected_text = "first"
    client.post("/feedback", json=build_feedback(message="first"))
    client.post("/feedback", json=build_feedback(message="second"))

    forward_by_smtp()
    forward_by_smtp()

    [mail] = smtp_server.messages
    assert mail.get_content().endswith("second\n")


def test_skips_a_message_that_another_worker_is_sending(
    client, engine, smtp_server, forward_by_smtp
):
    client.post("/feedback", json=build_feedback(message="first"))
    client.post("/feedback", json=build_feedback(message="second"))

    forward_next_feedback(engine, send_feedback=lambda _: forward_by_smtp())

    [mail] = smtp_server.messages
    assert mail.get_content().endswith("second\n")


def test_logs_a_failure_without_the_message(
    client, smtp_server, forward_by_smtp, read_outbox, caplog
):
    smtp_server.is_available = False
    client.post("/feedback", json=build_feedback())

    forward_by_smtp()

    [row] = read_outbox()
    assert caplog.messages == [f"Attempt 1 to send feedback {row.id} failed: (421, b'Unavailable')"]

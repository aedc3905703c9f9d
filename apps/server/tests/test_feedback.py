import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.builders import build_feedback


def post_body(client, body):
    return client.post("/feedback", content=body, headers={"Content-Type": "application/json"})


def post_feedback(client, **overrides):
    return post_body(client, json.dumps(build_feedback(**overrides)))


def test_commits_feedback_before_the_204(client, read_outbox):
    response = post_feedback(client, message="More yoga", appVersion="1.2.3", platform="android")

    [row] = read_outbox()
    assert response.status_code == 204
    assert (row.message, row.app_version, row.platform) == ("More yoga", "1.2.3", "android")


@pytest.mark.parametrize(
    "message",
    ["a", "🎲" * 2000, "'); DROP TABLE feedback_outbox; -- %s"],
    ids=["shortest", "longest", "sql"],
)
def test_stores_the_message_verbatim(client, read_outbox, message):
    post_feedback(client, message=message)

    assert read_outbox()[0].message == message


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("message", ""),
        ("message", " \n"),
        pytest.param("message", "a" * 2001, id="message-2001-characters"),
        ("message", "a\0b"),
        ("message", "\ud800"),
        ("message", float("nan")),
        ("message", None),
        ("appVersion", ""),
        ("appVersion", "1" * 41),
        ("appVersion", "1.0.0\n"),
        ("appVersion", "=?utf-8?q?1=0ABcc:_a@pipstep.test?="),
        ("platform", "windows"),
    ],
)
def test_names_an_invalid_field(client, field, value):
    response = post_feedback(client, **{field: value})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", field]


def test_omits_the_input_from_a_validation_error(client):
    response = client.post("/feedback", json={"message": "Hello", "appVersion": "1.0.0"})

    assert response.json() == {
        "detail": [{"loc": ["body", "platform"], "msg": "Field required", "type": "missing"}]
    }


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(b"", 422), (b"{", 422), (b"[]", 422), (b'{"message": "\xff"}', 400)],
)
def test_rejects_a_malformed_body(client, body, expected_status):
    assert post_body(client, body).status_code == expected_status


def test_rejects_a_non_utf8_body_of_another_content_type(client):
    response = client.post("/feedback", content=b"\xff", headers={"Content-Type": "text/plain"})

    assert response.status_code == 422


@settings(
    deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)
@given(
    field=st.sampled_from(["message", "appVersion", "platform"]),
    value=st.text(st.characters()) | st.floats() | st.integers() | st.lists(st.none()),
)
def test_answers_no_field_value_with_500(client, field, value):
    assert post_feedback(client, **{field: value}).status_code in (204, 422, 429)


@pytest.mark.parametrize(("byte_count", "expected_status"), [(64_000, 204), (64_001, 413)])
def test_limits_the_body_to_64_kb(client, byte_count, expected_status):
    body = json.dumps(build_feedback()).ljust(byte_count)

    assert post_body(client, body).status_code == expected_status


def test_limits_a_body_without_content_length(client):
    assert post_body(client, iter([b" " * 40_000, b" " * 40_000])).status_code == 413


def test_shares_the_hourly_limit_between_workers(create_client):
    post_feedback(create_client(feedback_hourly_limit=1))

    assert post_feedback(create_client(feedback_hourly_limit=1)).status_code == 429


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (60, 204)])
def test_counts_only_the_last_hour(create_client, time_machine, elapsed_minutes, expected_status):
    client = create_client(feedback_hourly_limit=1)
    time_machine.move_to(datetime(2030, 1, 1, tzinfo=UTC), tick=False)
    post_feedback(client)

    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert post_feedback(client).status_code == expected_status


def test_keeps_the_hourly_limit_under_concurrent_requests(create_client, read_outbox):
    with create_client(feedback_hourly_limit=3) as client, ThreadPoolExecutor(20) as executor:
        list(executor.map(post_feedback, [client] * 20))

    assert len(read_outbox()) == 3

import pytest
from sqlalchemy import event

from app.packs.cache import MAX_ENTRY_COUNT
from tests.builders import build_exercise, build_pack, build_second_pack


def record_statements(client):
    statements = []
    event.listen(
        client.app.state.engine,
        "before_execute",
        lambda *arguments: statements.append(arguments[1]),
    )
    return statements


def test_lists_nothing_before_the_first_publish(client):
    assert client.get("/packs").json() == []


def test_lists_a_pack_as_it_was_published(client, publish_packs):
    pack = build_pack(exercises=[build_exercise(id="b"), build_exercise(id="a", name="Übung 🎲")])
    publish_packs(pack)

    assert client.get("/packs").json() == [pack]


def test_orders_packs_by_version(client, publish_packs):
    publish_packs(build_pack(version=1), build_second_pack(version=2))
    publish_packs(build_pack(version=3))

    assert [pack["id"] for pack in client.get("/packs").json()] == ["extras", "basics"]


@pytest.mark.parametrize(
    ("since", "expected_versions"), [(0, [1, 2]), (1, [2]), (2, []), (2147483647, [])]
)
def test_lists_only_versions_above_since(client, publish_packs, since, expected_versions):
    publish_packs(build_pack(version=1), build_second_pack(version=2))

    response = client.get("/packs", params={"since": since})

    assert [pack["version"] for pack in response.json()] == expected_versions


@pytest.mark.parametrize("since", ["-1", "2147483648", "1.5", "NaN", "", "\0", "1 OR 1=1"])
def test_rejects_an_invalid_since(client, since):
    response = client.get("/packs", params={"since": since})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["query", "since"]


def test_lists_a_pack_published_after_the_body_was_cached(client, publish_packs):
    publish_packs(build_pack())
    client.get("/packs")

    publish_packs(build_second_pack())

    assert [pack["id"] for pack in client.get("/packs").json()] == ["basics", "extras"]


def test_answers_a_repeated_request_with_one_statement(client, publish_packs):
    publish_packs(build_pack())
    client.get("/packs")
    statements = record_statements(client)

    client.get("/packs")

    assert len(statements) == 1


def test_evicts_the_oldest_body_from_a_full_cache(client, publish_packs):
    publish_packs(build_pack(version=1000))
    for since in range(MAX_ENTRY_COUNT + 1):
        client.get("/packs", params={"since": since})
    statements = record_statements(client)

    client.get("/packs", params={"since": 0})

    assert len(statements) == 2


@pytest.mark.parametrize("prefix", ["", "W/", '"other", '])
def test_answers_304_for_a_current_etag(client, publish_packs, prefix):
    publish_packs(build_pack())
    etag = client.get("/packs").headers["ETag"]

    assert client.get("/packs", headers={"If-None-Match": prefix + etag}).status_code == 304


def test_answers_200_for_a_stale_etag(client, publish_packs):
    etag = client.get("/packs").headers["ETag"]
    publish_packs(build_pack())

    assert client.get("/packs", headers={"If-None-Match": etag}).status_code == 200

import pytest

PREVIEW_ORIGIN = "http://localhost:8081"


def test_allows_no_origin_by_default(client):
    response = client.get("/packs", headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://other.test", None)]
)
def test_allows_only_a_configured_origin(create_client, origin, expected_header):
    client = create_client(cors_origins=[PREVIEW_ORIGIN])

    response = client.get("/packs", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_allows_the_preflight_of_a_feedback_request(create_client):
    client = create_client(cors_origins=[PREVIEW_ORIGIN])

    response = client.options(
        "/feedback",
        headers={
            "Origin": PREVIEW_ORIGIN,
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "content-type",
        },
    )

    assert response.status_code == 200

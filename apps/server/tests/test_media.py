import pytest

from tests.builders import CLIP_CONTENT, THUMBNAIL_CONTENT, build_pack

MEDIA_URLS = ["/media/squat-v1", "/media/squat-v1/thumb"]


@pytest.fixture(autouse=True)
def published_pack(publish_packs):
    publish_packs(build_pack())


def test_serves_the_clip(client):
    response = client.get("/media/squat-v1")

    assert (response.headers["Content-Type"], response.content) == ("video/mp4", CLIP_CONTENT)


def test_serves_the_thumbnail(client):
    response = client.get("/media/squat-v1/thumb")

    assert (response.headers["Content-Type"], response.content) == ("image/webp", THUMBNAIL_CONTENT)


def test_serves_a_range(client):
    response = client.get("/media/squat-v1", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Range"] == "bytes 4-7/25"


@pytest.mark.parametrize(("byte_range", "expected_status"), [("bytes=999-", 416), ("bytes", 400)])
def test_rejects_an_invalid_range(client, byte_range, expected_status):
    response = client.get("/media/squat-v1", headers={"Range": byte_range})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("url", "expected_length"), [("/media/squat-v1", "25"), ("/media/squat-v1/thumb", "30")]
)
def test_answers_head_with_the_length(client, url, expected_length):
    response = client.head(url)

    assert (response.status_code, response.headers["Content-Length"]) == (200, expected_length)


@pytest.mark.parametrize("url", MEDIA_URLS)
def test_answers_304_for_a_current_etag(client, url):
    etag = client.get(url).headers["ETag"]

    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("url", MEDIA_URLS)
def test_marks_media_as_immutable(client, url):
    assert client.get(url).headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("url", ["/media/unknown", "/media/unknown/thumb"])
def test_answers_an_uncached_404_for_an_unknown_id(client, url):
    response = client.get(url)

    assert (response.status_code, response.headers.get("Cache-Control")) == (404, None)


@pytest.mark.parametrize("media_id", ["squat-v1.mp4", "%2E%2E", "a%00b", "squat-v1%0A", "a" * 65])
def test_rejects_an_invalid_media_id(client, media_id):
    response = client.get(f"/media/{media_id}")

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["path", "mediaId"]


def test_serves_no_file_outside_the_media_directory(client):
    assert client.get("/media/..%2Fsource%2Fsquat-v1").status_code == 404

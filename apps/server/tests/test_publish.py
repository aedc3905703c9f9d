from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import pytest

from app.packs.pack_file import PackFile
from app.packs.publish import publish_pack
from app.packs.schemas import Pack
from tests.builders import CLIP_CONTENT, build_exercise, build_pack, build_second_pack


def test_publishes_files_in_order_of_version(publish_packs):
    result = publish_packs(build_second_pack(version=2), build_pack(version=1))

    assert result.stdout == "basics version 1: published\nextras version 2: published\n"


def test_reports_a_republished_pack_as_unchanged(publish_packs):
    publish_packs(build_pack(version=1), build_second_pack(version=2))

    result = publish_packs(build_pack(version=1))

    assert (result.exit_code, result.stdout) == (0, "basics version 1: unchanged\n")


def test_keeps_the_media_etag_on_republish(client, publish_packs):
    publish_packs(build_pack())
    etag = client.get("/media/squat-v1").headers["ETag"]

    publish_packs(build_pack())

    assert client.get("/media/squat-v1").headers["ETag"] == etag


def test_restores_a_deleted_clip_on_republish(client, publish_packs, media_directory):
    publish_packs(build_pack())
    (media_directory / "squat-v1.mp4").unlink()

    publish_packs(build_pack())

    assert client.get("/media/squat-v1").content == CLIP_CONTENT


def test_replaces_a_pack_with_its_update(client, publish_packs):
    publish_packs(
        build_pack(
            exercises=[build_exercise(id="a"), build_exercise(id="b"), build_exercise(id="c")]
        )
    )
    update = build_pack(
        version=2,
        exercises=[build_exercise(id="d"), build_exercise(id="b"), build_exercise(id="a", base=9)],
    )

    publish_packs(update)

    assert client.get("/packs").json() == [update]


@pytest.mark.parametrize("version", [1, 3, 5])
def test_refuses_a_change_whose_version_is_not_above_the_latest(publish_packs, version):
    publish_packs(build_pack(version=1), build_second_pack(version=5))

    result = publish_packs(build_pack(version=version, name="Renamed"))

    assert result.stderr == (
        "Refused basics.json: version: "
        f"a new or changed pack needs a version above 5, got {version}\n"
    )


def test_refuses_an_exercise_id_of_another_pack(publish_packs):
    publish_packs(build_pack())

    result = publish_packs(build_second_pack(exercise_id="squat"))

    assert (
        result.stderr == "Refused extras.json: exercises.0.id: 'squat' belongs to pack 'basics'\n"
    )


def test_refuses_a_retired_exercise_id_of_another_pack(publish_packs):
    publish_packs(build_pack(version=1, exercises=[build_exercise(id="squat")]))
    publish_packs(build_pack(version=2, exercises=[build_exercise(id="plank")]))

    result = publish_packs(build_second_pack(version=3, exercise_id="squat"))

    assert "'squat' belongs to pack 'basics'" in result.stderr


@pytest.mark.parametrize("file_name", ["squat-v1.mp4", "squat-v1.webp"])
def test_refuses_missing_media(publish_packs, source_directory, file_name):
    (source_directory / file_name).unlink()

    result = publish_packs(build_pack())

    assert result.stderr.startswith(f"Refused basics.json: mediaIds.0: cannot read {file_name}")


@pytest.mark.parametrize("file_name", ["squat-v1.mp4", "squat-v1.webp"])
def test_refuses_media_of_another_type(publish_packs, source_directory, file_name):
    (source_directory / file_name).write_text("plain text")

    result = publish_packs(build_pack())

    assert result.stderr.startswith(f"Refused basics.json: mediaIds.0: {file_name} is not of type")


@pytest.mark.parametrize("file_name", ["squat-v1.mp4", "squat-v1.webp"])
def test_refuses_changed_content_under_a_media_id(publish_packs, source_directory, file_name):
    publish_packs(build_pack())
    path = source_directory / file_name
    path.write_bytes(path.read_bytes() + b" changed")

    result = publish_packs(build_pack())

    assert result.stderr.startswith(f"Refused basics.json: mediaIds.0: {file_name} differs")


def test_keeps_the_published_pack_when_its_update_is_refused(client, publish_packs):
    publish_packs(build_pack())

    publish_packs(build_pack(version=2, mediaIds=["squat-v1", "missing-v1"]))

    assert client.get("/packs").json() == [build_pack()]


def test_stores_no_media_of_a_refused_pack(client, publish_packs):
    publish_packs(build_pack(mediaIds=["squat-v1", "missing-v1"]))

    assert client.get("/media/squat-v1").status_code == 404


def test_lists_no_pack_whose_media_could_not_be_stored(client, publish_packs, media_directory):
    media_directory.write_text("a file in place of the directory")

    result = publish_packs(build_pack())

    assert result.stderr.startswith("File system error: ")
    assert client.get("/packs").json() == []


def test_publishes_no_higher_version_after_a_refusal(client, publish_packs):
    publish_packs(build_pack(mediaIds=["squat-v1", "missing-v1"]), build_second_pack())

    assert client.get("/packs").json() == []


def test_applies_concurrent_publishes_once(engine, source_directory, media_directory):
    pack_file = PackFile(Path("basics.json"), Pack.model_validate(build_pack()))

    with ThreadPoolExecutor(4) as executor:
        results = executor.map(
            lambda _: publish_pack(engine, pack_file, source_directory, media_directory), range(4)
        )

    assert sorted(results) == [False, False, False, True]

import json

import pytest

from tests.builders import build_exercise, build_pack


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "two words"),
        ("id", "a" * 65),
        ("id", "squat\n"),
        ("name", " "),
        ("name", "a" * 61),
        ("name", "a\0b"),
        ("name", "\ud800"),
        ("category", "arms"),
        ("difficulty", 0),
        ("difficulty", 4),
        ("kind", "distance"),
        ("base", 0),
        ("base", 601),
        ("base", "8"),
        ("base", True),
        ("step", -1),
        ("step", 121),
        ("instructions", ""),
        ("instructions", "a" * 401),
        ("mediaId", "../squat-v1"),
        ("mediaId", "unlisted-v1"),
        ("packId", "extras"),
        ("premium", "no"),
        ("posture", "seated"),
        ("unknownField", 1),
    ],
)
def test_names_the_file_and_an_invalid_exercise_field(publish_packs, field, value):
    result = publish_packs(build_pack(exercises=[build_exercise(**{field: value})]))

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Refused basics.json: exercises.0.{field}: ")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("version", 0),
        ("version", 2147483648),
        ("exercises", []),
        ("exercises", [build_exercise(id=f"exercise-{index}") for index in range(501)]),
        ("mediaIds", None),
    ],
)
def test_names_the_file_and_an_invalid_pack_field(publish_packs, field, value):
    result = publish_packs(build_pack(**{field: value}))

    assert result.stderr.startswith(f"Refused basics.json: {field}: ")


def test_accepts_every_upper_bound(client, publish_packs):
    exercise = build_exercise(
        id="a" * 64, name="a" * 60, difficulty=3, base=600, step=120, instructions="a" * 400
    )
    pack = build_pack(version=2147483647, exercises=[exercise])

    publish_packs(pack)

    assert client.get("/packs").json() == [pack]


def test_refuses_a_duplicate_exercise_id(publish_packs):
    result = publish_packs(build_pack(exercises=[build_exercise(), build_exercise()]))

    assert result.stderr == "Refused basics.json: exercises.1.id: duplicate id 'squat'\n"


def test_names_the_line_of_a_syntax_error(run_command, source_directory):
    (source_directory / "pack.json").write_text('{\n  "id": basics\n}')

    result = run_command("publish", "--media", ".", "pack.json")

    assert result.stderr.startswith("Refused pack.json: invalid JSON: Expecting value: line 2")


@pytest.mark.usefixtures("source_directory")
def test_names_a_missing_pack_file(run_command):
    result = run_command("publish", "--media", ".", "pack.json")

    assert result.stderr == "Refused pack.json: cannot read the file: No such file or directory\n"


@pytest.mark.parametrize(
    ("encoding", "newline"), [("utf-8-sig", "\n"), ("utf-8", "\r\n"), ("utf-16", "\r\n")]
)
def test_reads_a_byte_order_mark_and_crlf(client, run_command, source_directory, encoding, newline):
    pack = build_pack(name="Rücken")
    document = json.dumps(pack, indent=2, ensure_ascii=False)
    (source_directory / "pack.json").write_text(document, encoding=encoding, newline=newline)

    run_command("publish", "--media", ".", "pack.json")

    assert client.get("/packs").json() == [pack]

import json
from unittest.mock import patch


def test_serve_names_a_missing_setting(run_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    result = run_command("serve")

    assert result.exit_code == 1
    assert result.stderr == "Invalid settings: DATABASE_URL: Field required\n"


def test_serve_listens_on_loopback_by_default(run_command):
    with patch("uvicorn.run") as run_uvicorn:
        run_command("serve")

    assert run_uvicorn.call_args.kwargs["host"] == "127.0.0.1"


def test_serve_disables_the_access_log(run_command):
    with patch("uvicorn.run") as run_uvicorn:
        run_command("serve")

    assert run_uvicorn.call_args.kwargs["access_log"] is False


def test_migrate_reports_a_connection_failure_in_one_line(run_command, monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///pipstep?host={tmp_path}")

    [line] = run_command("migrate").stderr.splitlines()

    assert line.startswith("Database error: ")


def test_openapi_needs_no_database(run_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert run_command("openapi").exit_code == 0


def test_openapi_has_stable_operation_ids(run_command):
    paths = json.loads(run_command("openapi").stdout)["paths"]

    operation_ids = [item["operationId"] for path in paths.values() for item in path.values()]

    assert operation_ids == ["listPacks", "getClip", "getThumbnail", "submitFeedback", "getHealth"]

#!/usr/bin/env bash
# Lints and type-checks the Python code, and fails if a generated API file is stale.
set -euo pipefail
cd "$(dirname "$0")/../../apps/server"

fail_as_stale() {
  echo "$1 is stale: run \`npm run generate:api\`." >&2
  exit 1
}

.venv/bin/ruff check --config pyproject.toml . ../../dev/server
.venv/bin/ruff format --config pyproject.toml --check . ../../dev/server
.venv/bin/mypy app migrations ../../dev/server

.venv/bin/python -m app openapi | diff openapi.json - || fail_as_stale openapi.json
openapi-typescript openapi.json --check -o ../mobile/src/services/api/schema.generated.ts ||
  fail_as_stale schema.generated.ts

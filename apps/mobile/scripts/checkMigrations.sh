#!/usr/bin/env bash
# Fails if generating migrations from the Drizzle schema changes the migrations directory.
set -euo pipefail
cd "$(dirname "$0")/.."

snapshot_directory=$(mktemp -d)
trap 'rm -r "$snapshot_directory"' EXIT
cp -R src/data/migrations/. "$snapshot_directory"

npm run --silent generate:migrations >/dev/null
if ! diff -rq "$snapshot_directory" src/data/migrations; then
  echo 'src/data/migrations was stale and has been regenerated. Review and commit it.' >&2
  exit 1
fi

#!/usr/bin/env bash
# Usage: restore.sh BACKUP_DIRECTORY. Fails without changes unless DATABASE_URL's database is empty.
set -euo pipefail
backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}

pg_restore --single-transaction --no-owner --dbname "$DATABASE_URL" "$backup_directory/database.dump"
psql --quiet --command ANALYZE "$DATABASE_URL"
if [[ -z ${S3_BUCKET:-} ]]; then
  mkdir -p "$MEDIA_ROOT"
  tar --extract --file "$backup_directory/media.tar" --directory "$MEDIA_ROOT"
fi

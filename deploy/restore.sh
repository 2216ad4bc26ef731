#!/usr/bin/env bash
# Usage: restore.sh BACKUP_DIRECTORY. Fails without changes unless DATABASE_URL's database is empty.
set -euo pipefail

backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}

# A second attempt needs an empty database again, so the files are checked before it is written.
if [[ -z ${S3_BUCKET:-} ]]; then
  tar --list --file "$backup_directory/media.tar" >/dev/null
  mkdir -p "$MEDIA_ROOT"
fi

pg_restore --single-transaction --no-owner --dbname "$DATABASE_URL" "$backup_directory/database.dump"
psql --quiet --command ANALYZE "$DATABASE_URL"
if [[ -z ${S3_BUCKET:-} ]]; then
  tar --extract --file "$backup_directory/media.tar" --directory "$MEDIA_ROOT"
fi

#!/usr/bin/env bash
# Usage: backup.sh NEW_DIRECTORY. Reads DATABASE_URL, and MEDIA_ROOT unless S3_BUCKET is set.
set -euo pipefail
umask 077
backup_directory=${1:?Usage: backup.sh NEW_DIRECTORY}

mkdir -p "$(dirname "$backup_directory")"
# This fails on an existing directory, so no backup is overwritten.
mkdir "$backup_directory"
# The database goes first, so that a file uploaded meanwhile is surplus instead of missing.
pg_dump --format custom --file "$backup_directory/database.dump" "$DATABASE_URL"
if [[ -z ${S3_BUCKET:-} ]]; then
  tar --create --file "$backup_directory/media.tar" --directory "$MEDIA_ROOT" .
fi

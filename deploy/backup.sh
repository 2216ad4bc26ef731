#!/usr/bin/env bash
# Usage: backup.sh NEW_DIRECTORY. Reads DATABASE_URL, and MEDIA_ROOT unless S3_BUCKET is set.
set -euo pipefail
umask 077

backup_directory=${1:?Usage: backup.sh NEW_DIRECTORY}
mkdir -p "$(dirname "$backup_directory")"
# This fails on an existing directory, so no backup is overwritten.
mkdir "$backup_directory"

# The database goes first, so that a file uploaded meanwhile is surplus instead of missing.
pg_dump --format custom --file "$backup_directory/database.partial" "$DATABASE_URL"
if [[ -z ${S3_BUCKET:-} ]]; then
  # tar exits with status 1 if an upload changes a directory while it is being read.
  tar --create --file "$backup_directory/media.tar" --directory "$MEDIA_ROOT" . || (($? == 1))
fi

# Only a complete backup has the file that restore.sh reads.
mv "$backup_directory/database.partial" "$backup_directory/database.dump"

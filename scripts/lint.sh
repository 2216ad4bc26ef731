#!/usr/bin/env bash
set -euo pipefail
export DJANGO_SETTINGS_MODULE=config.settings.development

eslint --max-warnings 0 .
prettier --check --log-level warn .
poetry -P server run ruff check .
poetry -P server run ruff format --check .
poetry -C server run mypy
poetry -C server run lint-imports

# makemigrations reads the migration history, so it is pointed at a database that always exists.
DATABASE_URL=${DATABASE_URL:-postgres:///postgres} \
  poetry -C server run python manage.py makemigrations --check --dry-run

if ! poetry -C server run python manage.py spectacular --validate --fail-on-warn |
  diff -q - server/openapi.yaml || ! npm run -s generate:types -- --check; then
  echo 'The OpenAPI file or its types are stale. Run: npm run generate:api' >&2
  exit 1
fi

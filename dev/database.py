"""Checks PostgreSQL and Redis, then creates and migrates the database of DATABASE_URL."""

import argparse
import sys

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg import sql

from fernwell.core.health import is_redis_reachable


def create_database(*, should_recreate: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    identifier = sql.Identifier(name)
    with psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True) as server:
        if should_recreate:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    django.setup()
    if not is_redis_reachable():
        sys.exit("Redis is not reachable. Start it, or set REDIS_URL.")
    try:
        create_database(should_recreate=arguments.recreate)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable. Start it, or set DATABASE_URL. ({reason})")
    call_command("migrate", verbosity=0, skip_checks=True)


if __name__ == "__main__":
    main()

import hashlib
import shutil
from pathlib import Path

import psycopg
from psycopg import sql

from evidence.api_client import ApiClient
from evidence.assertions import assert_equal
from evidence.card_photo import download_card, upload_card
from evidence.cluster.cluster import Cluster
from evidence.paths import DEPLOY_DIRECTORY


def check_backup(cluster: Cluster, patient: ApiClient) -> None:
    upload_card(patient)
    expected_card = download_card(patient)
    for process in cluster.application_processes:
        process.stop_gracefully()
    media_root = Path(cluster.environment["MEDIA_ROOT"])
    expected_rows, expected_files = read_rows(cluster), hash_files(media_root)

    backup_directory = cluster.directory / "backup"
    cluster.run_command(DEPLOY_DIRECTORY / "backup.sh", backup_directory)
    cluster.recreate_database()
    shutil.rmtree(media_root)
    cluster.run_command(DEPLOY_DIRECTORY / "restore.sh", backup_directory)

    assert_equal(
        (read_rows(cluster) ^ expected_rows, hash_files(media_root)),
        (set(), expected_files),
        description=f"A restore reproduces {len(expected_rows)} rows and every stored file",
    )
    cluster.start_processes(cluster.application_processes)
    patient.refresh_tokens()
    assert_equal(
        download_card(patient) == expected_card,
        True,
        description="After the restore, a patient is still signed in and downloads their card",
    )


def read_rows(cluster: Cluster) -> set[tuple[str, str]]:
    """Return the table name and the text of every row."""
    rows: set[tuple[str, str]] = set()
    with psycopg.connect(cluster.environment["DATABASE_URL"]) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for (table_name,) in tables:
            query = sql.SQL("SELECT record::text FROM {} record").format(sql.Identifier(table_name))
            rows.update((table_name, text) for (text,) in connection.execute(query))
    return rows


def hash_files(directory: Path) -> dict[Path, str]:
    paths = [path for path in directory.rglob("*") if path.is_file()]
    return {path: hashlib.sha256(path.read_bytes()).hexdigest() for path in paths}

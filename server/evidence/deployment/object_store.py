"""An S3-compatible store on loopback: SeaweedFS, whose `weed` program must be on PATH."""

import json
import secrets
from contextlib import closing
from http import HTTPStatus
from http.client import HTTPConnection
from typing import Any
from urllib.parse import urlsplit

import boto3
from botocore.config import Config

from evidence.assertions import assert_equal
from evidence.cluster.cluster import Cluster
from evidence.cluster.ports import LOOPBACK_ADDRESS, find_free_port, is_listening
from evidence.cluster.process import Process
from evidence.deployment.proxy_checks import get_status

BUCKET_NAME = "fernwell"


def build_s3_settings() -> dict[str, str]:
    return {
        "MEDIA_ROOT": "",
        "S3_BUCKET": BUCKET_NAME,
        "S3_ENDPOINT_URL": f"http://{LOOPBACK_ADDRESS}:{find_free_port()}",
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": secrets.token_hex(8),
        "S3_SECRET_ACCESS_KEY": secrets.token_hex(16),
    }


def start_object_store(cluster: Cluster) -> None:
    data_directory = cluster.directory / "seaweedfs"
    data_directory.mkdir()
    credentials = {
        "accessKey": cluster.environment["S3_ACCESS_KEY_ID"],
        "secretKey": cluster.environment["S3_SECRET_ACCESS_KEY"],
    }
    identity = {"name": "fernwell", "credentials": [credentials], "actions": ["Admin"]}
    (data_directory / "s3.json").write_text(json.dumps({"identities": [identity]}))

    s3_port = int(cluster.environment["S3_ENDPOINT_URL"].rpartition(":")[2])
    options = {
        "dir": data_directory,
        "ip": LOOPBACK_ADDRESS,
        "ip.bind": LOOPBACK_ADDRESS,
        "master.telemetry": "false",
        "master.volumeSizeLimitMB": 16,
        "volume.max": 32,
        "filer.localSocket": data_directory / "filer.sock",
        "s3.localSocket": data_directory / "s3.sock",
        "s3.config": "s3.json",
        "s3.port": s3_port,
        "s3.port.iceberg": 0,
        **{f"{name}.port": find_free_port() for name in ("master", "volume", "filer")},
        **{f"{name}.port.grpc": find_free_port() for name in ("master", "volume", "filer", "s3")},
    }
    seaweedfs = Process(
        command=["weed", "server", "-s3", *[f"-{name}={value}" for name, value in options.items()]],
        log_path=cluster.directory / "seaweedfs.log",
        working_directory=data_directory,
        environment={"PATH": cluster.environment["PATH"]},
        is_ready=lambda: is_listening(s3_port),
    )
    cluster.start_processes([seaweedfs])
    create_s3_client(cluster).create_bucket(Bucket=BUCKET_NAME)


def check_bucket(cluster: Cluster) -> None:
    [card] = create_s3_client(cluster).list_objects_v2(Bucket=BUCKET_NAME)["Contents"]
    with closing(
        HTTPConnection(urlsplit(cluster.environment["S3_ENDPOINT_URL"]).netloc)
    ) as connection:
        status = get_status(connection, f"/{BUCKET_NAME}/{card['Key']}", headers={})
    assert_equal(
        status,
        HTTPStatus.FORBIDDEN,
        description="The card is in the bucket, and is not readable without credentials",
    )


def create_s3_client(cluster: Cluster) -> Any:
    return boto3.client(
        "s3",
        endpoint_url=cluster.environment["S3_ENDPOINT_URL"],
        region_name=cluster.environment["S3_REGION"],
        aws_access_key_id=cluster.environment["S3_ACCESS_KEY_ID"],
        aws_secret_access_key=cluster.environment["S3_SECRET_ACCESS_KEY"],
        config=Config(proxies={}),
    )

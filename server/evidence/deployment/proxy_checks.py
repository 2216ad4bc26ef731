"""Behavior that depends on nginx's configuration and on the headers that it sets."""

import re
import ssl
from contextlib import closing
from http import HTTPStatus
from http.client import HTTPConnection, HTTPSConnection

from evidence.api_client import ApiClient
from evidence.assertions import assert_equal
from evidence.cluster.cluster import Cluster
from evidence.cluster.ports import LOOPBACK_ADDRESS
from fernwell.core.size_limits import MAX_MULTIPART_BYTES

SECOND_CLIENT_ADDRESS = "127.0.0.2"
PUBLIC_REQUESTS_PER_MINUTE = 300


def get_status(connection: HTTPConnection, path: str, headers: dict[str, str]) -> int:
    connection.request("GET", path, headers=headers)
    response = connection.getresponse()
    response.read()
    return response.status


def check_health_probes(cluster: Cluster) -> None:
    statuses = set()
    for instance in cluster.instances:
        for port in (instance.api_port, instance.socket_port):
            with closing(HTTPConnection(LOOPBACK_ADDRESS, port)) as connection:
                statuses.add(get_status(connection, "/health", {"Host": "internal-name"}))
    assert_equal(
        statuses, {HTTPStatus.OK}, description="Each process answers a direct health probe"
    )


def check_console(cluster: Cluster) -> None:
    browser = ApiClient(url=cluster.url, certificate_path=cluster.certificate_path)
    page = browser.send_request("GET", "/staff/")
    asset_paths = re.findall(r'"(/static/[^"]+)"', page.text)
    assert_equal(
        {browser.send_request("GET", path).status_code for path in asset_paths},
        {HTTPStatus.OK},
        description="The console's sign-in page loads with its static files",
    )

    form = {"csrfmiddlewaretoken": browser.http.cookies["csrftoken"]}
    response = browser.send_request(
        "POST", "/staff/login/", data=form, headers={"Origin": cluster.url}
    )
    assert_equal(
        response.status_code, HTTPStatus.OK, description="A console form passes the CSRF check"
    )


def check_upload_limit(patient: ApiClient) -> None:
    url = f"{patient.url}/insurance/card-front"
    response = patient.http.put(url, files={"file": bytes(MAX_MULTIPART_BYTES)})
    assert_equal(
        response.json()["code"],
        "upload_too_large",
        description="nginx refuses an oversized upload with the API's error code",
    )


def check_client_address(cluster: Cluster) -> None:
    connection = HTTPSConnection(
        LOOPBACK_ADDRESS,
        cluster.https_port,
        source_address=(SECOND_CLIENT_ADDRESS, 0),
        context=ssl.create_default_context(cafile=cluster.certificate_path),
    )
    with closing(connection):
        statuses = [
            get_status(connection, "/practice", {"X-Forwarded-For": f"2001:db8::{index}"})
            for index in range(PUBLIC_REQUESTS_PER_MINUTE + 1)
        ]
    assert_equal(
        statuses[-2:],
        [HTTPStatus.OK, HTTPStatus.TOO_MANY_REQUESTS],
        description="The rate limit spans instances and ignores a client's own X-Forwarded-For",
    )

    other_client = ApiClient(url=cluster.url, certificate_path=cluster.certificate_path)
    assert_equal(
        other_client.send_request("GET", "/practice").status_code,
        HTTPStatus.OK,
        description="A client at another address is not limited",
    )

from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from fernwell.core.size_limits import MAX_MULTIPART_BYTES
from fernwell.staff_console.tests.clients import create_console_client

pytestmark = pytest.mark.django_db


def post_oversized_upload(client, path):
    return client.post(path, CONTENT_LENGTH=str(MAX_MULTIPART_BYTES + 1))


def test_oversized_upload_shows_a_page(console):
    response = post_oversized_upload(console, "/staff/records/educationmaterial/add/")

    assert (response.status_code, response["Content-Type"]) == (413, "text/html; charset=utf-8")
    assert "That file is too large" in response.text


def test_oversized_upload_to_the_api_returns_json(client):
    response = post_oversized_upload(client, "/insurance/card-front")

    assert response.json()["code"] == "upload_too_large"


def test_proxy_redirect_target_explains_an_oversized_upload(console):
    assert "That file is too large" in console.get("/staff/upload-too-large/").text


def test_unknown_path_shows_a_page(console):
    response = console.get("/staff/patients/patientprofile/not-an-id/")

    assert response.status_code == 404
    assert "This page isn’t available" in response.text


def test_database_outage_shows_a_page(staff_member):
    client = create_console_client(staff_member, raise_request_exception=False)

    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get("/staff/")

    assert response.status_code == 500
    assert "Something went wrong" in response.text

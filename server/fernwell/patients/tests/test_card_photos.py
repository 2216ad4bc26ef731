from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from fernwell.accounts.tests.clients import create_client
from fernwell.core.tests.photos import build_photo_upload
from fernwell.core.tests.responses import get_error
from fernwell.patients.tests.factories import PatientFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(PatientFactory(insurance__verified="verified"))


def upload_card(client, *, side="front", upload=None):
    body = {"file": upload or build_photo_upload()}
    return client.put(f"/insurance/card-{side}", body, format="multipart")


@pytest.mark.parametrize(("side", "url_key"), [("front", "cardFrontUrl"), ("back", "cardBackUrl")])
def test_heic_card_is_downloaded_as_jpeg(client, side, url_key):
    upload = build_photo_upload(image_format="HEIF")
    card_url = upload_card(client, side=side, upload=upload).json()[url_key]

    assert Image.open(BytesIO(client.get(card_url).getvalue())).format == "JPEG"


def test_another_patient_cannot_download_the_card(client):
    card_url = upload_card(client).json()["cardFrontUrl"]

    assert create_client(PatientFactory()).get(card_url).status_code == 404


def test_new_photo_returns_insurance_to_pending(client):
    assert upload_card(client).json()["verified"] == "pending"


def test_replaced_photo_is_deleted_from_storage(client, django_capture_on_commit_callbacks):
    upload_card(client)

    with django_capture_on_commit_callbacks(execute=True):
        upload_card(client)

    _, file_names = default_storage.listdir("insurance-cards")
    assert len(file_names) == 1


def test_removed_photo_has_no_url(client):
    upload_card(client)

    assert client.delete("/insurance/card-front").json()["cardFrontUrl"] is None


def test_removing_a_missing_photo_keeps_the_verification(client):
    assert client.delete("/insurance/card-back").json()["verified"] == "verified"


def test_file_that_is_not_a_photo_is_refused(client):
    response = upload_card(client, upload=SimpleUploadedFile("card.jpg", b"%PDF-1.7"))

    assert get_error(response) == (400, "invalid_photo")

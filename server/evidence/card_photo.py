import os
from io import BytesIO

from PIL import Image

from evidence.api_client import ApiClient

# As a PNG of noise this is 1.8 MB, above nginx's default body limit.
CARD_SIZE = (1000, 600)


def upload_card(patient: ApiClient) -> None:
    width, height = CARD_SIZE
    content = BytesIO()
    Image.frombytes("RGB", CARD_SIZE, os.urandom(width * height * 3)).save(content, "PNG")
    files = {"file": ("card.png", content.getvalue())}
    patient.send_request("PUT", "/insurance/card-front", files=files)


def download_card(patient: ApiClient) -> bytes:
    return patient.send_request("GET", "/insurance/card-front").content

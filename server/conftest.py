import pytest


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"

import pytest
from django.db import transaction
from django.test import override_settings

from tests.full_chart import create_full_chart


@pytest.fixture(scope="module")
def isolate_media_root(tmp_path_factory):
    with override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")):
        yield


@pytest.fixture(scope="module")
def chart(django_db_setup, django_db_blocker, isolate_media_root):
    """Shared by a module's tests, each of which runs in a savepoint of this transaction."""
    with django_db_blocker.unblock(), transaction.atomic():
        yield create_full_chart()
        transaction.set_rollback(True)

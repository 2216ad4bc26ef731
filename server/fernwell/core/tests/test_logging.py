import logging

import pytest
from django.db import IntegrityError

from fernwell.accounts.tests.factories import UserFactory
from fernwell.core.logging import RedactingFormatter


@pytest.fixture
def formatted_database_error(db):
    with pytest.raises(IntegrityError, match="Failing row") as failure:
        UserFactory(email="Maya.Reyes@example.com")
    record = logging.makeLogRecord({"exc_info": (failure.type, failure.value, failure.tb)})
    return RedactingFormatter().format(record)


def test_log_omits_the_row_that_a_database_error_quotes(formatted_database_error):
    assert "Failing row" not in formatted_database_error


def test_log_names_the_exception_type(formatted_database_error):
    assert "IntegrityError" in formatted_database_error

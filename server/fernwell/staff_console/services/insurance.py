from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime

from django.db import transaction

from fernwell.patients.models import Insurance
from fernwell.staff_console.errors import InsuranceChangedError


@contextmanager
def lock_reviewed_insurance(*, insurance: Insurance, updated_at: datetime) -> Iterator[Insurance]:
    """Yield the locked row, unless it has changed since the updated_at that staff reviewed."""
    with transaction.atomic():
        insurance = Insurance.objects.select_for_update().get(id=insurance.id)
        if insurance.updated_at != updated_at:
            raise InsuranceChangedError(
                f"insurance_id={insurance.id} changed after updated_at={updated_at.isoformat()}."
            )
        yield insurance

from django.db import connection, transaction

from seed.demo import seed_demo
from seed.logins import ACTIVE_PATIENT_LOGIN, CLINICIAN_LOGIN, NEW_PATIENT_LOGIN


@transaction.atomic
def load_demo():
    # Playwright's workers share the database, and only the first may create the demo practice.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('load_demo'))")
    seed_demo()
    return {
        "new_patient": NEW_PATIENT_LOGIN,
        "patient": ACTIVE_PATIENT_LOGIN,
        "clinician": CLINICIAN_LOGIN,
    }

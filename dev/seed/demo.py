from django.db import transaction

from fernwell.accounts.models import User
from seed.check_ins import seed_check_ins
from seed.logins import CLINICIAN_LOGIN
from seed.messages import seed_messages
from seed.notifications import seed_notifications
from seed.people import seed_people
from seed.prescriptions import seed_prescriptions
from seed.records import seed_records
from seed.staff import seed_staff_work
from seed.visits import renew_joinable_visit, seed_visits


@transaction.atomic
def seed_demo() -> None:
    """Create the fictional practice once, and renew its joinable visit on every call."""
    if not User.objects.filter(email=CLINICIAN_LOGIN["email"]).exists():
        seed_people()
        seed_visits()
        seed_records()
        seed_prescriptions()
        seed_check_ins()
        seed_messages()
        seed_notifications()
        seed_staff_work()
    renew_joinable_visit()

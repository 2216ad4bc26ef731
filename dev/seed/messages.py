"""messages.json lists each patient's messages as [days ago, local time, sender, body]."""

from datetime import time

import time_machine

from fernwell.accounts.models import User
from fernwell.messaging.services import mark_messages_read
from fernwell.messaging.tests.factories import create_message
from seed.json_files import load_json
from seed.logins import STAFF_LOGIN
from seed.people import get_demo_clinician, get_demo_patient
from seed.visits import get_local_instant


def seed_messages() -> None:
    clinician_user = get_demo_clinician().user
    staff_member = User.objects.get(email=STAFF_LOGIN["email"])

    for mailbox, rows in load_json("messages.json").items():
        patient = get_demo_patient(mailbox)
        senders = {"patient": patient, "clinician": clinician_user, "staff": staff_member}
        for days_ago, local_time, sender_role, body in rows:
            clock_time = time.fromisoformat(local_time)
            sent_at = get_local_instant(day_offset=-days_ago, hour=clock_time.hour)
            with time_machine.travel(sent_at.replace(minute=clock_time.minute)):
                message = create_message(patient=patient, sender=senders[sender_role], body=body)
                reader = patient if sender_role == "patient" else clinician_user
                mark_messages_read(patient=patient, actor=reader, last_message=message)

import uuid

from fernwell.messaging.services import send_message


def create_message(*, patient, sender=None, body="Is it normal to feel queasy?"):
    """Send a message, by default from patient. The service keeps the Thread row consistent."""
    return send_message(
        patient=patient, actor=sender or patient, body=body, idempotency_key=uuid.uuid4().hex
    )

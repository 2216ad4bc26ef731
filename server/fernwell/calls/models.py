from django.db import models

from fernwell.accounts.models import User
from fernwell.clinicians.states import US_STATES
from fernwell.core.models import BaseModel
from fernwell.scheduling.models import Appointment


class VisitLocation(BaseModel):
    """Where the patient is during one visit, and whom to call in an emergency."""

    appointment = models.OneToOneField(
        Appointment, on_delete=models.PROTECT, related_name="location"
    )
    state = models.CharField(max_length=2, choices=US_STATES)
    street_address = models.CharField(max_length=200, blank=True)
    emergency_contact_name = models.CharField(max_length=100, blank=True)
    emergency_contact_phone = models.CharField(max_length=32, blank=True)


class CallPresence(BaseModel):
    """The one socket through which a participant is in a call.

    The row is a lease. The instance that holds the socket renews expires_at, so the rows of a
    killed instance expire without any cleanup.
    """

    appointment = models.ForeignKey(Appointment, on_delete=models.CASCADE, related_name="presences")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    # Not a foreign key: the socket is looked up by this id after its session has been deleted.
    device_session_id = models.UUIDField(db_index=True)
    socket_id = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_presence_per_participant", fields=["appointment", "user"]
            ),
        ]

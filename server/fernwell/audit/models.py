from django.db import models

from fernwell.core.models import BaseModel


class AuditEvent(BaseModel):
    """Who did what to whose record, as ids. A trigger rejects UPDATE and DELETE."""

    actor_id = models.UUIDField(null=True, db_index=True, help_text="Empty for a background job.")
    action = models.CharField(max_length=64)
    patient_id = models.UUIDField(null=True, db_index=True)
    target_id = models.UUIDField(null=True)

    class Meta:
        indexes = [models.Index(fields=["-created_at"])]

    def __str__(self) -> str:
        return self.action

from rest_framework import serializers

from fernwell.accounts.models import User
from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.messaging.models import MAX_BODY_LENGTH
from fernwell.patients.serializers.profiles import PatientSummarySerializer


class MessageInputSerializer(serializers.Serializer):
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)
    idempotency_key = serializers.CharField(
        max_length=64, help_text="Chosen by the sender, and repeated on a retry."
    )


class MessageSerializer(MessageInputSerializer):
    id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    sender_role = serializers.ChoiceField(User.Role.choices, source="sender.role")
    clinician = ClinicianSummarySerializer(source="sender.clinician", allow_null=True)
    created_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)


class ReadReceiptSerializer(serializers.Serializer):
    last_message_id = serializers.UUIDField()


class ThreadSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="patient_id")
    patient = PatientSummarySerializer()
    awaiting_reply_since = serializers.DateTimeField(allow_null=True)


class InboxThreadSerializer(ThreadSerializer):
    last_message = MessageSerializer()
    unread_count = serializers.IntegerField()

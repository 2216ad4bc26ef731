from rest_framework import serializers

from fernwell.clinicians.serializers import ClinicianSummarySerializer
from fernwell.patients.serializers.profiles import PatientSummarySerializer
from fernwell.scheduling.models import Appointment, VisitType

MAX_NOTE_LENGTH = 50_000


class VisitSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(VisitType.values)
    status = serializers.ChoiceField(Appointment.Status.values)
    start = serializers.DateTimeField()


class NoteDraftSerializer(serializers.Serializer):
    # Trimming would make an autosaved draft differ from the text that is still being typed.
    body = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, trim_whitespace=False
    )
    next_steps = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, trim_whitespace=False, default=""
    )
    revision = serializers.IntegerField(
        min_value=0, help_text="The revision on which this text is based."
    )


class NoteSignatureSerializer(NoteDraftSerializer):
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)
    next_steps = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class AddendumSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    clinician = ClinicianSummarySerializer(read_only=True)
    created_at = serializers.DateTimeField(read_only=True)
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class VisitSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField(source="pk", help_text="The id of the appointment.")
    visit = VisitSerializer(source="appointment")
    clinician = ClinicianSummarySerializer()
    body = serializers.CharField()
    next_steps = serializers.CharField()
    signed_at = serializers.DateTimeField()
    addenda = AddendumSerializer(many=True)
    is_unread = serializers.BooleanField(help_text="Whether the patient has yet to open it.")


class VisitNoteSerializer(VisitSummarySerializer):
    patient = PatientSummarySerializer()
    signed_at = serializers.DateTimeField(allow_null=True)
    revision = serializers.IntegerField()
    can_sign = serializers.BooleanField()

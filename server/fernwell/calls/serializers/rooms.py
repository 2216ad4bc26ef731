from rest_framework import serializers

from fernwell.clinicians.states import US_STATES
from fernwell.core.fields import PhoneNumberField
from fernwell.scheduling.serializers.appointments import AppointmentSerializer


class IceServerSerializer(serializers.Serializer):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField()
    credential = serializers.CharField()


class CallAccessSerializer(serializers.Serializer):
    call_id = serializers.UUIDField(help_text="The room to name in the socket's join event.")
    ice_servers = IceServerSerializer(many=True)


class VisitLocationSerializer(serializers.Serializer):
    state = serializers.ChoiceField(list(US_STATES))
    street_address = serializers.CharField(max_length=200, allow_blank=True, default="")
    emergency_contact_name = serializers.CharField(max_length=100, allow_blank=True, default="")
    emergency_contact_phone = PhoneNumberField(max_length=32, allow_blank=True, default="")


class VisitRoomSerializer(serializers.Serializer):
    appointment = AppointmentSerializer()
    is_peer_present = serializers.BooleanField()
    care_team_offer_at = serializers.DateTimeField(
        allow_null=True, help_text="When a patient who is still waiting is offered the care team."
    )
    location = VisitLocationSerializer(
        allow_null=True,
        help_text="Until confirmed: the remembered one for the patient, null for the clinician.",
    )
    licensed_states = serializers.ListField(
        source="appointment.clinician.licensed_states", child=serializers.CharField()
    )
    patient_phone = serializers.CharField(source="appointment.patient.profile.phone")

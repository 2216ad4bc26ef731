from rest_framework import serializers

from fernwell.clinicians.models import Clinician, Specialty, SpokenLanguage
from fernwell.core.images import build_photo_url


class PayerSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ClinicianSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    credential = serializers.ChoiceField(Clinician.Credential.choices)
    display_name = serializers.CharField()
    short_name = serializers.CharField()
    photo_url = serializers.SerializerMethodField(help_text="A path on this API.")

    def get_photo_url(self, clinician: Clinician) -> str | None:
        return build_photo_url(path=f"/clinicians/{clinician.id}/photo", photo=clinician.photo)


class ClinicianProfileSerializer(ClinicianSummarySerializer):
    gender = serializers.ChoiceField(Clinician.Gender.choices)
    bio = serializers.CharField()
    specialties = serializers.ListField(child=serializers.ChoiceField(Specialty.choices))
    languages = serializers.ListField(child=serializers.ChoiceField(SpokenLanguage.choices))
    accepting_new = serializers.BooleanField()

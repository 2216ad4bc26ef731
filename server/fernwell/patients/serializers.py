from rest_framework import serializers


class PatientSummarySerializer(serializers.Serializer):
    """Serializes a User. Query it with select_related("profile")."""

    id = serializers.UUIDField()
    name = serializers.CharField(source="profile.legal_name")
    age = serializers.IntegerField(source="profile.age")
    state = serializers.CharField(source="profile.state")

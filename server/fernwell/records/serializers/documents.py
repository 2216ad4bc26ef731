from rest_framework import serializers

from fernwell.records.models import Document
from fernwell.records.serializers.posted_records import PostedRecordSerializer


class DocumentUploadSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=120)
    kind = serializers.ChoiceField(Document.Kind.values, default=Document.Kind.OTHER.value)
    file = serializers.FileField(allow_empty_file=True, help_text="A PDF of at most 25 MB.")


class ChartDocumentSerializer(PostedRecordSerializer):
    title = serializers.CharField(allow_null=True)
    kind = serializers.ChoiceField(Document.Kind.values)
    page_count = serializers.IntegerField()
    file_url = serializers.SerializerMethodField(help_text="A path on this API.")

    def get_file_url(self, document: Document) -> str | None:
        return f"/documents/{document.id}/file"


class DocumentSerializer(ChartDocumentSerializer):
    """A document as its patient sees it. Its content is null once it is retracted."""

    redacted_fields = ("title", "file_url")


class EducationMaterialSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    page_count = serializers.IntegerField()
    is_shared = serializers.BooleanField(help_text="Whether the patient already has it.")


class EducationShareSerializer(serializers.Serializer):
    material_id = serializers.UUIDField()

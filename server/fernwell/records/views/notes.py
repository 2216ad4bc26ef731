from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician
from fernwell.audit.services import record_audit_event
from fernwell.core.serializers import validate_input
from fernwell.patients.chart_access import authorize_chart_read
from fernwell.records import selectors
from fernwell.records.models import VisitNote
from fernwell.records.serializers.notes import (
    AddendumSerializer,
    NoteDraftSerializer,
    NoteSignatureSerializer,
    VisitNoteSerializer,
    VisitSummarySerializer,
)
from fernwell.records.services.notes import add_addendum, save_note_draft, sign_note
from fernwell.records.views.visit_summaries import VisitSummaryPagination
from fernwell.scheduling.selectors import get_visible_appointments


@extend_schema_view(
    get=extend_schema(
        operation_id="list_chart_notes", summary="List an assigned patient's signed notes"
    )
)
class ChartNoteListView(ListAPIView):
    request: AuthenticatedRequest
    permission_classes = [IsClinician]
    serializer_class = VisitSummarySerializer
    pagination_class = VisitSummaryPagination

    def get_queryset(self) -> QuerySet[VisitNote]:
        patient = authorize_chart_read(
            actor=self.request.user, patient_id=self.kwargs["patient_id"], action="notes.read"
        )
        return selectors.get_signed_notes(user=patient)


class NoteView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_note",
        summary="Get a visit's note, which is an empty draft until it is first saved",
        responses=VisitNoteSerializer,
    )
    def get(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointments = selectors.get_note_appointments(clinician=request.user.clinician)
        note = selectors.get_note(appointment=get_object_or_404(appointments, id=appointment_id))
        record_audit_event(
            actor=request.user, action="note.read", patient_id=note.patient_id, target_id=note.pk
        )
        return Response(VisitNoteSerializer(note).data)

    @extend_schema(
        operation_id="save_note_draft",
        summary="Save the draft note of the clinician's own visit",
        request=NoteDraftSerializer,
        responses=VisitNoteSerializer,
    )
    def put(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointments = get_visible_appointments(user=request.user)
        appointment = get_object_or_404(appointments, id=appointment_id)
        draft = validate_input(NoteDraftSerializer, request.data)
        note = save_note_draft(appointment=appointment, device_session=request.auth, **draft)
        return Response(VisitNoteSerializer(note).data)


class NoteSignatureView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="sign_note",
        summary="Sign a note, which makes it immutable and publishes the visit summary",
        request=NoteSignatureSerializer,
        responses=VisitNoteSerializer,
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        appointments = get_visible_appointments(user=request.user)
        appointment = get_object_or_404(appointments, id=appointment_id)
        draft = validate_input(NoteSignatureSerializer, request.data)
        sign_note(appointment=appointment, device_session=request.auth, **draft)
        return Response(VisitNoteSerializer(selectors.get_note(appointment=appointment)).data)


class AddendumView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="add_addendum",
        summary="Append a correction to a signed note",
        request=AddendumSerializer,
        responses={201: AddendumSerializer},
    )
    def post(self, request: AuthenticatedRequest, appointment_id: UUID) -> Response:
        clinician = request.user.clinician
        appointments = selectors.get_note_appointments(clinician=clinician)
        appointment = get_object_or_404(
            appointments, id=appointment_id, note__signed_at__isnull=False
        )
        correction = validate_input(AddendumSerializer, request.data)
        addendum = add_addendum(note=appointment.note, clinician=clinician, **correction)
        return Response(AddendumSerializer(addendum).data, status=201)

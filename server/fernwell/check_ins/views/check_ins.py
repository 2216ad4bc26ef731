from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.check_ins.selectors.check_ins import get_check_in_status, get_questionnaires
from fernwell.check_ins.serializers.check_ins import (
    CheckInSerializer,
    CheckInStatusSerializer,
    MoodSerializer,
    QuestionnaireSerializer,
)
from fernwell.check_ins.services.check_ins import record_mood, submit_check_in
from fernwell.core.serializers import validate_input
from fernwell.patients.permissions import IsPatientWithProfile


class CheckInStatusView(APIView):
    permission_classes = [IsPatientWithProfile]

    @extend_schema(
        operation_id="get_check_in_status",
        summary="Get today's mood and the check-ins that are due",
        responses=CheckInStatusSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(CheckInStatusSerializer(get_check_in_status(patient=request.user)).data)


class MoodView(APIView):
    permission_classes = [IsPatientWithProfile]

    @extend_schema(
        operation_id="record_mood",
        summary="Set today's mood",
        request=MoodSerializer,
        responses=MoodSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        entry = record_mood(patient=request.user, **validate_input(MoodSerializer, request.data))
        return Response(MoodSerializer(entry).data)


class CheckInsView(APIView):
    permission_classes = [IsPatientWithProfile]

    @extend_schema(
        operation_id="submit_check_in",
        summary="Submit a weekly check-in, PHQ-9 or GAD-7",
        request=CheckInSerializer,
        responses={201: CheckInSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(CheckInSerializer, request.data)
        check_in = submit_check_in(patient=request.user, **values)
        return Response(CheckInSerializer(check_in).data, status=201)


class QuestionnairesView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="list_questionnaires",
        summary="List the imported wording of PHQ-9 and GAD-7",
        responses=QuestionnaireSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        questionnaires = get_questionnaires(language=request.user.language)
        return Response(QuestionnaireSerializer(questionnaires, many=True).data)

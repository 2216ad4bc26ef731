from django.utils import translation
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.core.serializers import validate_input
from fernwell.patients.questions import QUESTIONS
from fernwell.patients.serializers.assessments import (
    AnswersSerializer,
    AssessmentQuestionSerializer,
    AssessmentSerializer,
)
from fernwell.patients.services.assessments import (
    get_or_create_assessment,
    save_answers,
    submit_assessment,
)


class AssessmentQuestionsView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="list_assessment_questions",
        summary="List the assessment's steps, in the patient's language",
        responses=AssessmentQuestionSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        with translation.override(request.user.language):
            return Response(AssessmentQuestionSerializer(QUESTIONS, many=True).data)


class AssessmentView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_assessment",
        summary="Get the patient's assessment, which starts as an empty draft",
        responses=AssessmentSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(AssessmentSerializer(get_or_create_assessment(patient=request.user)).data)

    @extend_schema(
        operation_id="save_assessment_answers",
        summary="Save the given answers and keep the others",
        request=AnswersSerializer,
        responses=AssessmentSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(AnswersSerializer, request.data)
        return Response(AssessmentSerializer(save_answers(patient=request.user, **changes)).data)


class AssessmentSubmitView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="submit_assessment",
        summary="Submit the assessment, with any answers that are not saved yet",
        request=AnswersSerializer,
        responses=AssessmentSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(AnswersSerializer, request.data)
        assessment = submit_assessment(patient=request.user, **changes)
        return Response(AssessmentSerializer(assessment).data)

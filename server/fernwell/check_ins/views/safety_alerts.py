from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsClinician, IsPatient
from fernwell.audit.services import record_audit_event
from fernwell.check_ins.selectors.safety_alerts import (
    get_open_safety_alerts,
    get_safety_alert_details,
)
from fernwell.check_ins.serializers.safety_alerts import (
    AlertAcknowledgementSerializer,
    SafetyAlertSerializer,
    SafetyAlertSummarySerializer,
    SelfHarmAnswerSerializer,
)
from fernwell.check_ins.services.safety_alerts import acknowledge_safety_alert, raise_safety_alert
from fernwell.core.serializers import validate_input


class SelfHarmAnswersView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="send_self_harm_answer",
        summary="Send a self-harm answer as soon as it is selected",
        request=SelfHarmAnswerSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(SelfHarmAnswerSerializer, request.data)
        raise_safety_alert(patient=request.user, **values)
        return Response(status=204)


class SafetyAlertsView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="list_open_safety_alerts",
        summary="List the open safety alerts, highest answer first",
        responses=SafetyAlertSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        alerts = get_open_safety_alerts(clinician=request.user.clinician)
        return Response(SafetyAlertSummarySerializer(alerts, many=True).data)


class SafetyAlertView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="get_safety_alert",
        summary="Get a safety alert",
        responses=SafetyAlertSerializer,
    )
    def get(self, request: AuthenticatedRequest, alert_id: UUID) -> Response:
        alerts = get_safety_alert_details(clinician=request.user.clinician)
        alert = get_object_or_404(alerts, id=alert_id)
        record_audit_event(
            actor=request.user,
            action="safety_alert.read",
            patient_id=alert.patient_id,
            target_id=alert.id,
        )
        return Response(SafetyAlertSerializer(alert).data)


class AlertAcknowledgementView(APIView):
    permission_classes = [IsClinician]

    @extend_schema(
        operation_id="acknowledge_safety_alert",
        summary="Acknowledge a safety alert with a note",
        request=AlertAcknowledgementSerializer,
        responses=SafetyAlertSerializer,
    )
    def post(self, request: AuthenticatedRequest, alert_id: UUID) -> Response:
        alerts = get_safety_alert_details(clinician=request.user.clinician)
        alert = get_object_or_404(alerts, id=alert_id)
        values = validate_input(AlertAcknowledgementSerializer, request.data)
        alert = acknowledge_safety_alert(alert=alert, actor=request.user, **values)
        return Response(SafetyAlertSerializer(alert).data)

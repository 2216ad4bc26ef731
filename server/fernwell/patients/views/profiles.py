from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.core.serializers import validate_input
from fernwell.patients.models import PatientProfile
from fernwell.patients.selectors import get_coverage_mismatch, get_onboarding_step
from fernwell.patients.serializers.profiles import (
    HealthHistorySerializer,
    OnboardingSerializer,
    ProfileInputSerializer,
    ProfileSerializer,
)
from fernwell.patients.services.profiles import record_health_history, save_profile


class OnboardingView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_onboarding",
        summary="Get the patient's next onboarding step and any coverage mismatch",
        responses=OnboardingSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        profile = PatientProfile.objects.filter(user=request.user).first()
        onboarding = {
            "step": get_onboarding_step(patient=request.user),
            "assigned_clinician_id": profile.assigned_clinician_id if profile else None,
            "coverage_mismatch": get_coverage_mismatch(patient=request.user),
        }
        return Response(OnboardingSerializer(onboarding).data)


class ProfileView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_profile",
        summary="Get the patient's details; 204 until they are saved",
        responses={200: ProfileSerializer, 204: None},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        profile = PatientProfile.objects.filter(user=request.user).first()
        return Response(ProfileSerializer(profile).data) if profile else Response(status=204)

    @extend_schema(
        operation_id="save_profile",
        summary="Save the patient's details and their consent to telehealth",
        request=ProfileInputSerializer,
        responses=ProfileSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        details = validate_input(ProfileInputSerializer, request.data)
        return Response(ProfileSerializer(save_profile(patient=request.user, **details)).data)


class HealthHistoryView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_health_history",
        summary="Get the patient's allergies and current medications",
        responses=HealthHistorySerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        profile = get_object_or_404(PatientProfile, user=request.user)
        return Response(HealthHistorySerializer(profile).data)

    @extend_schema(
        operation_id="save_health_history",
        summary="Save the patient's allergies and current medications",
        request=HealthHistorySerializer,
        responses=HealthHistorySerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        profile = get_object_or_404(PatientProfile, user=request.user)
        history = validate_input(HealthHistorySerializer, request.data)
        profile = record_health_history(profile=profile, actor=request.user, **history)
        return Response(HealthHistorySerializer(profile).data)

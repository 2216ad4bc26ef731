from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.serializers.account import (
    EmailVerificationSerializer,
    PasswordChangeSerializer,
    PreferencesSerializer,
    UserSerializer,
    VerificationCodeSerializer,
)
from fernwell.accounts.services.email_verification import request_verification_code, verify_email
from fernwell.accounts.services.passwords import change_password
from fernwell.accounts.services.users import update_user
from fernwell.core.serializers import validate_input


class AccountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="get_account", summary="Get the signed-in user", responses=UserSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(
        operation_id="update_account",
        summary="Change the language or time zone",
        request=PreferencesSerializer,
        responses=UserSerializer,
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        preferences = validate_input(PreferencesSerializer, request.data)
        return Response(UserSerializer(update_user(user=request.user, **preferences)).data)


class PasswordView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="change_password",
        summary="Set or change the password, signing the other devices out",
        request=PasswordChangeSerializer,
        responses=UserSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        passwords = validate_input(PasswordChangeSerializer, request.data)
        user = change_password(device_session=request.auth, **passwords)
        return Response(UserSerializer(user).data)


class VerificationCodeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="request_verification_code",
        summary="Email a code to the current or a new address",
        request=VerificationCodeSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(VerificationCodeSerializer, request.data)
        request_verification_code(user=request.user, **values)
        return Response(status=204)


class EmailVerificationView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="verify_email",
        summary="Make an address the account's verified one",
        request=EmailVerificationSerializer,
        responses=UserSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(EmailVerificationSerializer, request.data)
        return Response(UserSerializer(verify_email(user=request.user, **values)).data)

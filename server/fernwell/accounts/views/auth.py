from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.serializers.auth import (
    CodeCheckSerializer,
    CodeSignInSerializer,
    PasswordResetSerializer,
    PasswordSignInSerializer,
    RefreshSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    SignUpSerializer,
    TokenPairSerializer,
)
from fernwell.accounts.services.code_sign_in import (
    check_sign_in_code,
    request_sign_in_code,
    reset_password,
    sign_in_with_code,
)
from fernwell.accounts.services.passwords import sign_in_with_password, sign_up
from fernwell.accounts.services.sessions import refresh_session, revoke_session
from fernwell.core.public_view import PublicView
from fernwell.core.serializers import validate_input


class SignUpView(PublicView):
    @extend_schema(
        operation_id="sign_up",
        summary="Create a patient account and sign in",
        request=SignUpSerializer,
        responses={201: SessionSerializer},
    )
    def post(self, request: Request) -> Response:
        session = sign_up(**validate_input(SignUpSerializer, request.data))
        return Response(SessionSerializer(session).data, status=201)


class PasswordSignInView(PublicView):
    @extend_schema(
        operation_id="sign_in_with_password",
        summary="Sign in with a password",
        request=PasswordSignInSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        session = sign_in_with_password(**validate_input(PasswordSignInSerializer, request.data))
        return Response(SessionSerializer(session).data)


class SignInCodeView(PublicView):
    @extend_schema(
        operation_id="request_sign_in_code",
        summary="Email a sign-in code",
        request=SignInCodeSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        request_sign_in_code(**validate_input(SignInCodeSerializer, request.data))
        return Response(status=204)


class CodeCheckView(PublicView):
    @extend_schema(
        operation_id="check_sign_in_code",
        summary="Check a code without using it, before asking for a new password",
        request=CodeCheckSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        check_sign_in_code(**validate_input(CodeCheckSerializer, request.data))
        return Response(status=204)


class CodeSignInView(PublicView):
    @extend_schema(
        operation_id="sign_in_with_code",
        summary="Sign in with a code, creating a patient account if there is none",
        request=CodeSignInSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        session = sign_in_with_code(**validate_input(CodeSignInSerializer, request.data))
        return Response(SessionSerializer(session).data)


class PasswordResetView(PublicView):
    @extend_schema(
        operation_id="reset_password",
        summary="Sign in with a code and set a new password",
        request=PasswordResetSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        session = reset_password(**validate_input(PasswordResetSerializer, request.data))
        return Response(SessionSerializer(session).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refresh_session",
        summary="Exchange a refresh token for new tokens",
        request=RefreshSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        refresh_token = validate_input(RefreshSerializer, request.data)["refresh"]
        return Response(TokenPairSerializer(refresh_session(refresh_token=refresh_token)).data)


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="sign_out", summary="Sign this device out", request=None, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        revoke_session(device_session=request.auth)
        return Response(status=204)

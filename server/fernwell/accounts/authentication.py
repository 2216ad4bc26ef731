from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from fernwell.accounts.models import DeviceSession, User
from fernwell.accounts.tokens import find_device_session


class AuthenticatedRequest(Request):
    """The type of a request that DeviceSessionAuthentication has accepted."""

    user: User
    auth: DeviceSession


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme != "Bearer":
            return None
        device_session = find_device_session(access_token=access_token)
        if device_session is None:
            raise AuthenticationFailed
        return device_session.user, device_session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceSessionScheme(OpenApiAuthenticationExtension):
    target_class = DeviceSessionAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}

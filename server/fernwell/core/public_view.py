from datetime import timedelta

from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from fernwell.core.rate_limits import RateLimit

CLIENT_ADDRESS_LIMIT = RateLimit("client_address", max_attempts=300, window=timedelta(minutes=1))


class ClientAddressThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: APIView) -> bool:
        CLIENT_ADDRESS_LIMIT.count_attempt(self.get_ident(request) or "")
        return True


class PublicView(APIView):
    """Base of every route that needs no sign-in."""

    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [ClientAddressThrottle]

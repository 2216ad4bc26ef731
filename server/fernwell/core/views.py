from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from fernwell.core.health import is_database_reachable, is_redis_reachable
from fernwell.core.public_view import PublicView
from fernwell.core.serializers import HealthSerializer, PracticeSerializer


class HealthView(PublicView):
    # The throttle counts in PostgreSQL, whose outage this route has to report.
    throttle_classes = []

    @extend_schema(
        operation_id="get_health",
        summary="Report whether PostgreSQL and Redis answer",
        responses={200: HealthSerializer, 503: HealthSerializer},
    )
    def get(self, request: Request) -> Response:
        health = {"database": is_database_reachable(), "redis": is_redis_reachable()}
        return Response(HealthSerializer(health).data, status=200 if health["database"] else 503)


class PracticeView(PublicView):
    @extend_schema(
        operation_id="get_practice",
        summary="Get the practice's contact details and portal address",
        responses=PracticeSerializer,
    )
    def get(self, request: Request) -> Response:
        practice = {
            "phone": settings.PRACTICE_PHONE,
            "email": settings.PRACTICE_EMAIL,
            "portal_url": settings.PORTAL_URL or None,
        }
        return Response(PracticeSerializer(practice).data)

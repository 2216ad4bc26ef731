from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.permissions import IsPatient
from fernwell.core.serializers import serialize_output
from fernwell.dashboard.home.selectors import get_home
from fernwell.dashboard.home.serializers import HomeSerializer


class HomeView(APIView):
    permission_classes = [IsPatient]

    @extend_schema(
        operation_id="get_home", summary="Get the content of Home", responses=HomeSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(serialize_output(HomeSerializer, get_home(patient=request.user)))

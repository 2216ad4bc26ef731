from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from fernwell.accounts.authentication import AuthenticatedRequest
from fernwell.accounts.selectors import get_device_sessions
from fernwell.accounts.serializers.account import DeviceSessionSerializer
from fernwell.accounts.services.sessions import revoke_other_sessions, revoke_session

MAX_LISTED_DEVICES = 100


class DeviceListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="list_devices",
        summary="List the signed-in devices, most recently used first",
        responses=DeviceSessionSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        device_sessions = get_device_sessions(user=request.user)[:MAX_LISTED_DEVICES]
        context = {"current_session": request.auth}
        return Response(DeviceSessionSerializer(device_sessions, many=True, context=context).data)

    @extend_schema(
        operation_id="sign_out_other_devices",
        summary="Sign out every device except this one",
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        revoke_other_sessions(device_session=request.auth)
        return Response(status=204)


class DeviceView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="sign_out_device", summary="Sign one device out", responses={204: None}
    )
    def delete(self, request: AuthenticatedRequest, device_id: UUID) -> Response:
        device_session = get_object_or_404(get_device_sessions(user=request.user), id=device_id)
        revoke_session(device_session=device_session)
        return Response(status=204)

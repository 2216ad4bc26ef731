from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from fernwell.accounts.models import User


class HasRole(BasePermission):
    role: User.Role

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.role == self.role


class IsPatient(HasRole):
    role = User.Role.PATIENT


class IsClinician(HasRole):
    role = User.Role.CLINICIAN

from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.views import APIView

from fernwell.accounts.permissions import IsPatient
from fernwell.patients.errors import ProfileRequiredError


class IsPatientWithProfile(IsPatient):
    """Refuses a write until the patient has a profile.

    The profile's date of birth is what protects the data of an unverified email address.
    """

    def has_permission(self, request: Request, view: APIView) -> bool:
        if not super().has_permission(request, view):
            return False
        if request.method not in SAFE_METHODS and not hasattr(request.user, "profile"):
            raise ProfileRequiredError("Save the patient's details with PUT /profile first.")
        return True

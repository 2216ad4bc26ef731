from django.core.exceptions import PermissionDenied
from django.http import HttpRequest

from fernwell.accounts.models import User


def find_staff_user(request: HttpRequest) -> User | None:
    """Return the staff member who has entered their password, with or without a second factor."""
    user = request.user
    if isinstance(user, User) and user.is_active and user.role == User.Role.STAFF:
        return user
    return None


def get_actor(request: HttpRequest) -> User:
    user = find_staff_user(request)
    if user is None:
        raise PermissionDenied
    return user

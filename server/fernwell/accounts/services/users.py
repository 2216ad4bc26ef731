from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import transaction

from fernwell.accounts.models import EmailCode, User
from fernwell.accounts.services.sessions import revoke_sessions
from fernwell.accounts.signals import account_updated


@transaction.atomic
def update_user(*, user: User, **values: Any) -> User:
    """Save the values that differ from the user's, and send account_updated if there are any."""
    field_names = {name for name, value in values.items() if getattr(user, name) != value}
    if not field_names:
        return user
    for name in field_names:
        setattr(user, name, values[name])
    user.save(update_fields=field_names)
    account_updated.send(sender=User, user=user, field_names=field_names)
    return user


@transaction.atomic
def deactivate_user(*, user: User) -> None:
    update_user(user=user, is_active=False)
    revoke_sessions(user=user)


@transaction.atomic
def erase_credentials(*, user: User) -> None:
    """Deactivate user permanently and anonymize its email. Clinical rows still refer to it."""
    deactivate_user(user=user)
    EmailCode.objects.filter(email=user.email).delete()
    update_user(
        user=user,
        email=f"{user.id}@deleted.invalid",
        is_email_verified=False,
        password=make_password(None),
    )


def lock_user(*, user: User) -> None:
    """Lock the row until the transaction ends. Inserts that refer to it are not blocked."""
    User.objects.select_for_update(no_key=True).get(id=user.id)

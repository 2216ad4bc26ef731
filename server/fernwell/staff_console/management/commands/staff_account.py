from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from fernwell.accounts.errors import EmailTakenError
from fernwell.accounts.models import User
from fernwell.staff_console.fields import AccountEmailField
from fernwell.staff_console.services.staff_accounts import (
    create_staff_account,
    deactivate_staff_account,
    reset_staff_account,
)


class Command(BaseCommand):
    help = "Create a staff account, reset its password and authenticator, or deactivate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("operation", choices=["create", "reset", "deactivate"])
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> str:
        try:
            return _run_operation(options["operation"], AccountEmailField().clean(options["email"]))
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        except EmailTakenError as error:
            raise CommandError(str(error)) from error


def _run_operation(operation: str, email: str) -> str:
    if operation == "create":
        create_staff_account(email=email, password=_prompt_for_password())
        return f"Created {email}. The first sign-in enrolls an authenticator."

    user = User.objects.filter(email=email, role=User.Role.STAFF).first()
    if user is None:
        raise CommandError(f"No staff account has email={email}.")
    if operation == "reset":
        reset_staff_account(user=user, password=_prompt_for_password())
        return f"Reset {email}. The next sign-in enrolls a new authenticator."
    deactivate_staff_account(user=user)
    return f"Deactivated {email}."


def _prompt_for_password() -> str:
    password = getpass("Password: ")
    if password != getpass("Password (again): "):
        raise CommandError("The two passwords differ.")
    validate_password(password)
    return password

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.messaging.models import Message, Thread
from fernwell.patients.selectors import get_assigned_patients


def get_thread_patients(*, user: User) -> QuerySet[User]:
    """Return the patients whose thread user may open in the app."""
    if user.role == User.Role.CLINICIAN:
        return get_assigned_patients(clinician=user.clinician)
    return User.objects.filter(id=user.id, role=User.Role.PATIENT)


def get_messages(*, patient: User) -> QuerySet[Message]:
    return Message.objects.filter(thread_id=patient.id).select_related("sender__clinician")


def count_unread_messages(*, user: User) -> int:
    if user.role == User.Role.CLINICIAN:
        return Message.objects.filter(
            thread__patient__profile__assigned_clinician__user=user, is_unread_by_clinician=True
        ).count()
    return get_messages(patient=user).filter(read_at=None).exclude(sender=user).count()


def get_thread(*, patient: User) -> Thread:
    """Return the thread of patient, unsaved if it has no message yet."""
    return _get_threads().filter(patient=patient).first() or Thread(patient=patient)


def get_inbox(*, clinician: Clinician) -> QuerySet[Thread]:
    """Return the threads of the clinician's patients, annotated with unread_count."""
    unread_counts = (
        Message.objects.filter(thread=OuterRef("pk"), is_unread_by_clinician=True)
        .values("thread")
        .annotate(count=Count("*"))
        .values("count")
    )
    return (
        _get_threads()
        .filter(patient__profile__assigned_clinician=clinician)
        .annotate(unread_count=Coalesce(Subquery(unread_counts), 0))
    )


def get_threads_awaiting_reply() -> QuerySet[Thread]:
    """Return every unanswered thread, longest wait first. A patient may have no profile yet."""
    return _get_threads().exclude(awaiting_reply_since=None).order_by("awaiting_reply_since")


def _get_threads() -> QuerySet[Thread]:
    return Thread.objects.select_related("patient__profile", "last_message__sender__clinician")

from dataclasses import dataclass
from datetime import datetime

from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet
from django.utils import translation

from fernwell.accounts.models import User
from fernwell.clinicians.models import Clinician
from fernwell.patients.questions import get_answer_labels
from fernwell.patients.selectors import build_access_filter
from fernwell.records.models import Addendum, Document, EducationMaterial, LabResult, VisitNote
from fernwell.scheduling.models import Appointment

MAX_EARLIER_RESULTS = 10
IS_UNREAD = Q(read_at=None, retracted_at=None)


@dataclass(frozen=True, kw_only=True)
class Plan:
    goals: list[str]
    summary: str = ""
    clinician: Clinician | None = None
    updated_at: datetime | None = None


def get_plan(*, patient: User) -> Plan:
    """Return the edited plan, or else one with the assessment's goals in the patient's language."""
    owner = User.objects.select_related("treatment_plan__clinician", "assessment").get(
        id=patient.id
    )
    if plan := getattr(owner, "treatment_plan", None):
        return Plan(
            goals=plan.goals,
            summary=plan.summary,
            clinician=plan.clinician,
            updated_at=plan.updated_at,
        )
    answers = owner.assessment.answers if hasattr(owner, "assessment") else {}
    with translation.override(patient.language):
        return Plan(goals=get_answer_labels(answers=answers, question_id="goals"))


def get_notes() -> QuerySet[VisitNote]:
    """Return every note with what its serializers read, latest visit first."""
    return (
        VisitNote.objects.select_related("appointment", "clinician")
        .prefetch_related(Prefetch("addenda", Addendum.objects.select_related("clinician")))
        .annotate(visit_start=F("appointment__start"))
        .order_by("-visit_start")
    )


def get_signed_notes(*, user: User) -> QuerySet[VisitNote]:
    return get_notes().filter(build_access_filter(user=user), signed_at__isnull=False)


def get_note_appointments(*, clinician: Clinician) -> QuerySet[Appointment]:
    """Return clinician's own appointments, and their patients' others that have a signed note."""
    is_signed_for_own_patient = Q(
        patient__profile__assigned_clinician=clinician, note__signed_at__isnull=False
    )
    return Appointment.objects.select_related("clinician", "patient__profile").filter(
        Q(clinician=clinician) | is_signed_for_own_patient
    )


def get_note(*, appointment: Appointment) -> VisitNote:
    """Return the appointment's note, or an unsaved empty draft."""
    return get_notes().filter(appointment=appointment).first() or VisitNote(
        appointment=appointment, patient=appointment.patient, clinician=appointment.clinician
    )


def get_undocumented_appointments(*, clinician: Clinician) -> QuerySet[Appointment]:
    """Return clinician's appointments with current patients that have no signed note."""
    signed_note = VisitNote.objects.filter(appointment=OuterRef("id"), signed_at__isnull=False)
    return Appointment.objects.filter(
        ~Exists(signed_note), clinician=clinician, patient__profile__assigned_clinician=clinician
    )


def get_appointments_with_note_due(*, clinician: Clinician) -> QuerySet[Appointment]:
    appointments = get_undocumented_appointments(clinician=clinician)
    return appointments.filter(status=Appointment.Status.COMPLETED)


def get_lab_results(*, user: User) -> QuerySet[LabResult]:
    """Return the results that user may reach, retracted ones included."""
    return LabResult.objects.filter(build_access_filter(user=user)).select_related("clinician")


def get_earlier_results(*, lab_result: LabResult) -> QuerySet[LabResult]:
    """Return the patient's latest valid results of the same test that precede lab_result."""
    if lab_result.retracted_at:
        return LabResult.objects.none()
    is_earlier = Q(collected_at__lt=lab_result.collected_at) | Q(
        collected_at=lab_result.collected_at, created_at__lt=lab_result.created_at
    )
    return LabResult.objects.filter(
        is_earlier,
        patient_id=lab_result.patient_id,
        test__iexact=lab_result.test,
        retracted_at=None,
    ).order_by("-collected_at", "-created_at")[:MAX_EARLIER_RESULTS]


def get_unread_lab_results(*, patient: User) -> QuerySet[LabResult]:
    return LabResult.objects.filter(IS_UNREAD, patient=patient)


def get_documents(*, user: User) -> QuerySet[Document]:
    """Return the documents that user may reach, retracted ones included."""
    return Document.objects.filter(build_access_filter(user=user)).select_related("clinician")


def get_downloadable_documents(*, user: User) -> QuerySet[Document]:
    """A retracted file may be about another patient, so only the clinician can still open it."""
    documents = get_documents(user=user)
    return documents if user.role == User.Role.CLINICIAN else documents.filter(retracted_at=None)


def get_education_documents(*, patient: User) -> QuerySet[Document]:
    documents = get_downloadable_documents(user=patient)
    return documents.filter(kind=Document.Kind.EDUCATION).order_by("-created_at")


def get_education_library() -> QuerySet[EducationMaterial]:
    return EducationMaterial.objects.filter(is_archived=False).order_by("title")


def get_shareable_materials(*, patient: User) -> QuerySet[EducationMaterial]:
    """Return the library with `is_shared`, which is whether patient already has the material."""
    shared = get_education_documents(patient=patient).filter(education_material=OuterRef("id"))
    return get_education_library().annotate(is_shared=Exists(shared))


def count_unread_records(*, patient: User) -> dict[str, int]:
    return {
        "visits": get_signed_notes(user=patient).filter(read_at=None).count(),
        "labs": get_unread_lab_results(patient=patient).count(),
        "documents": Document.objects.filter(IS_UNREAD, patient=patient).count(),
    }

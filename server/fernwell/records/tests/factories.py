from datetime import timedelta

import factory
from django.utils import timezone

from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.core.pdf.builder import PdfBuilder
from fernwell.patients.tests.factories import PatientFactory
from fernwell.records.models import (
    Addendum,
    Document,
    EducationMaterial,
    LabResult,
    TreatmentPlan,
    VisitNote,
)
from fernwell.scheduling.models import Appointment
from fernwell.scheduling.tests.factories import AppointmentFactory


class ChartEntryFactory(factory.django.DjangoModelFactory):
    """The author is the patient's assigned clinician."""

    class Meta:
        abstract = True

    patient = factory.SubFactory(PatientFactory, clinician=factory.SubFactory(ClinicianFactory))
    clinician = factory.LazyAttribute(
        lambda entry: entry.patient.profile.assigned_clinician or ClinicianFactory()
    )


class TreatmentPlanFactory(ChartEntryFactory):
    class Meta:
        model = TreatmentPlan

    summary = "Stay on sertraline 50 mg each morning."
    goals = ["Sleep through the night", "Worry less"]


class LabResultFactory(ChartEntryFactory):
    class Meta:
        model = LabResult

    class Params:
        is_retracted = factory.Trait(
            retracted_at=factory.LazyFunction(timezone.now), retraction_reason="Wrong chart."
        )

    test = "Vitamin D, 25-hydroxy"
    value = "22"
    unit = "ng/mL"
    range = "30–100"
    flag = LabResult.Flag.LOW
    collected_at = factory.LazyFunction(lambda: timezone.localdate() - timedelta(days=5))


def build_pdf_field():
    """Return a declaration for a one-page PDF that shows the row's title."""
    content = factory.LazyAttribute(
        lambda field: PdfBuilder(title=field.factory_parent.title).render()
    )
    return factory.django.FileField(filename="example.pdf", data=content)


class DocumentFactory(ChartEntryFactory):
    class Meta:
        model = Document

    class Params:
        is_retracted = factory.Trait(
            retracted_at=factory.LazyFunction(timezone.now), retraction_reason="Wrong chart."
        )

    title = "Your first weeks on an SSRI"
    kind = Document.Kind.EDUCATION
    file = build_pdf_field()
    page_count = 1


class EducationMaterialFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = EducationMaterial

    title = "Getting back to sleep"
    file = build_pdf_field()
    page_count = 1


class VisitNoteFactory(factory.django.DjangoModelFactory):
    """A signed note. Pass signed_at=None for a draft."""

    class Meta:
        model = VisitNote

    appointment = factory.SubFactory(AppointmentFactory, status=Appointment.Status.COMPLETED)
    patient = factory.SelfAttribute("appointment.patient")
    clinician = factory.SelfAttribute("appointment.clinician")
    body = "Worry has eased. Still waking at night."
    next_steps = "Keep the same wake time every day."
    revision = 1
    signed_at = factory.LazyFunction(timezone.now)


class AddendumFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Addendum

    note = factory.SubFactory(VisitNoteFactory)
    clinician = factory.SelfAttribute("note.clinician")
    body = "Correction: the dose is 50 mg."

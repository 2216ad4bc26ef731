import factory
from django.utils import timezone

from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory, PharmacyFactory
from fernwell.prescriptions.models import (
    DeaSchedule,
    Drug,
    Medication,
    MedicationChange,
    RefillRequest,
)


class MedicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Medication

    patient = factory.SubFactory(PatientFactory, clinician=factory.SubFactory(ClinicianFactory))
    name = "Sertraline"
    dose = "50 mg"
    sig = "1 tablet each morning"
    quantity = "30 tablets"
    dea_schedule = DeaSchedule.NONE
    refills_left = 2

    @factory.lazy_attribute
    def prescriber(self):
        return self.patient.profile.assigned_clinician or ClinicianFactory()

    @factory.lazy_attribute
    def drug(self):
        return Drug.objects.filter(name=self.name).first()


class DosageSnapshotFactory(factory.django.DjangoModelFactory):
    medication = factory.SubFactory(MedicationFactory)
    dose = factory.SelfAttribute("medication.dose")
    sig = factory.SelfAttribute("medication.sig")
    quantity = factory.SelfAttribute("medication.quantity")


class MedicationChangeFactory(DosageSnapshotFactory):
    class Meta:
        model = MedicationChange

    clinician = factory.SelfAttribute("medication.prescriber")
    kind = MedicationChange.Kind.STARTED
    refill_count = factory.SelfAttribute("medication.refills_left")


class RefillRequestFactory(DosageSnapshotFactory):
    """A submitted request. Pass `is_approved`, `is_sent` or `is_denied` for a decided one."""

    class Meta:
        model = RefillRequest

    class Params:
        is_decided = factory.Trait(
            decided_at=factory.LazyFunction(timezone.now),
            decided_by=factory.SelfAttribute("medication.prescriber"),
        )
        is_approved = factory.Trait(is_decided=True, status=RefillRequest.Status.APPROVED)
        is_sent = factory.Trait(
            is_decided=True,
            status=RefillRequest.Status.SENT,
            sent_at=factory.SelfAttribute("decided_at"),
        )
        is_denied = factory.Trait(
            is_decided=True, status=RefillRequest.Status.DENIED, reason="Let’s talk first."
        )

    patient = factory.SelfAttribute("medication.patient")
    status = RefillRequest.Status.SUBMITTED
    pharmacy = factory.SubFactory(PharmacyFactory, patient=factory.SelfAttribute("..patient"))
    pharmacy_name = factory.SelfAttribute("pharmacy.name")
    pharmacy_address = factory.SelfAttribute("pharmacy.address")
    pharmacy_phone = factory.SelfAttribute("pharmacy.phone")
    pharmacy_npi = factory.SelfAttribute("pharmacy.npi")


def add_preferred_pharmacy(patient, **values):
    patient.profile.preferred_pharmacy = PharmacyFactory(patient=patient, **values)
    patient.profile.save()
    return patient.profile.preferred_pharmacy

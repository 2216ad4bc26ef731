"""Random sequences of hold, book, reschedule, cancel and time keep the tables consistent."""

from contextlib import ExitStack, suppress
from datetime import timedelta

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from fernwell.core.errors import DomainError
from fernwell.patients.tests.factories import PatientFactory
from fernwell.scheduling.models import Appointment, Slot, VisitType
from fernwell.scheduling.selectors import get_next_visit_type
from fernwell.scheduling.services.booking import book_appointment, reschedule_appointment
from fernwell.scheduling.services.cancellation import cancel_appointment
from fernwell.scheduling.services.holds import hold_slot
from fernwell.scheduling.services.visits import start_visit
from fernwell.scheduling.tasks import close_overdue_appointments
from fernwell.scheduling.tests.scenarios import (
    NOW,
    build_block,
    create_clinician,
    get_assigned_clinician,
)

PATIENT_COUNT = 3
patient_indexes = strategies.integers(0, PATIENT_COUNT - 1)
# Few slots, so that patients compete for them.
slot_indexes = strategies.integers(0, 2)


class BookingMachine(RuleBasedStateMachine):
    """The bundle holds snapshots, so a rule can act on a stale appointment like a second phone."""

    appointments = Bundle("appointments")

    def __init__(self, patients):
        super().__init__()
        self.patients = patients
        self.exit_stack = ExitStack()
        self.clock = self.exit_stack.enter_context(time_machine.travel(NOW, tick=False))
        self.exit_stack.enter_context(transaction.atomic())

    def teardown(self):
        transaction.set_rollback(True)
        self.exit_stack.close()

    def get_slot(self, visit_type, slot_index):
        slots = Slot.objects.filter(visit_type=visit_type, start__gt=timezone.now())
        return slots.order_by("start")[slot_index]

    def assert_was_claimable(self, slot, patient):
        assert slot.held_by in (None, patient) or slot.hold_expires <= timezone.now()

    @rule(patient_index=patient_indexes, slot_index=slot_indexes)
    def hold_slot(self, patient_index, slot_index):
        patient = self.patients[patient_index]
        slot = self.get_slot(get_next_visit_type(patient=patient), slot_index)
        with suppress(DomainError):
            hold_slot(slot=slot, patient=patient)
            self.assert_was_claimable(slot, patient)

    @rule(target=appointments, patient_index=patient_indexes, slot_index=slot_indexes)
    def book_slot(self, patient_index, slot_index):
        patient = self.patients[patient_index]
        slot = self.get_slot(get_next_visit_type(patient=patient), slot_index)
        try:
            appointment = book_appointment(slot=slot, patient=patient, actor=patient)
        except DomainError:
            return multiple()
        self.assert_was_claimable(slot, patient)
        return appointment

    @rule(target=appointments, appointment=appointments, slot_index=slot_indexes)
    def move_visit(self, appointment, slot_index):
        slot = self.get_slot(appointment.type, slot_index)
        try:
            moved_appointment = reschedule_appointment(
                appointment=appointment,
                slot=slot,
                previous_slot_id=appointment.slot_id,
                actor=appointment.patient,
            )
        except DomainError:
            return multiple()
        self.assert_was_claimable(slot, appointment.patient)
        return moved_appointment

    @rule(appointment=appointments)
    def cancel_visit(self, appointment):
        with suppress(DomainError):
            cancel_appointment(appointment=appointment, actor=appointment.patient)

    @rule(appointment=appointments)
    def start_visit(self, appointment):
        start_visit(appointment=appointment)

    @rule(minutes=strategies.sampled_from([2, 5, 24 * 60, 3 * 24 * 60]))
    def advance_time(self, minutes):
        self.clock.shift(timedelta(minutes=minutes))
        close_overdue_appointments()

    @invariant()
    def check_booked_slots_match_appointments(self):
        slots = Slot.objects.filter(status=Slot.Status.BOOKED)
        appointments = Appointment.objects.exclude(status=Appointment.Status.CANCELLED)
        assert sorted(slots.values_list("id", "start", "visit_type")) == sorted(
            appointments.values_list("slot_id", "start", "type")
        )

    @invariant()
    def check_only_held_slots_have_a_holder(self):
        held_slots = Slot.objects.filter(status=Slot.Status.HELD)
        assert set(held_slots) == set(Slot.objects.exclude(held_by=None))

    @invariant()
    def check_assigned_patients_have_exactly_one_evaluation(self):
        for patient in self.patients:
            evaluations = patient.appointments.filter(type=VisitType.EVALUATION)
            expected_count = 1 if get_assigned_clinician(patient) else 0
            assert (
                evaluations.exclude(status=Appointment.Status.CANCELLED).count() == expected_count
            )

    @invariant()
    def check_no_visit_is_overdue(self):
        for appointment in Appointment.objects.filter(status__in=Appointment.UPCOMING_STATUSES):
            assert timezone.now() < appointment.rejoin_closes_at


@pytest.mark.django_db
@pytest.mark.usefixtures("clock")
def test_random_sequences_keep_slots_and_appointments_consistent():
    create_clinician(
        [
            build_block(9, 11, weekday=3),
            build_block(11, 12, weekday=3, visit_type=VisitType.FOLLOW_UP),
        ]
    )
    patients = PatientFactory.create_batch(PATIENT_COUNT)

    run_state_machine_as_test(
        lambda: BookingMachine(patients),
        settings=settings(
            derandomize=True,
            max_examples=25,
            stateful_step_count=20,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )

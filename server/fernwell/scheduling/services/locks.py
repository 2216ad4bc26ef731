"""Row locks for scheduling transactions.

To avoid deadlocks, take them in this order: the patient's profile, the clinician, slots by id.
"""

from uuid import UUID

from fernwell.clinicians.models import Clinician
from fernwell.patients.services.locks import lock_profile
from fernwell.scheduling.models import Appointment


def lock_appointment(*, appointment: Appointment) -> Appointment:
    """Lock both participants of appointment and return its current row."""
    lock_profile(patient_id=appointment.patient_id)
    lock_clinician(clinician_id=appointment.clinician_id)
    appointments = Appointment.objects.select_related("clinician__user", "patient__profile")
    return appointments.get(id=appointment.id)


def lock_clinician(*, clinician_id: UUID) -> Clinician:
    """Serialize changes to one clinician's hours, time off and generated slots."""
    return Clinician.objects.select_for_update(no_key=True).get(id=clinician_id)

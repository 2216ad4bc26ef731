from fernwell.accounts.models import User
from fernwell.accounts.serializers.account import UserSerializer
from fernwell.accounts.services.sessions import start_session
from fernwell.clinicians.models import Clinician
from fernwell.clinicians.tests.factories import ClinicianFactory
from fernwell.patients.tests.factories import PatientFactory


def create_clinician(**fields):
    clinician = ClinicianFactory(**fields)
    return {"id": clinician.id, "email": clinician.user.email, "name": clinician.name}


def create_patient(*, name="Maya Reyes", clinician_id=None, **fields):
    """Create an onboarded, insured patient, assigned to clinician_id if given."""
    clinician = Clinician.objects.filter(id=clinician_id).first()
    patient = PatientFactory(clinician=clinician, profile__legal_name=name, **fields)
    return {"id": patient.id, "email": patient.email, "name": name}


def create_session(*, email):
    session = start_session(user=User.objects.get(email=email), device_name="Preview")
    return {**session, "user": UserSerializer(session["user"]).data}

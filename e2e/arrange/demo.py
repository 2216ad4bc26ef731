from seed.demo import seed_demo
from seed.logins import ACTIVE_PATIENT_LOGIN, CLINICIAN_LOGIN, NEW_PATIENT_LOGIN


def load_demo():
    seed_demo()
    return {
        "new_patient": NEW_PATIENT_LOGIN,
        "patient": ACTIVE_PATIENT_LOGIN,
        "clinician": CLINICIAN_LOGIN,
    }

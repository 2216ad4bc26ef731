import json
from pathlib import Path

ACCOUNTS_PATH = Path(__file__).resolve().parents[1] / "accounts.json"

NEW_PATIENT_LOGIN, ACTIVE_PATIENT_LOGIN, CLINICIAN_LOGIN, STAFF_LOGIN = json.loads(
    ACCOUNTS_PATH.read_text()
)

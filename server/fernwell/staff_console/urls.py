from django.urls import path
from django.views.generic import RedirectView

from fernwell.audit.models import AuditEvent
from fernwell.check_ins.models import Questionnaire, SafetyAlert
from fernwell.clinicians.models import Clinician, Payer
from fernwell.messaging.models import Thread
from fernwell.patients.models import Insurance, PatientProfile
from fernwell.prescriptions.models import Drug, RefillRequest
from fernwell.records.models import EducationMaterial
from fernwell.scheduling.models import Appointment
from fernwell.staff_console.pages.audit_log import AuditEventAdmin
from fernwell.staff_console.pages.clinicians import ClinicianAdmin
from fernwell.staff_console.pages.drugs import DrugAdmin
from fernwell.staff_console.pages.education import EducationMaterialAdmin
from fernwell.staff_console.pages.insurance import InsuranceAdmin
from fernwell.staff_console.pages.messages import ThreadAdmin
from fernwell.staff_console.pages.patients import PatientAdmin
from fernwell.staff_console.pages.payers import PayerAdmin
from fernwell.staff_console.pages.questionnaires import QuestionnaireAdmin
from fernwell.staff_console.pages.refills import RefillRequestAdmin
from fernwell.staff_console.pages.safety_alerts import SafetyAlertAdmin
from fernwell.staff_console.pages.visits import AppointmentAdmin
from fernwell.staff_console.site import StaffSite

staff_site = StaffSite(
    {
        "Care": {
            SafetyAlert: SafetyAlertAdmin,
            Thread: ThreadAdmin,
            Insurance: InsuranceAdmin,
            RefillRequest: RefillRequestAdmin,
            Appointment: AppointmentAdmin,
            PatientProfile: PatientAdmin,
        },
        "Practice": {
            Clinician: ClinicianAdmin,
            Payer: PayerAdmin,
            Drug: DrugAdmin,
            EducationMaterial: EducationMaterialAdmin,
            Questionnaire: QuestionnaireAdmin,
            AuditEvent: AuditEventAdmin,
        },
    }
)

urlpatterns = [
    path("staff", RedirectView.as_view(pattern_name="admin:index")),
    path("staff/", staff_site.urls),
]

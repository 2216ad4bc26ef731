from django.urls import path

from fernwell.prescriptions.views.medications import (
    ChangeMedicationView,
    FormularyView,
    MedicationChartView,
    MedicationDetailView,
    MedicationListView,
    RenewMedicationView,
    StopMedicationView,
)
from fernwell.prescriptions.views.refills import (
    DecidedRefillListView,
    PendingRefillListView,
    RefillDetailView,
    RefillListView,
)

urlpatterns = [
    path("formulary", FormularyView.as_view()),
    path("medications", MedicationListView.as_view()),
    path("medications/<uuid:medication_id>", MedicationDetailView.as_view()),
    path("medications/<uuid:medication_id>/change", ChangeMedicationView.as_view()),
    path("medications/<uuid:medication_id>/renew", RenewMedicationView.as_view()),
    path("medications/<uuid:medication_id>/stop", StopMedicationView.as_view()),
    path("patients/<uuid:patient_id>/medications", MedicationChartView.as_view()),
    path("refills", RefillListView.as_view()),
    path("refills/pending", PendingRefillListView.as_view()),
    path("refills/decided", DecidedRefillListView.as_view()),
    path("refills/<uuid:refill_id>", RefillDetailView.as_view()),
]

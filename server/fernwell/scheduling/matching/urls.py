from django.urls import path

from fernwell.scheduling.matching.views import ClinicianDetailView, MatchListView

urlpatterns = [
    path("matches", MatchListView.as_view()),
    path("clinicians/<uuid:clinician_id>", ClinicianDetailView.as_view()),
]

from django.urls import path

from fernwell.clinicians.views import ClinicianPhotoView, PayerListView

urlpatterns = [
    path("payers", PayerListView.as_view()),
    path("clinicians/<uuid:clinician_id>/photo", ClinicianPhotoView.as_view()),
]

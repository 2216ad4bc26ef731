from django.urls import path

from fernwell.calls.views import CallAccessView, VisitLocationView, VisitRoomView

urlpatterns = [
    path("appointments/<uuid:appointment_id>/call", CallAccessView.as_view()),
    path("appointments/<uuid:appointment_id>/room", VisitRoomView.as_view()),
    path("appointments/<uuid:appointment_id>/location", VisitLocationView.as_view()),
]

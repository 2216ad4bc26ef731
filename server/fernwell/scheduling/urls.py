from django.urls import include, path

from fernwell.scheduling.views import appointment_actions, appointments, availability, slots

urlpatterns = [
    path("", include("fernwell.scheduling.matching.urls")),
    path("clinicians/<uuid:clinician_id>/slots", slots.ClinicianSlotListView.as_view()),
    path("patients/<uuid:patient_id>/slots", slots.PatientSlotListView.as_view()),
    path("slots/<uuid:slot_id>/hold", slots.SlotHoldView.as_view()),
    path(
        "patients/<uuid:patient_id>/appointments", appointments.PatientAppointmentListView.as_view()
    ),
    path("appointments", appointments.AppointmentListView.as_view()),
    path("appointments/<uuid:appointment_id>", appointments.AppointmentDetailView.as_view()),
    path(
        "appointments/<uuid:appointment_id>/",
        include(
            [
                path("reschedule", appointment_actions.RescheduleView.as_view()),
                path("cancel", appointment_actions.CancelView.as_view()),
                path("earlier-opening", appointment_actions.EarlierOpeningAlertView.as_view()),
                path("end", appointment_actions.VisitEndView.as_view()),
                path("no-show", appointment_actions.NoShowView.as_view()),
            ]
        ),
    ),
    path("weekly-hours", availability.WeeklyHoursView.as_view()),
    path("time-off", availability.TimeOffListView.as_view()),
    path("time-off/<uuid:time_off_id>", availability.TimeOffDetailView.as_view()),
]

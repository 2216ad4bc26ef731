from django.urls import include, path

urlpatterns = [
    path("", include("fernwell.core.urls")),
    path("", include("fernwell.accounts.urls")),
    path("", include("fernwell.notifications.urls")),
    path("", include("fernwell.clinicians.urls")),
    path("", include("fernwell.patients.urls")),
    path("", include("fernwell.scheduling.urls")),
    path("", include("fernwell.calls.urls")),
    path("", include("fernwell.records.urls")),
    path("", include("fernwell.prescriptions.urls")),
    path("", include("fernwell.check_ins.urls")),
    path("", include("fernwell.messaging.urls")),
    path("", include("fernwell.dashboard.urls")),
    path("", include("fernwell.account_data.urls")),
    path("", include("fernwell.staff_console.urls")),
]

handler404 = "fernwell.core.exception_handler.render_not_found"
handler500 = "fernwell.core.exception_handler.render_server_error"

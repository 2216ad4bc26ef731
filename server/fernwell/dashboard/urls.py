from django.urls import include, path

urlpatterns = [
    path("", include("fernwell.dashboard.home.urls")),
    path("", include("fernwell.dashboard.schedule.urls")),
    path("", include("fernwell.dashboard.chart.urls")),
]

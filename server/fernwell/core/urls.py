from django.urls import path

from fernwell.core.views import HealthView, PracticeView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("practice", PracticeView.as_view()),
]

from django.urls import path

from fernwell.dashboard.schedule.views import ScheduleSummaryView, ScheduleView

urlpatterns = [
    path("schedule", ScheduleView.as_view()),
    path("schedule/summary", ScheduleSummaryView.as_view()),
]

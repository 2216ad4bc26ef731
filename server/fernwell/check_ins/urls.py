from django.urls import path

from fernwell.check_ins.views import check_ins, doses, safety_alerts, trends

urlpatterns = [
    path("mood", check_ins.MoodView.as_view()),
    path("check-ins", check_ins.CheckInsView.as_view()),
    path("check-ins/status", check_ins.CheckInStatusView.as_view()),
    path("questionnaires", check_ins.QuestionnairesView.as_view()),
    path("trends", trends.TrendsView.as_view()),
    path("patients/<uuid:patient_id>/progress", trends.PatientProgressView.as_view()),
    path("patients/<uuid:patient_id>/check-ins", trends.PatientCheckInsView.as_view()),
    path("self-harm-answers", safety_alerts.SelfHarmAnswersView.as_view()),
    path("safety-alerts", safety_alerts.SafetyAlertsView.as_view()),
    path("safety-alerts/<uuid:alert_id>", safety_alerts.SafetyAlertView.as_view()),
    path(
        "safety-alerts/<uuid:alert_id>/acknowledge",
        safety_alerts.AlertAcknowledgementView.as_view(),
    ),
    path("dose-schedule", doses.DoseScheduleView.as_view()),
    path("medications/<uuid:medication_id>/dose-times", doses.MedicationDoseTimesView.as_view()),
    path("dose-times/<uuid:dose_time_id>", doses.DoseTimeView.as_view()),
    path("dose-times/<uuid:dose_time_id>/log", doses.DoseLogView.as_view()),
]

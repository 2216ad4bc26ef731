from django.urls import path

from fernwell.patients.views import assessments, assigned_patients, insurance, pharmacies, profiles

urlpatterns = [
    path("onboarding", profiles.OnboardingView.as_view()),
    path("profile", profiles.ProfileView.as_view()),
    path("health-history", profiles.HealthHistoryView.as_view()),
    path("assessment", assessments.AssessmentView.as_view()),
    path("assessment/questions", assessments.AssessmentQuestionsView.as_view()),
    path("assessment/submit", assessments.AssessmentSubmitView.as_view()),
    path("insurance", insurance.InsuranceView.as_view()),
    path("insurance/card-front", insurance.CardFrontView.as_view()),
    path("insurance/card-back", insurance.CardBackView.as_view()),
    path("pharmacies", pharmacies.PharmacyListView.as_view()),
    path("pharmacies/<uuid:pharmacy_id>", pharmacies.PharmacyDetailView.as_view()),
    path("patients", assigned_patients.PatientListView.as_view()),
    path("patients/<uuid:patient_id>/allergies", assigned_patients.PatientAllergiesView.as_view()),
]

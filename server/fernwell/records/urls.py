from django.urls import path

from fernwell.records.views import chart_documents, documents, labs, notes, plans, unread_counts
from fernwell.records.views import visit_summaries as summaries

urlpatterns = [
    path("plan", plans.PlanView.as_view()),
    path("records/unread-counts", unread_counts.UnreadRecordCountsView.as_view()),
    path("visit-summaries", summaries.VisitSummaryListView.as_view()),
    path("visit-summaries/<uuid:appointment_id>", summaries.VisitSummaryView.as_view()),
    path("visit-summaries/<uuid:appointment_id>/file", summaries.VisitSummaryFileView.as_view()),
    path("visit-summaries/<uuid:appointment_id>/read", summaries.VisitSummaryReadView.as_view()),
    path("labs", labs.LabResultListView.as_view()),
    path("labs/<uuid:lab_result_id>", labs.LabResultView.as_view()),
    path("labs/<uuid:lab_result_id>/read", labs.LabResultReadView.as_view()),
    path("labs/<uuid:lab_result_id>/retract", labs.LabResultRetractionView.as_view()),
    path("documents", documents.DocumentListView.as_view()),
    path("documents/<uuid:document_id>", documents.DocumentView.as_view()),
    path("documents/<uuid:document_id>/file", documents.DocumentFileView.as_view()),
    path("documents/<uuid:document_id>/read", documents.DocumentReadView.as_view()),
    path("documents/<uuid:document_id>/retract", chart_documents.DocumentRetractionView.as_view()),
    path("appointments/<uuid:appointment_id>/note", notes.NoteView.as_view()),
    path("appointments/<uuid:appointment_id>/note/sign", notes.NoteSignatureView.as_view()),
    path("appointments/<uuid:appointment_id>/note/addenda", notes.AddendumView.as_view()),
    path("patients/<uuid:patient_id>/plan", plans.ChartPlanView.as_view()),
    path("patients/<uuid:patient_id>/notes", notes.ChartNoteListView.as_view()),
    path("patients/<uuid:patient_id>/labs", labs.ChartLabResultListView.as_view()),
    path("patients/<uuid:patient_id>/documents", chart_documents.ChartDocumentListView.as_view()),
    path("patients/<uuid:patient_id>/education", chart_documents.ChartEducationView.as_view()),
    path("education/<uuid:material_id>/file", chart_documents.EducationMaterialFileView.as_view()),
]

from django.urls import path

from fernwell.account_data.views import AccountDeletionView, RecordExportView, render_deletion_page

urlpatterns = [
    path("account/record", RecordExportView.as_view()),
    path("account/delete", AccountDeletionView.as_view()),
    path("account-deletion", render_deletion_page),
]

from django.urls import path

from fernwell.messaging import views

urlpatterns = [
    path("threads", views.InboxView.as_view()),
    path("threads/unread-count", views.UnreadMessageCountView.as_view()),
    path("threads/<uuid:patient_id>", views.ThreadView.as_view()),
    path("threads/<uuid:patient_id>/messages", views.MessageListView.as_view()),
    path("threads/<uuid:patient_id>/read", views.ThreadReadView.as_view()),
    path("threads/<uuid:patient_id>/resolve", views.ThreadResolveView.as_view()),
]

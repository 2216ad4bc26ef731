from django.urls import path

from fernwell.notifications import views
from fernwell.notifications.link_page import render_link_page

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread-count", views.UnreadNotificationCountView.as_view()),
    path("notifications/sync", views.SyncView.as_view()),
    path("notifications/acknowledge", views.AcknowledgeView.as_view()),
    path("notifications/read", views.ReadTargetView.as_view()),
    path("notifications/read-all", views.ReadAllView.as_view()),
    path("notifications/preferences", views.PreferencesView.as_view()),
    path("open/<slug:target_type>/<uuid:target_id>", render_link_page, name="app-link"),
]

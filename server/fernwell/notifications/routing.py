from django.urls import path

from fernwell.notifications.consumers import EventConsumer

websocket_urlpatterns = [path("ws/events", EventConsumer.as_asgi())]

from django.core.asgi import get_asgi_application

# get_asgi_application loads the app registry, which the imports below require.
django_application = get_asgi_application()

import socketio  # noqa: E402
from channels.routing import ProtocolTypeRouter, URLRouter  # noqa: E402

from fernwell.calls.signalling import signalling_server  # noqa: E402
from fernwell.notifications.routing import websocket_urlpatterns  # noqa: E402

application = socketio.ASGIApp(
    signalling_server,
    other_asgi_app=ProtocolTypeRouter(
        {"http": django_application, "websocket": URLRouter(websocket_urlpatterns)}
    ),
)

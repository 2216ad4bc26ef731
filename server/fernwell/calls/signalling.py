import socketio

signalling_server = socketio.AsyncServer(async_mode="asgi")

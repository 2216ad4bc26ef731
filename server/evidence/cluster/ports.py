import random
import socket

LOOPBACK_ADDRESS = "127.0.0.1"

# Below the ephemeral range, so no outgoing connection takes the port of a stopped server.
_candidate_ports = iter(random.sample(range(20_000, 32_000), k=1_000))


def find_free_port() -> int:
    for port in _candidate_ports:
        try:
            socket.create_server((LOOPBACK_ADDRESS, port)).close()
        except OSError:
            continue
        return port
    raise RuntimeError("No candidate port is free.")


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0

import pytest
from channels.db import database_sync_to_async

from fernwell.accounts.services.sessions import start_session
from fernwell.calls.tests.factories import VisitLocationFactory
from fernwell.calls.tests.sockets import SignallingClient, run_instance


@pytest.fixture
def appointment():
    """A visit that starts now and whose patient has confirmed a location."""
    return VisitLocationFactory().appointment


@pytest.fixture
async def instance_urls():
    async with run_instance() as patient_url, run_instance() as clinician_url:
        yield {"patient": patient_url, "clinician": clinician_url}


@pytest.fixture
async def connect_user(instance_urls):
    """Connect each role to its own instance, so every relayed event passes through Redis."""
    clients = []

    async def connect(user, *, token=None):
        token = token or (await database_sync_to_async(start_session)(user=user))["access"]
        client = SignallingClient()
        clients.append(client)
        await client.connect_with_token(instance_urls[user.role], token)
        return client

    yield connect
    for client in clients:
        await client.disconnect()


@pytest.fixture
async def patient_socket(appointment, connect_user):
    client = await connect_user(appointment.patient)
    await client.join_call(appointment)
    return client


@pytest.fixture
async def clinician_socket(appointment, connect_user):
    client = await connect_user(appointment.clinician.user)
    await client.join_call(appointment)
    return client

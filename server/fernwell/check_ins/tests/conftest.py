import pytest


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """Monday, noon in America/New_York."""
    time_machine.move_to("2030-01-14T17:00:00Z", tick=False)

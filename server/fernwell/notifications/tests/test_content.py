from datetime import UTC, datetime

import pytest

from fernwell.notifications.content import render_content
from fernwell.notifications.kinds import NotificationKind
from fernwell.notifications.tests.factories import NotificationFactory


@pytest.mark.parametrize("kind", NotificationKind)
def test_every_kind_has_english_and_spanish_text(kind):
    english = render_content(NotificationFactory.build(kind=kind, user__language="en"))
    spanish = render_content(NotificationFactory.build(kind=kind, user__language="es"))

    assert english.title != spanish.title
    assert english.body != spanish.body


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "It starts Thursday, January 14 at 5:30 PM PST."),
        ("es", "Empieza el jueves 14 de enero, 5:30 PM PST."),
    ],
)
def test_reminder_states_the_start_in_the_time_zone_of_the_user(language, expected_body):
    reminder = NotificationFactory.build(
        kind=NotificationKind.VISIT_SOON,
        visit_start=datetime(2027, 1, 15, 1, 30, tzinfo=UTC),
        user__language=language,
        user__time_zone="America/Los_Angeles",
    )

    assert render_content(reminder).body == expected_body

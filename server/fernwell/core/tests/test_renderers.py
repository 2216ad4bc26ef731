import json

from django.utils.translation import gettext_lazy

from fernwell.core.renderers import CamelCaseRenderer


def render_json(data):
    return json.loads(CamelCaseRenderer().render(data))


def test_nested_keys_become_camel_case():
    data = {"lab_results": [{"is_unread": True}]}

    assert render_json(data) == {"labResults": [{"isUnread": True}]}


def test_values_are_unchanged():
    assert render_json({"types": ["follow_up"]}) == {"types": ["follow_up"]}


def test_keys_under_answers_are_unchanged():
    assert render_json({"answers": {"self_harm": 0}}) == {"answers": {"self_harm": 0}}


def test_index_keys_of_list_errors_become_strings():
    data = {"blocks": {0: {"end_minute": ["required"]}}}

    assert render_json(data) == {"blocks": {"0": {"endMinute": ["required"]}}}


def test_lazy_text_becomes_a_string():
    assert render_json({"title": gettext_lazy("Anxiety")}) == {"title": "Anxiety"}

import ast
import re
from pathlib import Path

import polib
import pytest

import fernwell

SOURCE_DIRECTORY = Path(fernwell.__file__).parent
PO_PATHS = sorted(SOURCE_DIRECTORY.glob("*/locale/es/LC_MESSAGES/django.po"))
GETTEXT_FUNCTION_PATTERN = re.compile(r"_|p?gettext(_lazy|_noop)?")
TRANSLATE_TAG_PATTERN = re.compile(r'{% translate "([^"]+)"')


def find_python_messages(path):
    """Yield the (context, msgid) of each gettext call whose arguments are literals."""
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Call) and GETTEXT_FUNCTION_PATTERN.fullmatch(
            ast.unparse(node.func)
        ):
            match node.args:
                case [ast.Constant(msgid)]:
                    yield None, msgid
                case [ast.Constant(context), ast.Constant(msgid)]:
                    yield context, msgid


def find_source_messages():
    messages = set()
    for path in SOURCE_DIRECTORY.rglob("*.py"):
        messages.update(find_python_messages(path))
    for path in SOURCE_DIRECTORY.glob("*/templates/**/*.*"):
        messages.update((None, msgid) for msgid in TRANSLATE_TAG_PATTERN.findall(path.read_text()))
    return messages


def get_translations(catalog):
    return {(entry.msgctxt, entry.msgid): entry.msgstr for entry in catalog.translated_entries()}


def test_spanish_catalogs_translate_exactly_the_messages_in_the_source():
    translated_messages = {
        message for path in PO_PATHS for message in get_translations(polib.pofile(path))
    }

    assert translated_messages == find_source_messages()


@pytest.mark.parametrize("po_path", PO_PATHS, ids=lambda path: path.parents[3].name)
def test_mo_file_is_compiled_from_the_current_po_file(po_path):
    mo_file = polib.mofile(po_path.with_suffix(".mo"))

    assert get_translations(mo_file) == get_translations(polib.pofile(po_path))

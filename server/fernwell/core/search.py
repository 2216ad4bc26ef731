from django.db.models import F, Func, Q, TextField, Value
from django.db.models.functions import Lower
from django.db.models.lookups import Contains


def build_name_filter(*, field_path: str, search: str) -> Q:
    """Match every word of search in field_path, ignoring case, accents and punctuation."""
    name = normalize_text(F(field_path))
    return Q(*[Contains(name, normalize_text(Value(word))) for word in search.split()])


def normalize_text(text: F | Value) -> Func:
    unaccented_text = Lower(Func(text, function="UNACCENT", output_field=TextField()))
    arguments = (unaccented_text, Value("[[:punct:][:space:]]"), Value(""), Value("g"))
    return Func(*arguments, function="REGEXP_REPLACE", output_field=TextField())

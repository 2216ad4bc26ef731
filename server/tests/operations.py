"""Builds a request for each operation in the OpenAPI file."""

from dataclasses import dataclass

import yaml
from django.conf import settings

OPENAPI = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
STRING_EXAMPLES = {
    "date": "1990-01-15",
    "date-time": "2030-01-15T15:00:00Z",
    "email": "someone@example.com",
    "time": "08:00",
    "uuid": "00000000-0000-4000-8000-000000000000",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def is_public(self):
        return {} in self.definition["security"]

    def send_request(self, client, ids):
        """Use ids for path parameters and body fields. An unknown parameter is a KeyError."""
        content = self.definition.get("requestBody", {}).get("content", {})
        schema = content.get("application/json", {}).get("schema")
        body = build_example(schema, ids) if schema else None
        return getattr(client, self.method)(self.path.format(**ids), body)


def build_example(schema, ids):
    match schema:
        case {"$ref": reference}:
            return build_example(OPENAPI["components"]["schemas"][reference.split("/")[-1]], ids)
        case {"allOf": [first_schema, *_]} | {"oneOf": [first_schema, *_]}:
            return build_example(first_schema, ids)
        case {"enum": [first_value, *_]}:
            return first_value
        case {"type": "object"}:
            return {
                name: ids.get(name) or build_example(field, ids)
                for name, field in schema.get("properties", {}).items()
            }
        case {"type": "array"}:
            return [build_example(schema["items"], ids)] * schema.get("minItems", 1)
        case {"type": "integer" | "number"}:
            return schema.get("minimum", 1)
        case {"type": "boolean"}:
            return True
        case _:
            return STRING_EXAMPLES.get(schema.get("format"), "Example")


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]

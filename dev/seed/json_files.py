import json
from pathlib import Path
from typing import Any


def load_json(file_name: str) -> Any:
    return json.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))

"""Runs this package's functions for Playwright: one JSON request and one reply per line."""

import json
import sys
import traceback
from contextlib import redirect_stdout

import django
from django.core.serializers.json import DjangoJSONEncoder
from django.utils.module_loading import import_string
from djangorestframework_camel_case.util import camelize, underscoreize

django.setup()

for line in sys.stdin:
    request = json.loads(line)
    try:
        with redirect_stdout(sys.stderr):
            function = import_string(f"arrange.{request['name']}")
            parameters = underscoreize(request["parameters"], no_underscore_before_number=True)
            reply = json.dumps({"result": camelize(function(**parameters))}, cls=DjangoJSONEncoder)
    except Exception:
        reply = json.dumps({"error": traceback.format_exc()})
    print(reply, flush=True)

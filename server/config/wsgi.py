import gc
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

application = get_wsgi_application()

# A full garbage collection pauses every request, mostly to scan modules and classes. Importing
# the views first lets gc.freeze() exclude all of them from later collections.
import_module(settings.ROOT_URLCONF)
gc.freeze()

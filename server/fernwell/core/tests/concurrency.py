from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Call each function at once, on its own connection. Return each result or exception.

    The calling test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=60)
            return function()
        except Exception as error:
            return error
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(run_function, functions))

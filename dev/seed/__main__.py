import django

django.setup()

from seed.demo import seed_demo  # noqa: E402

seed_demo()

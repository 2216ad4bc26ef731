import os

os.environ["REDIS_PREFIX"] = f"fernwell-pytest-{os.getpid()}"
# Race tests open one connection per thread.
os.environ["DATABASE_POOL_SIZE"] = "0"

from config.settings.development import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STAFF_SECOND_FACTOR_REQUIRED = True

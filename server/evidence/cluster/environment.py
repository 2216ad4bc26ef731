import os
import secrets
import sys
from pathlib import Path

from evidence.cluster.ports import LOOPBACK_ADDRESS

REFILL_DISPATCH_EMAIL = "orders@fernwell.example"


def build_environment(
    *,
    directory: Path,
    public_url: str,
    database_url: str,
    redis_port: int,
    smtp_port: int,
    turn_port: int,
) -> dict[str, str]:
    """Only PATH is inherited, so the caller's settings cannot select another database."""
    return {
        "PATH": os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]]),
        "PYTHONUNBUFFERED": "1",
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": public_url,
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0",
        "EMAIL_URL": f"smtp://{LOOPBACK_ADDRESS}:{smtp_port}",
        "TURN_URLS": f"turn:{LOOPBACK_ADDRESS}:{turn_port}",
        "TURN_SECRET": secrets.token_hex(32),
        "MEDIA_ROOT": str(directory / "media"),
        "STATIC_ROOT": str(directory / "static"),
        "PRACTICE_PHONE": "+15185550142",
        "PRACTICE_EMAIL": "care@fernwell.example",
        "REFILL_DISPATCH_EMAIL": REFILL_DISPATCH_EMAIL,
        "SAFETY_ALERT_EMAIL": "safety@fernwell.example",
    }

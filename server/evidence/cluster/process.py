import os
import signal
import subprocess
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

from evidence.polling import wait_until


@dataclass(kw_only=True)
class Process:
    """A restartable server in its own process group. A `with` block starts and kills it."""

    command: list[str]
    log_path: Path
    working_directory: Path
    environment: dict[str, str] | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    is_ready: Callable[[], bool] = lambda: True
    child: subprocess.Popen[bytes] = field(init=False)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill()

    @property
    def is_running(self) -> bool:
        return self.child.poll() is None

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.child = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.child.pid, self.kill_signal)
        self.child.wait()

    def stop_gracefully(self) -> None:
        self.child.terminate()
        wait_until(lambda: not self.is_running, description=f"{self.log_path.stem} has stopped")

    def wait_until_ready(self) -> None:
        name = self.log_path.stem
        wait_until(lambda: not self.is_running or self.is_ready(), description=f"{name} is ready")
        if not self.is_running:
            raise RuntimeError(f"{name} exited:\n{self.log_path.read_text()}")

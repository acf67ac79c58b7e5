import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 90


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def wait_until(
    condition: Callable[[], object],
    description: str,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    interval_seconds: float = 0.05,
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Exceeded {timeout_seconds=} waiting until {description}")
        time.sleep(interval_seconds)


@dataclass
class ManagedProcess:
    """A server in a process group of its own, so that a signal reaches it and its children only."""

    arguments: Sequence[str]
    ready_message: str
    log_path: Path
    directory: Path
    environment: Mapping[str, str] | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = field(default=None, init=False)
    log_offset: int = field(default=0, init=False)

    def launch(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.log_offset = log_file.tell()
            self.process = subprocess.Popen(
                self.arguments,
                cwd=self.directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def is_ready(self) -> bool:
        log = self.log_path.read_bytes()[self.log_offset :].decode(errors="replace")
        if self.process is None or self.process.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited before it was ready:\n{log}")
        return self.ready_message in log

    def start(self) -> None:
        start_processes(self)

    def send_signal(self, signal_number: signal.Signals) -> None:
        if self.process:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal_number)

    def pause(self) -> None:
        self.send_signal(signal.SIGSTOP)

    def resume(self) -> None:
        self.send_signal(signal.SIGCONT)

    def kill(self) -> None:
        """End the server without letting it finish its work."""
        self.send_signal(self.kill_signal)
        if self.process:
            self.process.wait()
        self.process = None


def start_processes(*processes: ManagedProcess) -> None:
    for process in processes:
        process.launch()
    for process in processes:
        wait_until(process.is_ready, f"{process.log_path.stem} is ready")

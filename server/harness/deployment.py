"""Runs the commands of docs/deployment.md against services in a temporary directory."""

import os
import secrets
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from sqlalchemy import Row, create_engine, text

from harness.databases import POSTGRESQL_ROLE, create_postgresql, create_redis
from harness.processes import HOST, ManagedProcess, find_free_port, start_processes, wait_until
from harness.receivers import MailRelay, PushGateway
from letter_calendar.config import ProductionSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
INBOUND_DOMAIN = "in.calendar.example"
FLASK = ("flask", "--app", "letter_calendar.production")
CELERY = ("celery", "--app", "letter_calendar.production:celery")


class Deployment:
    def __init__(self, directory: Path, variables: dict[str, str], memory_cap: int | None) -> None:
        self.directory, self.memory_cap = directory, memory_cap
        self.media_directory = directory / "media"
        postgresql_port, redis_port, api_port = (find_free_port() for _ in range(3))
        self.api_url, self.smtp_port = f"http://{HOST}:{api_port}", find_free_port()
        self.mail_relay, self.push_gateway = MailRelay(), PushGateway()
        database_address = f"{POSTGRESQL_ROLE}@{HOST}:{postgresql_port}/postgres"
        self.engine = create_engine(
            f"postgresql+psycopg://{database_address}",
            pool_pre_ping=True,
            isolation_level="AUTOCOMMIT",
        )
        self.environment = {
            **read_environment_without_settings(),
            "FLASK_SKIP_DOTENV": "1",
            "DATABASE_URL": f"postgresql://{database_address}",
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "SECRET_KEY": secrets.token_urlsafe(32),
            "PUBLIC_URL": self.api_url,
            "INBOUND_DOMAIN": INBOUND_DOMAIN,
            "MEDIA_STORAGE_URL": str(self.media_directory),
            "SMTP_PORT": str(self.smtp_port),
            "MAIL_RELAY_URL": f"smtp://{HOST}:{self.mail_relay.port}",
            "MAIL_SENDER": "Letter Calendar <no-reply@calendar.example>",
            "PUSH_GATEWAY_URL": f"http://{HOST}:{self.push_gateway.port}/api/push",
            "EMAILS_PER_HOUR": "100000",
            **variables,
        }
        self.postgresql = create_postgresql(directory, postgresql_port)
        self.redis = create_redis(directory, redis_port)
        self.processes = [self.postgresql, self.redis]
        self.api = self.add_process("api", "Listening at", "gunicorn", f"--bind={HOST}:{api_port}")
        self.smtp = self.add_process("smtp", "Receiving mail", *FLASK, "receive-mail")
        scheduler_options = ("--loglevel=INFO", "--scheduler=celery.beat.Scheduler")
        self.scheduler = self.add_process(
            "scheduler", "beat: Starting", *CELERY, "beat", *scheduler_options
        )
        self.worker = self.add_worker("worker")

    def add_process(self, name: str, ready_message: str, *module_arguments: str) -> ManagedProcess:
        arguments = [sys.executable, "-m", *module_arguments]
        if self.memory_cap:
            arguments = [
                "sh",
                "-c",
                f'ulimit -d {self.memory_cap // 1024}; exec "$@"',
                "sh",
                *arguments,
            ]
        log_path = self.directory / f"{name}.log"
        process = ManagedProcess(
            arguments, ready_message, log_path, SERVER_DIRECTORY, self.environment
        )
        self.processes.append(process)
        return process

    def add_worker(self, name: str) -> ManagedProcess:
        """Return a worker that runs one task at a time. It is not started."""
        options = ("--loglevel=INFO", "--concurrency=1", f"--hostname={name}@%h")
        return self.add_process(name, " ready.", *CELERY, "worker", *options)

    def start(self) -> None:
        self.mail_relay.start()
        self.push_gateway.start()
        start_processes(self.postgresql, self.redis)
        subprocess.run(
            [sys.executable, "-m", *FLASK, "db", "upgrade"],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            check=True,
        )
        start_processes(self.api, self.smtp, self.scheduler, self.worker)

    def stop(self) -> None:
        self.engine.dispose()
        for process in reversed(self.processes):
            process.kill()
        self.mail_relay.stop()
        self.push_gateway.stop()

    def run_sql(self, statement: str) -> list[Row[Any]]:
        with self.engine.begin() as connection:
            result = connection.execute(text(statement))
            return list(result) if result.returns_rows else []

    def count_rows(self, from_clause: str) -> int:
        return int(self.run_sql(f"SELECT count(*) FROM {from_clause}")[0][0])

    def count_unprocessed_items(self) -> int:
        return self.count_rows("source_items WHERE status = 'processing'")

    def wait_until_processed(self, timeout_seconds: float = 300) -> None:
        wait_until(
            lambda: self.count_unprocessed_items() == 0, "all items are processed", timeout_seconds
        )

    def read_logs(self) -> str:
        paths = sorted(self.directory.glob("*.log"))
        return "\n".join(f"== {path.name}\n{path.read_text(errors='replace')}" for path in paths)


def read_environment_without_settings() -> dict[str, str]:
    """The shell's own settings could point at a real database or gateway."""
    setting_names = ProductionSettings.model_fields
    return {name: value for name, value in os.environ.items() if name.lower() not in setting_names}


@contextmanager
def run_deployment(*, memory_cap: int | None = None, **variables: str) -> Iterator[Deployment]:
    """`memory_cap` is in bytes for each of the product's processes."""
    # The servers do not get this process's signals, so SIGTERM must unwind as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with TemporaryDirectory(prefix="letter-calendar-") as directory:
        deployment = Deployment(Path(directory), variables, memory_cap)
        try:
            deployment.start()
            yield deployment
        finally:
            deployment.stop()

"""The processes of the development stack: `python -m dev COMMAND`."""

import asyncio
import json
import logging
import shutil
from pathlib import Path

import click
import flask_migrate
from apiflask import APIFlask
from redis import Redis

from dev import prerequisites
from dev.settings import API_PORT, HOST, load_settings

WORKER_COUNT = 2


def create_app() -> APIFlask:
    """Import the application late, so that a missing system library gets its own message."""
    prerequisites.check_programs()
    from dev.app import create_app as create_dev_app

    return create_dev_app()


@click.group()
def main() -> None:
    logging.basicConfig(level=logging.WARNING)


@main.command("prepare")
def prepare_database() -> None:
    """Check the prerequisites, then create, migrate and seed the database."""
    settings, app = load_settings(), create_app()
    prerequisites.check_redis(settings.redis_url)
    prerequisites.create_database(settings.database_url)
    from dev.seed import seed_empty_database

    with app.app_context():
        flask_migrate.upgrade()
        seed_empty_database()


@main.command("drop")
def drop_database() -> None:
    """Delete the database and its originals, and empty the Redis database."""
    settings = load_settings()
    prerequisites.drop_database(settings.database_url)
    prerequisites.check_redis(settings.redis_url)
    Redis.from_url(settings.redis_url).flushdb()
    shutil.rmtree(settings.media_storage_url, ignore_errors=True)


@main.command("api")
def run_api() -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    create_app().run(HOST, API_PORT, threaded=True)


@main.command("smtp")
def run_smtp() -> None:
    app = create_app()
    from letter_calendar.ingestion.smtp import run_receiver

    asyncio.run(run_receiver(app, load_settings()))


@main.command("worker")
def run_worker() -> None:
    arguments = [
        "--quiet",
        "worker",
        f"--concurrency={WORKER_COUNT}",
        "--without-mingle",
        "--without-gossip",
    ]
    create_app().extensions["celery"].worker_main(arguments)


@main.command("scheduler")
def run_scheduler() -> None:
    arguments = ["--quiet", "beat", "--scheduler=celery.beat.Scheduler"]
    create_app().extensions["celery"].start(arguments)


@main.command("openapi")
@click.argument("output_path", type=click.Path(path_type=Path))
def write_openapi(output_path: Path) -> None:
    output_path.write_text(json.dumps(create_app().spec, indent=2, sort_keys=True) + "\n")


main()

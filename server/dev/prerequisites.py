"""Checks that name what is missing before anything starts."""

import shutil
from importlib import import_module

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url


def check_programs() -> None:
    if shutil.which("tesseract") is None:
        raise SystemExit("Tesseract is not on PATH. Install it with its English data.")
    try:
        import_module("magic")
    except ImportError:
        raise SystemExit("libmagic is not installed.") from None


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=2).ping()
    except RedisError as error:
        raise SystemExit(f"Redis is unreachable. Start it or set REDIS_URL.\n{error}") from None


def connect_to_server(database_url: str) -> psycopg.Connection[tuple[object, ...]]:
    """Connect to the maintenance database of the server that `database_url` names."""
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        message = f"PostgreSQL is unreachable. Start it or set DATABASE_URL.\n{error}"
        raise SystemExit(message) from None


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))

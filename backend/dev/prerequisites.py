"""Checks that turn a missing prerequisite into one line that names it."""

import getpass
import socket

import psycopg
from redis import RedisError
from sqlalchemy import make_url

from app.redis_client import create_redis_client
from dev.database import create_database_if_absent
from dev.settings import LOOPBACK_HOST


class MissingPrerequisiteError(Exception):
    pass


def describe_database_error(error: psycopg.Error, database_url: str) -> str:
    role = make_url(database_url).username or getpass.getuser()
    # A failure to connect has no SQLSTATE, so the cause is read from the message.
    reason = str(error).splitlines()[0]
    if f'role "{role}" does not exist' in reason:
        return (
            f'PostgreSQL has no role "{role}". '
            f"Run `sudo -u postgres createuser --createdb {role}`, or set DATABASE_URL."
        )
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return (
            f'PostgreSQL role "{role}" cannot create databases. Grant it CREATEDB, '
            "or set DATABASE_URL to an existing database."
        )
    return f"PostgreSQL is unavailable. Start it, or set DATABASE_URL. ({reason})"


def require_database(database_url: str) -> None:
    try:
        create_database_if_absent(database_url)
    except psycopg.Error as error:
        raise MissingPrerequisiteError(describe_database_error(error, database_url)) from error


def require_redis(redis_url: str) -> None:
    try:
        with create_redis_client(redis_url) as redis:
            redis.ping()
    except RedisError as error:
        message = f"Redis is unavailable. Start it, or set REDIS_URL. ({error})"
        raise MissingPrerequisiteError(message) from error


def require_free_port(port: int, variable_name: str) -> None:
    try:
        socket.create_server((LOOPBACK_HOST, port)).close()
    except OSError as error:
        message = f"Port {port} is in use. Stop the process that holds it, or set {variable_name}."
        raise MissingPrerequisiteError(message) from error

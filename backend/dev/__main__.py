"""The dev entry: `python -m dev prepare`, then `python -m dev api` and `python -m dev worker`."""

import sys

import typer
import uvicorn
from pydantic import ValidationError

from app.config import BACKEND_DIRECTORY
from dev.prerequisites import (
    MissingPrerequisiteError,
    require_database,
    require_free_port,
    require_redis,
)
from dev.settings import LOOPBACK_HOST, DevSettings

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)

# Each command imports its own implementation, so that it does not wait for the others' imports.


def load_settings() -> DevSettings:
    try:
        return DevSettings()
    except ValidationError as error:
        detail = error.errors()[0]
        variable_name = str(detail["loc"][0]).upper() if detail["loc"] else "A setting"
        raise MissingPrerequisiteError(f"{variable_name} is invalid. {detail['msg']}") from error


@cli.command("prepare")
def prepare_environment() -> None:
    """Create and migrate the database, and import the road data if it has changed."""
    settings = load_settings()
    require_redis(settings.redis_url)
    require_database(settings.database_url)

    from dev.preparation import prepare_data

    prepare_data(settings)


@cli.command("api")
def start_api(reload: bool = False) -> None:
    """Serve the API with the SMTP catcher and the dev routes."""
    settings = load_settings()
    require_free_port(settings.api_port, "API_PORT")
    require_free_port(settings.smtp_port, "SMTP_PORT")
    uvicorn.run(
        "dev.api:create_dev_app",
        factory=True,
        host=LOOPBACK_HOST,
        port=settings.api_port,
        reload=reload,
        reload_dirs=[str(BACKEND_DIRECTORY / name) for name in ("app", "dev")] if reload else None,
        ws_max_size=4096,
        timeout_graceful_shutdown=2,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the background tasks."""
    from dev.worker import run_worker

    run_worker(load_settings())


if __name__ == "__main__":
    try:
        cli()
    except MissingPrerequisiteError as error:
        sys.exit(str(error))

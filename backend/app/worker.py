"""The Celery entry point: `celery --app app.worker worker` and `celery --app app.worker beat`."""

from celery.signals import setup_logging

from app.config import Settings
from app.logs import configure_logging
from app.services import create_services
from app.tasks import create_worker

settings = Settings()
celery = create_worker(create_services(settings))


@setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging(settings.log_level)

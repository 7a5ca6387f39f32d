"""The production tasks and their schedule in one process, against the stand-ins."""

from threading import Thread

from celery.beat import Scheduler, Service
from celery.signals import setup_logging

from app.logs import configure_logging
from app.services import create_services
from app.tasks import create_worker
from dev.app_store_stand_in import AppStoreStandIn
from dev.apple_id_stand_in import AppleIdStandIn
from dev.integrations import create_stand_in_integrations
from dev.settings import DevSettings


def run_worker(settings: DevSettings) -> None:
    setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)
    integrations = create_stand_in_integrations(
        AppleIdStandIn(settings.app_bundle_id), AppStoreStandIn(settings)
    )
    celery = create_worker(create_services(settings, integrations))
    Thread(target=Service(celery, scheduler_cls=Scheduler).start, daemon=True).start()
    # The solo pool does not fork, which is unsafe on macOS.
    celery.Worker(pool="solo", quiet=True, without_heartbeat=True).start()

"""The production entry: real senders, configured from the environment."""

import gc
from collections.abc import Callable

from fastapi import FastAPI
from pydantic import ImportString
from pydantic_settings import BaseSettings

from sabat.app import create_app
from sabat.core.clock import SystemClock
from sabat.core.command_line import require_valid_settings
from sabat.core.logging import configure_json_logging
from sabat.core.settings import Settings, SmtpSettings
from sabat.integrations.card_gateway import CardGateway
from sabat.integrations.push import PushSender
from sabat.integrations.sms import SmtpSmsSender
from sabat.runtime import Runtime

GC_ALLOCATION_THRESHOLD = 50_000


class IntegrationSettings(BaseSettings):
    """Each value is the import path of a callable that returns the implementation, such as `paymob:Gateway`."""

    card_gateway: ImportString[Callable[[], CardGateway]] | None = None
    push_sender: ImportString[Callable[[], PushSender]] | None = None


def create_production_runtime() -> Runtime:
    """Exit with a list of the settings that are missing or invalid, if any."""
    require_valid_settings(Settings, SmtpSettings, IntegrationSettings)
    integrations = IntegrationSettings()
    return Runtime(
        Settings(),
        clock=SystemClock(),
        sms_sender=SmtpSmsSender(SmtpSettings()),
        card_gateway=integrations.card_gateway() if integrations.card_gateway else None,
        push_sender=integrations.push_sender() if integrations.push_sender else None,
    )


def create_production_app() -> FastAPI:
    configure_json_logging()
    app = create_app(create_production_runtime())
    # Collections would otherwise scan every imported object, and the rows of each request that is in progress.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app

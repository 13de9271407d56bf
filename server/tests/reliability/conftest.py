import pytest
from aiosmtpd.controller import Controller

from dev.processes import HOST, build_environment, find_free_port
from tests.reliability.support import SmsInbox


@pytest.fixture
def smtp_server():
    controller = Controller(SmsInbox(), hostname=HOST, port=find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def sms_inbox(smtp_server):
    return smtp_server.handler


@pytest.fixture
def environment(settings, smtp_server):
    return build_environment(settings, smtp_server.port)

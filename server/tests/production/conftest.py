import os

import httpx
import pytest

from sabat.core.provisioning import create_database_if_missing, drop_database, replace_database_name
from tests.production.support import Deployment


@pytest.fixture
def empty_database_url(server_url):
    url = replace_database_name(server_url, f"sabat_production_{os.getpid()}_test")
    drop_database(url)
    create_database_if_missing(url)
    yield url
    drop_database(url)


@pytest.fixture
def deployment(empty_database_url, smtp_server, sms_inbox, free_tcp_port_factory, tmp_path):
    url = f"http://127.0.0.1:{free_tcp_port_factory()}"
    environment = {
        "DATABASE_URL": empty_database_url,
        "SECRET_KEY": os.urandom(32).hex(),
        "PUBLIC_URL": url,
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "GEO_DIRECTORY": str(tmp_path / "geo"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "sabat@example.com",
        "SMTP_RECIPIENT_TEMPLATE": "{national}@sms.example.com",
    }
    with httpx.Client(base_url=url, timeout=30, trust_env=False) as client:
        deployment = Deployment(environment, tmp_path, client, sms_inbox)
        yield deployment
        deployment.stop_processes()

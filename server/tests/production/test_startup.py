import pytest

from tests.production.support import run_sabat


@pytest.mark.parametrize("command", ["serve", "work"])
def test_process_names_each_missing_setting(command, tmp_path):
    result = run_sabat({}, tmp_path, command)

    assert result.returncode == 1
    assert result.stderr.splitlines() == [
        "Invalid settings:",
        "  DATABASE_URL: not set",
        "  SECRET_KEY: not set",
        "  MEDIA_DIRECTORY: not set",
        "  GEO_DIRECTORY: not set",
        "  PUBLIC_URL: not set",
        "  SMTP_HOST: not set",
        "  SMTP_SENDER: not set",
        "  SMTP_RECIPIENT_TEMPLATE: not set",
    ]


def test_invalid_secrets_are_named_without_their_values(tmp_path):
    environment = {
        "DATABASE_URL": "mysql://sabat:swordfish@/sabat",
        "SECRET_KEY": "swordfish",
        "SMTP_PASSWORD": "swordfish",
    }

    result = run_sabat(environment, tmp_path, "serve")

    assert "SECRET_KEY: Value should have at least 32" in result.stderr
    assert "swordfish" not in result.stdout + result.stderr

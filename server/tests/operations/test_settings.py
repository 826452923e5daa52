import pytest

from kindpatch.settings import Settings

MAIL_SETTINGS = {"PUBLIC_URL": "https://school.example", "MAIL_FROM": "office@school.example"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://school"),
        ("JWT_SECRET", "x" * 31),
        ("PUBLIC_URL", "school.example"),
        ("SMTP_URL", "smtp.school.example:587"),
        ("REDIS_URL", "redis.school.example"),
        ("SESSION_LIFETIME_DAYS", "0"),
    ],
)
async def test_invalid_setting_is_named(run_command, name, value):
    result = await run_command("migrate", **(MAIL_SETTINGS | {name: value}))

    assert result.exit_code == 1
    assert result.stderr.startswith(f"{name}: ")


@pytest.mark.parametrize("name", MAIL_SETTINGS)
async def test_smtp_url_requires_the_other_mail_settings(run_command, name):
    overrides = MAIL_SETTINGS | {"SMTP_URL": "smtp://127.0.0.1", name: ""}

    result = await run_command("migrate", **overrides)

    assert result.exit_code == 1
    assert "PUBLIC_URL and MAIL_FROM are required when SMTP_URL is set" in result.stderr


def test_cors_origins_are_split_at_commas_and_spaces(settings):
    values = settings.model_dump() | {"cors_origins": "https://a.example, https://b.example"}

    assert Settings(**values).cors_origins == ["https://a.example", "https://b.example"]


async def test_missing_setting_is_named(run_command):
    result = await run_command("serve", JWT_SECRET="")

    assert (result.exit_code, result.stderr) == (1, "JWT_SECRET: Field required\n")

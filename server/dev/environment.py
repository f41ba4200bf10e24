from pathlib import Path

from dev.database import replace_url_parts


def build_environment(
    database_url: str, media_directory: Path, api_port: int, smtp_port: int
) -> dict[str, str]:
    """Return the variables from which the API, the worker and beat all read `Settings`."""
    broker_url = replace_url_parts(database_url, drivername="postgresql+psycopg")
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "CELERY_BROKER_URL": f"sqla+{broker_url}",
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_BASE_URL": f"http://localhost:{api_port}",
        "TRUST_REQUEST_HOST": "true",
        "CORS_ORIGINS": '["*"]',
        "RATE_LIMIT_STORAGE_URL": "memory://",
        "RATE_LIMIT_MULTIPLIER": "1000",
        "MEDIA_DIRECTORY": str(media_directory),
        "OPERATOR_NAME": "Example Operator",
        "OPERATOR_EMAIL": "support@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_STARTTLS": "false",
        "MAIL_FROM": "no-reply@example.com",
    }

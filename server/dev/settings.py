import os

from sqlalchemy import make_url

from letter_calendar.config import Settings

HOST = os.environ.get("DEV_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))


def load_settings() -> Settings:
    """Return the settings from the environment, with local defaults for the required ones."""
    database_url = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1/letter_calendar")
    defaults = {
        "DATABASE_URL": database_url,
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_URL": f"http://{HOST}:{API_PORT}",
        "INBOUND_DOMAIN": "in.example.com",
        "MEDIA_STORAGE_URL": f"var/media/{make_url(database_url).database}",
        "SMTP_HOST": HOST,
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    return Settings()

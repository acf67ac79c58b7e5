"""Turns emails, images and PDFs into event candidates. Pure: no Flask and no SQLAlchemy."""

"""Decides whether the OCR of an event's title, time or location is too doubtful to file."""

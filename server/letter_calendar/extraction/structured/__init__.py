"""Reads events that an item states as data: iCalendar parts and schema.org JSON-LD."""

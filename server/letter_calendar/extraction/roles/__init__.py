"""Decides what each date and time is for: an event, a deadline, a stamp or an old value."""

"""Chooses the start and the end of an event among the times near its date."""

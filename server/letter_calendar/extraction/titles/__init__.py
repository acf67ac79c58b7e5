"""Finds and scores the candidates for an event's title, and chooses one."""

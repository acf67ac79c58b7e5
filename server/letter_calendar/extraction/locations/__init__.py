"""Finds and scores the candidates for an event's location. None is ever a guess."""

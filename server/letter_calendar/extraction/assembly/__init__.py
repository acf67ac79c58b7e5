"""Builds each event from its chosen fields, with its confidence and its hold reasons."""

"""Finds dates, times, durations, zones and recurrences in folded text."""

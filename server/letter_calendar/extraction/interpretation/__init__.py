"""Decides which dates are events, and gives each a time, title, location and confidence."""

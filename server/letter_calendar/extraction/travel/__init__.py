"""Reads the legs of tickets and itineraries, whatever their layout."""

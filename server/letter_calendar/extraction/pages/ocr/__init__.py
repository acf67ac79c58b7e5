"""Turns the pixels of a page into positioned lines of text."""

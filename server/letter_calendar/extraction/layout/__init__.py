"""Divides a passage into lines, cells, sentences and names."""

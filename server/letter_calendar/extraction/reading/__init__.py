"""Turns the bytes of an email into messages of clean text, with their attachments."""

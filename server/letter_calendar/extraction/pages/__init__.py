"""Reads photos, screenshots and PDFs into text with its layout."""

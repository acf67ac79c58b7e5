"""Removes the marks with which plain text imitates formatting."""

import re

from letter_calendar.extraction.patterns import compile_terms
from letter_calendar.extraction.vocabulary.online_cues import PLATFORM_TERMS

# *Friday 5 May*
EMPHASIS = re.compile(r"(?<![\w*])\*{1,2}([^\s*](?:[^*\n]|\n(?![\n*])){0,200})\*{1,2}(?!\*)")
# "[Town Hall](https://example.com/map)", or the same after "!" for an image
MARKDOWN_LINK = re.compile(r"(!?)\[([^\[\]\n]{0,200})\]\((https?://[^\s)\]]{1,2000})\)")
PLATFORM_NAME = compile_terms("\n".join(PLATFORM_TERMS.values()))
# "## Quiz night"
MARKDOWN_HEADING = re.compile(r"^#{1,6} (\D.{0,200})$", re.MULTILINE)
# "\- Monday" and "See you\!"
MARKDOWN_ESCAPE = re.compile(r"\\(?=[-!*_.'#])")
# What an archive or a gateway leaves of an HTML part.
HTML_BREAK = re.compile(r"<br ?/?>|</(?:p|div)>(?!\n)", re.IGNORECASE)
# An attribute has a value, so "<a great evening>" is no tag.
HTML_TAG = re.compile(
    r"</?(?:p|div|span|font|[abiu]|strong|html|head|body|meta)(?: [\w:-]{1,30}=[^<>@]{0,300})?>"
    r"|<!(?:doctype|--) [^<>@]{0,300}>",
    re.IGNORECASE,
)
INDENTATION = re.compile(r"^[ \t>]+", re.MULTILINE)


def remove_markup(text: str) -> str:
    if "</" in text:
        text = HTML_TAG.sub("", HTML_BREAK.sub("\n", text))
    if "](" in text:
        text = MARKDOWN_LINK.sub(_render_link, text)
    if "# " in text:
        text = MARKDOWN_HEADING.sub(r"\1\n", text)
    if "\t" in text:
        # A tab at the start of a line indents it and does not end a table cell.
        text = INDENTATION.sub(lambda match: match.group().replace("\t", "  "), text)
    text = MARKDOWN_ESCAPE.sub("", text)
    return EMPHASIS.sub(r"\1", text) if "*" in text else text


def _render_link(link: re.Match[str]) -> str:
    """Keep the URL of an online meeting, because it gives the event's location."""
    image_mark, label, url = link.groups()
    if image_mark:
        return ""
    host = url.split("/")[2].lower()
    return f"{label} {url}" if PLATFORM_NAME.search(host) else label

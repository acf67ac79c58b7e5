"""Makes decoded text fit to show and to search."""

import html
import re
import textwrap
import unicodedata

from letter_calendar.extraction.grammar.vocabulary import MONTH

# A longer address is a tracking link, and only its host tells the reader anything.
MAX_URL_LENGTH = 100
# A text is double-spaced if more than one in this many empty lines splits a sentence.
DOUBLE_SPACING_RATIO = 6

# Control characters, zero-width padding, direction marks and lone surrogates.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0b-\x1f\x7f-\x9f\xad\u034f\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069"
    "\ufeff\ufffc\ud800-\udfff]"
)
TYPOGRAPHIC_SPACES = re.compile("[\xa0\u2000-\u200a\u202f\u205f\u3000]")
LINE_BREAKS = ("\r\n", "\r", "\u2028", "\u2029")
# https://click.example.com/track?id=...
LONG_URL = re.compile(rf"(https?://[^\s/<>]{{1,100}})/[^\s<>]{{{MAX_URL_LENGTH},}}")
# [image: Logo], [cid:image001.png@01D9] and <mailto:jo@example.com>
CLIENT_PLACEHOLDER = re.compile(
    r"\[(?:(?:image|cid):[^\]\n]{0,200}|IMAGE)\]|<(?:mailto|tel):[^>\n]{0,200}>"
    r"|<< ?(?:\.\.\.)?OLE.Obj[^>\n]{0,100}>>"
)
# What a mailing list's archive leaves in place of an attachment.
SCRUBBED_ATTACHMENT = re.compile(
    r"^[> ]{0,20}-{5,20} next part -{5,20}\n.{0,80}(?:scrubbed|removed)\.{0,3}$"
    r"(?:\n[> ]{0,20}(?:name|type|size|desc|url) ?:.{0,300}$){0,6}",
    re.IGNORECASE | re.MULTILINE,
)
# A gateway that drops the charset leaves "?" for the dash of "3?5 May" and in "don?t".
LOST_DASH = re.compile(
    rf"[?\ufffd](?:(?<=\d.)(?=\d\d?\b)|(?<=\w .)(?= (?:\d|{MONTH}\.? \d))|(?<=:\d\d .)(?= \w))",
    re.IGNORECASE,
)
LOST_APOSTROPHE = re.compile(r"[?\ufffd](?<=[a-zA-Z].)(?=(?:s|t|d|m|re|ve|ll)\s)")
# The same for a bullet, and for the dash between two words.
LOST_BULLET = re.compile(r"^([ >]{0,10})[?\ufffd][ \t]+(?=\w)", re.MULTILINE)
LOST_WORD_DASH = re.compile(r" [?\ufffd] (?:(?<=\w . )(?=[a-z])|(?<=[\d ][aApP][mM] . )(?=\w))")
# An entity that a converter left in plain text: "&nbsp;" or "&#39;"
ENTITY = re.compile(r"&(?:nbsp|amp|quot|lt|gt|[nm]dash|[lr][sd]quo|#\d{2,4});")
# The frame of a signed message, and the signature itself.
PGP_FRAME = re.compile(
    r"^[> ]{0,20}-----BEGIN PGP (?:SIGNED MESSAGE-----(?:\n[> ]{0,20}Hash: .{1,20})?"
    r"|SIGNATURE-----(?:\n.{0,100}){1,30}?\n[> ]{0,20}-----END PGP SIGNATURE-----)$",
    re.MULTILINE | re.IGNORECASE,
)
DOUBLE_SPACE = re.compile(r"  (?<=[\w,]  )(?=\w)")
REPEATED_EMPTY_LINES = re.compile(r"\n\n\n+")
# A full line that stops in mid-sentence, and an empty line after it.
OPEN_LINE_BREAK = re.compile(r"^([^\n\t]{54,99}[\w,])\n\n", re.MULTILINE)
CONTINUATION = r"(?!http|www)[a-z]"
LOWER_CASE_PARAGRAPH = re.compile(rf"\n\n{CONTINUATION}")
SPLIT_SENTENCE = re.compile(OPEN_LINE_BREAK.pattern + CONTINUATION, re.MULTILINE)
QUOTE_PREFIX = re.compile(r"(?: {0,4}>)+ ?")


def clean_text(text: str) -> str:
    if "&" in text:
        text = ENTITY.sub(lambda match: html.unescape(match.group()), text)
    text = INVISIBLE_CHARACTERS.sub("", _unify_line_breaks(text))
    if not text.isascii():
        text = unicodedata.normalize("NFC", TYPOGRAPHIC_SPACES.sub(" ", text))
    if "://" in text:
        text = LONG_URL.sub(r"\1/…", text)
    text = CLIENT_PLACEHOLDER.sub("", text)
    lines = map(str.rstrip, text.split("\n"))
    text = "\n".join(map(_tidy_spaces, lines) if "  " in text else lines)
    if "?" in text or "\ufffd" in text:
        text = LOST_APOSTROPHE.sub("’", LOST_DASH.sub("–", text))
        text = LOST_BULLET.sub(r"\1• ", LOST_WORD_DASH.sub(" – ", text))
    if "-----" in text:
        text = PGP_FRAME.sub("", SCRUBBED_ATTACHMENT.sub("", text))
    return REPEATED_EMPTY_LINES.sub("\n\n", text).strip("\n")


def _unify_line_breaks(text: str) -> str:
    for line_break in LINE_BREAKS:
        text = text.replace(line_break, "\n")
    return text


def _tidy_spaces(line: str) -> str:
    """Two spaces between words are a slip, unless the line aligns columns with more."""
    return line if "  " not in line or "   " in line.lstrip() else DOUBLE_SPACE.sub(" ", line)


def repair_paragraphs(text: str) -> str:
    """Remove the indentation of whole paragraphs, and the empty lines of double-spaced text."""
    if text.startswith((" ", "\t")) or "\n " in text or "\n\t" in text:
        text = "\n\n".join(map(textwrap.dedent, text.split("\n\n")))
    if not LOWER_CASE_PARAGRAPH.search(text):
        return text
    if len(SPLIT_SENTENCE.findall(text)) * DOUBLE_SPACING_RATIO <= text.count("\n\n"):
        return text
    return OPEN_LINE_BREAK.sub(r"\1\n", text)


def split_quote_prefix(line: str) -> tuple[int, str]:
    """Return the quote depth of `line` and its text without the `>` marks."""
    match = QUOTE_PREFIX.match(line)
    return (match.group().count(">"), line[match.end() :]) if match else (0, line)


def unwrap_flowed_text(text: str, deletes_space: bool) -> str:
    """Join the lines of a `format=flowed` body, where a trailing space is a soft break."""
    pieces: list[str] = []
    open_depth: int | None = None
    for line in _unify_line_breaks(text).split("\n"):
        depth, content = split_quote_prefix(line)
        if depth != open_depth:
            pieces.append("\n" + "> " * depth)
        is_soft = content.endswith(" ") and content.strip() not in {"", "--"}
        pieces.append(content[:-1] if is_soft and deletes_space else content)
        open_depth = depth if is_soft else None
    return "".join(pieces)

"""Marks what follows the text of an email: its signature, attachment names and list footer."""

import re
from dataclasses import replace

from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import compile_terms

# A "--" line with more sentences after it divides the text and starts no signature.
MAX_SIGNATURE_SENTENCE_COUNT = 14
MAX_FILE_LINE_LENGTH = 150

# " - Agenda 3-4-27.doc", "<<Agenda.doc>>" and "(See attached file: Agenda.doc)"
FILE_NAME_LINE = re.compile(
    r"(?:- |<< ?|\(see attached file: ).{1,120}"
    r"\.(?:docx?|xlsx?|pptx?|pdf|rtf|txt|html?|jpe?g|png|gif|zip|vcf|dat|wpd)(?: ?>>|\))?"
)
FOOTER_WORDS = compile_terms(r"""
    mailing list(?= ?$), to (?:post to|be removed from|remove yourself|stop receiving) th\w+
    to leave th\w+ (?:list|group), you are (?:currently )?subscribed
    yahoo! groups, do you yahoo, list (?:archives?|info)(?=:)
    (?:checked|scanned) (?:by|for) (?:avg|virus\w*), virus (?:database|signature), no virus found
    (?:e-?mail|message|communication) (?:and any \w+ )?(?:is|are|may be) (?:\w+ )?confidential
    received this (?:e-?mail|message|communication) in error, begin pgp
""")


def mark_trailers(sentences: list[Sentence]) -> list[Sentence]:
    """A date in a signature is an advert or a quotation, unless a time stands with it."""
    start_index = _find_signature_start(sentences)
    has_time = any(item.has_time for item in sentences[start_index:])
    marked = []
    for sentence in sentences:
        is_signature = sentence.index >= start_index and not has_time
        is_footer = sentence.search(FOOTER_WORDS) or _is_file_name(sentence)
        if is_footer or (is_signature and sentence.has_date):
            marked.append(replace(sentence, is_boilerplate=True))
        else:
            marked.append(replace(sentence, is_signature=True) if is_signature else sentence)
    return marked


def _find_signature_start(sentences: list[Sentence]) -> int:
    """Return the index of the "--" line, or the number of sentences if there is none."""
    last_sentences = sentences[2:][-MAX_SIGNATURE_SENTENCE_COUNT:]
    return next((item.index for item in last_sentences if item.text == "--"), len(sentences))


def _is_file_name(sentence: Sentence) -> bool:
    is_short = len(sentence.text) <= MAX_FILE_LINE_LENGTH
    return is_short and FILE_NAME_LINE.fullmatch(sentence.folded) is not None

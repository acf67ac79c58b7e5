"""Marks what follows the text of an email: its signature, attachment names and list footer."""

import re
from dataclasses import replace

from letter_calendar.extraction.layout.sentences import Sentence
from letter_calendar.extraction.patterns import compile_terms

# A "--" line with more sentences after it divides the text and starts no signature.
MAX_SIGNATURE_SENTENCE_COUNT = 14
MAX_FOOTER_SENTENCE_COUNT = 6
# The subject and the first paragraph are never a footer.
MIN_BODY_BLOCK_INDEX = 1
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
    footers = [item for item in sentences if item.search(FOOTER_WORDS)]
    footer_indexes = {item.index for item in footers}
    footer_index = _find_footer_start(sentences, footers)
    marked = []
    for sentence in sentences:
        is_signature = sentence.index >= start_index and not has_time
        is_trailing = is_signature or sentence.index >= footer_index
        is_footer = sentence.index in footer_indexes or _is_file_name(sentence)
        if is_footer or (is_trailing and sentence.has_date and not sentence.has_time):
            marked.append(replace(sentence, is_boilerplate=True))
        else:
            marked.append(replace(sentence, is_signature=True) if is_signature else sentence)
    return marked


def _find_signature_start(sentences: list[Sentence]) -> int:
    """Return the index of the "--" line, or the number of sentences if there is none."""
    last_sentences = sentences[2:][-MAX_SIGNATURE_SENTENCE_COUNT:]
    return next((item.index for item in last_sentences if item.text == "--"), len(sentences))


def _find_footer_start(sentences: list[Sentence], footers: list[Sentence]) -> int:
    """Return the index of a short last block that is a list's footer, or the sentence count."""
    if not footers or footers[-1].block_index != sentences[-1].block_index:
        return len(sentences)
    block_index = footers[-1].block_index
    block = [item for item in sentences if item.block_index == block_index]
    is_footer = len(block) <= MAX_FOOTER_SENTENCE_COUNT and block_index > MIN_BODY_BLOCK_INDEX
    return block[0].index if is_footer else len(sentences)


def _is_file_name(sentence: Sentence) -> bool:
    is_short = len(sentence.text) <= MAX_FILE_LINE_LENGTH
    return is_short and FILE_NAME_LINE.fullmatch(sentence.folded) is not None

import re

from letter_calendar.extraction.layout.excerpts import Excerpt, Source, cache_in_source
from letter_calendar.extraction.patterns import compile_terms, find_hinted


def create_excerpt(text):
    return Excerpt(Source(text, text, text), 0, len(text))


def test_runs_a_cached_function_once_for_a_range():
    excerpt, calls = create_excerpt("town hall"), []
    record_call = cache_in_source(calls.append)
    record_call(excerpt)
    record_call(excerpt.slice())
    assert len(calls) == 1


def test_shares_no_cached_result_between_sources():
    get_text = cache_in_source(lambda excerpt: excerpt.text)
    assert [get_text(create_excerpt(text)) for text in ("quiz", "fair")] == ["quiz", "fair"]


def test_matches_each_choice_that_opens_a_term():
    pattern = compile_terms("(?:is|are) closed, is open")
    assert pattern.findall("is closed, are closed, are open") == ["is closed", "are closed"]


def test_keeps_an_opening_choice_optional():
    assert compile_terms("(?:re|un)?booked").fullmatch("booked")


def test_searches_a_text_that_has_any_hint():
    matches = find_hinted(re.compile("daily|weekly"), ["daily", "weekly"], "we meet weekly")
    assert [match.group() for match in matches] == ["weekly"]

"""A vocabulary matches the same text as its terms do, however they are rewritten for speed."""

import re

import pytest

from letter_calendar.extraction.patterns import compile_terms, start_with_word


def find_terms(terms: str, text: str) -> list[str]:
    return compile_terms(terms).findall(text)


def test_prefers_the_longest_term() -> None:
    assert find_terms("book, book fair, ball", "the book fair") == ["book fair"]


@pytest.mark.parametrize("text", ["is off", "are off", "aren't off", "will be off"])
def test_matches_each_choice_of_a_nested_leading_group(text: str) -> None:
    assert find_terms("(?:is|are(?:n't)?|(?:will|may) be) off, ask", text) == [text]


@pytest.mark.parametrize("text", ["late start", "start"])
def test_matches_with_and_without_an_optional_leading_group(text: str) -> None:
    assert find_terms("(?:late )?start, lunch", text) == [text]


def test_keeps_the_quantifier_of_a_repeated_leading_group() -> None:
    assert find_terms("(?:very )+late", "very very late") == ["very very late"]


def test_reads_a_bar_in_a_character_class_as_a_character() -> None:
    assert find_terms("(?:a[|)]|b) c", "a| c, a) c") == ["a| c", "a) c"]


@pytest.mark.parametrize(("text", "expected"), [("was moved", ["moved"]), ("the moved", [])])
def test_applies_a_leading_lookbehind(text: str, expected: list[str]) -> None:
    assert find_terms("(?<!the )(?:moved|shifted), missed", text) == expected


def test_matches_terms_that_start_with_any_word() -> None:
    assert find_terms(r"\w+'ve left, \w+n't come", "we've left, can't come") == [
        "we've left",
        "can't come",
    ]


def test_a_leading_word_does_not_match_inside_another() -> None:
    assert re.findall(rf"{start_with_word('the')} \w+", "bathe often, the pool") == ["the pool"]

"""The lines and empty lines of HTML that mail clients write."""

from letter_calendar.extraction.reading.html_text import convert_html


def test_outlook_paragraphs_are_lines():
    html = "<p class=MsoNormal>Oak Hall</p><p class=MsoNormal>4 Elm Row</p>"
    assert convert_html(html).text == "Oak Hall\n4 Elm Row"


def test_block_with_only_a_no_break_space_is_an_empty_line():
    assert convert_html("<div>Quiz</div><div>&nbsp;</div><div>Jo</div>").text == "Quiz\n\nJo"


def test_no_break_space_between_elements_is_a_space():
    assert convert_html("<b>Venue:</b>&nbsp;<i>Oak Hall</i>").text == "Venue: Oak Hall"

import pytest

from tests.extraction.emails import create_message, extract_message


def read_text(html):
    return extract_message(create_message(html, subject="", subtype="html")).text


@pytest.mark.parametrize("attribute", ["hidden", 'style="max-height:0;overflow:hidden"'])
def test_hidden_preview_text_is_left_out(attribute):
    assert read_text(f"<div {attribute}>Ends soon</div><p>Hello</p>") == "Hello"


def test_span_that_is_a_block_has_its_own_line():
    assert read_text('<span style="display:block">7pm</span>Town Hall') == "7pm\nTown Hall"


def test_cell_is_repeated_in_each_row_that_it_spans():
    html = "<table><tr><td rowspan=2>Friday<td>Quiz</tr> <tr> <td>Disco</tr></table>"

    assert read_text(html) == "Friday\tQuiz\nFriday\tDisco"

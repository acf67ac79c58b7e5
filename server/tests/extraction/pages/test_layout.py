import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from letter_calendar.extraction.pages.lines import join_lines
from tests.extraction.pages.factories import (
    A4_BOUNDS,
    PHONE_BOUNDS,
    compose_page,
    create_column,
    create_line,
    get_texts,
)

BODY = create_column(
    [
        "We would love you to come along to the hall on Friday 5",
        "March at 7pm and hear what the children have learnt.",
    ],
    y=900,
)


def get_headlines(lines):
    document = compose_page([*lines, *BODY])
    return get_texts(document, document.headline_spans)


def get_ignored(lines, **options):
    document = compose_page(lines, **options)
    return get_texts(document, document.ignored_spans)


def test_wrapped_sentence_is_joined():
    assert "on Friday 5 March at 7pm" in compose_page(BODY).text


def test_word_spans_point_at_their_words():
    document = compose_page(BODY)

    assert get_texts(document, [word.span for word in document.words]) == document.text.split()


def test_word_broken_at_the_line_end_is_joined():
    lines = create_column(["The concert will be on the 5th of Feb-", "ruary in the hall."])

    assert "5th of February in" in compose_page(lines).text


def test_dated_list_keeps_one_line_per_item():
    texts = ["3 March is the day of the trip to the zoo", "9 March is the day of the school play"]

    assert compose_page(create_column(texts)).text.splitlines() == texts


def test_letter_spaced_text_becomes_words():
    spaced_line = join_lines([create_line("B O O K", x=100), create_line("F A I R", x=178)])

    assert compose_page([spaced_line]).text == "BOOK FAIR"


def test_columns_of_prose_are_read_one_after_the_other():
    left = ["The cake sale is on", "the last day of term", "and starts at noon."]
    right = ["The disco is in the", "main hall this year", "and ends at seven."]

    document = compose_page([*create_column(left), *create_column(right, x=400)])

    assert document.text == f"{' '.join(left)}\n\n{' '.join(right)}"


def test_sentence_continues_in_the_next_column():
    left = ["The cake sale is in", "the main hall and it", "will be held on the"]
    right = ["last day of the term", "so do come along and", "buy a slice or two."]

    assert (
        "held on the last day"
        in compose_page([*create_column(left), *create_column(right, x=400)]).text
    )


def test_dates_beside_names_are_table_rows():
    names = create_column(["Sports day", "Prize giving"], leading=2)
    dates = create_column(["3 June", "9 July"], x=400, leading=2)

    assert compose_page([*names, *dates]).text == "Sports day\t3 June\nPrize giving\t9 July"


def test_wrapped_cell_stays_in_its_row():
    labels = create_column(["Date", "Venue"], leading=2)
    values = [create_line("3 June", x=400), *create_column(["Town Hall", "High Street"], 400, 440)]

    assert compose_page([*labels, *values]).text == "Date\t3 June\nVenue\tTown Hall, High Street"


def test_empty_cell_keeps_its_tab():
    lines = [
        *create_column(["Date", "3 June"], leading=2),
        create_line("Time", x=300),
        *create_column(["Event", "Sports day"], x=500, leading=2),
    ]

    assert compose_page(lines).text == "Date\tTime\tEvent\n3 June\t\tSports day"


def test_cards_side_by_side_are_separate_blocks():
    left = create_column(["Cake sale", "3 June", "2pm"])
    right = create_column(["School disco", "9 July", "6pm"], x=500)

    assert (
        compose_page([*left, *right]).text == "Cake sale\n3 June\n2pm\n\nSchool disco\n9 July\n6pm"
    )


def test_stacked_date_badge_becomes_one_date():
    badge = [
        create_line("MAR", y=300),
        create_line("13", y=325, size=60),
        create_line("SAT", y=390),
    ]

    assert compose_page(badge).text == "SAT 13 MAR"


def test_each_badge_of_a_list_is_in_the_row_of_its_event():
    lines = [
        *create_column(["MAR", "13"], y=300),
        *create_column(["Quiz night", "7pm in the hall"], x=250, y=300),
        *create_column(["APR", "2"], y=390),
        *create_column(["Book swap", "10am in the library"], x=250, y=390),
    ]

    assert compose_page(lines).text.splitlines() == [
        "13 MAR\tQuiz night, 7pm in the hall",
        "2 APR\tBook swap, 10am in the library",
    ]


def test_lone_digit_read_from_an_icon_is_dropped():
    assert compose_page([create_line("4", y=100, size=50), *BODY]).text.startswith("We would")


def test_stacked_headline_is_one_span():
    assert get_headlines(create_column(["Late", "Night Jazz"], y=100, size=80)) == [
        "Late Night Jazz"
    ]


@pytest.mark.parametrize("larger_text", ["SAVE THE DATE", "Feeling lucky?", "Oakmere School"])
def test_slogan_or_organization_ranks_below_a_smaller_title(larger_text):
    lines = [create_line(larger_text, y=100, size=70), create_line("Quiz Night", y=300, size=50)]

    assert get_headlines(lines) == ["Quiz Night", larger_text]


def test_large_date_is_no_headline():
    assert get_headlines([create_line("Friday 5 March", y=100, size=70)]) == []


def test_letterhead_is_ignored_but_the_letter_date_is_not():
    lines = [
        create_line("Oakmere Primary School", y=50, size=36),
        create_line("Tel 01632 960114, open 8am-4pm", y=120),
        create_line("8 January 2027", y=200),
        create_line("Dear Parents,", y=300),
        *BODY,
    ]

    assert get_ignored(lines) == ["Oakmere Primary School", "Tel 01632 960114, open 8am-4pm"]


def test_signature_is_no_headline():
    lines = [
        create_line("Dear Parents,", y=300),
        create_line("Yours sincerely,", y=1000),
        create_line("Tom Bradwell", y=1040, size=40),
    ]

    assert get_headlines(lines) == []


def test_status_bar_and_chat_timestamps_are_ignored():
    lines = [
        create_line("08:52", x=40, y=15),
        create_line("Yesterday", x=268, y=200, size=14),
        create_line("The party is on Saturday at 3pm", x=40, y=300),
        create_line("18:31", x=320, y=330, size=14),
    ]

    assert get_ignored(lines, bounds=PHONE_BOUNDS) == ["Yesterday", "08:52", "18:31"]


def test_time_beside_a_label_in_a_screenshot_is_kept():
    lines = [
        create_line("Your table has been booked for you", x=40, y=300),
        create_line("Time", x=40, y=400, size=14),
        create_line("19:45", x=200, y=400, size=14),
    ]

    assert get_ignored(lines, bounds=PHONE_BOUNDS) == []


@given(
    st.lists(
        st.builds(
            create_line,
            text=st.sampled_from(["Date", "MAR", "13", "7pm", "- of", "Dear all,", BODY[0].text]),
            x=st.integers(0, 900),
            y=st.integers(0, 1300),
            size=st.sampled_from([1, 14, 20, 90]),
        ),
        max_size=25,
    ),
    st.sampled_from([A4_BOUNDS, PHONE_BOUNDS]),
)
@settings(deadline=None)
def test_any_arrangement_gives_spans_that_match_the_text(lines, bounds):
    document = compose_page(lines, bounds)

    assert get_texts(document, [word.span for word in document.words]) == document.text.split()


def test_name_of_a_chat_is_no_headline():
    lines = [
        create_line("Oakmere Runners", x=120, y=80, size=36),
        create_line("The party is on Saturday at 3pm", x=40, y=300),
        create_line("18:31", x=320, y=330, size=14),
        create_line("Lovely, we will bring a cake", x=40, y=400),
        create_line("18:35", x=320, y=430, size=14),
    ]

    assert compose_page(lines, bounds=PHONE_BOUNDS).headline_spans == ()


def test_column_headings_under_a_split_masthead_stay_with_their_columns():
    left = ["Bring your spare seedlings to the", "hall and take some others home."]
    right = ["Meet us at the gate with a torch", "and a warm coat for the evening."]
    lines = [
        create_line("Village Bulletin", x=330, y=170),
        create_line("Spring 2027", x=535, y=170),
        create_line("Plant Swap", x=100, y=235, is_bold=True),
        create_line("Bat Walk", x=520, y=235, is_bold=True),
        *create_column(left, x=100, y=275),
        *create_column(right, x=520, y=275),
    ]

    text = compose_page(lines).text

    assert text.index("Plant Swap") < text.index("seedlings") < text.index("Bat Walk")


def test_word_read_in_both_parts_of_a_line_is_written_once():
    left = create_line("Friday 5 March -")
    right = create_line("- Quiz Night", x=left.words[-1].box.left)

    assert compose_page([left, right]).text == "Friday 5 March - Quiz Night"


def test_border_read_as_marks_before_a_line_is_removed():
    assert compose_page([create_line("-- __ MARCH")]).text == "MARCH"

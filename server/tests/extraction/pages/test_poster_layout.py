from letter_calendar.extraction.pages.lines import join_lines
from tests.extraction.pages.factories import compose_page, create_column, create_line, get_texts

BODY = create_column(
    [
        "The hall will be open on Friday 5 March for anyone who",
        "would like to look at the plans for the new playground.",
    ],
    y=700,
)


def list_lines(lines):
    document = compose_page([*lines, *BODY])
    return get_texts(document, [line.span for line in document.text_lines])[:-1]


def test_text_line_has_its_size_relative_to_the_body():
    document = compose_page([create_line("Open Day", y=100, size=60), *BODY])

    assert [line.relative_size for line in document.text_lines] == [3, 1]


def test_credit_is_not_joined_to_the_headline_above_it():
    texts = ["The Paper Boat", "Directed by Ann Lee"]

    assert list_lines(create_column(texts, y=100, size=50)) == texts


def test_doubtful_short_word_in_large_type_is_dropped():
    picture = create_line("an", y=40, size=60, confidence=0.5)

    assert list_lines([picture, create_line("Open Day", y=100, size=60)]) == ["Open Day"]


def test_doubtful_short_word_at_the_end_of_a_headline_is_dropped():
    words = [create_line("Open Day", size=60), create_line("ey", x=350, size=60, confidence=0.4)]

    assert list_lines([join_lines(words)]) == ["Open Day"]


def test_doubtful_date_in_large_type_is_dropped_beside_a_clear_one():
    assert list_lines([create_line("4 may", size=60, confidence=0.4)]) == []


def test_date_range_over_two_lines_is_joined():
    lines = create_column(["Tuesday 2 to", "Friday 5 March"], y=100)

    assert list_lines(lines) == ["Tuesday 2 to Friday 5 March"]


def test_signature_on_a_notice_without_a_salutation_is_ignored():
    signature = [
        create_line("Ann Lee", y=900, size=40),
        create_line("Ann Lee, Parish Clerk", y=950),
    ]
    document = compose_page([*BODY, *signature])

    assert get_texts(document, document.ignored_spans) == ["Ann Lee"]


def test_place_is_not_joined_to_the_headline_above_it():
    texts = ["Plant Swap", "Oakmere Village Hall"]

    assert list_lines(create_column(texts, y=100, size=50)) == texts


def test_days_under_a_month_heading_take_the_month():
    lines = create_column(["MARCH", "5 Quiz night", "19 Book swap"], leading=2)

    assert compose_page(lines).text.split("\n\n") == ["5 MARCH Quiz night", "19 MARCH Book swap"]


def test_street_number_under_a_date_badge_takes_no_month():
    lines = create_column(["MARCH", "5", "12 Elm Street"])

    assert compose_page(lines).text == "5 MARCH\n12 Elm Street"


def test_labels_of_any_wording_stay_in_the_rows_of_their_values():
    labels = create_column(["Outing", "Drop off", "Leader"], leading=2)
    values = create_column(["Farm visit", "5 March, 9am", "Ann Lee"], x=400, leading=2)

    assert "Drop off\t5 March, 9am" in compose_page([*labels, *values]).text


def test_lists_side_by_side_are_read_one_after_the_other():
    columns = [
        ["5 March", "19 March"],
        ["Quiz", "Disco"],
        ["2 April", "16 April"],
        ["Bingo", "Fair"],
    ]
    lines = [
        line
        for index, texts in enumerate(columns)
        for line in create_column(texts, x=100 + 200 * index, leading=2)
    ]

    assert (
        compose_page(lines).text
        == "5 March\tQuiz\n19 March\tDisco\n\n2 April\tBingo\n16 April\tFair"
    )


def test_name_and_description_in_one_cell_are_separate_text_lines():
    lines = [
        *create_column(["5 March", "19 March"], y=100, leading=4),
        *create_column(["Lantern making", "Bring a jar"], x=400, y=100),
        create_line("Book swap", x=400, y=180),
    ]

    assert list_lines(lines)[1:3] == ["Lantern making,", "Bring a jar"]


def test_justified_line_is_not_split_at_its_wide_gaps():
    words = ["Take", "your", "best", "coat"]
    line = join_lines(create_line(word, x=100 + 90 * index) for index, word in enumerate(words))

    assert compose_page([line]).text == "Take your best coat"


def test_columns_with_alternating_baselines_are_read_in_turn():
    left = create_column(["Oakmere Hall", "4 Mill Lane"], x=100, y=400, leading=1.5)
    right = create_column(["Free Parking", "Dogs Welcome"], x=600, y=415, leading=1.5)

    assert compose_page([*left, *right]).text == (
        "Oakmere Hall\n4 Mill Lane\n\nFree Parking\nDogs Welcome"
    )


def test_line_that_starts_with_of_continues_the_line_above():
    assert compose_page(create_column(["MUSEUM", "OF TOYS"])).text == "MUSEUM OF TOYS"


def test_day_that_ends_a_wrapped_sentence_is_no_list_number():
    lines = create_column(["The photos will be taken on March", "12. Please wear a tie."])

    assert "March 12." in compose_page(lines).text

from dataclasses import replace

from letter_calendar.extraction.pages.geometry import Box
from letter_calendar.extraction.pages.lines import Line, Word
from letter_calendar.extraction.pages.ocr.consensus import merge_readings
from tests.extraction.pages.factories import create_line


def merge_last_word(*readings):
    lines = [create_line(text, confidence=confidence) for text, confidence in readings]
    (line,) = merge_readings(lines)
    return line.words[-1]


def set_irregularity(line, irregularity):
    return Line(tuple(replace(word, irregularity=irregularity) for word in line.words))


def test_agreement_raises_confidence():
    assert merge_last_word(("at 7pm", 0.8), ("at 7pm", 0.8)).confidence > 0.85


def test_majority_corrects_the_most_confident_reading():
    assert merge_last_word(("at 1pm", 0.85), ("at 7pm", 0.8), ("at 7pm", 0.8)).text == "7pm"


def test_different_digit_disputes_the_word():
    assert merge_last_word(("at 3pm", 0.9), ("at 8pm", 0.8)).is_disputed


def test_different_punctuation_is_no_dispute():
    assert not merge_last_word(("at 7.30pm", 0.9), ("at 7:30pm", 0.8)).is_disputed


def test_repair_is_cleared_by_a_reading_that_needed_none():
    assert not merge_last_word(("at 1Oam", 0.9), ("at 10am", 0.6)).is_repaired


def test_english_word_outvotes_a_misspelling():
    assert merge_last_word(("JONKYARD", 0.87), ("JUNKYARD", 0.8)).text == "JUNKYARD"


def test_picture_read_as_letters_is_dropped():
    assert merge_readings([create_line("wvv Xo", confidence=0.6)] * 3) == []


def test_frame_at_the_end_of_a_line_is_trimmed():
    assert merge_readings([create_line("| Town Hall |")])[0].text == "Town Hall"


def test_stamp_across_a_line_is_kept():
    readings = [create_line("Concert on Friday"), create_line("CANCELLED", y=370, size=80)]

    assert {line.text for line in merge_readings(readings)} == {"Concert on Friday", "CANCELLED"}


def test_reading_with_an_extra_digit_disputes_the_day():
    readings = [create_line("2 March", x=110), create_line("12 March", x=100, confidence=0.6)]

    (line,) = merge_readings(readings)

    assert (line.text, line.words[0].is_disputed) == ("2 March", True)


def test_icon_that_most_readings_leave_out_is_dropped():
    readings = [create_line("Coffee Morning 2"), *[create_line("Coffee Morning")] * 2]

    assert merge_readings(readings)[0].text == "Coffee Morning"


def test_doubtful_month_of_a_badge_is_kept():
    assert merge_readings([create_line("DEC", confidence=0.5)])[0].text == "DEC"


def test_short_word_in_irregular_ink_is_dropped():
    assert merge_readings([set_irregularity(create_line("of"), 6)]) == []


def test_clean_short_headline_survives_misreadings():
    misreadings = [create_line(text, confidence=0.6) for text in ("Ouil", "Gulz", "Qvi2")]

    assert [line.text for line in merge_readings([create_line("QUIZ"), *misreadings])] == ["QUIZ"]


def test_clean_strip_outvotes_many_readings_of_a_cluttered_one():
    clean = [create_line("14:30", confidence=0.96)] * 3
    cluttered = [set_irregularity(create_line("14:39", confidence=0.9), 4)] * 9

    assert merge_readings([*clean, *cluttered])[0].text == "14:30"


def test_reading_without_the_first_letter_does_not_replace_a_word():
    readings = [create_line("GRAND", confidence=0.7), create_line("RAND", x=110)] * 2

    assert merge_readings(readings)[0].text == "GRAND"


def test_day_after_a_weekday_is_no_icon():
    readings = [create_line("Monday 22"), *[create_line("Monday")] * 2]

    assert merge_readings(readings)[0].text == "Monday 22"


def test_look_alike_letter_of_a_common_word_is_corrected():
    assert merge_last_word(("Spring Goncert", 0.9)).text == "Concert"


def test_short_word_is_corrected_only_by_the_same_word_on_the_page():
    readings = [create_line("Ghoir Night"), create_line("Join the choir", y=800)]

    assert "Choir Night" in [line.text for line in merge_readings(readings)]


def test_name_is_not_corrected():
    assert merge_last_word(("Mrs Rutter", 0.9)).text == "Rutter"


def test_different_spelling_disputes_a_name():
    assert merge_last_word(("Oakmere", 0.9), ("Oakmare", 0.8)).is_disputed


def test_bullet_read_as_a_sign_is_restored():
    assert merge_readings([create_line("5 May © 8pm", confidence=0.8)])[0].text == "5 May • 8pm"


def test_repeated_reading_of_a_name_gains_no_confidence():
    assert merge_last_word(*[("Oakmere", 0.78)] * 4).confidence < 0.8


def test_clear_word_beyond_the_best_reading_is_added():
    whole = create_line("The fair is on")
    doubtful = Line((*(replace(word, confidence=0.4) for word in whole.words[:3]), whole.words[3]))

    (line,) = merge_readings([create_line("The fair is"), doubtful])

    assert line.text == "The fair is on"


def test_eleven_outvotes_a_guessed_one():
    assert merge_last_word(("at lpm", 0.8), ("at lpm", 0.8), ("at llpm", 0.6)).text == "11pm"


def test_most_readings_decide_where_a_code_has_spaces():
    readings = [create_line("B2 104"), *[create_line("B2-104", confidence=0.7)] * 3]

    assert merge_readings(readings)[0].text == "B2-104"


def test_doubtful_sign_in_a_gap_is_dropped():
    reading = create_line("left column = right column", confidence=0.5)

    assert merge_readings([reading])[0].text == "left column right column"


def test_rare_english_reading_does_not_outvote_a_name():
    readings = [("Room GATC", 0.9)] * 20 + [("Room Gate", 0.7)] * 2

    assert merge_last_word(*readings).text == "GATC"


def test_many_doubtful_readings_do_not_make_a_digit_confident():
    assert merge_last_word(*[("at 7pm", 0.4)] * 30).confidence < 0.85


def test_narrower_reading_with_another_digit_disputes_the_word():
    (line,) = merge_readings([create_line("May 4th"), create_line("May 1", confidence=0.8)])

    assert line.words[-1].is_disputed


def test_ornament_before_a_complete_date_is_no_day():
    ornament, date = create_line("3", x=83, confidence=0.6), create_line("June 14th")

    (line,) = merge_readings([Line(ornament.words + date.words)] * 2 + [date])

    assert line.text == "June 14th"


def test_reading_with_spaces_between_english_words_is_preferred():
    readings = [create_line("Save thedate"), create_line("Save the date", confidence=0.5)]

    assert merge_readings(readings)[0].text == "Save the date"


def test_space_is_restored_before_a_capital():
    assert merge_readings([create_line("Meet theTeacher")])[0].text == "Meet the Teacher"


def test_neighbouring_tilted_lines_are_both_kept():
    lines = [
        Line((Word(text, Box(100, top, 400, top + 110), 40, 0.95, angle=-0.27),))
        for text, top in (("Community", 400), ("Barbecue", 445))
    ]

    assert len(merge_readings(lines)) == 2


def test_dash_that_the_best_reading_lacks_is_restored():
    readings = [create_line("2:00PM 3:30PM"), create_line("2:00PM-3:30PM", confidence=0.7)]

    assert merge_readings(readings)[0].text == "2:00PM - 3:30PM"


def test_day_that_one_detection_cut_off_is_completed_and_disputed():
    readings = [create_line("6 October", x=110)] * 8 + [
        create_line("26 October", confidence=0.7)
    ] * 2

    day = merge_readings(readings)[0].words[0]

    assert (day.text, day.is_disputed) == ("26", True)


def test_capitals_that_end_in_a_small_letter_are_disputed():
    assert merge_last_word(("BOOK FAIr", 0.9), ("BOOK FAIr", 0.9)).is_disputed

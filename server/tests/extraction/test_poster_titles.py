import pytest

from letter_calendar.extraction.extractor import RuleBasedExtractor
from tests.extraction.emails import create_context, is_filed, list_codes
from tests.extraction.pages.samples import show_text, write_pdf

DETAILS = [
    ("Friday 5 March, 7.30pm", 12),
    ("Oakmere Village Hall", 12),
    ("Tickets cost six pounds on the door", 12),
]
GAP = ("", 60)


def extract_events(*rows):
    """Read a page of `rows`, each a text and its font size, set from the top down."""
    texts, baseline = [], 60
    for text, size in rows:
        baseline += round(1.2 * size)
        texts += [show_text(50, baseline, size, text)] if text else []
    return (
        RuleBasedExtractor().extract_files([write_pdf("\n".join(texts))], create_context()).events
    )


def extract_poster(*rows):
    (event,) = extract_events(*rows, GAP, *DETAILS)
    return event


def test_largest_name_is_filed_as_the_title():
    event = extract_poster(("Into the Blue", 40))

    assert (event.title, is_filed(event)) == ("Into the Blue", True)


@pytest.mark.parametrize(
    "larger_text",
    ["Save the date", "Directed by Ann Lee", "Free admission", "Larkfield Civic Society"],
)
def test_larger_line_with_another_purpose_is_not_the_title(larger_text):
    assert extract_poster((larger_text, 36), GAP, ("Quiz Night", 28)).title == "Quiz Night"


def test_name_before_presents_is_the_organizer():
    event = extract_poster(("Moth and Lamp presents", 30), ("The Paper Boat", 30))

    assert event.title == "The Paper Boat"


def test_invitation_is_no_part_of_the_title():
    assert extract_poster(("Join us for our Apple Day", 36)).title == "Apple Day"


def test_location_is_no_part_of_the_title():
    assert extract_poster(("Jazz at Oakmere Village Hall", 36)).title == "Jazz"


def test_title_in_two_very_different_sizes_is_one_phrase():
    assert extract_poster(("Midwinter", 20), ("Ceilidh", 70)).title == "Midwinter Ceilidh"


def test_line_that_ends_in_a_preposition_runs_on():
    assert extract_poster(("A Taste of", 22), ("Lisbon", 66)).title == "A Taste of Lisbon"


def test_name_takes_the_kind_of_event_below_it():
    event = extract_poster(("Ink and Paper Worlds", 50), ("Printmaking Workshop", 20))

    assert event.title == "Ink and Paper Worlds: Printmaking Workshop"


def test_two_distant_names_of_one_size_hold_the_event():
    event = extract_poster(("Silver Birches", 36), GAP, ("Harbour Lights", 36))

    assert "uncertain_title" in list_codes(event)


def test_one_unconfirmed_word_holds_the_event():
    assert "uncertain_title" in list_codes(extract_poster(("Lanterns", 60)))


def test_list_of_attractions_holds_the_event():
    assert "uncertain_title" in list_codes(extract_poster(("Stalls - Ponies - Cakes", 36)))


def test_events_under_one_headline_keep_their_own_headings():
    events = extract_events(
        ("Spring at Larkfield", 40),
        GAP,
        ("Plant Sale", 16),
        ("Saturday 6 March, 10am", 12),
        GAP,
        ("Barn Dance", 16),
        ("Saturday 20 March, 7pm", 12),
    )

    assert [event.title for event in events] == ["Plant Sale", "Barn Dance"]


def test_series_takes_the_topic_rather_than_the_speaker():
    event = extract_poster(
        ("Biology Seminar", 40), GAP, ("Dr Ann Lee", 24), GAP, ("Why Moths Fly", 20)
    )

    assert event.title == "Biology Seminar: Why Moths Fly"


def test_weekday_stays_in_a_name():
    assert extract_poster(("Friday Night Lights", 40)).title == "Friday Night Lights"


def test_common_noun_of_a_location_stays_in_a_name():
    assert extract_poster(("Picnic in the Park", 40)).title == "Picnic in the Park"


def test_every_showing_takes_the_headline():
    events = extract_events(
        ("The Paper Boat", 40),
        GAP,
        ("Friday 5 March, 7pm, opening night", 12),
        ("Saturday 6 March, 2pm matinee", 12),
    )

    assert [event.title for event in events] == ["The Paper Boat", "The Paper Boat"]


def test_organizer_whose_title_is_unreadable_holds_the_event():
    assert "uncertain_title" in list_codes(extract_poster(("Moth and Lamp presents", 14)))


def test_letterhead_above_running_text_is_not_the_title():
    (event,) = extract_events(
        ("Larkfield School District", 20),
        GAP,
        ("The science fair will be held on Friday 5 March at 7pm in the gym.", 12),
    )

    assert event.title.startswith("Science fair")


def test_entry_that_names_no_kind_of_event_takes_the_headline():
    events = extract_events(
        ("Garden Concerts", 40),
        GAP,
        ("Friday 5 March, 7pm: The Hollow Pines", 12),
        ("Friday 12 March, 7pm: Brass Monkeys", 12),
    )

    assert events[0].title == "Garden Concerts: The Hollow Pines"


def test_ornament_is_no_part_of_the_title():
    assert extract_poster(("Harbour= Lights", 40)).title == "Harbour Lights"


def test_edition_without_a_name_holds_the_event():
    assert "uncertain_title" in list_codes(
        extract_poster(("Moth and Lamp presents the annual", 30))
    )


def test_holiday_stays_in_a_name():
    (event,) = extract_events(("Boxing Day Swim", 40), GAP, ("26 December 2027, 11am", 12))

    assert event.title == "Boxing Day Swim"


def test_small_print_names_the_event_when_the_headline_is_a_fragment():
    event = extract_poster(("Ter", 70), GAP, ("The egg hunt is for children under ten.", 12))

    assert (event.title, is_filed(event)) == ("Egg hunt", False)


def test_kind_of_sheet_is_no_part_of_the_title():
    assert extract_poster(("Notice of Annual Meeting", 36)).title == "Annual Meeting"


@pytest.mark.parametrize("fragment", ["Moth and Lamp's", "The Musical", "Here We Are"])
def test_title_that_reads_as_a_fragment_is_held(fragment):
    assert "uncertain_title" in list_codes(extract_poster((fragment, 40)))


def test_large_line_is_held_when_another_name_is_presented():
    event = extract_poster(
        ("Moth and Lamp presents", 14), ("Paper Boats", 18), GAP, ("Shine Bright", 60)
    )

    assert "uncertain_title" in list_codes(event)


def test_title_whose_line_ends_in_a_preposition_is_held():
    assert "uncertain_title" in list_codes(extract_poster(("Paper Boats in", 40)))


def test_credit_in_the_line_of_the_title_is_no_part_of_it():
    assert extract_poster(("Paper Boats hosted by Ann Lee", 28)).title == "Paper Boats"


def test_hello_on_a_page_without_running_text_is_no_greeting():
    (event,) = extract_events(("Hello", 14), GAP, ("Paper Boats", 40), GAP, *DETAILS[:2])

    assert (event.title, is_filed(event)) == ("Paper Boats", True)


def test_tagline_is_not_the_title():
    event = extract_poster(("Paper Boats", 24), GAP, ("A new comedy for all the family", 18))

    assert event.title.startswith("Paper Boats")


@pytest.mark.parametrize("headline", ["Our Next", "The Famous Monthly"])
def test_headline_that_ends_with_a_modifier_is_held(headline):
    assert "uncertain_title" in list_codes(extract_poster((headline, 40)))


@pytest.mark.parametrize("headline", ["Night", "Festival 2027"])
def test_headline_that_is_only_the_last_word_of_a_name_is_held(headline):
    assert "uncertain_title" in list_codes(extract_poster((headline, 40)))


def test_organizer_does_not_complete_the_last_word_of_a_name():
    event = extract_poster(("Oakmere Rotary Club", 16), ("Night", 48))

    assert "uncertain_title" in list_codes(event)


def test_list_heading_with_a_year_is_not_part_of_an_entry_title():
    events = extract_events(
        ("Club Events 2027", 40), GAP, ("5 March - Ada Grey", 14), ("9 April - Tom Finch", 14)
    )

    assert [event.title for event in events] == ["Ada Grey", "Tom Finch"]


def test_time_of_an_added_attraction_holds_the_event():
    (event,) = extract_events(
        ("Spring Fair", 40), GAP, ("Friday 5 March", 14), ("Plus a juggler at 2pm", 14)
    )

    assert "several_times" in list_codes(event)


def test_sentence_that_starts_in_the_greeting_line_keeps_its_title():
    (event,) = extract_events(
        ("Dear Mr Finch, your dental", 12), ("appointment is on Friday 5 March at 2pm.", 12)
    )

    assert event.title.lower().startswith("dental appointment")


def test_largest_line_with_a_venue_noun_is_the_title_when_the_location_is_elsewhere():
    assert extract_poster(("Memory Lounge", 40)).title == "Memory Lounge"


@pytest.mark.parametrize("headline", ["Quiz Night is back!", "Coming soon: Quiz Night"])
def test_announcing_words_are_no_part_of_the_title(headline):
    assert extract_poster((headline, 36)).title == "Quiz Night"


@pytest.mark.parametrize("larger_text", ["Win a hamper", "For children 5-11", "Click here to book"])
def test_offer_or_audience_is_not_the_title(larger_text):
    assert extract_poster((larger_text, 36), GAP, ("Paper Boats", 28)).title == "Paper Boats"


def test_label_above_the_largest_line_does_not_disqualify_it():
    event = extract_poster(("Sponsored by:", 12), ("Paper Boats", 44))

    assert (event.title, is_filed(event)) == ("Paper Boats", True)


def test_organizer_in_display_type_above_running_text_is_not_the_title():
    (event,) = extract_events(
        ("Larkfield Parish Council", 32),
        GAP,
        ("The planning meeting will be held on Friday 5 March at 7pm in the gym.", 12),
    )

    assert event.title.startswith("Planning meeting")


def test_one_word_with_a_distant_kind_of_event_is_held():
    event = extract_poster(("Lanterns", 50), GAP, ("Evening workshop", 20))

    assert "uncertain_title" in list_codes(event)


def test_call_below_a_kind_of_event_is_no_part_of_the_title():
    event = extract_poster(("Harvest Supper", 36), ("Bring your own plate", 36))

    assert event.title == "Harvest Supper"


def test_venue_in_two_lines_below_a_name_is_no_part_of_the_title():
    (event,) = extract_events(
        *((text, 36) for text in ("Paper", "Boats", "Oakmere", "Library")), DETAILS[0]
    )

    assert (event.title, event.location) == ("Paper Boats", "Oakmere Library")


def test_slogan_takes_the_kind_of_event_that_shares_a_word_with_it():
    event = extract_poster(("Be Kind Give Toys", 44), GAP, ("Winter Toys Sale", 18))

    assert event.title == "Be Kind Give Toys: Winter Toys Sale"


def test_series_does_not_put_a_long_topic_in_doubt():
    event = extract_poster(
        ("Department of Natural History Colloquium", 24),
        GAP,
        ("Why Moths Fly Towards", 36),
        ("Lamps on Warm Summer", 36),
        ("Moonless Nights", 36),
    )

    assert "uncertain_title" not in list_codes(event)


def test_doubtful_word_takes_its_host():
    event = extract_poster(("Larkfield Civic Society", 12), GAP, GAP, ("Lanterns", 60))

    assert (event.title, is_filed(event)) == ("Larkfield Civic Society: Lanterns", False)


def test_slogan_takes_the_second_headline_above_the_date():
    event = extract_poster(("Onwards and Upwards", 44), GAP, ("Toddler Tumbling", 22))

    assert event.title == "Onwards and Upwards: Toddler Tumbling"


@pytest.mark.parametrize("lead", ["Come to our", "Please join us for a", "It's our"])
def test_name_takes_the_kind_of_event_that_the_small_print_announces(lead):
    event = extract_poster(("Boots and Bales", 44), GAP, (f"{lead} barn dance for all of you.", 12))

    assert event.title == "Boots and Bales: Barn dance"


@pytest.mark.parametrize("slogan", ["Attention Parents", "Now Enrolling", "One Night Only"])
def test_greeting_or_sales_line_is_not_the_title(slogan):
    assert extract_poster((slogan, 44), GAP, ("Paper Boats", 24)).title == "Paper Boats"

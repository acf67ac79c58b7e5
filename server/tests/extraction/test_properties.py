from datetime import date, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from letter_calendar.extraction.grammar.date_ranges import find_dates
from letter_calendar.extraction.grammar.folding import fold_text
from letter_calendar.extraction.grammar.times import find_times
from letter_calendar.extraction.types import AUTO_FILE_THRESHOLD, UnreadableItemError
from tests.extraction.emails import TODAY, create_message, extract_message

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)

DATE_FORMATS = ["%A %d %B %Y", "%a, %b %d, %Y", "%d-%b-%y", "%Y-%m-%d", "%d/%m/%Y", "%d.%m.%y"]
TIME_FORMATS = ["%H:%M", "%I:%M %p", "%I.%M%p", "%Hh%M", "%H%M hrs"]
PHRASES = [
    *("quiz night", "appointment", "in the Town Hall", "at 12 Mill Lane", "Where:", "Date:"),
    *("3 March", "Friday", "tomorrow", "12-14 May", "31/12/27", "the 31st", "every Tuesday"),
    *("7pm", "11-1", "midnight", "1.30am", "ET", "doors", "until", "for 6 weeks", "2 hours"),
    *("moved to", "cancelled", "from", "to", "or", "flight", "Leeds", "Check-out", "Dear Jo,"),
    *("\n", "\n\n", "\t", ".", ",", "-", "(", '"', ">", "From: a@example.com\nSubject:"),
]

times = st.times().map(lambda value: value.replace(second=0, microsecond=0, fold=0))
bodies = st.lists(st.sampled_from(PHRASES), max_size=40).map(" ".join)


@seeded
@given(st.dates(TODAY, date(2060, 1, 1)), st.sampled_from(DATE_FORMATS))
def test_formatted_date_is_read_back(value, date_format):
    (mention,) = find_dates(fold_text(value.strftime(date_format)), TODAY, "en-GB")

    assert (mention.first_date, mention.doubt) == (value, None)


@seeded
@given(times, st.sampled_from(TIME_FORMATS))
def test_formatted_time_is_read_back(value, time_format):
    (mention,) = find_times(fold_text(value.strftime(time_format)), date_spans=[])

    assert mention.start == value


@seeded
@given(times, st.integers(1, 12 * 60 - 1))
def test_range_with_one_am_or_pm_is_read_back(start, minutes):
    duration = timedelta(minutes=minutes)
    end = datetime.combine(TODAY, start) + duration

    (mention,) = find_times(f"{start.hour % 12 or 12}:{start:%M}-{end:%I:%M%p}".lower(), [])

    assert (mention.start, mention.duration) == (start, duration)


@seeded
@given(st.text())
def test_folding_keeps_every_offset(text):
    assert len(fold_text(text)) == len(text)


@seeded
@given(bodies)
def test_end_is_after_start(body):
    events = extract_message(create_message(body)).events

    assert all(event.end > event.start for event in events if event.end)


@seeded
@given(bodies)
def test_event_is_below_the_threshold_exactly_when_it_has_a_hold_reason(body):
    for event in extract_message(create_message(body)).events:
        assert (event.confidence < AUTO_FILE_THRESHOLD) == bool(event.hold_reasons)


@seeded
@given(bodies)
def test_evidence_lies_inside_the_text(body):
    extraction = extract_message(create_message(body))

    spans = [item.span for event in extraction.events for item in event.evidence]
    assert all(0 <= span.start < span.end <= len(extraction.text) for span in spans)


@seeded
@given(st.binary(max_size=200), st.binary(max_size=200))
def test_arbitrary_bytes_give_storable_text_or_a_refusal(header, body):
    try:
        text = extract_message(b"Subject: " + header + b"\n\n" + body).text
    except UnreadableItemError as error:
        text = error.user_message

    assert b"\x00" not in text.encode()

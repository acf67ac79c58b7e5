"""The negative corpus: mail with dates or times that are not the reader's events."""

import pytest

from tests.extraction.emails import extract_events

BODIES = {
    "receipt": "Order placed on 11 January 2027 at 08:42.\nTotal\t£17.80",
    "sign-in alert": "A new sign-in was detected on 11 January 2027 at 8:45 AM.",
    "statement": "Billing period: 12 December to 11 January. We'll take a Direct Debit on 25 Jan.",
    "renewal": "Your subscription renews on 1 February 2027.",
    "trial": "Your free trial ends on 25 January 2027 at 11:59 PM.",
    "date of birth": "Your results are ready.\n\nDOB: 09/03/1984",
    "opening hours": "Opening hours\nMonday: 9am-5pm\nSaturday: 10am-1pm",
    "phone hours": "Call us Monday to Friday, 8am to 6pm.",
    "thanks": "Thank you to everyone who came to the fair on 5 December. We raised £3,105.",
    "past weekday": "We met on Tuesday at 3pm and agreed the plan.",
    "last year": "Last year the first snow fell on 12 February.",
    "history": "The mill burned down at 11.40pm on 9 February 1904.",
    "sale": "Our biggest sale starts Friday 15 January at 9am! Up to 50% off. Shop now.",
    "ticket sale": "Tickets go on sale on 15 January at 10am.",
    "listings": "Arsenal v Leeds, Sat 13 Feb 17:30\n\nUpgrade for just £20. Unsubscribe",
    "terms": "Our new terms take effect on 1 March 2027.",
    "price rise": "From 1 March, lunches will cost £2.75.",
    "absence": "I am out of the office 18-22 January.",
    "book title": 'We are reading "The Eleventh of June".',
    "recipe": "1/2 lb butter\n3/4 cup sugar\nBake for 10-12 min.",
    "names": "April and June may march on, but I sat in the sun.",
}


@pytest.mark.parametrize("kind", BODIES)
def test_gives_no_event(kind):
    assert extract_events(BODIES[kind]) == ()


def test_news_dateline_is_no_event():
    body = "Monday 11 January 2027 1:40 PM\n\n" + "The mayor praised the new bridge. " * 10

    assert extract_events(body, subject="Bridge wins a prize") == ()


def test_version_number_that_reads_as_a_distant_date_is_no_event():
    body = "The installer fails with kernel 2.4.31 on my laptop. " + "It prints nothing. " * 10

    assert extract_events(body, subject="Installer problem") == ()


def test_date_that_explains_another_is_no_event():
    body = "Because of the holiday on Monday 18 January, choir is on Tuesday 19 January at 7pm."

    assert [event.start.day for event in extract_events(body)] == [19]


def test_reported_appointment_is_an_event():
    assert len(extract_events("The vet said she can see Rex on Thursday at 3pm.")) == 1

"""Groups of evidence that several steps of the title search test for."""

from letter_calendar.extraction.titles.scorecard import Evidence

# With any of these, a candidate is nothing to add to a title.
FLAWS = {
    Evidence.AGENT,
    Evidence.AUDIENCE,
    Evidence.BACKGROUND,
    Evidence.CAUSE,
    Evidence.CLAUSE,
    Evidence.CODE,
    Evidence.EARLIER,
    Evidence.EMPTY,
    Evidence.HYPOTHETICAL,
    Evidence.LETTERHEAD,
    Evidence.LOCATION,
    Evidence.ORGANIZATION,
    Evidence.PAPERWORK,
    Evidence.PERIOD,
    Evidence.PERIODICAL,
    Evidence.PROMOTED,
    Evidence.SENDER,
    Evidence.SUBJECT_OF_SEVERAL,
    Evidence.SUPERSEDED,
    Evidence.VENUE,
}
# A candidate with one of these is about the whole item, like a newsletter's name.
SHARED_EVIDENCE = {Evidence.LIST_INTRODUCTION, Evidence.SUBJECT, Evidence.SUBJECT_OF_SEVERAL}
BODY_ECHOES = {Evidence.ECHOES_DATE_SENTENCE, Evidence.ECHOES_HEADING, Evidence.ECHOES_PROSE}

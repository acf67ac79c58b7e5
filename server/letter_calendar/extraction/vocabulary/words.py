"""Words that are never part of a name, and so mark where a title or a location ends."""

import re

from letter_calendar.extraction.patterns import compile_opening, compile_terms, split_terms
from letter_calendar.extraction.vocabulary.given_names import GIVEN_NAME

DETERMINERS = frozenset(
    split_terms(
        "a, an, the, our, your, my, his, her, their, its, this, that, these, those, another"
    )
)
PREPOSITIONS = frozenset(
    split_terms("""
        about, across, after, against, ahead, along, around, as, at, before, behind, between, by
        during, except, for, from, in, inside, into, near, of, off, on, onto, opposite, out, outside
        over, per, re, regarding, since, through, throughout, till, til, to, towards, until, up
        upon, via, with, within, without, w, v, vs, versus, down, including
    """)
)
# Their presence makes a line a sentence rather than a heading or a list entry.
SENTENCE_WORDS = frozenset(
    split_terms("""
        i, we, you, he, she, it, they, me, us, him, them, i'm, i've, i'll, i'd, we're, we've, we'll
        we'd, you're, you've, you'll, you'd, he's, she's, it's, they're, they'll, he'll, she'll
        thats, that's, there's, here's, let's, it'll, am, is, are, was, were, be, been, being, has
        have
        had, do, does, did, will, would, shall, should, can, could, must, might, won't, can't
        don't, doesn't, isn't, aren't, haven't, hasn't, didn't, cannot, please, thank, thanks
        takes, starts, begins, runs, meets, returns
    """)
)
OTHER_FUNCTION_WORDS = frozenset(
    split_terms("""
        and, or, but, so, if, then, than, when, where, which, who, whom, what, why, how, because
        while, unless, although, though, whether, not, no, yes, also, just, only, still, now, again
        very, really, already, always, never, soon, there, here, all, any, some, each, every, both
        more, most, much, many, such, own, other, everyone, everybody, anyone, someone, may, too
        next, upcoming, forthcoming, previous, longer, following, usual, usually, currently
        unfortunately, sadly, however, instead, sharp, approx, approximately, promptly, tbc, tba
        tbd, hi, hello, dear, hey, ok, okay, well, finally, originally, previously, once, below
        above, attached, onwards, later, earlier, shortly, directly, afterwards, successfully
        warmly, cordially, etc, same, either, neither, nearly, almost, maybe, perhaps, probably
        hopefully, definitely, actually, anyway, otherwise, hereby, kindly, formally, officially
        hence, thus
    """)
)
VERBS = frozenset(
    split_terms("""
        announce, arrange, arranged, arrive, arrives, arriving, attend, attending, begin, beginning
        booked, bring, brings, cancel, cancelled, canceled, celebrate, celebrating, changed, come
        comes, coming, confirm, confirmed, confirming, confirms, continue, continues, doing, enjoy
        ends, expect, find, finish, finishes, follow, followed, follows, forget, get, gets, getting
        give, gives, giving, go, goes, going, got, happen, happening, happens, having, held, hold
        holding, holds, hope, hoping, hosted, hosting, hosts, include, includes, invite, invited
        invites, inviting, join, joining, keep, kicks, know, leave, leaves, leaving, let, like
        located, look, looking, make, makes, making, miss, moved, moving, need, needs, offer
        offering, offers, organise, organised, organising, organize, organized, organizing, planned
        postponed, present, presents, put, putting, remember, remind, reminder, remains, requires
        rescheduled, reserved, run, said, say, says, scheduled, see, seeing, send, sent, start
        starting, take, taking, tell, think, throwing, try, use, using, visiting, want, wants, wear
        rebooked, resume, resumes, commence, commences, commencing, receive, received, registered
        lasts, departs, opens, closes, gather, provide, provided, note, required, due, set, made
        attends
    """)
)
STOP_WORDS = DETERMINERS | PREPOSITIONS | SENTENCE_WORDS | OTHER_FUNCTION_WORDS | VERBS
# Words before an event's name that a person would leave out of a calendar entry.
FILLER_ADJECTIVES = frozenset(
    split_terms("""
        free, fun, exciting, fantastic, wonderful, amazing, lovely, great, brilliant, fabulous
        special, popular, famous, much-loved, ever-popular, short, quick, brief, little, small
        informal, regular, new, one, two, three, four, five, six, child's, daughter's, son's
        year's, term's, month's, week's, season's, important, friendly, few, whole, actual, main
    """)
)
# Words that stay in lower case inside a name.
MINOR_WORDS = frozenset(split_terms("of, the, and, a, an, in, on, at, to, for, with, v, vs"))
# Stop words that can start or end a name in any letter case: "No school", "Term ends".
NAME_OPENINGS = frozenset(split_terms("no, bring, all, get, make, take, run, go"))
NAME_ENDINGS = frozenset(
    split_terms(
        "run, out, up, off, begins, starts, ends, returns, resumes, opens, closes, due, finishes"
    )
)
ABBREVIATIONS = frozenset(
    split_terms("""
        mr, mrs, ms, mx, dr, prof, rev, revd, fr, st, mt, ft, jr, sr, no, vs, v, approx, e.g, i.e
        rd, ste, apt, rm, dept, bldg, inc, incl, ext, tel, ref, appt, est, k.o, gen, sgt, capt, hon
        conf, flr, univ, ctr, mtg, assoc, intl, natl, pvt, pte, pty, gov, rep, sen, smt, flt, hwy
        corp, asst, mgr, cllr, opp, nr
    """)
)
ACRONYMS = frozenset(
    split_terms("""
        wof, nct, agm, egm, pta, pto, ptfa, hoa, mot, mri, ecg, ekg, gcse, inset, nye, ymca, ywca
        uk, usa, nyc, rfc, afc, diy, stem, steam, vip, gaa, pe, eyfs, ii, iii, iv, ucla, aa, ai
        faq, ceo, cfo, cto, aed, api, eu, ui, ux, qa, mba, ieee, gui, sig, irs, hiv, icu, ivf, oap
        lgbt, lgbtq, rsvp, usb, ucl, mit, nasa, nato, esl, iep, okr, ama, bbq, foss
    """)
)

GREETING = compile_opening(rf"""
    dear, hi+, hello, hey, hiya, g'day, good (?:morning|afternoon|evening|day), greetings, to all
    (?:morning|afternoon|evening)(?= (?:mrs?|ms|miss|all|everyone|both)\b)
    alright, howdy, kia ora, t[eē]n[aā] (?:koe|koutou), salaam, shalom, namaste, bonjour, a chara
    (?:lads|gents|guys|folks|ladies|everyone)(?=[,!]?$)
    (?:morning|afternoon|evening) (?:all|everyone|folks|both|mrs?|ms|miss|dr|{GIVEN_NAME}(?=,|$))
""")
SIGN_OFF = compile_opening(r"""
    (?:with )?(?:kind|kindest|best|warm|warmest)? ?(?:regards|wishes), yours \w+, sincerely, cheers
    (?:many |with )?thanks, thank you, best, warmly, love, with love, all the best, sent from my \w+
""")
BOILERPLATE = compile_terms(r"""
    unsubscribe, all rights reserved, copyright, privacy (?:policy|notice|statement), opt out
    you(?: are|'re)? receiv(?:ing|ed) this, this (?:e-?mail|message) (?:was|has been) sent
    registered (?:office|charity|address|in england|number), intended (?:solely|only|recipient)
    view (?:this \w+ )?in (?:your |a )?browser, (?:manage|update) (?:your )?(?:e-?mail )?preferences
    terms (?:and|&) conditions apply, t&cs apply, our mailing address, confidentiality notice
    my (?:usual |normal )?(?:working|office) (?:hours|days|pattern), get outlook for
    (?:upcoming|planned|advance notice of) (?:annual )?(?:leave|absences?|pto), before printing
""")
# A department that signs a message.
SIGNATORY = re.compile(
    r"(?:[a-z'&-]+ ){0,4}(?:office|reception|team|committee|department|desk|staff|admin)"
)

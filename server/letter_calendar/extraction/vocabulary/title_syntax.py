"""Words that give a phrase its role in a sentence."""

import re

from letter_calendar.extraction.patterns import join_terms, split_terms

# In "as part of Book Week" and "after the concert", the phrase is not what takes place.
BACKGROUND_WORD = join_terms(r"""
    (?:part|end|start|ahead|because|instead) of, after, before, during, following, since, due to
    thanks for, followed by, including, includes, bring, last, recent, per, without
    (?:clash|clashes|conflict|conflicts) with, owing to, in aid of, proceeds (?:go )?to, towards
    (?:called|pulled) (?:in|into|away)(?: for| to)?, (?:prepare|preparation) for, than, unlike
    (?:money|funds) for, plus, such as, not, (?:success|results?) of
    (?:away|abroad|out of (?:town|the office)|travell?ing|unavailable) (?:at|on|for|attending)
    (?:is|am|i'm|[hs]+e's|has to be) (?:attending|speaking at), (?:has|had) to attend, back from
""")
BACKGROUND_BEFORE = re.compile(
    rf"\b(?:{BACKGROUND_WORD}(?: the| our| your| an?)?|last \w+'s"
    r"|(?:days|weeks|months) of|\w+ this) \Z"
)

# Away from the date, "there will be" lists what an event includes.
EXISTENTIAL_BEFORE = re.compile(r"\bthere(?: will|'ll) (?:also )?be (?:the |our |an? )?\Z")
LOCATIVE_PREPOSITION_BEFORE = re.compile(r"\b(?:at|in|outside|near|from) (?:the |our )?\Z")
INDEFINITE_BEFORE = re.compile(r"\ban? \Z")
OBJECT_AFTER = re.compile(r" (?:with )?(?:the|an?|our|my) ")
COMPLEMENT_BEFORE = re.compile(r"\w (?:of|for|on|about|to|over|via|by) (?:the |our |this )?\Z")
HYPOTHESIS_BEFORE = re.compile(
    r"\b(?:if|unless|once|whether|nobody|no one|never|not looking|in case)\b[^,;:\x01-\x03]{0,30}\Z"
    r"|\bno \Z"
)
# The " will be performing" of "Hazel Class will be performing"
ACTION_TERMS = r"""
    (?:will be|is|are) (?!tak|happen|com|go|start|runn|mov|return|begin|being|look|clos)\w+ing
    (?:will be|is|are) (?:going (?:on|to)|running (?:an?|the|its|our)|invited|asked|welcome)
    (?:will|would like to) (?:sing|perform|visit|present|host|hold|make|have|give|attend|need)
    will (?:serve|cook|provide|lead|speak|talk|discuss|explain|share|help|sell|teach|join|bring)
    (?:serves|hosts|leads|cooks|holds|welcomes|offers|organi[sz]es) (?:the|its|an?|our|you)
    can \w+, (?:is|are) ready, invites?, presents, has (?:the|its|an?), have (?:the|their|an?)
"""
ACTION_AFTER = re.compile(rf" {join_terms(ACTION_TERMS)}\b")
# A clause that gives the reason for the news.
CAUSE_OPENING = re.compile(
    r"\b(?:because|due to|owing to|so that|as (?:i|we|the|our|there))\b[^,;]{0,60}\Z"
)
CLAUSE_REST = re.compile(r"[^,;.]{0,60}")
CAUSE_ENDING = re.compile(
    r"[^.;]{0,90}?\b(?:so|which means|therefore|hence) (?:i|we|the|our|your)\b"
)

# After one of these, a word in "-ing" or "-ed" is a verb.
AUXILIARIES = frozenset(
    split_terms("""
        am, is, are, was, were, be, been, has, have, had, i, we, they, i'm, we're, you're, they're
        he's, she's, i've, we've, you've, they've
    """)
)
SUBJECT_PRONOUNS = frozenset(split_terms("i, we, they, he, she"))
# After one of these, any word in lower case is a verb.
MODALS = frozenset(
    split_terms("""
        will, would, shall, should, can, cannot, could, must, might, i'll, we'll, you'll, they'll
        let's, lets, please, don't, won't, can't
    """)
)
# These are no part of a name, although they can stand directly beside one.
NON_MODIFIERS = frozenset(
    split_terms("""
        itself, themselves, even, ever, yet, quite, rather, somewhat, together, anytime, overall
        came, went, gave, took, began, became, brought, fell, felt, found, grew, kept, knew, left
        meant, means, met, paid, ran, saw, seems, seemed, told, thought, won, wrote, sounds, looks
        lets, yours, ours, wanna, gonna, x, back, forward, im, ill, able
    """)
)
INFINITIVE_LEADS = frozenset(
    split_terms("""
        to, will, would, shall, should, can, could, must, might, may, i, we, you, they, i'll, we'll
        you'll, they'll, let's, please, don't, won't, can't, also
    """)
)
COMMON_VERBS = frozenset(
    split_terms("""
        add, allow, ask, book, build, buy, call, carry, catch, change, check, choose, collect, cook
        complete, conduct, cover, create, deliver, discuss, drop, eat, email, enter, explore, fill
        fit, fix, grab, hear, help, host, launch, lead, learn, mark, meet, move, open, order, pack
        pay, perform, pick, plan, play, postpone, prepare, push, raise, read, rearrange, register
        reschedule, reserve, return, review, save, schedule, sell, share, shift, show, sign, sing
        speak, spend, stay, support, swap, talk, teach, visit, watch, welcome, win, work, write
    """)
)

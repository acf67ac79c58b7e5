"""Words that hint at a move or a cancellation without stating one."""

from letter_calendar.extraction.patterns import compile_terms

# Anywhere in an item, these hint at a change that the precise cues may have missed.
CHANGE_HINT = compile_terms(r"""
    we regret(?! (?:the|any) (?!cancel|postpon|change)), (?:will not|won't) be held
    regret to, with regret, we(?:'re| are) (?:very |so |really )?sorry to
    no longer(?! (?:enough|just|only|an?|the|than|valid|offer|accept\w*|suffic\w+)\b| be \w+ed\b)
    can(?:no|')t go ahead, no longer be (?:need|requir|host|offer|stag)ed
    (?:cancell?ing|postponing|re-?scheduling|cancels|postpones)(?=[^.]{0,60}\x01)
    (?:sorry|apologies) for (?:the|any|this) (?:change|confusion|mix-?up|cancell?ation|postponement)
    (?:sorry|apolog\w+)[^.]{0,100} (?:wrong|error), speaker(?: \w+)? cancell?ed
    someone cancell?ed (?:it|the|our), (?:the|our|your) \w+ ha(?:s|ve) cancell?ed(?=[.!]|$| on)
    (?:has|have|\w+'ve|been) moved to, (?:meeting|event)\b[^.]{0,50} (?:has|been) changed
    (?:(?:we|i|dates|times|plans|details|arrangements) have|\w+'ve) changed(?! over| since| my)
    scrapped, abandoned, suspended
    (?<!by )(?<!not a )mistake, (?:sent|booked|invited)(?: \w+){0,3} by mistake
    make that(?=[,:]| [\x01\x02\d]| the ), i meant(?! what| it), scratch that, edit(?=:)
    (?:ignore|disregard) (?:my|our|the)(?: \w+){0,2} (?:e-?mail|message|letter|note|date|time)
    (?:ignore|disregard) (?:my|our|the) (?:last|previous|earlier|above|below|invit\w+)
    (?:start|begin|be)s? (?!\w+(?:ed|ing) |sent )(?:\w+ ){1,3}(?<!no )(?:later|earlier)(?! in the)
    (?:later|earlier) than \w+ed, be starting (?:\w+ ){1,3}(?<!no )(?:later|earlier)(?! in the)
    (?:have|\w+'ve|been) (?:refunded|removed), typo, oops, or rather
    \x02+ instead(?! of), (?:this|it) (?:replaces|supersedes), on hold
    (?:slot|place|seat|table|booking|appointment) (?:\w+ ){1,2}released, amendment(?= to| of|:)
    (?:the|that was|which was) (?:cancell?ed|postponed)
    (?:venue|room|location) (?:change|has changed), change (?:of|to|in) (?:the )?(?:venue|location)
    (?:venue|room|location)\b[^.]{0,50} (?:has|have|been) changed
    canc(?:le|al+e|el+)d, post(?:[ -]po|pho)ned, re-?s[ch]{1,2}e?d(?!ul)\w{1,4}ed
    note (?:the|this is an?) (?:change|different|earlier|later|revised), update your (?:cal|diar)\w+
    (?:weeks?|days?|hours?|minutes) (?:later|earlier) than
    be (?:shelved|pulled|withdrawn|deleted|dropped)(?=[.,!]|$)
    moved (?:up|down)stairs to
    will instead, (?:whether to|option of|consider(?:ing)?|we (?:may|might)|should we) cancel\w*
    had (?:planned|hoped|intended|meant) to, no-go, ha(?:s|ve) (?:had to )?(?:withdrawn?|pulled out)
    (?<!someone )(?<!someone has )(?<!someone has just )(?:dropped|backed|pull|pulled) out
    try again (?:in|next|later|another), (?:closed|shut|off) until further notice
    (?:lack of|not enough|insufficient|(?:to|of) low) (?:interest|numbers|sign-?ups)
    different (?:venue|room|location|time|day|date)(?=:| from| to), double-booked
""")
# These are about a plan whatever their subject. Other cues, such as "is off", have other senses.
UNAMBIGUOUS_CHANGE_WORDS = compile_terms(r"""
    cancel\w*, postpon\w+, re-?schedul\w+, re-?arrang\w+, re-?book\w*, call(?:ed|ing)? (?:it )?off
    go(?:ing)? ahead, tak\w+ place, happening, brought forward, put back, pushed back, rain ?check
    (?:rained|snowed|washed) (?:out|off), after all, any ?more, the plug, double-booked, refunded
    regret, sorry, apolog\w+, sadly, unfortunately, afraid, bad news, oops, typo, or rather
    i meant, make that, scratch that, ignore, disregard, edit, (?:my|our) mistake
    later, earlier, can no longer, withdrawn?
    (?:dropped|backed|pull|pulled) out, try again
    further notice, interest, numbers, sign-?ups
    no longer (?:be )?(?:able|possible|available|free|needed|required|on|coming|attend\w*|works?)
""")
# Besides the event's name, these stand for it or for the reader's part in it.
ARRANGEMENT_WORDS = compile_terms(r"""
    we(?:'ve| have| had), everything, whole thing, tickets?, seats?, places?
    bookings?, reservations?, slots?, invitations?, arrangements?, details, start, address, hall
    calendars?, diar(?:y|ies)
""")
# After a cancellation, these extend it to the sentence's date: "So is the next class".
INCLUSION_WORDS = compile_terms("also, too, as well, so is, affected")

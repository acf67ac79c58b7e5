"""Words and links that put an event online."""

import re

from letter_calendar.extraction.patterns import compile_terms

# Each platform's name, with its spellings in text and its host names.
PLATFORM_TERMS = {
    "Zoom": r"zoom(?! (?:in|out)\b)",
    "Microsoft Teams": r"(?:microsoft|ms) teams, (?:on|via|over|do) teams"
    r", teams (?:meeting|call|link), teams\.(?:microsoft|live)",
    "Google Meet": r"google meets?, meet\.google, (?<!hands.)(?:on|via) meet",
    "Google Hangouts": r"google\+? hangouts?",
    "Webex": "webex",
    "Skype": "skype(?! ?:| id| name| user| handle)",
    "GoToMeeting": "go ?to ?meeting",
    "GoToWebinar": "go ?to ?webinar",
    "Jitsi": r"jitsi, meet\.jit\.si",
    "BigBlueButton": "big ?blue ?button",
    "BlueJeans": "bluejeans",
    "Whereby": r"whereby\.com",
    "Crowdcast": "crowdcast",
    "Blackboard": "blackboard collaborate",
    "Slack": "slack (?:huddle|call)",
    "FaceTime": "facetime",
    "Discord": r"(?<!of )(?<!sow )discord(?! (?:between|among))",
    "Second Life": r"(?:in|on) (?:a )?second life, slurl\.com",
    "Adobe Connect": "adobe ?connect",
    "Amazon Chime": r"amazon chime, chime\.aws",
    "RingCentral": "ringcentral",
    "Gather": r"gather\.town",
    "Hopin": r"on hopin, hopin\.(?:com|to)",
    "StreamYard": "streamyard",
    "Livestorm": "livestorm",
    "Ustream": "ustream",
    "Mumble": "(?:on|via) mumble",
    "Twitch": r"on twitch, twitch\.tv",
    "YouTube": "youtube live, (?:live|stream|streamed|streaming) on (?:our )?youtube",
    "Facebook Live": "facebook live",
    "Instagram Live": "(?:instagram|ig) live",
    "IRC": "(?:on|via|over|at) irc, irc (?:meeting|meetup|session)"
    ", (?<=in )#[a-z][\\w-]+, freenode, libera\\.chat",
}
# An item that names another platform too uses these only for the chat beside the event.
CHAT_PLATFORMS = {"IRC", "Slack", "Discord"}
# Wording that puts the event itself online, unlike "book online".
ONLINE_EVENT = compile_terms(r"""
    webinars?, webcast, live[ -]?stream(?:ed|ing)?, telehealth, telemedicine
    video[ -]?conferenc(?:e|es|ing)(?! room), virtually(?! (?:all|every|no)\b)
    (?<!on )(?<!about )(?<!of )virtual(?! (?:reality|machine|memory|assistant|private)s?\b)
    video (?:call|visit|session|appointment|consultation|meeting|interview|link|chat)
    (?:held|place|meet|meeting|live|is|be|are|us|join|attend|moved?|run) (?:online|remote(?:ly)?)
    online (?!safety|security|privacy|banking|shopping)(?:\w+ )?(?:event|meeting|session|course)s?
    online (?!safety|security|privacy|banking|shopping)(?:\w+ )?(?:class|seminar|workshop|talk)s?
    online (?:\w+ )?(?:lecture|party)s?
    online only
    online (?:\w+ )?(?:appointment|conference|training|quiz|interview|meetup|lesson|forum|panel)s?
    (?:by|via|over) video
""")
# "Join here: https://...", with its link masked
JOINING_LINK = re.compile(
    r"\b(?:join(?: here| now| the \w+| at| via)?|(?:meeting|joining|call) (?:link|url))"
    r"[: ]{1,3}\x00{12}"
)
ONLINE_WORD = compile_terms("online, on-line")
# What people do online before an event that is not.
ONLINE_ERRAND = re.compile(
    r"\b(?:book\w*|regist\w+|order\w*|buy|purchase\w*|appl\w+|pay\w*|available|tickets?|sign up"
    r"|rsvp|(?:find|visit|follow) us|donate|enrol\w*|reserve|submit\w*|posted|check)\b"
    r"(?: \w+){0,3} on-?line\b"
    r"|\bon-?line (?:book|regist|order|form|pay|ticket|shop|store|account|portal|survey|bank)"
)
JOINING_WORDS = compile_terms("join, joining, link, meeting id, passcode, watch, tune in, log ?in")
# An online option beside a physical venue.
ONLINE_OPTION = compile_terms(r"""
    also, hybrid, in[ -]person, can't, cannot, unable, if, those, recording, recorded, or
""")

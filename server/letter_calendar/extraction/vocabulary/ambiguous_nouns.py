"""Nouns that name an event in some contexts, and a place, a person or a thing in others."""

import re

from letter_calendar.extraction.patterns import join_terms

AMBIGUOUS_NOUNS = r"""
    derby, showing, conversation, reading, signing, preview, exhibit, circus, magic, jazz, band
    orchestra, chorus, ensemble, quartet, live, jam, craft, art, painting, drawing, writing, sewing
    baking, cooking, gardening, dancing, singing, drama, piano, violin, cello, guitar, flute, drum
    ukulele, cup, trophy, shield, classic, open, relay, heat, qualifier, round, nets, circuit, spin
    fitness, gym, paddle, row, sail, climb, dip, trail, hunt, shoot, riding, booth, stall
    swap, exchange, duty, march, strike, vote, poll, council, committee, board, circle, fellowship
    study, prayer, confirmation class, tribute, toast, roast, pizza, beer, wine, pub, cinema
    theatre, sleeper, train, taxi, transfer, parking, rental, hire, pick up, drop-?off, check-in
    moving, clean, wash, cut, trim, colou?r, highlights, nails, wax, spa, dental, vet, doctor, nurse
    gp, medical, crown, braces, implant, vision, labs?, plumber, electrician, surveyor, valuer
    inspector, builder, cleaner, movers, estimate, quote, measure, upgrade, migration, cutover
    release, go-live, planning, update, overview, intro, introduction, basics, essentials
    fundamentals, beginners?, 101, intensive, academy, pitch, consult, intake, settlement
    completion, exam, sats, nasal spray, experience, adventure, extravaganza, spectacular, frolic
    formal, shower, visiting, christmas, halloween, easter, thanksgiving, diwali, eid, hanukkah
    purim, passover, holi, new year, closed, reopens?
"""
AMBIGUOUS_NOUN = re.compile(rf"(?<![\w'-]){join_terms(AMBIGUOUS_NOUNS)}s?(?![\w-])")

"""The nouns that name an event, by walk of life. `event_nouns.py` compiles them."""

# These say what happens even with no other word: "Funeral". A plural "s" is implied.
SCHOOL_NOUNS = r"""
    assembly, assemblies, nativity, disco, prom, graduation, commencement, prize[ -]?giving
    open (?:house|day|evening|morning|night|mic), parents'? evening, sports day, field day, inset
    half[ -]term, recess, orientation, induction, residential, excursion, incursion, field trip
    stay (?:and|&) play, show (?:and|&) tell, back[ -]to[ -]school night, spelling bee, dismissal
    meet the (?:\w+ )?(?:teacher|tutor|team|author|candidate|head), no school, exam, examination
    (?:first|last) day of (?:\w+ )?(?:school|term|classes), mocks, photos, photographs, pictures
    tutoring, scouts, cubs, beavers, brownies, story ?time
    convocation, baccalaureate, homecoming, pep rally, speech (?:day|night), matriculation, viva
    tutorial, midterm, practicum, phonics, bikeability, taster, playgroup, court of honou?r
    pinewood derby, jamboree, campout, camporee, investiture, vbs, vacation bible school
    sunday school, summer school, holiday club, olympiad, eisteddfod, feis, p[oō]whiri, kapa haka
    early release
    (?:picture|photo|mufti|non-uniform|pupil[ -]free|teacher[ -]only|snow|pd|spirit) day
    (?:spring|winter|fall|autumn|summer|mid-?term|easter|christmas|thanksgiving) (?:break|holiday)
    detention, grading, tuition
"""
ARTS_NOUNS = r"""
    audition, rehearsal, read-through, recital, concert, gig, showcase, musical, pantomime, panto
    matinee, screening, premiere, exhibition, festival, fest, choir, carols, carol singing
    book club, escape room
    symphony, opera(?! house), oratorio, requiem, cabaret, revue, comedy(?! club| store), improv
    burlesque, pageant, singalong, sing-along, jam session, soundcheck, run-through, callback
    book (?:launch|signing|group), (?:poetry|book|play) (?:reading|slam), private view, vernissage
    open studio, life drawing, storytelling, rhyme ?time, double (?:bill|feature), film night
    milonga, salsa, tango, ceili, céilí, hoedown, line dancing, photo ?shoot
    carol (?:service|concert), caroling, carolling, pottery, calligraphy, knitting, crochet
    quilting, watercolou?r, handbell, bell ?ringing
"""
COMMUNITY_NOUNS = r"""
    fair, fayre, fete, fête, bazaar, carnival, parade, fireworks, bonfire, banquet, gala, ball
    auction, raffle, quiz, trivia, bingo, karaoke, ceilidh, fundraiser, market, repair caf[eé]
    (?:bake|cake|yard|garage|book|plant|boot|jumble|rummage) sale, clean-?up, litter[ -]?pick
    working bee, blood drive, trunk[ -]or[ -]treat, egg hunt, meet-?up, mixer, social, election
    coffee morning, mass, eucharist, worship, evensong, procession, retreat, pilgrimage, ceremony
    awards, remembrance, vigil, iftar, seder, prayers
    sausage sizzle, bag[ -]?pack, car ?wash, tombola, whist, beetle drive
    (?:food|toy|coat|bottle|clothing|book) drive, (?:seed|clothes|plant|book) swap, swap meet
    car boot, (?:estate|sidewalk|tag|table-?top) sale, work ?(?:day|party), planting, volunteering
    canvass, canvassing, phone ?bank, rally, protest, demonstration, picket, hustings, caucus
    referendum, ribbon[ -]cutting, groundbreaking, unveiling, dedication, inauguration
    commemoration, tree lighting, switch-on, scavenger hunt, treasure hunt, pub crawl, open garden
    oktoberfest, fiesta, jubilee, powwow, luau, mela, hui, h[aā]ng[iī], roadshow, wassail
    (?:apple|berry|strawberry|pumpkin) picking, forest school, assessment (?:centre|center|day)
    giveaway, bioblitz, stargazing, birdwatching, networking
"""
FAMILY_NOUNS = r"""
    party, cook-?off, wedding, marriage, engagement, anniversary, birthday, bday
    (?:baby|bridal) shower
    (?<='s )\d\d?(?:st|nd|rd|th)(?! \w), christening, baptism, communion, ba[rt] mitzvah, wake
    quincea[nñ]era, funeral, memorial, celebration of life, reunion, housewarming, send-off
    (?:hen|stag) (?:do|night), leaving do, farewell, retirement, sleepover, play ?date, lock-in
    get-together, catch[ -]?up, barbecue, bbq, barbie, picnic, potluck, cookout, breakfast, brunch
    lunch, luncheon, dinner, supper, coffee, drinks, pint, curry, happy hour, fish fry, tasting
    (?:morning|afternoon|high) tea, feast, vacation, flight, ferry, cruise
    bachelorette, bucks night, hens night, gender reveal, vow renewal, nuptials, sangeet, mehndi
    haldi, baraat, naming day, sweet (?:16|sixteen), burial, interment, cremation, committal
    visitation, tangi, homegoing, house-warming, sendoff, night out, day out, date night, hangout
    soir[eé]e, shindig, bash, braai, tailgate, (?:crawfish|crab|shrimp) boil, hog roast, clambake
    pot-luck, friendsgiving, cream tea, dim sum, yum cha, (?:fishing|boat) charter
    pub (?:night|meet), bar night, cocktail, nomikai, poker, mahjong, bunco, board game, babysitting
    road trip, getaway, honeymoon, car (?:hire|rental), rental car, van (?:hire|rental)
    airport (?:parking|transfer|pick-?up), safari, sailing
"""
SPORT_NOUNS = r"""
    tournament, tourney, championship, semi-?final, quarter-?final, playoff, scrimmage, regatta
    try-?out, trial, training, marathon, triathlon, fun run, (?!4k)\d\d?k, parkrun, \w+-?a-?thon
    hike, ramble, camp, camping, swimming, skating, bowling, yoga, pilates, ballet, gymnastics
    karate, judo, football, soccer, netball, basketball, rugby, cricket, tennis, golf, hockey
    plunge, hurling, camogie, blitz, volleyball, baseball, softball, lacrosse, badminton
    (?:5|five)[ -]a[ -]side, climbing, zumba
    athletics, cross[ -]country, track meet, swim meet, duathlon, biathlon, decathlon, orienteering
    gymkhana, dressage, rodeo, grand prix, doubleheader, play-off, round robin, bonspiel, ringette
    snowshoeing, gliding, turkey trot, haul-out, curling, pickleball, padel, squash, handball
    futsal, dodgeball, kickball, rounders, t-ball, tee-?ball, footy, auskick, water polo, wrestling
    boxing(?! day), kickboxing, fencing, archery, taekwondo, jiu[ -]?jitsu, aikido, tai chi, qigong
    barre, crossfit, hiit, aerobics, boot ?camp, workout, cheerleading, trampolining, rowing
    kayaking, canoeing, paddling, surfing, snorkell?ing, diving, skiing, snowboarding, cycling
    hiking, bouldering, abseiling, bushwalk, tramp, trek, paintball, laser tag, karting, darts
    snooker, chess, croquet, tee time, weigh-in, scrim
"""
CARE_NOUNS = r"""
    check-?up, surgery, operation, vaccination, immuni[sz]ation, vaccine, jab, booster, flu shot
    scan, x-ray, mri, ultrasound, mammogram, \w+oscopy, biopsy, blood (?:test|draw|work), physio
    physiotherapy, therapy, counsell?ing, massage, facial, manicure, pedicure, haircut, groom
    grooming, filling, extraction, root canal, cleaning, physical, eye test, follow-up, donation
    scale (?:and|&) polish, cut (?:and|&) (?:colou?r|blow ?dry|finish), driving test
    dentist(?!s), orthodontist, optician(?!s), hygienist, doctor's(?! office| surgery), midwife
    \w{3,20}(?:ectomy|otomy|plasty), (?:echo|electro)?cardiogram, angiogram, sonogram, ecg, ekg, eeg
    dexa, smear, bloodwork, bloods, phlebotomy, injection, infusion, transfusion, dialysis, chemo
    \w{3,12}therapy, acupuncture, chiropractic, chiropractor, osteopath, osteopathy, chiropody
    podiatrist, reflexology, reiki, rehab, pre-?op, post-?op, telehealth
    (?:health|skin|wellness|well[ -]child|hearing|sight) (?:check|visit|test), sleep study
    dietitian, \w{3,14}(?:ologist|iatrist|iatrician), optometrist, crown (?:prep|preparation|fit)
    whitening, denture, spay, neuter, neutering, desexing, microchipping, worming, farrier
    blow-?dry, blowout, balayage, waxing, threading, tattoo, piercing, microblading, botox
    (?:beard|nail) trim, skin fade, lash (?:lift|extension), mani, pedi
"""
HOME_NOUNS = r"""
    mot, wof, nct, inspection, installation, install, repair, tune-up, fitting, fumigation
    maintenance
    oil change, testing, valuation, viewing, walk-?through, outage, shut-?off, shutdown, closure
    interruption, power cut, removal, delivery
    tuning, chimney sweep, pest control, (?:tire|tyre) (?:rotation|change), alignment, smog check
    warrant of fitness, test drive, valet, detailing, meter (?:reading|exchange), resurfacing
    repaving, paving, roadworks, flushing, (?:power|pressure) washing, mowing, pruning
    (?:fire|evacuation|lockdown) drill, move-(?:in|out), moving day, handover, call-?out, home visit
    site visit, open home, downtime, disconnection
"""
WORK_NOUNS = r"""
    interview, webinar, seminar, workshop, masterclass, conference, summit, symposium, colloquium
    convention, expo, hackathon, sprint, roundtable, q&a, lecture, keynote, agm, egm, all-hands
    town hall meeting, offsite, stand-?up, retro, retrospective, demo, briefing, onboarding, 1:1
    1-2-1, one[ -](?:to|on)[ -]one, post-?mortem, appraisal, hearing, mediation
    jury (?:duty|service), deposition, defen[cs]e
    webcast, livestream, teleconference, unconference, barcamp, \w{3,12}(?:fest|conf), congress
    plenary, colloquia, grand rounds, journal club, brown bag, fireside chat
    lunch (?:and|&|n) learn, townhall, (?<=s' )town hall, (?:company|staff|virtual) town hall
    town hall(?= with| meeting), (?<=q\d )town hall, off-site, away ?day, team[ -]building, huddle
    debrief, brainstorm, scrum, kickoff, stocktake, audit, phone screen, coaching, mentoring
    supervision session, sgm, (?:annual|special|extraordinary) general meeting, trade ?show
    teach-in, ama, cpr, first aid, arraignment, sentencing, tribunal, arbitration, inquest
    biometrics, naturali[sz]ation
"""
FAITH_NOUNS = r"""
    vespers, matins, compline, liturgy, benediction, adoration, novena, rosary, confession
    reconciliation, ordination, consecration, christingle, stations of the cross, bible study
    messy church, sermon, blessing, shabbat, kiddush, havdalah, shiva, bris, brit milah, minyan
    selichot, megillah, jumu'?ah, taraweeh, tarawih, khutbah, janazah, nikk?ah, walima, aqiqah
    halaqa, puja, pooja, havan, aarti, satsang, kirtan, bhajan, katha, langar, akhand path, garba
    dandiya, \w+ots?avam?, abhishekam, meditation
"""

# These name an event in some contexts, and a place, a person or a thing in others. Only the choice
# of a title uses them.
AMBIGUOUS_NOUNS = r"""
    derby, reading, signing, preview, exhibit, circus, magic, jazz, band, orchestra, chorus
    ensemble, quartet, live, jam, craft, art, painting, drawing, writing, sewing, baking, cooking
    gardening, dancing, singing, drama, piano, violin, cello, guitar, flute, drum, ukulele, cup
    trophy, shield, classic, open, relay, heat, qualifier, round, nets, circuit, spin
    fitness, gym, paddle, row, sail, climb, dip, trail, hunt, shoot, fishing, riding, booth, stall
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

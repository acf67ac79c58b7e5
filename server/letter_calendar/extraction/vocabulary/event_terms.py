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
    early release, term (?:begins|starts|ends), (?:start|end) of term
    (?:picture|photo|mufti|non-uniform|pupil[ -]free|teacher[ -]only|snow|pd|spirit) day
    (?:spring|winter|fall|autumn|summer|mid-?term|easter|christmas|thanksgiving) (?:break|holiday)
    detention, grading, tuition, stay-and-play, settling-in, show-and-tell, mock trial, model un
    (?:results|careers?|curriculum|options|enrichment|jumper|p[ay]jama) (?:day|evening|night)
    (?<=\d\d )formal, (?:school|winter|spring|semi)[ -]formal
    study group, fieldwork, work experience, (?:prize|awards|grad) night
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
    come and sing, songs of praise, open-mic, songwriter night, battle of the bands, listening party
    album launch, dj set, stand-up comedy, drag (?:show|brunch|bingo), murder mystery
    paint (?:and|&|n) sip, craft night, sewing bee, tech run, sitzprobe, sectional, get-in, load-in
    table read
    art (?:walk|trail|crawl), zine fair, cosplay, hafla, arangetram, kutcheri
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
    colou?r run, sleep-?out, soup kitchen, food bank shift, bring (?:and|&) buy, open gardens
    duck race, race night, casino night, meat raffle, chook raffle, pancake (?:day|race)
    spaghetti (?:feed|supper), crab feed, chili cook-?off, bake-?off, ice cream social, block party
    street party, hayride, lantern walk, beach clean, bush ?care, weeding, door[ -]?knock
    leafleting, lobby day, town meeting, public comment, polling day, meet (?:and|&) greet
    speed dating, welcome reception, drinks reception, open forum, clothes swish
"""
FAMILY_NOUNS = r"""
    party, cook-?off, wedding, marriage, engagement, anniversary, birthday, bday
    (?:baby|bridal) shower
    (?<='s )\d\d?(?:st|nd|rd|th)(?! \w), christening, baptism, communion, ba[rt] mitzvah, wake
    quincea[nñ]era, funeral, memorial, celebration of life, reunion, housewarming, send[ -]off
    (?:hen|stag) (?:do|night), leaving do, farewell, retirement, sleepover, play ?date, lock-in
    get-together, catch[ -]?up, barbecue, bbq, barbie, picnic, potluck, cookout, breakfast, brunch
    (?<!packed )lunch, luncheon, dinner, supper, coffee, drinks, pint, curry, happy hour, fish fry
    tasting
    (?:morning|afternoon|high) tea, feast, vacation, flight, ferry, cruise
    bachelorette, bucks night, hens night, gender reveal, vow renewal, nuptials, sangeet, mehndi
    haldi, baraat, naming day, sweet (?:16|sixteen), burial, interment, cremation, committal
    visitation, tangi, homegoing, house[ -]warming, sendoff, night out, day out, date night, hangout
    soir[eé]e, shindig, bash, braai, tailgate, (?:crawfish|crab|shrimp) boil, hog roast, clambake
    pot-luck, friendsgiving, cream tea, dim sum, yum cha, (?:fishing|boat) charter
    pub (?:night|meet), bar night, cocktail, nomikai, poker, mahjong, bunco, board game, babysitting
    babysit, shifts
    road trip, getaway, honeymoon, car (?:hire|rental), rental car, van (?:hire|rental)
    airport (?:parking|transfer|pick-?up), safari, sailing
    sip (?:and|&) see, baby sprinkle, tea ceremony, elopement, rehearsal dinner, buck's party
    house party, pool party, movie night, games? night, girls' night, sunday roast, hot ?pot, fondue
    raclette, tamalada, posada, asado, pig roast, weenie roast, happy-hour, after-?work
    after-?party, pre-drinks, leaving drinks, beers, cuppa, elevenses, sundowners, mini-?golf
    go-?karts?, axe throwing, whale watching, wine tour, river cruise, campervan hire, sleeper train
    ski trip, dog ?sitting, house ?sitting, pet ?sitting, carpool
"""
SPORT_NOUNS = r"""
    tournament, tourney, championship, semi-?final, quarter-?final, playoff, scrimmage, regatta
    try-?out, trial, training, marathon, triathlon, fun run, (?!4k)\d\d?k, parkrun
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
    rematch, time trial, hill climb, sportive, audax, criterium, gran fondo, ultramarathon
    swim squad, aquafit, aqua aerobics, spin class, body ?pump, sparring, belt test, net session
    batting cage, ice time, open (?:swim|skate|gym), skills clinic, scramble, stableford, foursomes
    clay shoot, petanque, bocce, lawn bowls, table tennis, ping pong, ultimate frisbee, disc golf
    touch (?:rugby|footy), oztag, nippers, lifesaving, paddleboarding, rafting, caving, canyoning
    fishing, skydive, skydiving, horse riding, pony trek
"""
CARE_NOUNS = r"""
    check-?up, (?<!gp )(?<!vet )(?<!at the )surgery, operation(?!s)
    vaccination, immuni[sz]ation
    vaccine, jab, booster, (?:flu|allergy) shot, scan, x-ray, mri, ultrasound, mammogram, biopsy
    blood (?:test|draw|work), physio, physiotherapy, therapy, counsell?ing, massage, facial
    manicure, pedicure, haircut, groom, grooming, filling, extraction, root canal, cleaning
    physical, eye test, follow-up, donation, scale (?:and|&) polish
    cut (?:and|&) (?:colou?r|blow ?dry|finish), driving test, dentist(?!s), orthodontist
    optician(?!s), hygienist, doctor's(?! office| surgery| orders| note| advice), midwife
    (?:echo|electro)?cardiogram, angiogram, sonogram, ecg, ekg, eeg, dexa, smear, bloodwork, bloods
    phlebotom(?:y|ist), injection, infusion, transfusion, dialysis, chemo, acupuncture
    chiropractic, chiropractor, osteopath, osteopathy, chiropody, podiatrist, reflexology, reiki
    rehab, pre-?op, post-?op, telehealth
    (?:health|skin|wellness|well[ -]child|hearing|sight) (?:check|visit|test), sleep study
    dietitian, optometrist, crown (?:prep|preparation|fit)
    whitening, denture, spay, neuter, neutering, desexing, microchipping, worming, farrier
    blow-?dry, blowout, balayage, waxing, threading, tattoo, piercing, microblading, botox
    (?:beard|nail) trim, skin fade, lash (?:lift|extension), mani, pedi, ct scan, pet scan
    stress test, holter, spirometry, audiogram, urodynamics, colposcopy, c-section, caesarean
    antenatal class, lamaze, lactation consult, glucose test, cardioversion, ablation
    catheteri[sz]ation, epidural, cast removal, suture removal, wound check, dressing change
    med(?:ication)? review, contact lens (?:fitting|check), retainer check, invisalign
    hygiene visit, sealants?, veneers, deep clean, wellness exam, dermaplaning, microneedling
    spray tan, laser hair removal, brow (?:shape|tint), gel nails, perm, keratin, cornrows
    puppy (?:class|school|preschool)
"""
HOME_NOUNS = r"""
    mot, wof, nct, inspection, installation, install, repair, tune-up, fitting, fumigation
    maintenance
    oil change, testing, valuation, viewing, walk-?through, outage, shut-?off, shutdown, closure
    interruption, power (?:cut|off), removal, delivery
    tuning, chimney sweep, pest control, (?:tire|tyre) (?:rotation|change), alignment, smog check
    warrant of fitness, test drive, valet, detailing, meter (?:reading|exchange), resurfacing
    repaving, paving, roadworks, flushing, (?:power|pressure) washing, mowing, pruning
    (?:fire|evacuation|lockdown) drill, move-(?:in|out), moving day, handover, call-?out, home visit
    site visit, open home, downtime, disconnection
    power ?flush, re-?wire, boiler service, gas safety check, eicr, epc, energy audit, damp survey
    snagging, inventory check, lease signing, key (?:collection|handover), tree surgery
    stump grinding, aeration, gutter clean, septic pump(?:ing|-out), winteri[sz]ation, blow-?out
    extermination, bulk(?:y)? (?:pick-?up|collection), hard rubbish, skip hire, rego check
    safety recall
"""
WORK_NOUNS = r"""
    interview, webinar, seminar, workshop, masterclass, conference, summit, symposium, colloquium
    convention, expo, hackathon, sprint, roundtable, q&a, lecture, keynote, agm, egm, all-hands
    town hall meeting, offsite, stand-?up, retro, retrospective, demo, briefing, onboarding, 1:1
    1-2-1, one[ -](?:to|on)[ -]one, post-?mortem, appraisal, hearing, mediation
    jury (?:duty|service), deposition, defen[cs]e
    webcast, livestream, teleconference, unconference, barcamp
    plenary, colloquia, grand rounds, journal club, brown bag, fireside chat
    lunch (?:and|&|n) learn, townhall, (?<=s' )town hall, (?:company|staff|virtual) town hall
    town hall(?= with| meeting), (?<=q\d )town hall, off-site, away ?day, team[ -]build(?:ing|er)
    huddle
    debrief, brainstorm, scrum, kickoff, stocktake, audit, phone screen, coaching, mentoring
    supervision session, sgm, (?:annual|special|extraordinary) general meeting, trade ?show
    teach-in, ama, cpr, first aid, arraignment, sentencing, tribunal, arbitration, inquest
    biometrics, biometric enrol+ment, naturali[sz]ation
    skip[ -]level, qbr, sync-?up, stand-down, toolbox talk, tabletop exercise, dry run, design crit
    code review, bug bash, game jam, datathon, edit-?a-?thon, demo day, pitch night
    lightning talks?, poster session, press conference, earnings call, focus group, user testing
    career fair, site tour, ride-?along, shadowing, exit interview, settlement conference
    will signing, notari[sz]ation, oath ceremony, swearing-in, voir dire, probate
    court (?:date|appearance), parole hearing
    conf\.? ?call, con-?call, telecon, video-?conference, (?<!our )office hours?(?! are|:), bof
    birds of a feather, hack ?(?:night|day|session), capture the flag, ctf, dojo, key-?signing
    planned works?, walkthru, run[ -]?thr(?:ough|u), show[ -]n[ -]tell, tech talk
    info(?:rmation(?:al)?)? (?:session|meeting|evening|night), parents?'? (?:meeting|night)
    flash ?mob, (?:opening|closing) reception, flag[ -](?:hoisting|raising)
"""
FAITH_NOUNS = r"""
    vespers, matins, compline, liturgy, benediction, adoration, novena, rosary, confession
    reconciliation, ordination, consecration, christingle, stations of the cross, bible study
    messy church, sermon, blessing, shabbat, kiddush, havdalah, shiva, bris, brit milah, minyan
    selichot, megillah, jumu'?ah, taraweeh, tarawih, khutbah, janazah, nikk?ah, walima, aqiqah
    halaqa, puja, pooja, havan, aarti, satsang, kirtan, bhajan, katha, langar, akhand path, garba
    dandiya, abhishekam, meditation
    sunday service, dawn service, watchnight, tenebrae, holy hour, first friday, month's mind
    reposing, rcia, alpha course, revival, youth group, yahrzeit, yizkor, kol nidre, tashlich
    aufruf, oneg, eid prayers, mawlid, dhikr, ardas, nagar kirtan, griha pravesh\w{0,2}, muhurtham
    upanayanam, annaprashan, mundan, sesshin, zazen, dharma talk
"""
# A long word with one of these endings is an event: "colonoscopy", "readathon".
NOUN_ENDINGS = """
    oscopy, ectomy, otomy, plasty, therapy, ologist, iatrist, iatrician, fest, conf, athon, otsavam
"""

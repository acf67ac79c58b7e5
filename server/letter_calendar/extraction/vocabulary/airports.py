"""The airports that a ticket can name by their city alone, and the codes that are also words."""

from letter_calendar.extraction.patterns import compile_terms, split_terms

# The world's busier airports. Thousands of airfields share a name with a city or a common word.
MAJOR_CODES = frozenset(
    """
    abe abq acy alb ama anc ase atl aus avl bdl bfl bhm bil bna boi bos btr btv buf bur bwi bzn cae
    cak cha chs cid cle clt cmh cos crp cvg dab dal day dca den dfw dsm dtw ege elp eug ewr eyw fai
    far fat fll fsd geg gpt grb grr gso gsp hdn hnl hou hpn hrl hsv iad iah ict ilm ind isp ito jac
    jan jax jfk koa las lax lbb lex lft lga lgb lih lit maf mci mco mdt mdw mem mfe mfr mht mia mke
    mob mry msn mso msp msy myr oak ogg okc oma ont ord orf pbi pdx phl phx pie pit pns psp pvd pwm
    rdm rdu ric rno roc rsw san sat sav sba sbn sdf sea sfb sfo sgf shv sjc slc smf sna srq stl syr
    tlh tpa tul tus tvc tys vps xna yeg yhz ylw yow yqb yqr ytz yul yvr ywg yxe yyc yyj yyt yyz
    aca anu aua bda bgi bze cun cur czm gcm gdl gua hav kin lir mbj mex mid mty nas pap pls pos pty
    puj pvr sal sap sdq sjd sjo sju stt sxm tij uvf aep asu bog bsb ccs cgh clo cnf ctg cuz cwb eze
    fln for gig gru gye lim lpb mde mvd poa rec scl sdu ssa uio vcp vvi
    abz bfs bhd bhx boh brs cwl dub edi ema ext gci gla inv iom jer lba lcy lgw lhr lpl ltn man ncl
    noc nqy nwi ork pik sen snn sou stn aal ace agp aja alc ams arn ath ayt bcn bds beg ber bgo bgy
    bio bjv blq bll bma bod bre bri bru bsl bts bud bva cag cdg cfu cgn chq cia clj cph crl cta dbv
    dlm dme drs dtm dus ein esb fao fco flr fnc fra fue gdn gib goa got gro grz gva haj ham hel her
    ibz inn ist jmk jtr kbp kef kgs krk ktw lca led lei lej lil lin lis lju lpa lux lys mad mah mla
    mpl mrs muc mxp nap nce nte nue olb opo ory osl otp pdl pfo pmi pmo poz prg psa reu rho rix rtm
    rvn saw scq skg skp sof spu str svg svo svq sxb szg tfn tfs tia tll tls tos trd trn vce vie vlc
    vno vrn waw wro zad zag zrh zth adb abj abv acc add aga alg amm auh bah bey cai cmn cpt dar dmm
    doh dss dur dxb ebb evn gyd hre hrg ika jed jnb jro kgl kwi lad los lun mba mct mru nbo rak ruh
    sez shj ssh tbs tlv tun wdh znz ala amd bkk blr bom can ccu ceb cgk cju ckg cmb cnx cok cts ctu
    dac dad del dmk dps fuk gmp goi han hgh hkg hkt hnd hyd icn isb itm khi kix kmg ktm kul lhe maa
    mfm mle mnl ngo nrt oka pek pen pkx pnq pus pvg rgn sgn sha sin sub szx tas tpe trv usm xiy xmn
    adl akl bne cbr chc cns drw dud gum hba lst mcy mel nan nsn ntl ool per ppt syd tsv wlg zqn
    """.split()  # noqa: SIM905
)
# The usual names of the places whose airports are listed under a suburb or in another language.
CITY_NAMES = dict(
    entry.split(" ", 1)
    for entry in split_terms("""
        BDL Hartford, BLQ Bologna, BSL Basel, CGN Cologne, CVG Cincinnati, DEL Delhi, DPS Bali
        EMA East Midlands, FLR Florence, GOA Genoa, GOT Gothenburg, MLA Malta, MRU Mauritius
        NAP Naples, OGG Maui, SNA Orange County, SVQ Seville, TRN Turin, VCE Venice, ACE Lanzarote
        FUE Fuerteventura, LPA Gran Canaria, MAH Menorca, PMI Palma, FNC Madeira, CFU Corfu
        JTR Santorini, RHO Rhodes, BLR Bengaluru, RAK Marrakech, HAJ Hanover, BGI Barbados
        ANU Antigua, AUA Aruba, BAH Bahrain, BDA Bermuda, BEG Belgrade, CEB Cebu, CHQ Chania
        CUR Curacao, DMM Dammam, EBB Entebbe, FRA Frankfurt, GCI Guernsey, GCM Grand Cayman, GOI Goa
        GSP Greenville, GUM Guam, IOM Isle of Man, ISP Islip, JER Jersey, MDE Medellin, MFE McAllen
        MFM Macau, NOC Knock, PTY Panama City, SAL San Salvador, SAP San Pedro Sula, SEZ Seychelles
        SJD Los Cabos, STT St Thomas, USM Koh Samui, VPS Destin, XIY Xi'an, YUL Montreal
        YVR Vancouver, YYT St John's, ZNZ Zanzibar, MCY Sunshine Coast, NTL Newcastle, OKA Okinawa
    """)
)
# Other names under which tickets list an airport.
ALIASES = {
    "nyc": "jfk lga", "kennedy": "jfk", "la guardia": "lga", "reagan": "dca", "hobby": "hou",
    "bush": "iah", "logan": "bos", "ft lauderdale": "fll", "ft myers": "rsw", "fort worth": "dfw",
    "dallas ft worth": "dfw", "ohare": "ord", "kahului": "ogg", "santa ana": "sna",
    "bangalore": "blr", "new delhi": "del", "mallorca": "pmi", "majorca": "pmi", "roma": "fco cia",
    "milano": "mxp lin", "lisboa": "lis", "wien": "vie", "munchen": "muc", "duesseldorf": "dus",
    "saigon": "sgn", "kiev": "kbp", "bombay": "bom", "tegel": "ber", "crete": "her chq",
    "cuzco": "cuz", "mexico": "mex", "salt lake": "slc", "funchal": "fnc", "denpasar": "dps",
    "kochi": "cok",
}  # fmt: skip
# On a ticket, these are a word, a currency or a label, unless they are in parentheses.
WORDS_LIKE_CODES = frozenset(
    """
    add adt age air all and any app arr aud bag bus cab cad can car chd chf day dep due eqp est eur
    faq far fax fee fly for gbp get gmt got hrs inc inf jan ltd map mar max may men mid min mob mrs
    new non not now nva nvb nzd off one our out pax pay pdf per pie pin pnr pos rec ref res row sat
    sek seq set sms sub sun tax tel the top tsa two url usa usd use utc vat via vip was way web yes
    you
    """.split()  # noqa: SIM905
)
# The words of an airport's name that do not tell it from another.
GENERIC_NAME_WORDS = compile_terms(r"""
    airports?, international, intl, ntl, national, regional, municipal, metro(?:politan)?, county
    field, city, islands?, south, north, east, west, central, capital, new, greater, memorial, air
    base, global, gateway, afb, trml
""")
# What is left of some airports' names, but is more often a word, a person or a region.
AMBIGUOUS_NAMES = frozenset(
    """
    adams ba bend bradley cherry dane hector hole kansas key liberty love meadows moi montana norte
    of port prince provence roberts ryan sheikh st valley wayne
    """.split()  # noqa: SIM905
)

"""The shapes of people's names, which stand where the names of venues do."""

import re

from letter_calendar.extraction.patterns import join_terms

HONORIFIC = join_terms(r"""
    dr, mr, mrs, ms, mx, miss, prof, professor, revd?, fr, father, sir, cllr, councillor, coach
    nurse, pastor, rabbi, imam, sister, judge, senator, dj
""")
QUALIFICATION = join_terms(r"""
    md, dds, dmd, dvm, dpt, pta?, rn, np, pa-c, od, phd, lcsw, licsw, lmft, mba, esq, cpa, jr, sr
""")
JOB_TITLE = join_terms(r"""
    manager, director, officer, secretary, president, treasurer, coordinator, administrator, vp
    assistant, principal, headteacher, teacher, receptionist, partner, associate, consultant, chair
    analyst, engineer, supervisor, specialist, advis[eo]r, recruiter, founder, owner, ceo, cto, cfo
""")
GIVEN_NAME = join_terms(r"""
    aaron, abby, ada, adrian, aidan, aoife, ashley, bernard, brendan, bridget, caitlin, ciara
    connor, daisy, derek, eileen, evelyn, gemma, gillian, holly, hugh, isabel, ivan, jeremy, joanna
    joanne, justin, kat, kyle, larry, lee, lily, louise, lynn, malcolm, meg, miriam, molly, monica
    naomi, nigel, pam, philip, ravi, rosa, ross, russell, shane, sheila, simone, stuart, ted, terry
    tess, todd, tracy, trevor, valerie, vince, yuki, adam, ahmed, aisha, alan, alex, ali, alice
    alison, amanda, amelia, amy, ana, andrea, andrew, andy, angela, anna?, anne, anthony, arjun
    barbara, becky, ben, beth, bill, bob, brian, bruce, carl, carla, carlos, carol, caroline
    catherine, charles, charlie, chloe, chris, christine, claire, colin, craig, dan, dana, daniel
    dave, david, debbie, deborah, dennis, diane, donna, doug, ed, edward, elena, elizabeth, ella
    ellen, emily, emma, eric, erin, ethan, eva, fatima, fiona, frank, fred, gareth, gary, george
    grace, graham, greg, hannah, harry, heather, helen, henry, ian, jack, jacob, james, jamie, jane
    janet, jason, jeff, jen, jennifer, jenny, jess, jessica, jill, jim, jo, joan, joe, john, jon
    jonathan, jos[eé], joseph, josh, juan, judy, julia, julie, karen, kate, katie, kathy, keith
    kelly, ken, kevin, kim, laura, lauren, leo, liam, linda, lisa, liz, lucy, luis, luke, marcus
    margaret, maria, marie, mark, martin, mary, matt, matthew, maya, megan, melissa, mia, michael
    michelle, mike, mohammed, nancy, natalie, nathan, neil, niamh, nick, nicola, nicole, nina, noah
    oliver, olivia, omar, owen, pat, patricia, patrick, paul, paula, pete, peter, phil, priya
    rachel, raj, rebecca, richard, rob, robert, roger, ruth, ryan, sally, sam, samantha, sandra
    sarah?, scott, sean, sharon, simon, sofia, sophie, stephanie, stephen, steve, steven, sue, susan
    thomas, tim, tina, tom, tony, wei, wendy, william, zoe
""")
# Use with `match`: "Dr Shah", "Ada Keane MD", "Office Manager". A possessive can name a venue.
PERSON_NAME = re.compile(
    rf"{HONORIFIC}\b|(?:[\w.'-]+ ){{0,3}}(?:{QUALIFICATION}|{JOB_TITLE})\Z|vp\b"
    rf"|{GIVEN_NAME}(?: [a-z.-]+){{0,2}}(?:\Z|,| and | & )"
)

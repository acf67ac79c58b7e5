"""Wording with which a remark takes back, doubts, corrects or declines a stated event."""

from letter_calendar.extraction.patterns import compile_opening, compile_terms

EVENT = r"(?:it|this|that|the (?:\w+ )?(?:event|meeting|session|appointment|booking|slot|date))"
ADVERB = r"(?:now |all |just |actually |really |probably |sadly |still )?"
WRITER = rf"(?:i|we)(?:'m|'re|'ll| am| are| will| shall| may| might)? {ADVERB}"
NOT = r"(?:not|\w+n't|cannot|no longer|never)"
DEGREE = r"(?:a (?:bit|little) |(?:really|very|quite|rather|pretty|too) )?"
DIFFICULT = (
    rf"{DEGREE}(?:tricky|difficult|awkward|hard|tough|tight|bad|impossible|inconvenient|early|late"
    r"|(?:no|not) (?:good|great|ideal|possible)|an? (?:problem|struggle|stretch|issue))"
)
ATTEND = r"(?:attend|come|be there)(?=[.,;!]|$| th)"
FORCED = r"(?:had|have|having|need|going|forced) to"

RETRACTION = compile_terms(rf"""
    {EVENT}(?:'s| is) {ADVERB}(?:off|not on|no more|void)(?=[.,!]|$| now| any| after all)
    {NOT} (?:be )?(?:happen(?:ing)?|go(?:ing)? ahead)(?! without), f[ea]ll(?:en|s)? through
    decided (?:against|not to), do(?:n't| not) (?:attend|come|turn up)(?=[.!]|$)
    {FORCED} (?:shelve|scrap|drop|pull|release|abandon|rebook|withdraw)
    (?:push|pushed|pushing|put|putting) {EVENT} (?:back|off), br(?:ing|inging|ought) {EVENT} forward
    {NOT} (?:see|take|accommodate|fit) you, sent (?:\w+ )?(?:in error|by mistake), never mind
    please (?:ignore|disregard)(?=[.,!]|$), so no (?!presents|gifts)\w+(?=[.!]$)
    so there(?:'s| is| will be) no (?!charge|cost|parking)\w+(?=[.!]$), at (?:full )?capacity
    (?:is|are|'s|has|have) {ADVERB}(?:fully booked|sold out(?! so)|full(?=[.,!]|$)|reached capacity)
    (?:places|spaces|spots|tickets|slots) (?:are|have) (?:\w+ ){{0,2}}(?:taken|gone|filled)
    no (?:more )?(?:places|spaces|spots|tickets|slots) (?:are )?(?:left|remain\w*|available)
    (?:{NOT}|unable)(?: manage)?(?: to)? (?:offer|get) (?:\w+ ){{0,2}}(?:place|tickets?|table)
    (?:{NOT}|unable to) (?:complete|process|confirm|accept) your, payment (?:has )?failed
    {NOT} (?:been |be )?(?:selected|picked|chosen|invited), you missed out
    (?:you|s?he|parents|families) (?:\w+ )?{NOT} (?:need|have|required|expected) to {ATTEND}
    (?:staff|pupils|students|children|family|committee) only(?=[.,!]|$| and| so)
""")
REFUSAL = compile_terms(rf"""
    {WRITER}(?:{NOT}(?: be able to)?|unable to) (?:make it|go|come|attend|be there)
    {WRITER}{NOT} (?:be )?(?:going(?! to| into| inside)|coming|attending)
    {WRITER}(?:away|abroad|busy|working|out of town) (?:then|that \w+)
    {DIFFICULT} for (?:me|us)(?! to (?!make|come|get|do|attend)), {NOT} (?:work for|suit) (?:me|us)
    (?:that|it|which|\x01+|\x02+) (?:clashes|conflicts), (?:i|we) have a (?:clash|conflict)
    is when {WRITER}(?:away|abroad|busy|working|on (?:holiday|vacation|leave)|at work)
    count (?:me|us) out, (?:have to|must) (?:pass|decline)(?=[.,!]|$| on), no thanks
    giv(?:e|ing) (?:it|this|that)(?: one)? a miss, sit(?:ting)? (?:this|that)(?: one)? out
    (?:cannot|can't|won't(?: be able to)?|unable to) (?:make it|come|attend|be there)(?=[.,!]$)
    (?:have|has|going) to miss (?:it|this|that|out), (?:sent|send|given?) (?:my|our) apologies
    (?:said|told(?: \w+){{1,3}}) no(?=[.,!]|$| as| because)
""")
CORRECTION = compile_terms(r"""
    (?:sorry|no|oops|wait)\W{1,2}i mean, should (?:have )?(?:say|said|read), last year's date
    (?:date|time|day) (?:is |was )?(?:wrong|incorrect), wrong (?:date|time|day)
    (?:scrap|scratch|strike) that, misprint, typo, can only (?:do|manage|fit), somewhere else
    make (?:it|that) (?:(?:\w+ ){0,3}(?:later|earlier)|\d\d?(?! \w)|\x02+), hang on(?=,)
""")
DOUBT = compile_terms(rf"""
    {NOT} (?:\w+ )?(?:sure|certain)(?=[.,!]|$| yet| (?:if |whether )?{EVENT}(?:'s|'ll| is| will))
    nothing(?:'s| is| has been) (?:booked|fixed|arranged|decided), {NOT} (?:been )?booked yet
    do(?:n't| not) book anything, {NOT} a (?:confirmation|confirmed \w+), request only
    only (?:goes ahead |go ahead |happens? |runs? )?if (?:we|there|enough), floating (?:the|an) idea
    do(?:n't| not) (?:hold|quote) (?:me|us), (?:it |all )?depends (?:if|whether)
    \x01+ is also (?:possible|an option), (?:only|just) an? (?:maybe|possibility|idea)
    if (?:we (?:get|have|find) |there(?:'s| is| are) )?(?:enough|sufficient) \w+
    how (?:does|would) (?!it work)[^.]{{1,30}} (?:look|sound|work|suit)
    (?:how|what) about \x02+
    (?:trying|attempting) to (?:schedule|arrange), (?:based|depending) on availability
    know (?:if|whether) (?:this|that)(?: time| date| day)? (?:works|suits|will work|is convenient)
    to (?:accept|claim|take) (?:this|the|that) (?:slot|offer|place|appointment|time)
    would you like (?:it|to take it)(?=\?), on (?:the|our|a) (?:reserve|standby) list
    will be confirmed (?:once|when|on|upon|after), what do you (?:think|reckon|say)(?=\?)
    will (?:respond|get back to you)(?= shortly| soon|[.!]$)
""")
# These are doubts only as the first words of a remark.
DOUBT_OPENING = compile_opening(r"""
    (?:maybe|perhaps|possibly|probably|hopefully|i think|i hope|i guess|we'll see)(?=\W*$)
    (?:any )?(?:thoughts|takers|objections)(?=\?), sounds? (?:good|ok|okay)(?=\?)
    (?:does|would|will) (?:that|this) (?:time |date |day )?(?:work|suit)
    is (?:that|this) (?:time |date |day )?(?:ok|okay|alright|all right|convenient|right|correct)
    or (?:the (?:week|day|weekend)|next|maybe|perhaps|we could)
""")
# After one of these, the same words only allow for a case: "If you can't make it".
CONDITION = compile_terms(
    "if, unless, should you, in case, when(?!:), why, whether, anyone, those, who"
)

# In the date's own clause: the writer reports or declines the event, and does not announce it.
REPORTING_FRAME = compile_terms(r"""
    (?:i|we) (?:doubt|wish|thought|assumed?|presume|suppose|heard|reckon)(?! to| i'd| we'd| you)
    apparently, supposedly, allegedly, unlikely, rumou?r\w*, let's say (?:the|that|it)
    can (?:fit|squeeze) \w+ in, (?:become|come) (?:available|free), (?:is|was|been) requested for
    (?:we|i)(?: have|'ve got) an? (?:space|slot|gap|opening|cancellation), was the (?:plan|idea)
    (?<!of )you(?:'ve| have)? (?:asked|applied) for
    (?:quote|estimate) for, or (?:we|i) (?:can|could)
    if (?:that|this|it)(?:'s| is| stays) (?:ok|okay|alright|all right|convenient|dry|fine)
    if (?:\w+ ){1,3}(?:agrees|approves|allows|permits|suits|works|holds|qualify|win)
""")
DECLINING_VERB = compile_terms(rf"""
    clash(?:es)? with, conflicts with, (?:is|be|looks) {DIFFICULT}(?=[.,!]|$)
    turn(?:ed|ing) down, (?:pull|back|dropp|opt|bow)(?:ed|ing) out of, withdrew, rejected, refused
    declined, (?:prior|another) (?:engagement|commitment), giv(?:e|ing) [\w ]{{1,20}} a miss
    (?:will|\w+'ll|have to|going to) (?:miss|skip), skipping the, (?:gave|given|giving) up the
""")

# Directly after the date, any statement of these kinds can qualify the event, whatever its words.
RESERVATION = compile_terms(rf"""
    (?:(?:i|we|they|s?he|it)(?:'\w+| \w+)? {NOT}|can't|cannot)(?! wait| need| have to| worry)
    unfortunately, sadly, i'm afraid, shame, pity, declined, but (?:i|we)(?= have| are|'\w+)
    still (?:needs?|to be|waiting), check with, (?:would|\w+'d) (?:rather|prefer), also works
    (?:another|a different) (?:time|day|date|week), leave it, (?:\w+'m|\w+'re|pulled|dropped) out
    (?:is|are|am|\w+'re|\w+'m|\w+'s|off) (?:all |both )?(?:ill|sick|unwell|poorly|injured)
    no need to (?:go|come|attend), let you know(?=[.!]$| if), only (?:run|go ahead), gaug\w+
""")
# With these, a reservation is a rule for visitors or is about a detail, and the event stands.
PRACTICAL_WORDS = compile_terms(r"""
    please, you, your, if, must, allowed, required, park\w*, dogs?, cash, cards?, food, refund\w*
    suitable, included, provided, without, miss, e-?mail, take long, those, anyone, who
""")

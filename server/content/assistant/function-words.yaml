# Words that carry no topic. Case and accents are ignored. Run import-content after a change to stopWords.en.

# Neither indexed nor searched. They also tell the language of a question.
stopWords:
  en: >-
    a about actually again also am an and any anybody anyone anything are aren't as at be because been being but by can
    can't cannot could couldn't did didn't do does doesn't doing don't else even ever exactly f for from had has have
    haven't having he he's hello her here hers herself hi him himself his how however i i'd i'm i've if in into is isn't
    it it's its itself just may me might mine must my myself no nor not of off ok okay on onto or our ours ourselves
    please pursuant really s shall she she's should shouldn't so some somebody someone something such supposed than
    thank thanks that that's the their theirs them themselves then there there's thereof these they they're this those
    to too up upon us very was wasn't we we're we've were what what's whatever when whenever where whether which while
    who who's whom whose why will with won't would yes yet you you're your yours
  es: >-
    a acá ahí ahora al algo alguien algún alguna algunas alguno algunos allí ante aquí así aun aunque bien cada como con
    cual cuales cualquier cuando cuanta cuantas cuanto cuantos de deba debe debemos deben debería debo del desde donde
    e el él ella ellas ellos en entonces entre era eran es esa esas ese eso esos esta está estaba estamos están estar
    estas este esté estén esto estos estoy favor fue fueron gracias ha haber había hace hacemos hacen hacer hacerle
    hacerse haga hago han hasta hay haya he hemos hizo hola la las le les lo los más me mi mis misma mismo mucha mucho
    muy nada ni no nos nosotros nuestra nuestras nuestro nuestros o os otra otras otro otros para pero podemos poder
    podría por porque puede pueden puedo pueda que qué quien quienes quiere quieren quiero se sea sean según ser si sí
    sido siempre sobre solo somos son soy su sus tal también tan tanto te tenemos tener tenerlo tenga tengan tengo
    tenía tiene tienen toda todas todavía todo todos tu tus u un una unas uno unos usted va vamos van voy y ya yo

# Searched at a low weight, since almost any question can contain them.
weakWords: >-
  able after all allow allowed always another back before best big bring call called came come comes
  considered count counts day days different difference each every everybody everyone facility far fast find first
  florida get gets getting give given go goes going gone good got happen happens help home homes house how keep keeps
  kind know lady last law laws legal legally let like long look lot made make many mean means more much need needed
  needs never new next now often old once only other others out over own people person place problem put question
  require required requirement requirements requires right rule rules run said same say says see send show soon start
  still take takes taking tell thing things time times today told tomorrow tonight try two use used using want wants
  way without work yesterday
  anyway approximately ask asking brand covered covers currently enough explain guy hear heard idea lately
  little man maybe morning pretty quick recently regarding seem seems sure think trying understand wondering woman
  afternoon anymore become directly anytime anywhere around bad behind brought done down easy evening friday girl honestly
  instead later latest mention monday noticed part rest saturday sometimes started sunday thursday took tuesday
  usually wednesday went whole wrong
  casa dar darle dice dicen días doy florida ley necesita necesitan necesitamos necesito obligatorio pasa permite
  permitido piden poner ponerle requisitos señor señora tiempo usar falta viene vienen saber sabe cierto verdad realmente exactamente ayer hoy mañana

# Two signs that a question is about this law. Each lowers the confidence that an answer needs.
# A trade word counts when it is typed or when the glossaries give it for a typed word.
tradeWords: >-
  abuse administrator admission adverse agency alf bedridden caregiver clearinghouse congregate core deficiency
  dietitian discharge disqualifying dnro elopement employee evacuation exploitation facility fingerprint firesafety
  grievance hospice incident inspection licensee licensure marshal moratorium neglect ombudsman refund resident restraint
  screening staff survey unlicensed violation visitation visitor
  addendum airway arrest catheter contract defibrillator drill generator hemodialysis insurance meal menu
  nebulizer sprinkler
ruleQuestionPhrases: >-
  can i, can we, can my, can our, can a, can an, can the, can they, can staff, can someone, could i, may i, may we,
  do i need, do we need, does my, does our, need to, need a, needed, have to, has to, must, should we, supposed to,
  allowed, permitted, required, requirement, mandatory, legal, illegal, ok to, okay to, is it ok, is that ok,
  is that a problem, count as, counts as, law, rule, regulation, deadline, report, reportable, notify, notice, penalty,
  we, our, us, puedo, podemos, puede, pueden, tengo que, tenemos que, tiene que, tienen que, hay que, hace falta, debo, debe, deben,
  necesito, necesita, obligatorio, permitido, permite, permiten, requisito, ley, regla, reportar, avisar

# A short question that opens with one of these phrases, or contains one of these words, continues the previous one.
followUpOpeners: and, also, but, or, so, then, even, same, what about, how about, what if, what else, for, y, pero, también, entonces, qué tal, para
followUpReferences: it that this they them those these he she him her eso esto esa ese ellos ellas

# How people in assisted living talk (left), and the law's words for it (right). Model-written.
# Commas separate alternatives. Case, accents and inflection are ignored. The typed words are searched as well.
# A phrase of several words counts as one concept, so list it only where its words alone would mislead.

# Agencies and programs
ahca, acha, the state: agency
alf, alfs: facility
dcf: children families, abuse hotline
aps, adult protective services: abuse hotline, protective investigation
doea, elder affairs: elderly affairs
doh, health department, health inspector, chd: county health department
ombudsmen, ltcop: ombudsman
fire marshal, fire inspector, fire department, fire chief: fire marshal, authority having jurisdiction, firesafety inspection
police, cop, sheriff, 911: law enforcement
fdle, fbi: law enforcement, criminal history
oss: optional state supplementation, optional supplementation
pna, spending money, pocket money: personal needs allowance, personal funds
social security check, ssi check, pension, benefit check: representative payee, income, social security
ssi, ssdi: supplemental security income, social security
va: veterans
eoc: emergency operations, emergency management agency
hoa, neighbors, neighborhood: zoning, community residential home, single family
city, town: local government, municipality, local
ecc: extended congregate care
lns: limited nursing services
lmh: limited mental health
afch: adult family care home
snf: nursing home
hha, visiting nurse: home health, third party
group home: community residential home
adult day care, daycare, day program: adult day care, day care services
respite, short stay, short term stay: respite care, temporary

# People
med tech, medtech, med aide, medication aide, medication tech, medication technician: unlicensed staff, unlicensed person, assistance with self
aide, caregiver, care giver, caretaker: staff, unlicensed, employee, direct care
employee, worker, personnel: staff, employee, personnel
staff: employee, personnel
cna, cnas: certified nursing assistant, staff
hairdresser, barber, beautician, vendor, entertainer: contractor, third party
discharge planner: referral, hospital
rn, rns: registered nurse, nurse
lpn, lpns: practical nurse, nurse
arnp, aprn, np, nurse practitioner: advanced practice registered nurse, health care practitioner
doctor, dr, doc, md, pcp: physician, practitioner, health care provider
physician: practitioner, health care provider
shrink, therapist, counselor: psychiatrist, therapist, mental health provider
admin, executive director: administrator
in charge: designee, designated, in charge, responsible
boss: administrator, employer
owner, operator: licensee, owner
partner, investor, shareholder, co owner: controlling interest, ownership, partner
new hire, new girl, new guy, new employee, new staff, new aide, new worker, new caregiver: new employee, new staff, newly hired, employment, preservice
hire: employ, employment
applicant, candidate: applicant
cook, chef: food service, cook, food preparation
housekeeper, janitor, maid, handyman: housekeeping, maintenance, staff
temp, temp agency, agency staff, 1099, staffing company: staffing agency, independent contractor, contract staff
private duty, sitter, private aide, private caregiver, outside provider, outside agency: third party, private nurse
client, patient: resident
mom, mother, dad, father, grandma, grandpa, lady, gentleman: resident
daughter, son, relative, niece, nephew, sister, brother, kids, next of kin: family, relative, responsible party, representative
husband, wife, married, couple: spouse
boyfriend, girlfriend, guest: visitor, friend
poa, dpoa, power of attorney: attorney in fact, power of attorney
proxy: surrogate
rep payee, payee: representative payee
caseworker, social worker: case manager
lawyer: attorney, counsel, claimant
inspector, surveyor: inspection, survey, agency personnel
dietician, nutritionist, rd: dietitian
teacher, instructor: trainer, training provider, instructor
senior, elder, old person: elderly, vulnerable adult
landlord, rented, renting: lease, rental agreement, right to occupy
placement agency, referral agency, placement agent, referral company, marketer, broker: referral, patient brokering, placement

# Licensing
licence, permit: license, permit
licensing, licensure: license, licensure
chow: change of ownership
sell, sold, buy, bought, purchase, buyer, seller, new owner, take over: sale, change of ownership, transferee, transferor, purchase
shares, stake: ownership, shares, percent
llc, corp, company: corporation, entity, company
open, opening, start up, startup: initial application, initial licensure, open, establish
apply: application
get a license, get licensed, get my license, become licensed, start an alf, start a facility: initial application, initial licensure, application
application: applicant
renew, renewal: renewal
expire, lapse, run out, ran out: expiration, expire
good for, valid: expire, valid, biennial
close, shut down, shutting, go out of business, closure, stop operating: closing, discontinue operation, cease, closure
shut me down, shut us down, close me down, close us down: emergency suspension, moratorium, revoke
lost, misplaced: replacement, duplicate, loss
pause, on hold, mothball: inactive
no license, without a license, unlicensed home: unlicensed facility, unlicensed activity, without a license
pull my license, lose my license, lose our license, take my license, take away, yank: revoke, revocation, suspend
revoke: revocation
deny, denied, turned down, rejected: deny, denial
suspend: suspension
admissions ban, admissions freeze, stop admissions, ban on admissions, freeze: moratorium
appeal, fight, dispute, contest: hearing, administrative proceedings, challenge, appeal, dispute
add beds, more beds, extra bed, increase beds, add a bed, bed count, number of beds: licensed capacity, increase capacity
over capacity, overcapacity, full: licensed capacity, overcapacity, exceed
census, headcount: census, number of residents
rename, name change, dba: name change, fictitious name
new address, new location, change of address: address, relocation, location
across the street, next door, second building, another building, same property: contiguous, separate premises, same grounds
hang, put up, on the wall, poster: post, display, conspicuous
post, display: post, display, conspicuous
ad, ads, advertisement, marketing, flyer, facebook, instagram, social media: advertise, advertising
website, online, portal, internet: website, online, electronic, internet
bounce, bad check: dishonored, insufficient funds
bankrupt, foreclose, broke: bankruptcy, foreclosure, financial instability
pfa, proof of funds: financial ability
insurance, insured: liability insurance, insurance
bond, bonded: surety bond
variance, exception: waiver, variance, exception, exempt
waive: waiver
kickback, commission, finder's fee, referral fee, bonus, reward: kickback, rebate, commission, bonus, patient brokering
refer: referral
donate, donation: contribution, donation, solicitation
gift, gift card, tip, inherit, inheritance, in her will, in his will: gift, exploitation
state funded, state paid: state supported, optional state supplementation
take control, court takeover: receivership, receiver

# Surveys, penalties and lawsuits
survey, audit: inspection, survey
inspect: survey
show up, showed up, walk in, come in, anytime, any time: enter, entry, unannounced
surprise, without notice, without warning, without an appointment, drop in: unannounced, without notice, entry
tag, citation, cited, written up, write up, ding: deficiency, violation, cited
deficiency: violation
violation: deficiency
sod, 2567, 3020: statement of deficiencies, inspection report
poc: plan of correction
fix: correct, repair
follow up visit, re inspection, reinspection, recheck: revisit, follow up
fine, fined: fine, penalty
penalty, in trouble: penalty, fine
punishment: penalty, abuse
jail, prison, crime, criminal, illegal: felony, misdemeanor, criminal, unlawful
more time, extra time: extension, extend
sue, sued, suing, lawsuit, take us to court, take me to court: civil action, cause of action, action for damages, claimant, suit
deadline to sue, time limit to sue: statute of limitations
intend to sue, intent to sue, demand letter, pre suit: presuit
liable: liability, immunity
settle: settlement, mediation
subpoena, used against: discoverable, admissible, subpoena
complain, gripe: complaint, grievance, complainant
complaint: grievance
anonymous, secret, who reported, who complained: confidential, identity, anonymous
get back at, payback, revenge, punish, whistleblower: retaliation, retaliatory, reprisal
made up, fake, lie, lied, lying, bogus: false, fraudulent, falsify
backdate, forge, alter, white out: falsify, alteration, forge
qa, qapi: quality assurance, risk management

# Background screening
background check, background, bgs, criminal check: background screening, screening, criminal history
prints, livescan, live scan, fingerprint: fingerprint, screening
criminal record, rap sheet, priors, convicted, conviction, felon, dui, shoplifting, misdemeanor, drug charge, drug conviction, probation: disqualifying offense, criminal history, conviction, felony
not eligible, failed her background, failed his background, failed the background, flagged: disqualified, disqualifying offense, not eligible
arrest: arrest, disqualifying offense
re screen: rescreening
redo, redone, repeat: repeat, renew, update, retake, rescreening
gap, out of the field, break in employment, break in service: break in service, lapse
pending, waiting, come back: pending, awaiting, in process
roster: employment status, clearinghouse, roster
pardon, second chance, forgiven: exemption, pardon
fire her, fire him, fire an, fire someone, fire them, fired, let go: terminate, termination, dismissal
quit, resign, no longer works: termination, employment status, change
reference, former employer: personnel information, employer

# Training and staffing
class, course, in service, inservice: training, course, class
ceu, ce, ceus, continuing ed, refresher: continuing education
core: core training
exam, test: examination, test
flunk: fail
onboarding, orientation, pre service: preservice orientation, orientation
certificate, cert, card, certification: certificate, certification, card
teach, taught: training provided, trainer, instruct, teach
student: trainee, student
adrd, alzheimer, alzheimers, dementia: alzheimer's, dementia, adrd
memory unit, memory wing, dementia unit, locked unit, secured unit: memory care, special care, secured area
hiv: immunodeficiency, hiv
cpr: cardiopulmonary resuscitation, cpr
aed, defib: defibrillator
ratio, staffing, how many staff: staffing, staff hours, minimum staff
overnight, night shift, graveyard, nights: night, awake, all times, shift
asleep, sleep: sleeping, awake
alone, unattended, by themselves, unsupervised: at all times, absence, supervision, unattended
vacation, out of town, away: absence, away, absent
ged, diploma, degree, education: high school diploma, education, degree
qualify, eligible, credentials: qualification, eligible, criteria
how old, youngest, under 18, underage, teenager, minimum age, age limit, years old: years of age, age
timesheet, time card, timecard, punch card: time sheets, work schedule
job duties: job description
tb, ppd, chest x ray, quantiferon: tuberculosis, tb
contagious, flu, covid, scabies, mrsa, c diff, norovirus, shingles, outbreak: communicable disease, infectious, infection
sick, ill, fever, cough, vomiting, diarrhea: illness, communicable disease, sick
mask, face covering: facial covering, mask
ppe, gloves, gown: standard precautions, gloves, protective equipment
wash hands, hand washing, handwashing, sanitizer: hand hygiene, handwashing

# Admission and discharge
admit, accept, take in, intake: admit, admission, accept
take a resident, take residents, take someone, take a man, take a woman, take a lady, take a person, take a patient, take people, take him, take her back, send her back, send him back: admit, admission, accept
keep a resident, keep him, keep someone, still appropriate, appropriate: continued residency, retain, appropriate
move in, moves in, moving in, moved in, new resident: admission, admitted
admission: admit
1823, physical, h and p, medical form: health assessment, medical examination, form 1823
packet, paperwork, papers: package, documentation, records
stay, remain, keep living: continued residency, retain, reside, remain
evict, eviction, kick out, kicked out, throw out, ask to leave, put out: relocation, termination of residency, discharge, eviction
discharge: relocation, termination of residency
move out, moved out, moving out: discharge, vacate, relocation
move, transfer: relocation, transfer, move
leave, left: leave, vacate, discharge
bedsore, bed sore, pressure ulcer, pressure injury, pressure wound, decubitus, decub, ulcer: pressure sore
bedbound, bed bound, stuck in bed, confined to bed, in bed all day, get out of bed: bedridden
peg, g tube, feeding tube, gastrostomy, ng tube: tube feeding, tube, nasogastric
foley, cath: catheter
ostomy, stoma, ileostomy: colostomy, ostomy
trach, tracheostomy, ventilator, vent, suction: artificial airway
drip, picc, infusion, iv fluids, iv antibiotics, iv therapy, an iv: intravenous
dialysis: hemodialysis, dialysis
wound vac: wound vacuum
hoyer, mechanical lift, 2 person assist, 2 person transfer: transfer, lift, assistive device
pt, ot, rehab: therapy, rehabilitative
dying, end of life, terminal, palliative: terminally ill, hospice
total care, spoon fed, hand fed, needs to be fed: total help, eating
needs went up, more care, level of care, higher care: additional services, level of care
telehealth, zoom, video visit, virtual: face to face, online
adl, adls: activities of daily living
bath, shower, bathe: bathing, shower
diaper, briefs, depends, incontinent, pull ups: supplies, toileting, incontinence
violent, aggressive, combative, threaten, hit, attack, dangerous: danger, harmful, offensive, aggressive
baker act, suicidal: involuntary examination, baker, danger to self
psych, psychiatric, schizophrenia, bipolar, mental illness, mentally ill: mental health, mental disorder, psychiatric
clsp: community living support plan
care plan: service plan, plan of care, care plan
confused, forgetful, memory loss, memory problems: cognitive impairment, dementia
decline, getting worse, change in condition, lost weight, losing weight: significant change, deterioration, decline
weigh, pounds, lbs: weight
dvt, vte, blood clot: venous thromboembolism, blood clot
pamphlet, brochure, handout, leaflet: pamphlet, brochure
spanish, creole, language, translate: english, translated, language

# Resident care and rights
house rules: house rules
wander, run away, ran away, runs off, walk off, walked off, walked out, escape, exit seeking, missing resident, goes missing, went missing, is missing, can't find, got out, gets out, got lost, slipped out, snuck out, elope: elopement, wander
id bracelet, wristband, id: identification
picture, photo: photo, photograph
bed rail, bedrail, side rail, half rail, full rail, rails: bed rails, physical restraint
tie, tied, strap, lap belt, seat belt, lap buddy, geri chair, posey, restrain: physical restraint, restraint
sedate, sedative, tranquilizer, psychotropic, antipsychotic: chemical restraint
walker, cane, wheelchair, scooter, hearing aid: assistive device, wheelchair
fall, fell, fallen: adverse incident, fall, injury
broken hip, broken bone, broke her, broke his: fracture, adverse incident
hurt, injure, skin tear, burn, choke: injury, harm, adverse incident
bruise, black eye, marks: injury, abuse
lock her in, lock him in, lock them in, lock a resident, lock residents, locked in: confinement, restraint, freedom
accident, incident: adverse incident, incident
er, emergency room, ambulance, hospitalized, hospitalization: hospital, acute care, emergency medical
died, die, dies, dead, passed away, passes away, deceased: death, deceased, died
mistreat, humiliate, bully, tease, slap, punch, shove, yell, beat, rough, molest: abuse
steal, stole, stolen, theft, scam, borrow, take advantage, draining, swindle: exploitation, theft, misappropriate
hotline, 800 number: hotline, toll free
dnr, dnro, do not resuscitate, yellow form, no code, 1896: do not resuscitate, dnro, order not to resuscitate
living will: advance directive
visit, visitor, visitation, visiting: visit, visitor, visitation
ban, bar, block, forbid, keep out, turn away: prohibit, suspend, restrict, deny
church, pray, prayer, religion, christian, catholic, jewish, worship, bible: religious
phone, cell phone, cellphone: telephone
mail, letters, packages: correspondence, mail
camera, privacy, knock: privacy
smoke, smoking, cigarette, vape: tobacco, smoke
beer, wine, liquor, booze: alcohol, alcoholic beverages
sleep over, stay overnight, spend the night: visit, visitor
roommate, room together, share a room: share a room, roommate
resident council, family council, resident meeting: resident council, join with other residents, grievances
chores, help out: work, compensation, clean
bingo, games, outing, entertainment, exercise: activities, leisure, recreational
tv: television
ride, drive, van, uber: transportation
dentist: dental
go outside, go out, go for a walk, walk to, curfew, come and go, sign out: travel independently, whereabouts, outdoors, independence
force, forced, make him, make her, make them: compel, require, force
choose, pick: choice, choose, particular
touch base, check in with: communication, contact

# Medication
med, meds, medicine, pill, drug, tablet, capsule: medication, medicinal, pill, tablet
rx, script, prescription: prescription, prescribed
med pass, pass meds, passing meds: assistance with self, administration of medication
mor, mar, med sheet, med log, medication log, medication sheet, med book, med record: medication observation record, medication record
prn: as needed, prn
otc, tylenol, aspirin, advil, ibuprofen, tums, vitamin, herbal, cough syrup, laxative: over the counter, otc
narcotic, narcs, opioid, morphine, controlled substance: controlled, medication
pill box, pillbox, pill minder, pill planner, med box, pill case, weekly organizer: pill organizer
pre pour, prepour, pre poured: pill organizer, container, presence of the resident
blister pack, bubble pack, bingo card, bottle: container, packaging, unit dose
med cart, med room, medicine cabinet: centrally stored, locked cabinet, cart
shot, inject, needle, jab: injection, injectable, syringe
epipen, epi pen: epinephrine, auto injector
finger stick, fingerstick, accu chek, accucheck, blood sugar, sugar check, glucose: glucometer, blood glucose
sliding scale: judgment, calculating, insulin
breathing treatment, neb: nebulizer
o2, concentrator: oxygen
turn up, turn down, adjust: titrating, adjust
cpap, bipap: positive airway pressure, cpap
ted hose, compression stockings, compression socks, support hose: antiembolism, stockings
vitals, bp, blood pressure, pulse: vital signs, blood pressure
eye drops, eyedrops, ear drops, nose spray, nasal spray: ophthalmic, otic, nasal, eye
cream, ointment, lotion, patch: topical, transdermal
suppository, enema: rectal, suppository, enema
split, cut in half, halve, grind: breaking, scored tablet, crushing, split
verbal order, phone order, telephone order: telephone, verbal, order
throw away, throw out, get rid of, destroy, toss, discard, flush: dispose, disposal, destroy
dc'd, stopped: discontinued
refuse, won't take, spit out: refusal, refuse, reluctant
wrong med, wrong medication, wrong pill, med error: medication errors
pharmacy: pharmacist
weekend, trip, leave of absence, loa, home visit: away from the facility, absence, weekend

# Food and building
food, meal: food, meal
kitchen: food service, food preparation, kitchen
breakfast: morning meal, meal
dinner, supper: evening meal, meal
lunch: meal
diabetic diet, low sodium, low salt, puree, pureed, mechanical soft, thickened, chew, swallow, allergy, gluten free, special diet, renal diet: therapeutic diet, special diet
kosher, halal, vegetarian, vegan, picky: food habits, preferences, menu
swap, switch, substitute, instead: substitution, substitute, change
chicken, fish, meat, vegetables, fruit, eggs: menu, food
canned, pantry, stockpile, emergency food, hurricane food: nonperishable, canned, supply
fridge: refrigerator, refrigeration
takeout, take out food, restaurant, meal delivery: catered, contracted food service
dishes, plates, cups, silverware: utensils, eating ware, dishwasher
bake, cooking: food preparation, cooking
hide, sneak, applesauce, pudding: crushing, informed consent, refusal
out loud, read the label: orally advising, name and dosage
hot, cold, cool, warm, degrees, temp, temperature: temperature, fahrenheit, degrees
ac, a c, air conditioning, air conditioner, hvac: cooling, air conditioning, air temperature
heater, furnace: heating
well water, private well: drinking water, well, bacteriological
dog, cat, bird, puppy, parrot, pet: animal, pet
vaccine, rabies shot: vaccinated, immunization, rabies
roach, bug, bedbug, bed bug, rat, mice, mouse, ants, termite, exterminator, pest: vermin, pest, rodent, cockroaches
trash, dumpster, garbage: garbage, rubbish, trash
bleach, chemicals, cleaning supplies, cleaning products, cleaner, detergent, poison: toxic, poisonous
sheets, blanket, towel, pillow, bedding: linens, bedding, sheets, towels
washer, dryer: laundry
smell, stink: odors
mold, leak: water damage, good repair, hazard
bathroom, restroom, toilet: bathroom, toilet, restroom
bedroom, room: bedroom, room
furniture: furnishings, furniture
lighting, bright: illumination, light
square feet, sq ft, square footage, room size: square feet, floor space
pool, hot tub, jacuzzi: swimming pool, pool, spa
pond, lake, canal: open water
fence, gate: barrier, fence, gate
yard, patio, backyard: recreational area, outdoor, grounds
remodel, renovate, addition, add on, expand, convert, garage, enclose: renovation, alteration, addition, construction, conversion
build, built: construction, building
blueprint, floor plan: plans, construction
upstairs, second floor, story, stories, stairs: multistory, floor, stories
zone: zoning
how close, distance, how far apart, nearby: radius, distance, feet

# Fire and emergencies
fire drill: egress and relocation drill, fire drill, exit drill
fire: firesafety, fire
fire code, life safety: firesafety standards, life safety code, fire prevention code, nfpa
fire safety: firesafety
smoke detector, smoke alarm, extinguisher: fire alarm, firesafety, smoke
co detector, co alarm: carbon monoxide
grandfathered: legacy, existing, previously
stove, hood, oven: cooking
cemp, disaster plan, hurricane plan, emergency plan, evacuation plan: emergency management plan, emergency plan
hurricane, storm, tornado, flood: disaster, emergency, evacuation, storm
generator, genset, backup power: alternate power source, generator
power plan, eecp, epp: emergency environmental control, power plan, alternate power
outage, blackout, power is out, power goes out, power went out, lose power, lost power, no power, electricity: loss of primary electrical power, alternate power, outage, electrical power
gas, gasoline, propane, diesel: fuel
e plus, eplus, ess, hfrs: online database, database, emergency status
county: local emergency management, county, local

# Money, contracts and records
rent, price, rates: rate, rent, charge
raise, go up, hike, bump: increase
cost, fee, charge, bill: fee, charge, cost
extra: additional, extra
money, cash, debit card, credit card, checkbook, wallet: funds, money
money back, pay back, reimburse, prorate, give back: refund, prorated, return
deposit, prepay, prepaid, community fee, move in fee: security deposit, advance rent, deposit, advance payment
guarantor, cosign, co sign: responsible party, contract
cancel: terminate, cancellation, expiration
agreement, lease, residency agreement: contract, agreement, lease
hold the bed, hold a bed, hold the room, hold her bed, hold his bed, hold her room, hold his room, bed hold: bed hold, reserve a bed
behind on, not paying, stopped paying, owe, unpaid: nonpayment, due, owed, payment
pay, paid: pay, paid, payment
overpaid, overcharge, double billed: overpayment
belongings, stuff, possessions, valuables, jewelry, clothes: personal property, belongings, personal effects, clothing
trust account, resident account, petty cash: trust fund, safekeeping, funds
commingle, mix: separate, commingle, mixing
books, bookkeeping: accounting, business records, fiscal
chart, file, folder, binder: record, file
write down, writing down, log, note, document: document, record, log
face sheet, facesheet: demographic data
shred, save, hold on to, retention: retain, retention, maintain
paperless, computer, digital, ehr, emar, scan: electronic
hipaa, private: confidential, privacy, private
copy: copy, copies

# Everyday words
tell, told, let know, inform: notify, inform, report, notice
notify, warning, heads up: notice, notify, notification
send, turn in, mail in: submit
yearly, every year, each year, per year, a year, once a year: annual, year
every 2 years, every other year: biennial, 2 years
every 3 months: quarterly
every day, each day: daily
deadline, due: within, days, due
right away, asap: immediately
ahead, early, beforehand: advance, before, prior
what is a, what is an, what's a, what's an: means, definition
mean, meaning, definition, define, considered, counts as, count as: means, definition
permission, sign off: consent, approval, authorization
sign: signature
help: assist, assistance
lock: locked, secure
job, duty, role, responsibility: duties, responsible, responsibilities
process, policy: procedure, policy
small: fewer, small
minimum, least: minimum, least
max, maximum, limit, cap: maximum, exceed, limit
mandatory: required, mandatory
skip, excused: exempt
blank, incomplete, left out: omitted, missing, incomplete
update, redo it: update, revise
change: change, amend
check: check, review, verify
see, saw, look at, look over: review, access, observe, inspect
advice, guidance: consultation

# Irregular forms, which the stemmer misses
ate, eaten, fed: eat, meal
began, begun: begin
broken: break, repair
children: child
chose, chosen: choose
drove, driven: transportation
gave: give
held: hold
kept: keep, maintain
sent: send, submit
slept: sleep
spoke, spoken, talk: speak, interview, communicate
wrote, written, write: written, writing

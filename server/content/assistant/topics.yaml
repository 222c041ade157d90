# What each section is about, in everyday words. Model-written from the text.
# Semicolons separate the topics of a section. A topic leads a question to its section and is never shown.
# Quote each citation: YAML would read 408.810 as 408.81. Run import-content after a change.

# Licensing procedures
'408.803': what counts as a change of ownership, percent of shares sold or transferred; who is a controlling interest; meaning of licensee, applicant, client, low-risk provider
'408.804': where to display the license; a license is required to operate; altering or faking a license certificate; taking residents before the license is issued; a license cannot be transferred
'408.805': how license fees are set and adjusted; fees are nonrefundable; fee for a duplicate license
'408.806': when to submit the license renewal application, how early, deadline; late renewal fee; license stays valid while the renewal is pending; missing items or omissions letter for an application; how long the agency takes to approve an application; what an initial application to open a facility contains; when a buyer applies for a change of ownership
'408.807': selling the facility, notice to the agency before the sale; seller or previous owner stays liable for old fines; buyer keeps the seller's records
'408.808': how long a standard license is valid before it expires; provisional license; inactive license; types of license
'408.809': who needs a level 2 background screening, owners, administrator, employees, contractors, volunteers; rescreening every 5 years, fingerprints expire; crimes that disqualify from working; break in employment over 90 days
'408.810': proof of the right to occupy a rented, leased or owned house or building; what you need to open and keep a license; report changes to the agency within 21 days; closing and what happens to records; tell residents the complaint, abuse and Medicaid fraud phone numbers; notice of bankruptcy, foreclosure or eviction of the facility; owners tied to a foreign country of concern; proof of insurance and financial ability; owner from China, Russia, Iran, Cuba, Venezuela or Syria
'408.811': how often the agency inspects; inspections are unannounced; refusing to let an inspector in; inspector copies records; days to correct a deficiency; when the plan of correction is due; keep inspection reports and give copies to the public; surveyor arrives at night or on a weekend; show the survey report to a family
'408.812': operating without a license, daily fine; reporting an unlicensed facility; advertising without a license
'408.813': what class 1, class 2, class 3 and class 4 violations mean, difference between classes; no fine when corrected in time; unclassified violation; fine for exceeding licensed capacity; penalty for more residents than licensed beds
'408.814': moratorium stops new admissions; emergency suspension of the license; posting a moratorium notice; the state shuts the facility down immediately
'408.815': reasons a license or application is denied or revoked; owner with a felony, Medicaid or Medicare exclusion; false information on an application
'408.816': court injunction against a facility
'408.817': appeal or hearing to challenge an agency action or fine
'408.821': when to submit or resubmit the emergency plan; safety liaison; exceed capacity to take evacuees; inactive license after storm damage; report emergency status in the online database
'408.822': workforce survey at license renewal, wages, turnover, vacancies
'408.823': visitation policy, visitor screening, number and length of visits; essential caregiver visits daily; visits during an outbreak or at the end of life; visitors need no proof of vaccination, hugging allowed; suspend a visitor who breaks the rules; visitation policy on the website
'408.824': mask policy for staff, visitors and residents
'408.831': unpaid fines or liens block a license or a sale; renewal denied for a fine that was never paid
'408.12': refund an overpayment within 30 days
'59A-35.040': moving the facility to a new address or location; changing the facility name; increase or decrease the number of beds, amend the license; license is valid only for one owner and location
'59A-35.050': bounced check for a license fee; replace a lost license; how to pay fees, refund of an application fee
'59A-35.060': which application form, apply or renew online; application sent too early is returned; incomplete or withdrawn application
'59A-35.062': prove enough money to open, proof of financial ability, working capital, contingency funds; signs of financial instability
'59A-35.070': effective date of a change of ownership, extending the closing date; sale during a renewal
'59A-35.080': provisional license during a denial or revocation; requesting an inactive license
'59A-35.090': how to request a background screening and get the results; applying for an exemption from disqualification; attestation of compliance form; employee roster
'59A-35.110': changes to report to the agency within 21 days; submit adverse incident reports online; fine for a late incident report
'59A-35.120': deadline to correct deficiencies, extension; revisit or desk review after a survey; low-risk provider skips inspections
'59A-35.125': when masks may be required, opting out
'59A-35.150': admitting a resident during a moratorium

# The assisted living license
'429.01': purpose of the Assisted Living Facilities Act
'429.02': what is an assisted living facility; meaning of personal services, supervision, activities of daily living, aging in place; what counts as a physical restraint or chemical restraint; who is a mental health resident or memory care resident; minimum age of an administrator
'429.04': who needs no license, exemptions; caring for one or two people in your own home without a license; caring for relatives; independent living or retirement community
'429.07': license fee amount, cost per bed; types of license, standard and specialty; qualifying for an extended congregate care license, new facility; nurse monitoring visits for specialty licenses; separate license for each location or building
'429.075': when a limited mental health license is needed to accept mental health residents; duties of a limited mental health facility
'429.076': special license to accept or serve residents with dementia or Alzheimer's; memory care license deadline for existing facilities; advertising memory care; resident stays without a memory care license
'429.08': penalty for running an unlicensed facility, felony; hospital, doctor or discharge planner referring people to an unlicensed facility
'429.11': what you need to open or start a new facility, first license application; fire and health inspections, zoning and insurance before opening; business tax receipt
'429.12': new owner tells residents after buying the facility; plan of correction passes to the buyer
'429.14': grounds to lose the license, revocation, suspension, denial; repeated class 1 violations or moratoriums; blocking inspectors or interviews; hearing on a license action
'429.17': when specialty licenses expire; conditional license; renewing the license; report a court action about finances
'429.176': changing the administrator, days to notify the agency; how long a facility may operate without a trained administrator
'429.177': advertising or disclosing special Alzheimer's or dementia care
'429.178': standards for special dementia care, awake staff, activities
'429.18': what the state does with fine and fee money
'429.19': how much the fine is for a class 1, class 2, class 3 or class 4 violation; how fines are decided, doubled for repeats, daily fines; fee for a complaint survey; public list of fined facilities
'429.195': paying a referral fee, commission or gift for sending residents; paying a placement agency or marketer; rewarding a resident for a referral; hospital, case manager or doctor asks for money for each referral
'429.20': asking for donations or fundraising; extra payment from family for a state-funded resident
'429.22': court appoints a receiver to take over and run the facility
'429.31': closing the facility, notice to residents and the agency, relocation help, refunds; fine for closing without notice
'429.34': who may enter and inspect without notice or a warrant; how often surveys happen; extra inspection after serious violations
'429.35': post the last inspection report; how many years to keep survey reports; public or families ask to see inspection reports
'429.41': elopement drills, how many a year, who takes part; half bed rails and restraints need an order and consent; yearly review of chemical restraints or sedating medication; county review time for the emergency plan; two-story or multistory building, residents upstairs; abbreviated survey for a good record
'429.42': required consultant pharmacist, nurse or dietitian after medication or diet deficiencies
'429.435': fire safety code, sprinklers, fire alarm; evacuation capability; older facility under the 1994 code; fee for a fire inspection
'429.44': building code for construction or renovation
'429.445': zoning approval before expanding or adding on to the building
'429.47': license number in advertising; advertising before being licensed or during construction; calling the facility a nursing home; religious name or affiliation in ads
'429.49': falsifying, backdating or altering a record is a crime
'429.53': ask the agency for advice or consultation on rules, building plans or opening
'429.55': state website comparing facilities; blood clot pamphlet at admission
'419.001': zoning for a home of six or fewer residents in a single-family neighborhood; distance from another facility or group home, 1,000 feet; notice to the city for 7 to 14 residents; neighbors object to the home
'59A-36.003': applying for a standard or specialty license; residents' funds and deposits when the facility is sold; conditional license
'59A-36.004': approval to add beds or convert a room to resident use; several buildings on one license; send annual fire and sanitation inspections to the agency; offering services outside the license
'59A-36.005': which agency inspects what, health department, fire marshal
'59A-36.023': what surveyors may do, interviews, cooperation; abbreviated survey; statement of deficiencies and time to correct; hiring a required consultant
'59A-36.024': asking to waive a rule to try an innovative model

# Residents
'429.23': what counts as an adverse incident, fall, fracture, death, hospital transfer, police call, elopement; 1-day and 15-day incident reports; resident injured or sent to the emergency room, report to the agency; incident reports are confidential in court; risk management and liability claims
'429.24': what the resident contract must contain; notice before raising the rent or rate; refund after a resident dies or moves out, deadline, fine; deducting damage from a refund or deposit; security deposit and advance rent account; belongings or furniture left behind, storage, disposal; notice a resident must give before leaving; bed hold, charging while in the hospital; how long to keep contracts; charging more when care needs change; prorated refund for the rest of the month; who signs the contract, changing or renewing it
'429.255': what a nurse may do in the facility; staff in an emergency; withholding CPR with a do not resuscitate order; when an AED defibrillator is required; family or volunteers giving care; a nurse, LPN or RN, administers medication or gives injections; a relative performs nursing care for a resident
'429.256': what unlicensed staff or a med tech may and may not do; insulin pens, injections and syringes; as needed medication, judgment, parameters; crushing or splitting pills; eye drops, creams, patches, inhalers, nebulizer, suppositories; blood sugar checks, oxygen, CPAP, stockings, vital signs, colostomy bag; written informed consent for help with medication; steps of assisting with self-administration
'429.26': who decides whether a resident may be admitted or stay; who signs the medical examination and when it is due; bedridden resident, how many days; hospice resident may stay; resident needs 24-hour nursing, a lift or an assistive device; moving a resident to another facility needs agreement; tell the doctor about signs of dementia or a change in condition
'429.27': holding or managing a resident's money and valuables, limits; owner or staff as guardian, power of attorney or representative payee, bond; statements of a resident's account; personal needs allowance; money and property after a resident dies; resident brings own furniture and belongings; borrowing or mixing resident funds; facility receives a resident's Social Security or benefit check
'429.275': business and accounting records; liability insurance; personnel records
'429.28': list of resident rights; 45 days' notice to discharge or evict a resident, what the notice says; discharge without notice for harmful behavior or a medical emergency; evicting for not paying; visiting hours; privacy, dignity, unopened mail, phone calls; religion and worship; sharing a room with a spouse; going outdoors and into the community; choosing a doctor or pharmacy; retaliation for a complaint; posting the rights; locking in or confining a resident, freedom of movement; cameras and privacy in the bedroom; resident manages own money; mistreating or punishing a resident; resident council, organizing, voting
'429.29': resident or family sues the facility for negligence or violated rights; who can be sued, damages, attorney fees
'429.293': letter from a lawyer giving notice before a lawsuit, 75 days, mediation
'429.294': lawyer or family requests copies of a resident's chart or records
'429.296': how long someone has to sue, time limit for a lawsuit
'429.297': when punitive damages may be claimed
'429.298': cap on punitive damages
'409.212': who qualifies for optional state supplementation, payment rate; family pays extra on top of state supplementation; how much a state-supplemented resident keeps for personal needs
'394.4574': case manager duties for a mental health resident, support plan, cooperative agreement
'401.45': valid do not resuscitate order, who signs it, paramedics honor it
'765.110': giving information on advance directives; requiring a living will
'59A-36.002': definition of significant change, bedridden, direct care staff, manager, capacity, third party, nursing assessment
'59A-36.006': who may be admitted, accept or take a new resident, minimum age; accept or keep a resident with a pressure sore, wound, feeding tube, catheter, oxygen, dialysis or IV; resident with a contagious disease; resident needs help to transfer or is bedridden; health assessment form 1823, when due, incomplete, redo every 3 years; admission package, papers given at move-in, language; when a resident can no longer stay; hospice care plan; emergency placement; admit a resident who is HIV positive, aggressive or needs 24-hour care
'59A-36.007': supervising residents, daily checks, going out alone; call the family and doctor about a change in condition; hours of activities, calendar; rides and medical appointments, choice of doctor; grievance procedure; house rules, smoking, alcohol; phone numbers to post, resident telephone access; residents doing chores or work; home health, private aide or other third party services; missing or wandering resident, elopement risk, photo, identification; physical restraint or bed rail care plan; walkers and wheelchairs; infection control, hand washing, gloves; weight loss, illness or decline, whom to tell
'59A-36.008': residents keep their own medication in their room; who may fill a pill organizer; watching the resident take medication, leaving pills out, pre-pouring; resident refuses medication; medication record, missed doses, errors, when to sign; locking and storing medication, cart, refrigerator; disposing of expired, discontinued or left-behind medication after a resident moves out or dies; labels, dose changes, telephone orders, refills, samples; over-the-counter products, stock supply; medication when away from the facility; nurse administers medication; unclear as needed orders
'59A-36.009': do not resuscitate policy and form; giving CPR to an unresponsive resident, hospice; advance directive information
'59A-36.013': resident trust funds; surety bond; liability insurance; financial stability
'59A-36.015': what goes in an employee or staff file; what goes in a resident's file or chart, face sheet; how long to keep records, time sheets and schedules; admission and discharge log; how often to weigh residents; electronic records; who may see or copy records; facility records for a survey
'59A-36.018': what the contract includes; extra charges for supplies or services, addendum; rate increase notice, refund and bed hold policy; copy of the contract
'59A-36.020': mental health resident paperwork, community living support plan, cooperative agreement, case manager; limited mental health duties
'59A-36.021': what services extended congregate care allows, what staff can do; who may be admitted to or stay in extended congregate care; extended congregate care service plan, supervisor, nurse staffing, monthly assessment
'59A-36.022': what services a limited nursing license allows, catheter and wound care; limited nursing orders, progress notes, monthly assessment

# Staff
'429.52': orientation for new employees before working with residents; core training and test deadline for an administrator; administrator continuing education hours; medication training hours; who may be a core trainer
'430.5025': Alzheimer's and dementia training for all employees, one-hour video; added dementia training hours for memory care staff, yearly continuing education
'381.0035': one-time HIV and AIDS course
'59A-36.010': qualifications to be an administrator, age, diploma; how many facilities one administrator may run, manager; staff health statement and tuberculosis test; minimum staff hours for the number of residents, who counts; leaving residents alone, staff present at all times; awake staff at night; someone with CPR and first aid on every shift; who is in charge when the administrator is away; work schedule; job descriptions; agency or contract staff; sick employee with signs of a contagious disease is sent home
'59A-36.011': core training hours, exam, passing score, retake, exemptions; continuing education for administrators and managers; in-service training for new staff within 30 days; medication assistance course, yearly update, who teaches it; CPR and first aid card; food service training; HIV, elopement, abuse, infection control and do not resuscitate training; extended congregate care and mental health training; what a training certificate shows
'59A-36.027': qualifications to become a core trainer
'59A-36.028': core training curriculum; core trainer loses registration
'59A-36.029': registering as a core trainer
'59A-36.030': core trainer renews registration, continuing education
'59A-36.031': core trainer's duties, certificates, records, guest speakers
'435.03': level 1 screening
'435.04': list of crimes or offenses that disqualify someone from working; what a level 2 background check covers
'435.05': employee submits screening information, attests, reports an arrest
'435.06': starting work before fingerprints or background check results come back; employee is arrested or fails screening, remove or fire; employee refuses screening
'435.07': exemption to work with a criminal record, waiting period, offenses never exempted
'435.08': who pays for fingerprints and background checks
'435.09': background check results are confidential
'435.10': giving a reference or telling another employer why someone left
'435.11': penalty for lying on or misusing a background check
'435.12': clearinghouse roster, add or remove an employee; new fingerprints after a break in service; reuse a screening from another job; retained fingerprints every 5 years; take a former employee off the agency's website

# Abuse and the ombudsman
'415.102': meaning of abuse, neglect, exploitation, vulnerable adult, self-neglect
'415.103': abuse hotline, what happens after a call, how fast investigators respond
'415.1034': who must report suspected abuse, neglect or exploitation, and where; what an abuse report includes; reporting a suspicious death; unexplained injuries, suspicion that a relative or staff member hurts a resident or takes their money
'415.1035': telling residents of their right to report abuse
'415.1036': protection from being sued or fired for reporting abuse
'415.111': penalty for not reporting abuse; making a false abuse report
'825.102': criminal penalty for abusing or neglecting an elderly person
'825.103': staff taking or receiving money, a large gift or property from a resident; criminal penalty for stealing from or exploiting an elderly person
'817.505': criminal penalty for patient brokering, paying for referrals
'400.0065': what the ombudsman is and does, role and purpose; the ombudsman is an independent advocate, not the licensing agency
'400.0069': local ombudsman council duties; who can volunteer as an ombudsman
'400.0070': ombudsman conflict of interest
'400.0073': ombudsman investigates a complaint; refusing the ombudsman entry
'400.0074': ombudsman's yearly routine visit or assessment, how often
'400.0075': what happens after the ombudsman verifies a complaint, unresolved problems
'400.0077': who complained to the ombudsman is confidential
'400.0078': ombudsman phone number and information at admission
'400.0079': immunity for complaining to the ombudsman
'400.0081': ombudsman access to the building, residents, charts and records; ombudsman meets residents in private
'400.0083': interfering with the ombudsman; retaliating against someone who talked to the ombudsman
'400.0091': training for ombudsmen

# Food, building and emergencies
'59A-36.012': menus, dietitian approval, posting, substitutions, how long to keep; hours between meals, snacks; special or therapeutic diets, refusal; emergency supply of food and water; recipes and portions; who is in charge of food service; catered or contracted meals; food preferences, dining room, where residents eat
'59A-36.014': bedroom furniture, bed, closet, linens; keys to resident rooms; building code for a new, converted or remodeled building; repairs and hazards; bedside commode privacy
'59A-36.019': what the emergency plan contains; sending the emergency plan to the county, yearly review; evacuating for a hurricane, whom to notify, returning; sheltering evacuees over capacity
'59A-36.025': generator requirement, portable or fixed; how much fuel to store; temperature and cooled space during a power outage; carbon monoxide alarm; approval of the power plan, telling residents and families; generator testing and maintenance
'252.357': the state contacts facilities during a disaster, emergency phone number
'64E-12.003': hot water temperature in showers and sinks; testing well water; drinking water
'64E-12.004': refrigerator and food temperatures, thermometer; leftovers, labeling and dating food, home canned food; kitchen sinks, dishwashing; residents helping to cook; pets in the kitchen; catering or takeout
'64E-12.005': indoor temperature, heating and air conditioning; lighting, ventilation, windows, odors; floors, walls, ceilings, non-slip showers, plumbing
'64E-12.006': pest control, insects, rodents, window screens
'64E-12.007': how often to wash or change sheets, towels and clothes; mattress covers; sharing personal items
'64E-12.008': laundry room, dryer
'64E-12.009': locking up cleaning chemicals, poisons, alcohol and medication
'64E-12.010': garbage cans and trash removal
'64E-12.011': swimming pool, pond or canal fence and supervision; yard and recreation equipment safety
'64E-12.013': keeping pets or animals, vaccinations
'69A-40.027': what is a legacy facility; authority having jurisdiction
'69A-40.028': which fire code edition applies
'69A-40.029': evacuation capability evaluation
'69A-40.033': stove, hood and cooking fire protection
'69A-40.035': disagreeing with the fire inspector, who decides
'69A-40.036': how often to hold fire drills, at night, in a legacy facility
'69A-40.038': how often to hold fire drills in a newer facility

topic: fire-safety
questions:
  - id: fire-inspection-interval
    stem: How often must a licensed facility have a fire inspection?
    choices:
      - Every 3 months
      - Every 6 months
      - Every year
      - Every 2 years
    answerIndex: 2
    explanation: The local fire marshal or fire authority inspects every year. The 2-year cycle is for license renewal.
    isFree: true
    citations: ['429.435(2)(c)']
    reviewedOn: 2027-01-10

  - id: fire-standards-authority
    stem: Who establishes the uniform fire safety standards for assisted living facilities?
    choices:
      - The State Surgeon General
      - The Department of Health
      - The county fire chief
      - The State Fire Marshal
    answerIndex: 3
    explanation: The State Fire Marshal sets one standard for the whole state. Local fire officials inspect under it but do not write it.
    citations: ['429.435']
    reviewedOn: 2027-01-10

  - id: fire-life-safety-code
    stem: The fire safety code for assisted living facilities is based on which publications?
    choices:
      - OSHA 1910 and 1926
      - NFPA 101 and 101A
      - ASTM E84 and E119
      - NFPA 70 and 70E
    answerIndex: 1
    explanation: The code is based on the National Fire Protection Association's Life Safety Code, NFPA 101 and 101A. OSHA standards are about worker safety.
    citations: ['429.435(2)(a)']
    reviewedOn: 2027-01-10

  - id: fire-evacuation-capability-deadline
    stem: Your newly licensed facility needs a fire evacuation capability determination. How soon after initial licensure must it be done?
    choices:
      - Within 30 days
      - Within 60 days
      - Within 3 months
      - Within 6 months
    answerIndex: 3
    explanation: When it is required, the determination is due within 6 months. Thirty days is the deadline for submitting the emergency management plan.
    citations: ['429.435(1)']
    reviewedOn: 2027-01-10

  - id: fire-legacy-option
    stem: Which facility may choose to stay under the 1994 and 1995 editions of the Life Safety Code?
    choices:
      - One with sprinklers in every room and every hallway
      - One whose building permit was issued before July 1, 2016
      - One with no fire violations during the last 5 years
      - One with a licensed capacity of 16 or fewer residents
    answerIndex: 1
    explanation: The option depends on a building permit or certificate of occupancy issued before July 1, 2016, and on telling the fire authority. Size does not matter.
    citations: ['429.435(2)(d)']
    reviewedOn: 2027-01-10

  - id: fire-legacy-major-alteration
    stem: A facility that uses the older Life Safety Code editions goes through a Level III building alteration. What follows?
    choices:
      - It must apply for a new assisted living license
      - It may keep the older code for 5 more years
      - It may keep the older code if it adds drills
      - It must meet all of the current fire safety standards
    answerIndex: 3
    explanation: After a Level III alteration, the facility must fully meet the standards now in effect. There is no grace period under the older code.
    citations: ['429.435(2)(d)']
    reviewedOn: 2027-01-10

  - id: fire-unsprinklered-drills
    stem: Your legacy facility, which uses the older fire code, has no sprinklers. How often must it hold fire evacuation drills?
    choices:
      - Every month
      - Every 2 months
      - Every 3 months
      - Every 6 months
    answerIndex: 0
    explanation: Without sprinklers, a legacy facility drills monthly, 12 times a year. Every 2 months is the schedule for one with sprinklers.
    isFree: true
    citations: ['69A-40.036(1)']
    reviewedOn: 2027-01-10

  - id: fire-sprinklered-drills
    stem: What is the minimum number of evacuation drills per year in a legacy facility with sprinklers?
    choices:
      - '2'
      - '4'
      - '6'
      - '12'
    answerIndex: 2
    explanation: A legacy facility with sprinklers holds at least six drills a year, one every 2 months. Twelve are needed when there are no sprinklers.
    citations: ['69A-40.036(2)']
    reviewedOn: 2027-01-10

  - id: fire-night-drills
    stem: You are planning the year's drills for a legacy facility with sprinklers. How many must be at night, while residents sleep?
    choices:
      - At least one
      - At least two
      - At least three
      - At least four
    answerIndex: 1
    explanation: At least two of the six drills are held at night when residents are asleep. One night drill is not enough.
    citations: ['69A-40.036(2)']
    reviewedOn: 2027-01-10

  - id: fire-non-legacy-drills
    stem: Your new facility is not a legacy facility. Where do its evacuation drill requirements come from?
    choices:
      - NFPA 101 and 101A, for its occupancy classification
      - The 1994 Life Safety Code, for its number of residents
      - The schedule written in each resident's signed contract
      - The policy that its liability insurance company issues
    answerIndex: 0
    explanation: A non-legacy facility follows the adopted NFPA codes for the occupancy class that the local fire authority assigns. The 1994 edition is only for legacy facilities.
    citations: ['69A-40.038']
    reviewedOn: 2027-01-10

  - id: fire-evacuation-evaluation-roles
    stem: In a legacy facility, who conducts the evacuation capability evaluation, and who validates it?
    choices:
      - The administrator conducts it and the local fire authority validates it
      - A registered nurse conducts it and the health department validates it
      - An AHCA surveyor conducts it and the State Fire Marshal validates it
      - The local fire authority conducts it and the administrator validates it
    answerIndex: 0
    explanation: The administrator does the evaluation, and the local authority reviews the forms for completeness. The fire authority does not perform it.
    citations: ['69A-40.029(1)']
    reviewedOn: 2027-01-10

  - id: fire-code-interpretation
    stem: You and an inspector disagree about what a fire code provision means. Who has the final administrative word?
    choices:
      - The AHCA field office for the area
      - The State Fire Marshal's Office
      - The National Fire Protection Association
      - The county emergency management agency
    answerIndex: 1
    explanation: The State Fire Marshal's Office gives the final administrative interpretation. The NFPA publishes the code but does not decide Florida disputes.
    citations: ['69A-40.035(3)']
    reviewedOn: 2027-01-10

  - id: fire-inspection-submission
    stem: Your yearly fire safety inspection was today. Under the assisted living rule, how long do you have to send a copy to AHCA's Central Office?
    choices:
      - 10 calendar days
      - 15 calendar days
      - 30 calendar days
      - 60 calendar days
    answerIndex: 2
    explanation: This rule allows 30 calendar days from the inspection, so 60 is too late. AHCA's general reporting rule says 21 days, so in practice send it by then.
    citations: ['59A-36.004(5)', '59A-35.110(1)(e)']
    reviewedOn: 2027-01-10

  - id: fire-inspection-report-retention
    stem: Facility records must include the fire safety inspection reports from what period?
    choices:
      - The last 6 months
      - The last year
      - The last 2 years
      - The last 5 years
    answerIndex: 2
    explanation: Keep all fire inspection reports from the last 2 years. Five years is the period for AHCA's survey reports.
    citations: ['59A-36.015(1)(k)']
    reviewedOn: 2027-01-10

  - id: fire-first-floor-residents
    stem: A two-story, 12-bed facility admits a resident who cannot get out alone in an emergency. Where must she live?
    choices:
      - On the first floor, at ground level
      - On the floor with the fewest residents
      - On either floor, beside the stairs
      - On either floor, near a staff room
    answerIndex: 0
    explanation: In a facility with 16 or fewer beds, anyone who cannot exit without help must live on the first floor. A room by the stairs does not meet the rule.
    citations: ['429.41(2)']
    reviewedOn: 2027-01-10

  - id: fire-emergency-plan-approver
    stem: Who approves a facility's comprehensive emergency management plan?
    choices:
      - The State Fire Marshal's regional office
      - The local long-term care ombudsman council
      - The Agency for Health Care Administration
      - The county emergency management agency
    answerIndex: 3
    explanation: The county emergency management agency reviews and approves the plan. AHCA gets a chance to review it but does not approve it.
    isFree: true
    citations: ['429.41(1)(b)', '59A-36.019(2)(b)']
    reviewedOn: 2027-01-10

  - id: fire-emergency-plan-first-submission
    stem: Your facility's license was issued today. How soon must you submit the emergency management plan to the county?
    choices:
      - Within 10 days
      - Within 30 days
      - Within 60 days
      - Within 90 days
    answerIndex: 1
    explanation: The plan is due within 30 days after the license is issued. Sixty days is the time the county has to review it.
    citations: ['429.41(1)(b)', '408.821(1)(a)']
    reviewedOn: 2027-01-10

  - id: fire-emergency-plan-annual-review
    stem: If nothing significant changes, how often must a facility review and submit its emergency management plan?
    choices:
      - Every 6 months
      - Every year
      - Every 2 years
      - Every 5 years
    answerIndex: 1
    explanation: The plan is reviewed and submitted every year, even without changes. It does not follow the 2-year license cycle.
    isFree: true
    citations: ['59A-36.019(2)(a)']
    reviewedOn: 2027-01-10

  - id: fire-emergency-plan-significant-change
    stem: Which change to your approved emergency plan must be submitted within 30 days?
    choices:
      - A new evacuation site, under a new shelter agreement
      - A new phone number for a listed staff member
      - A correction of spelling mistakes in the appendix
      - A new job title for a person named in the plan
    answerIndex: 0
    explanation: A change that alters how the plan is carried out is a significant modification. Staff names, positions and phone numbers can wait for the yearly submission.
    citations: ['59A-36.019(2)(a)']
    reviewedOn: 2027-01-10

  - id: fire-emergency-plan-staff-training
    stem: You hire a housekeeper. When must she be trained on the emergency management plan?
    choices:
      - Within 30 days of employment
      - Within 6 months of employment
      - Never, as she gives no direct care
      - Before the next hurricane season
    answerIndex: 0
    explanation: All staff must be trained, and new staff within 30 days. The duty is not limited to caregivers.
    citations: ['59A-36.019(3)(a)']
    reviewedOn: 2027-01-10

  - id: fire-telephone-outage
    stem: Phone service fails during an emergency. From whom must the facility request help to keep communicating?
    choices:
      - The residents' families or their legal guardians
      - The nearest hospital or another nearby facility
      - Local law enforcement or emergency management staff
      - The ombudsman council or the AHCA field office
    answerIndex: 2
    explanation: The facility must ask local law enforcement or emergency management personnel. Families may help, but they are not the contact that the rule names.
    citations: ['59A-36.019(3)(b)']
    reviewedOn: 2027-01-10

  - id: fire-evacuation-order
    stem: The county emergency management agency directs your facility to evacuate. You have a generator and plenty of food. What must you do?
    choices:
      - Stay if the fuel will last for 96 hours
      - Wait for AHCA to confirm the county's order
      - Evacuate the premises as the county directs
      - Stay if the residents' families all agree
    answerIndex: 2
    explanation: When the county directs an evacuation, the facility must leave. A generator and supplies do not create an exception.
    isFree: true
    citations: ['59A-36.019(4)']
    reviewedOn: 2027-01-10

  - id: fire-evacuation-report-deadline
    stem: How soon after an evacuation order must the facility report the evacuation to the county and to AHCA?
    choices:
      - Within 6 hours
      - Within 12 hours
      - Within 24 hours
      - Within 48 hours
    answerIndex: 0
    explanation: The report is due within 6 hours of the order. Forty-eight hours is the time to report sheltering people above capacity.
    citations: ['59A-36.019(4)(a)']
    reviewedOn: 2027-01-10

  - id: fire-reentry
    stem: A storm has passed and your residents are still evacuated. When may they come back?
    choices:
      - When the storm warning ends and the main roads have reopened
      - When the power is back on and the owner has seen the building
      - When the county clears the area and you can meet their immediate needs
      - When the insurer has inspected and the families have agreed
    answerIndex: 2
    explanation: "Two things are needed: clearance from county emergency management, and the ability to meet residents' immediate needs. Restored power alone is not enough."
    citations: ['59A-36.019(4)(b)']
    reviewedOn: 2027-01-10

  - id: fire-evacuation-contact
    stem: While a facility is evacuated, when must its contact person be reachable by AHCA?
    choices:
      - Once a day, at an agreed time
      - From 9 a.m. to 9 p.m., every day
      - During business hours on weekdays
      - 24 hours a day, 7 days a week
    answerIndex: 3
    explanation: The contact must be available by phone around the clock until the facility is occupied again. Business hours are not enough.
    citations: ['59A-36.019(4)(e)']
    reviewedOn: 2027-01-10

  - id: fire-shelter-over-capacity
    stem: In a declared emergency, you shelter people above your licensed capacity. When must you report it to AHCA?
    choices:
      - Within 6 hours or as soon as practical
      - Within 24 hours or as soon as practical
      - Within 48 hours or as soon as practical
      - Within 96 hours or as soon as practical
    answerIndex: 2
    explanation: Report the number of extra people and the reason within 48 hours, or as soon as practical. The 6-hour deadline is for reporting an evacuation.
    citations: ['59A-36.019(5)(c)']
    reviewedOn: 2027-01-10

  - id: fire-receiving-provider-limit
    stem: Under its approved emergency plan, how long may a facility exceed capacity to take in evacuees without further AHCA approval?
    choices:
      - Up to 3 days
      - Up to 7 days
      - Up to 10 days
      - Up to 15 days
    answerIndex: 3
    explanation: A receiving facility may be over capacity for up to 15 days. It does not need new approval after only a week.
    citations: ['408.821(2)']
    reviewedOn: 2027-01-10

  - id: fire-safety-liaison
    stem: Whom must a facility designate as its primary contact for emergency operations?
    choices:
      - A resident advocate
      - A safety liaison
      - A fire watch officer
      - A medical director
    answerIndex: 1
    explanation: The law calls this person the safety liaison. A medical director is not required for this role.
    citations: ['408.821(1)']
    reviewedOn: 2027-01-10

  - id: fire-power-outage-temperature
    stem: During a power outage, the alternate power source must keep the residents' area at or below what temperature?
    choices:
      - 75°F
      - 78°F
      - 81°F
      - 85°F
    answerIndex: 2
    explanation: The emergency power rule sets the limit at 81°F. The 85°F figure comes from the general sanitation rule and is too warm here.
    isFree: true
    citations: ['59A-36.025(1)(a)']
    reviewedOn: 2027-01-10

  - id: fire-backup-cooling-duration
    stem: For how long must a facility be equipped to hold a safe temperature after it loses primary power?
    choices:
      - 24 hours
      - 48 hours
      - 72 hours
      - 96 hours
    answerIndex: 3
    explanation: The equipment must be able to do so for at least 96 hours. The 48-hour and 72-hour figures are the amounts of fuel stored on site.
    citations: ['59A-36.025(1)(a)']
    reviewedOn: 2027-01-10

  - id: fire-small-facility-fuel
    stem: Your 6-bed facility has a propane generator. No emergency has been declared. How much fuel must be stored on site?
    choices:
      - 24 hours
      - 48 hours
      - 72 hours
      - 96 hours
    answerIndex: 1
    explanation: A facility with 16 beds or fewer stores 48 hours of fuel. The 72-hour minimum starts at 17 beds.
    isFree: true
    citations: ['59A-36.025(1)(b)1.']
    reviewedOn: 2027-01-10

  - id: fire-declared-emergency-fuel
    stem: A state of emergency that may affect power is declared for your area. How much generator fuel must you now secure?
    choices:
      - 48 hours
      - 60 hours
      - 72 hours
      - 96 hours
    answerIndex: 3
    explanation: In a declared emergency you must secure 96 hours of fuel, and may use portable containers for the extra. The everyday 48 or 72 hours is no longer enough.
    citations: ['59A-36.025(1)(b)2.']
    reviewedOn: 2027-01-10

  - id: fire-piped-natural-gas
    stem: Your generator runs on piped natural gas. Does that meet the on-site fuel requirement?
    choices:
      - No, you must also store propane
      - Yes, piped natural gas meets it
      - Only if you have 16 beds or fewer
      - Only outside an evacuation zone
    answerIndex: 1
    explanation: Piped natural gas is an allowed source and satisfies the on-site fuel rule. No backup tank is required.
    citations: ['59A-36.025(1)(b)3.']
    reviewedOn: 2027-01-10

  - id: fire-cooled-area-size
    stem: When planning the area to be kept cool in an outage, how much net space per resident is the minimum?
    choices:
      - 20 square feet
      - 35 square feet
      - 60 square feet
      - 80 square feet
    answerIndex: 0
    explanation: Plan for at least 20 net square feet per resident. Eighty is the percentage of licensed beds you may use in the calculation, not an area.
    citations: ['59A-36.025(1)(a)1.']
    reviewedOn: 2027-01-10

  - id: fire-carbon-monoxide-alarm
    stem: Besides a power source and fuel, which device must the emergency power plan provide for?
    choices:
      - A battery weather radio
      - A carbon monoxide alarm
      - A portable water purifier
      - A satellite telephone
    answerIndex: 1
    explanation: The plan must cover getting and maintaining a carbon monoxide alarm. A weather radio is useful, but this rule does not require one.
    isFree: true
    citations: ['59A-36.025(1)']
    reviewedOn: 2027-01-10

  - id: fire-evacuating-facility-power-rule
    stem: Your emergency plan is to evacuate for every hurricane. Does the emergency power rule still apply to you?
    choices:
      - Yes, it applies to you just the same
      - Yes, but only with 17 or more beds
      - No, evacuating facilities are exempt
      - No, if the host facility has a generator
    answerIndex: 0
    explanation: A facility that plans to evacuate must still comply. Another facility's generator does not excuse you.
    citations: ['59A-36.025(7)(a)']
    reviewedOn: 2027-01-10

  - id: fire-heat-injury-checks
    stem: The power is out during a declared emergency and the generator is running. What must staff watch for in wellness checks?
    choices:
      - Dehydration and heat injury
      - Weight gain and swollen ankles
      - Rashes and signs of infection
      - Memory loss and low mood
    answerIndex: 0
    explanation: Your procedures must include wellness checks for dehydration and heat injury. Other problems matter too, but heat is the danger this rule addresses.
    citations: ['59A-36.025(5)(a)']
    reviewedOn: 2027-01-10

  - id: fire-power-plan-resident-notice
    stem: After first submitting its emergency power plan to the county, how soon must a facility notify residents and their legal representatives?
    choices:
      - Within 5 business days
      - Within 10 business days
      - Within 15 business days
      - Within 30 business days
    answerIndex: 0
    explanation: Written notice is due within 5 business days. The 30-day period is for sending AHCA proof that the plan was approved.
    citations: ['59A-36.025(8)(a)']
    reviewedOn: 2027-01-10

  - id: fire-defibrillator-threshold
    stem: From what size must a facility have a working automated external defibrillator on site at all times?
    choices:
      - 6 beds
      - 11 beds
      - 17 beds
      - 25 beds
    answerIndex: 2
    explanation: The requirement starts at 17 beds. A 6-bed home may have one but is not required to.
    isFree: true
    citations: ['429.255(3)(a)']
    reviewedOn: 2027-01-10

  - id: fire-first-aid-coverage
    stem: You are writing the schedule. When must someone with valid first aid and CPR cards be in the facility?
    choices:
      - Only while residents are awake
      - At all times, day and night
      - Only during meals and activities
      - Only when no nurse is on call
    answerIndex: 1
    explanation: A staff member with both must be in the building at all times. The night shift is not an exception.
    isFree: true
    citations: ['59A-36.011(5)', '59A-36.010(3)(a)5.']
    reviewedOn: 2027-01-10

  - id: fire-nurse-first-aid
    stem: A nurse will work alone tonight. Which training requirement does the nursing license satisfy by itself?
    choices:
      - CPR, but not first aid
      - Both first aid and CPR
      - Neither first aid nor CPR
      - First aid, but not CPR
    answerIndex: 3
    explanation: A nurse is treated as trained in first aid but still needs CPR certification. Certified paramedics and emergency medical technicians are the ones who meet both.
    citations: ['59A-36.011(5)(b)']
    reviewedOn: 2027-01-10

  - id: fire-online-cpr-course
    stem: An aide shows you a CPR card from a course taken entirely online. Does it meet the rule?
    choices:
      - No, only hospital courses are accepted
      - Yes, if the card has not yet expired
      - No, the student must show the skill in person
      - Yes, if the course had a written test
    answerIndex: 2
    explanation: The course must make the student perform CPR in person, with an approved provider. A current date does not make an online-only card valid.
    citations: ['59A-36.011(5)(a)']
    reviewedOn: 2027-01-10

  - id: fire-hospice-cardiac-arrest
    stem: A hospice resident with a Do Not Resuscitate Order goes into cardiac arrest. Whom must staff contact immediately?
    choices:
      - The AHCA field office
      - The local ombudsman
      - The medical examiner
      - The hospice staff
    answerIndex: 3
    explanation: Staff must contact the hospice at once, and the hospice's procedures come before the facility's. AHCA is not the first call.
    citations: ['59A-36.009(3)(b)']
    reviewedOn: 2027-01-10

  - id: fire-bedroom-keys
    stem: Residents can lock their bedroom doors. What must the facility have for emergencies?
    choices:
      - A camera inside each bedroom
      - A rule against locking at night
      - A signed waiver from each resident
      - Master or duplicate bedroom keys
    answerIndex: 3
    explanation: The facility must keep master or duplicate keys to the bedrooms. It does not have to forbid locking.
    citations: ['59A-36.014(3)(c)']
    reviewedOn: 2027-01-10

  - id: fire-emergency-record-access
    stem: The only staff member on duty wants to run a short errand and leave a trusted resident volunteer in charge. Is that allowed?
    choices:
      - Yes, if the errand takes less than 30 minutes
      - No, unless the resident is paid for the time in charge
      - No, a resident may not be left solely in charge of the others
      - Yes, if the resident can get to the emergency records
    answerIndex: 2
    explanation: A staff member with access to records for an emergency must be there whenever residents are. A resident cannot be left in charge, whether paid or not.
    citations: ['59A-36.010(3)(a)3.']
    reviewedOn: 2027-01-10

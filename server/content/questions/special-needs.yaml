topic: special-needs
questions:
  - id: needs-bedridden-standard-limit
    stem: A resident of a facility with only a standard license becomes bedridden and is not in hospice. For how many days in a row may she stay in that condition?
    choices:
      - 3 days
      - 7 days
      - 14 days
      - 30 days
    answerIndex: 1
    explanation: The limit is 7 days in a row. The 14-day limit applies only with an extended congregate care license.
    isFree: true
    citations: ['429.26(1)(d)']
    reviewedOn: 2027-01-10

  - id: needs-bedridden-ecc-limit
    stem: How many days in a row may a resident be bedridden in a facility licensed for extended congregate care?
    choices:
      - 7 days
      - 10 days
      - 14 days
      - 21 days
    answerIndex: 2
    explanation: Extended congregate care allows up to 14 days in a row. Seven days is the limit without that license.
    citations: ['429.26(1)(d)3.', '59A-36.021(4)(b)1.']
    reviewedOn: 2027-01-10

  - id: needs-stage-two-pressure-sore
    stem: A home health nurse is treating a resident's stage 2 pressure sore. The resident must be discharged if it has not improved within what time?
    choices:
      - 7 days
      - 14 days
      - 21 days
      - 30 days
    answerIndex: 3
    explanation: If a practitioner documents no improvement within 30 days, the resident must be discharged. Seven and 14 days are limits on being bedridden.
    isFree: true
    citations: ['59A-36.006(4)(b)']
    reviewedOn: 2027-01-10

  - id: needs-admission-pressure-sore
    stem: Four people apply to a facility with a standard license. None is in hospice. Who cannot be admitted?
    choices:
      - A person who uses a CPAP machine at night
      - A person with HIV who is otherwise eligible
      - A person who needs two helpers to transfer
      - A person who has a stage 3 pressure sore
    answerIndex: 3
    explanation: A stage 3 or 4 pressure sore rules out admission. Needing help to transfer does not, even when it takes more than one person.
    citations: ['59A-36.006(1)(a)']
    reviewedOn: 2027-01-10

  - id: needs-significant-change
    stem: Which of these counts as a significant change in a resident?
    choices:
      - Ordinary ups and downs in daily mood
      - A slow decline that comes with aging
      - An unplanned change in weight
      - A cold that lasts for a few days
    answerIndex: 2
    explanation: Unplanned weight change is a significant change, as are a stroke and entering hospice. Gradual decline from aging and short illnesses are not.
    isFree: true
    citations: ['59A-36.002(35)']
    reviewedOn: 2027-01-10

  - id: needs-significant-change-contact
    stem: A resident shows a significant change in health. Whom must the facility contact?
    choices:
      - The AHCA field office and the local ombudsman council
      - The health care provider and another party, such as the family
      - The family only, who then decide whether to call a doctor
      - The resident's pharmacy and the county health department
    answerIndex: 1
    explanation: The facility contacts the resident's provider and also someone such as family, a guardian or a case manager. Calling only the family is not enough.
    citations: ['59A-36.007(1)(d)']
    reviewedOn: 2027-01-10

  - id: needs-reassessment-interval
    stem: With no significant change, how often does a resident under a standard license need a face-to-face medical examination?
    choices:
      - Every 6 months
      - Every year
      - Every 2 years
      - Every 3 years
    answerIndex: 3
    explanation: The examination is repeated at least every 3 years, or sooner after a significant change. The yearly assessment is for extended congregate care.
    citations: ['59A-36.006(4)']
    reviewedOn: 2027-01-10

  - id: needs-activity-minimum
    stem: What is the minimum for scheduled activities each week?
    choices:
      - 5 days and 10 hours
      - 5 days and 12 hours
      - 6 days and 12 hours
      - 7 days and 14 hours
    answerIndex: 2
    explanation: Activities must be offered on at least 6 days and total at least 12 hours. Twelve hours on weekdays alone falls one day short.
    isFree: true
    citations: ['59A-36.007(2)(c)']
    reviewedOn: 2027-01-10

  - id: needs-activity-television
    stem: You are totaling this week's activity hours. Which time does not count?
    choices:
      - Attending a day program at a senior center
      - Watching a one-time event of special interest on TV
      - Watching the usual evening television shows
      - Joining a scheduled exercise class in the lounge
    answerIndex: 2
    explanation: Everyday television does not count. A special one-time broadcast that interests residents does count, and so do day programs they choose to attend.
    citations: ['59A-36.007(2)(c)']
    reviewedOn: 2027-01-10

  - id: needs-limited-mental-health-threshold
    stem: You are thinking about admitting mental health residents. How many does it take before a limited mental health license is required?
    choices:
      - One
      - Two
      - Three
      - Five
    answerIndex: 0
    explanation: Serving even one mental health resident requires the license. There is no allowance for one or two.
    isFree: true
    citations: ['429.075', '59A-36.020(1)(a)']
    reviewedOn: 2027-01-10

  - id: needs-mental-health-resident-definition
    stem: Who meets the legal definition of a mental health resident?
    choices:
      - A person who gets SSI for a mental disorder and optional state supplementation
      - A person who gets SSI for a physical disability and optional state supplementation
      - A person who gets retirement benefits and sees a psychiatrist every month
      - A person who pays privately and takes daily medication for a mental disorder
    answerIndex: 0
    explanation: The definition depends on disability income or Supplemental Security Income (SSI) for a mental disorder, with optional state supplementation. A diagnosis or medication alone is not enough.
    citations: ['429.02(18)', '394.4574(1)']
    reviewedOn: 2027-01-10

  - id: needs-mental-health-initial-training
    stem: After a facility gets a limited mental health license, what training do the administrator and direct contact staff need?
    choices:
      - 2 hours within 30 days
      - 3 hours within 3 months
      - 4 hours within 6 months
      - 6 hours within 6 months
    answerIndex: 3
    explanation: They need at least 6 hours within 6 months, provided or approved by the Department of Children and Families. Three hours is the later continuing education.
    citations: ['429.075(1)', '59A-36.011(9)(a)1.']
    reviewedOn: 2027-01-10

  - id: needs-mental-health-continuing-education
    stem: After initial limited mental health training, how much continuing education on mental health is required?
    choices:
      - 3 hours every 2 years
      - 6 hours every 2 years
      - 8 hours every 2 years
      - 12 hours every 2 years
    answerIndex: 0
    explanation: The minimum is 3 hours every 2 years, and it may be taken online. Six hours is the length of the initial training.
    citations: ['59A-36.011(9)(a)2.']
    reviewedOn: 2027-01-10

  - id: needs-support-plan-authors
    stem: Who prepares a community living support plan, in consultation with the administrator?
    choices:
      - The local ombudsman and an AHCA field surveyor
      - The facility's nurse and the consultant pharmacist
      - The resident's family and the primary care physician
      - The resident and the mental health case manager
    answerIndex: 3
    explanation: The resident and the mental health case manager write the plan together. It is not written for the resident by family or medical staff.
    isFree: true
    citations: ['429.02(8)']
    reviewedOn: 2027-01-10

  - id: needs-support-plan-update
    stem: A mental health resident's behavioral health has been stable. How often must the community living support plan still be updated?
    choices:
      - Every month
      - Every 3 months
      - Every 6 months
      - Every year
    answerIndex: 3
    explanation: The plan is updated at least yearly, and also after a significant change in behavioral health. Quarterly updates are for extended congregate care service plans.
    citations: ['59A-36.020(2)(c)3.h.']
    reviewedOn: 2027-01-10

  - id: needs-support-plan-refusal
    stem: A mental health resident refuses to sign the community living support plan. What must happen?
    choices:
      - The administrator signs in the place of the resident
      - The case manager adds a statement that the resident refused
      - The case manager asks a court to approve the plan
      - The facility gives the resident a notice of discharge
    answerIndex: 1
    explanation: The case manager notes that the resident was asked and refused. The administrator signs for the facility, not in the resident's place.
    citations: ['59A-36.020(2)(c)3.g.']
    reviewedOn: 2027-01-10

  - id: needs-cooperative-agreement-purpose
    stem: What must a cooperative agreement with a mental health care provider explain?
    choices:
      - How to get emergency and after-hours care
      - How roommates will be chosen and changed
      - How the resident's monthly rent will be paid
      - How the resident's personal funds will be held
    answerIndex: 0
    explanation: The agreement gives directions for reaching emergency and after-hours care. Rent and other charges belong in the resident's contract.
    citations: ['429.02(9)']
    reviewedOn: 2027-01-10

  - id: needs-mental-health-good-faith-request
    stem: A mental health resident arrives without the required documents. To show good faith, how soon after admission must you make a documented request?
    choices:
      - Within 24 hours
      - Within 48 hours
      - Within 72 hours
      - Within 30 days
    answerIndex: 2
    explanation: A documented request within 72 hours counts as a good faith effort. Thirty days is when the documents themselves are due.
    citations: ['59A-36.020(2)(c)5.']
    reviewedOn: 2027-01-10

  - id: needs-mental-health-hospital-return
    stem: A mental health resident returns from a crisis stabilization unit under the same contract. Is a new placement assessment needed?
    choices:
      - No, this is not a new admission
      - Yes, before the resident comes back
      - No, unless the stay was over 3 days
      - Yes, within 72 hours of the return
    answerIndex: 0
    explanation: A return from a hospital or crisis unit is not a new admission. What triggers a new assessment is a break that needs a new contract, not the length of the stay.
    citations: ['59A-36.020(2)(c)2.b.']
    reviewedOn: 2027-01-10

  - id: needs-involuntary-examination-record
    stem: Your limited mental health facility starts an involuntary mental health examination of a resident. What must it document?
    choices:
      - The written consent of the family
      - The end of the resident's contract
      - The advance approval from AHCA
      - The circumstances that led to it
    answerIndex: 3
    explanation: The facility must record what led to the examination. The rule does not call for family consent or for ending the contract.
    citations: ['59A-36.020(3)(d)']
    reviewedOn: 2027-01-10

  - id: needs-state-hospital-evaluation
    stem: A state mental hospital's discharge evaluation can serve as the placement assessment. How recent must it be at admission?
    choices:
      - Within 14 days
      - Within 60 days
      - Within 90 days
      - Within 180 days
    answerIndex: 2
    explanation: It counts if it was completed in the 90 days before admission. Thirty days after admission is the deadline for giving the documentation to the administrator.
    citations: ['394.4574(2)(a)']
    reviewedOn: 2027-01-10

  - id: needs-ecc-purpose
    stem: What is the main purpose of extended congregate care?
    choices:
      - To let residents stay in a familiar place as they become more impaired
      - To give 24-hour nursing supervision to residents leaving a hospital
      - To provide secure housing for residents with a serious mental illness
      - To give short-term skilled rehabilitation to residents after surgery
    answerIndex: 0
    explanation: Extended congregate care lets residents age in place. It does not turn the facility into a nursing home with 24-hour nursing supervision.
    isFree: true
    citations: ['429.07(3)(b)']
    reviewedOn: 2027-01-10

  - id: needs-ecc-service-plan-deadline
    stem: A resident starts extended congregate care today, with a preliminary plan in place. When is the written service plan due?
    choices:
      - Within 7 days
      - Within 14 days
      - Within 30 days
      - Within 60 days
    answerIndex: 1
    explanation: The written service plan is due within 14 days. Thirty days is the period for a mental health resident's support plan.
    citations: ['59A-36.021(6)(b)']
    reviewedOn: 2027-01-10

  - id: needs-ecc-service-plan-review
    stem: How often must an extended congregate care service plan be reviewed and updated?
    choices:
      - Every month
      - Every quarter
      - Every 6 months
      - Every year
    answerIndex: 1
    explanation: The plan is reviewed and updated quarterly. It is the nursing assessment that is done monthly.
    citations: ['59A-36.021(6)(d)']
    reviewedOn: 2027-01-10

  - id: needs-ecc-health-assessment
    stem: Once a resident receives extended congregate care, how often is a new health assessment required?
    choices:
      - At least every year
      - At least every 2 years
      - At least every 3 years
      - At least every 5 years
    answerIndex: 0
    explanation: These residents need a new health assessment at least once a year. The 3-year interval applies to other residents.
    citations: ['59A-36.021(5)']
    reviewedOn: 2027-01-10

  - id: needs-ecc-excluded-service
    stem: An applicant for extended congregate care is not in hospice. Which need rules out admission?
    choices:
      - Total help with bathing and dressing
      - Feeding through a nasogastric tube
      - Use of a CPAP machine every night
      - Help from two people with transfers
    answerIndex: 1
    explanation: Nasogastric tube feeding is one of the excluded nursing services. CPAP is the stated exception to the ban on airway management.
    citations: ['59A-36.021(4)(a)']
    reviewedOn: 2027-01-10

  - id: needs-ecc-staff-training
    stem: What in-service training do direct care staff in an extended congregate care program need after they are hired?
    choices:
      - 1 hour within 30 days
      - 2 hours within 6 months
      - 4 hours within 6 months
      - 6 hours within 12 months
    answerIndex: 1
    explanation: Direct care staff need at least 2 hours within 6 months. Four hours is the initial training for the administrator and the program's supervisor.
    citations: ['59A-36.011(8)(c)']
    reviewedOn: 2027-01-10

  - id: needs-managed-risk
    stem: What does "managed risk" mean?
    choices:
      - Having a resident sign away the right to sue over an unsafe decision
      - Buying enough liability insurance to cover injuries to the residents
      - Stopping a resident from making any decision that could lead to an injury
      - Explaining the risks of a resident's decision and reviewing them over time
    answerIndex: 3
    explanation: Staff discuss the service plan with the resident, explain what a decision may lead to, and review it from time to time. It informs the choice instead of taking it away.
    citations: ['429.02(15)']
    reviewedOn: 2027-01-10

  - id: needs-limited-nursing-order
    stem: A daughter asks your nurse to begin a limited nursing service for her father. What is needed first?
    choices:
      - An order for the service from a health care practitioner
      - An approval letter from the AHCA field office
      - A note from the administrator in the record
      - A written request signed by the daughter
    answerIndex: 0
    explanation: Limited nursing services need a practitioner's order, with a copy in the resident's file. A family request cannot take its place.
    citations: ['59A-36.022(2)(c)']
    reviewedOn: 2027-01-10

  - id: needs-limited-nursing-assessment
    stem: How often does a resident who receives a limited nursing service need a nursing assessment?
    choices:
      - At least weekly
      - At least monthly
      - At least quarterly
      - At least yearly
    answerIndex: 1
    explanation: A nursing assessment is required at least once a month. A quarterly schedule would miss two out of three.
    citations: ['59A-36.022(3)(c)']
    reviewedOn: 2027-01-10

  - id: needs-limited-nursing-example
    stem: Which is an example of limited nursing services?
    choices:
      - Help with choosing and putting on clothes
      - Care of casts, braces and splints
      - Rides to and from medical appointments
      - Nursing supervision around the clock
    answerIndex: 1
    explanation: Limited nursing services include routine dressings and care of casts, braces and splints. They are not for people who need 24-hour nursing supervision.
    citations: ['429.02(14)']
    reviewedOn: 2027-01-10

  - id: needs-hospice-continued-residency
    stem: A terminally ill resident no longer meets the residency criteria but wants to stay. Which is one of the conditions?
    choices:
      - A licensed hospice sets up a care plan with the facility
      - AHCA grants a written waiver for that one resident
      - The facility gets an extended congregate care license
      - The resident signs a Do Not Resuscitate Order form
    answerIndex: 0
    explanation: The resident may stay if admitted to a licensed hospice, both sides agree, and an interdisciplinary care plan is in place and on file. No specialty license is needed.
    isFree: true
    citations: ['59A-36.006(4)(c)']
    reviewedOn: 2027-01-10

  - id: needs-hospice-staff-scope
    stem: A resident has been admitted to hospice and now needs total help with bathing and dressing. May facility staff give it?
    choices:
      - No, unless a nurse is in the room to watch
      - No, only hospice employees may give it
      - Yes, but for no more than 7 days in a row
      - Yes, within their training and licensure
    answerIndex: 3
    explanation: Staff may give a hospice resident total help with daily activities, within their own training and licensure. The 7-day limit is about bedridden residents who are not in hospice.
    citations: ['59A-36.006(4)(f)']
    reviewedOn: 2027-01-10

  - id: needs-supervision-definition
    stem: An aide reminds a resident to brush his teeth and gives spoken cues while he does it himself. What does the law call this?
    choices:
      - Respite care
      - Limited nursing
      - Total help
      - Supervision
    answerIndex: 3
    explanation: Reminding, watching and giving spoken cues are supervision. It is not total help, because the resident does the task himself.
    isFree: true
    citations: ['429.02(27)']
    reviewedOn: 2027-01-10

  - id: needs-activities-of-daily-living
    stem: Which of these is an activity of daily living as the law defines it?
    choices:
      - Grooming
      - Banking
      - Shopping
      - Housekeeping
    answerIndex: 0
    explanation: 'Activities of daily living are self-care tasks: walking, bathing, dressing, eating, grooming and toileting. Shopping is part of daily life but is not self-care.'
    citations: ['429.02(1)']
    reviewedOn: 2027-01-10

  - id: needs-assistive-device-definition
    stem: Which of these is not an assistive device under the law?
    choices:
      - A recliner lift the resident works alone
      - A cane used to prevent falls
      - A total body lift
      - A four-wheeled walker
    answerIndex: 2
    explanation: Total body lifts and motorized sit-to-stand lifts are excluded. A recliner lift does count when the resident can operate it without help.
    citations: ['429.02(6)']
    reviewedOn: 2027-01-10

  - id: needs-assistive-device-record
    stem: A resident moves in with her own walker. What is the facility's duty?
    choices:
      - Replace it with a walker that the facility has bought
      - Record it in her resident file and make sure that it is used safely
      - Nothing, because the walker is her personal property
      - Store it and bring it out only when staff can walk along
    answerIndex: 1
    explanation: The facility documents each device and is responsible for its safe use. That is true even when the resident owns it.
    citations: ['59A-36.007(9)']
    reviewedOn: 2027-01-10

  - id: needs-third-party-communication
    stem: A home health agency treats a stable resident twice a week. How often must the facility communicate with the agency, at a minimum?
    choices:
      - Every 7 days
      - Every 14 days
      - Every 30 days
      - Every 90 days
    answerIndex: 2
    explanation: Documented communication is needed at least every 30 days, and at any significant change. Quarterly contact is too seldom.
    citations: ['59A-36.007(6)(c)']
    reviewedOn: 2027-01-10

  - id: needs-third-party-unreachable
    stem: You cannot reach a resident's outside therapy provider for an update. What must the record show?
    choices:
      - At least two attempts on two separate days
      - At least one attempt made by certified mail
      - At least two attempts on the same business day
      - At least three attempts within the same week
    answerIndex: 0
    explanation: Record two or more attempts on different days, with the name, method, date and time. Two calls on one day are not enough.
    citations: ['59A-36.007(6)(c)4.']
    reviewedOn: 2027-01-10

  - id: needs-weight-record-interval
    stem: How often must weight be recorded for a resident who gets help with activities of daily living?
    choices:
      - Every week
      - Every month
      - Every 3 months
      - Every 6 months
    answerIndex: 3
    explanation: The weight record starts at admission and is updated twice a year for these residents. Monthly weights may be good practice but are not the rule's minimum.
    citations: ['59A-36.015(3)(f)']
    reviewedOn: 2027-01-10

  - id: needs-portable-oxygen-admission
    stem: An applicant needs help regulating portable oxygen. When may a facility with a standard license admit him?
    choices:
      - When the administrator has passed core training
      - When his family signs a release of liability
      - When an aide has the 6-hour medication training
      - When it has a nurse to help him or teach him
    answerIndex: 3
    explanation: The facility needs a nurse, on staff or by contract, to give the help or train the resident. Medication training does not qualify an aide to regulate oxygen.
    citations: ['59A-36.006(1)(b)']
    reviewedOn: 2027-01-10

  - id: needs-independent-travel
    stem: A capable resident likes to take the bus to the library alone. What should the facility do?
    choices:
      - Allow it only with a relative's written permission
      - Forbid it, since residents must stay on the grounds
      - Allow it, and keep a general awareness of where he is
      - Allow it only when a staff member goes with him
    answerIndex: 2
    explanation: Residents may travel in the community on their own, while the facility keeps a general awareness of their whereabouts. An escort is not required.
    isFree: true
    citations: ['59A-36.007(1)(c)']
    reviewedOn: 2027-01-10

  - id: needs-vulnerable-adult-definition
    stem: Who is a vulnerable adult under the adult protection law?
    choices:
      - A 16-year-old whose physical disability impairs daily self-care
      - A healthy 66-year-old who lives alone on a very small income
      - A 30-year-old whose developmental disability impairs self-care
      - A healthy 80-year-old who manages all daily activities alone
    answerIndex: 2
    explanation: A vulnerable adult is 18 or older and is less able to manage daily living or self-protection because of a disability or the effects of aging. Old age alone is not enough.
    citations: ['415.102(28)']
    reviewedOn: 2027-01-10

  - id: needs-emergency-placement-capacity
    stem: The Department of Children and Families asks for a temporary emergency placement, but all your licensed beds are filled. What applies?
    choices:
      - You may go over capacity for up to 30 days
      - You may not go over your licensed capacity
      - You may accept if the person has a medical examination
      - You may accept and leave the person off the census
    answerIndex: 1
    explanation: An emergency placement counts in the census and cannot put you over capacity. The 30 days is only an exemption from the medical examination.
    citations: ['59A-36.006(2)(f)']
    reviewedOn: 2027-01-10

  - id: needs-daily-living-training
    stem: A new direct care worker is not a nurse, CNA or home health aide. How much training on resident behavior, needs and daily living help is due within 30 days?
    choices:
      - 1 hour
      - 2 hours
      - 3 hours
      - 6 hours
    answerIndex: 2
    explanation: This in-service training takes 3 hours. One hour is the length of other in-service subjects, such as resident rights.
    citations: ['59A-36.011(3)(d)']
    reviewedOn: 2027-01-10

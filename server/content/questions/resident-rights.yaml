topic: resident-rights
questions:
  - id: rights-relocation-notice
    stem: A facility decides to end a resident's stay. There is no medical emergency and no harmful conduct. What is the least notice it must give?
    choices:
      - 14 days
      - 30 days
      - 45 days
      - 60 days
    answerIndex: 2
    explanation: The resident gets at least 45 days of notice, with the reasons in writing. Thirty days is the notice for a rate increase, not for a move.
    isFree: true
    isSample: true
    citations: ['429.28(1)(k)']
    reviewedOn: 2027-01-10

  - id: rights-visiting-hours
    stem: At a minimum, during which hours may a resident have visitors?
    choices:
      - 7 a.m. to 7 p.m.
      - 8 a.m. to 8 p.m.
      - 9 a.m. to 9 p.m.
      - 10 a.m. to 10 p.m.
    answerIndex: 2
    explanation: Visits must be allowed at least from 9 a.m. to 9 p.m. Another 12-hour span, such as 8 to 8, leaves out part of the protected time.
    isFree: true
    citations: ['429.28(1)(d)']
    reviewedOn: 2027-01-10

  - id: rights-suspected-abuse-report
    stem: An aide has good reason to suspect that a coworker hit a resident, but has no proof. What does the law require of the aide?
    choices:
      - Collect proof first, then call the central abuse hotline
      - Write it down and report it if it happens a second time
      - Report it to the central abuse hotline immediately
      - Tell the administrator, who decides whether to report
    answerIndex: 2
    explanation: Reasonable suspicion is enough, and the person who has it must report right away. Telling the administrator does not replace the report to the hotline.
    isFree: true
    citations: ['415.1034(1)(a)']
    reviewedOn: 2027-01-10

  - id: rights-unopened-mail
    stem: A letter from a bank arrives for a resident who manages her own affairs. What should staff do?
    choices:
      - Give it to her unopened
      - Copy it for her resident file
      - Send it to her next of kin
      - Open it to check for bills
    answerIndex: 0
    explanation: Residents have the right to private communication, which includes getting mail unopened. Opening it to be helpful still violates that right.
    isFree: true
    citations: ['429.28(1)(d)']
    reviewedOn: 2027-01-10

  - id: rights-spouses-share-room
    stem: A husband and wife both live in your facility and ask to share a room. What applies?
    choices:
      - They need their children's consent
      - They must have the same care needs
      - They need a written order from a physician
      - They have the right to share a room
    answerIndex: 3
    explanation: Spouses who are both residents have the right to share a room. The right does not depend on a physician's order or on family approval.
    isFree: true
    citations: ['429.28(1)(g)']
    reviewedOn: 2027-01-10

  - id: rights-religious-services
    stem: A church-owned facility holds a prayer service each morning. A resident does not want to go. What may the facility do?
    choices:
      - Respect the choice and not require attendance
      - Require attendance, but let the resident stay silent
      - Require attendance if the house rules mention it
      - Require attendance at only one service each week
    answerIndex: 0
    explanation: No resident can be made to attend a religious service. A house rule or church ownership does not change that.
    citations: ['429.28(1)(i)']
    reviewedOn: 2027-01-10

  - id: rights-relocation-notice-contents
    stem: Besides the reasons for the move, what must a resident be given with a relocation notice?
    choices:
      - A copy of the facility's latest inspection report
      - A list of three other licensed facilities nearby
      - A signed approval from the AHCA field office
      - The toll-free phone number of the ombudsman program
    answerIndex: 3
    explanation: The notice must say that the ombudsman program can help, and give its statewide toll-free number. A list of other facilities may be useful but is not required.
    citations: ['429.28(1)(k)']
    reviewedOn: 2027-01-10

  - id: rights-relocation-notice-exception
    stem: You need a resident to move sooner than the usual notice period allows. Which reason permits that?
    choices:
      - Another person has offered to pay more for the same room
      - The resident is two weeks late with the monthly payment
      - A physician certifies the need for an emergency move to more skilled care
      - The resident's family often complains about the facility's staff
    answerIndex: 2
    explanation: The exceptions are a physician-certified emergency move and a pattern of conduct that harms or offends other residents. Late payment is not one of them.
    citations: ['429.28(1)(k)']
    reviewedOn: 2027-01-10

  - id: rights-guardian-relocation-notice
    stem: A court has found a resident mentally incapacitated. Who must get the advance notice of a nonemergency move?
    choices:
      - The resident's physician
      - The judge in the case
      - The AHCA field office
      - The resident's guardian
    answerIndex: 3
    explanation: The guardian must get at least 45 days of notice. A physician's role is to certify an emergency move, not to receive this notice.
    citations: ['429.28(1)(k)']
    reviewedOn: 2027-01-10

  - id: rights-retaliation-witness
    stem: A resident testifies against the facility at a hearing. The owner wants to give him notice to leave because of it. Is that allowed?
    choices:
      - No, unless the hearing was off site
      - Yes, if the facility won the hearing
      - Yes, with 45 days of written notice
      - No, it is prohibited retaliation
    answerIndex: 3
    explanation: A facility may not send a resident away for being a witness, inside or outside the facility. Giving full notice does not make retaliation legal.
    citations: ['429.28(5)']
    reviewedOn: 2027-01-10

  - id: rights-retaliatory-termination-fine
    stem: A facility ends the stay of a resident who used a protected right, and cannot show good cause in court. What fine must AHCA impose?
    choices:
      - $500
      - $1,000
      - $2,500
      - $10,000
    answerIndex: 2
    explanation: The fine is $2,500, on top of any other penalty. The $500 figure belongs to other violations, such as background screening.
    citations: ['429.28(6)']
    reviewedOn: 2027-01-10

  - id: rights-grievance-right
    stem: To whom may a resident bring a grievance?
    choices:
      - Only to the ombudsman assigned to the area
      - Only to the administrator, in writing
      - To staff, governing officials or any other person
      - To outsiders only after staff have replied
    answerIndex: 2
    explanation: Residents may complain to anyone, without interference or reprisal. The facility must have a grievance procedure, but residents need not use it first.
    isFree: true
    citations: ['429.28(1)(l)']
    reviewedOn: 2027-01-10

  - id: rights-rights-notice-nonreader
    stem: A new resident cannot read the posted notice of rights. What must the administrator make sure of?
    choices:
      - That the notice is read or explained to the resident
      - That a relative signs it for the resident
      - That a copy is placed in the resident's file
      - That the resident signs a waiver of the notice
    answerIndex: 0
    explanation: The notice must be read or explained to residents who cannot read. Filing a copy does not tell the resident anything.
    citations: ['429.28(2)']
    reviewedOn: 2027-01-10

  - id: rights-complaint-numbers-font
    stem: What is the smallest type allowed for the posted complaint telephone numbers?
    choices:
      - 10-point
      - 12-point
      - 14-point
      - 18-point
    answerIndex: 2
    explanation: The numbers must be in 14-point type or larger, near a phone that residents can use. Ordinary 12-point text is too small.
    citations: ['59A-36.007(5)(c)']
    reviewedOn: 2027-01-10

  - id: rights-bill-of-rights-posting
    stem: Where must the Resident Bill of Rights, or the ombudsman's summary of it, appear?
    choices:
      - In the administrator's office and on the facility website
      - In the staff break room and in each personnel record
      - In every resident's bathroom and on the weekly menu
      - In an open resident area and in the admission package
    answerIndex: 3
    explanation: It must be posted in full view where residents can freely go, and be part of the admission package. An office is not a freely accessible resident area.
    citations: ['59A-36.007(5)(a)']
    reviewedOn: 2027-01-10

  - id: rights-resident-work
    stem: Your house rules list chores. Which one may residents be required to do without pay?
    choices:
      - Fold towels for the whole house
      - Clean their own sleeping area
      - Wash the dishes after dinner
      - Sweep the shared dining room
    answerIndex: 1
    explanation: The house rules or the contract can make residents clean their own room or apartment. Work for the whole house, even light work, must be paid.
    isFree: true
    citations: ['59A-36.007(5)(e)']
    reviewedOn: 2027-01-10

  - id: rights-telephone-each-floor
    stem: A 40-bed facility houses residents on three floors of one building. They have no private phones. What is the minimum?
    choices:
      - An accessible phone on each floor
      - An accessible phone in each bedroom
      - One accessible phone in the main lobby
      - One accessible phone per 20 residents
    answerIndex: 0
    explanation: With a capacity of 17 or more, each floor where residents live needs a phone that is easy to reach. One lobby phone is not enough.
    citations: ['59A-36.007(5)(f)']
    reviewedOn: 2027-01-10

  - id: rights-choice-of-provider
    stem: A doctor visits your facility weekly. A new resident wants to keep her own doctor. What applies?
    choices:
      - You may require a switch if her doctor is far away
      - You may require a switch after her first 30 days
      - You may not require her to switch to the doctor who visits
      - You may require a switch if it is in the house rules
    answerIndex: 2
    explanation: A facility cannot make a resident use a particular health care provider. Putting it in the house rules does not make it allowed.
    isFree: true
    citations: ['59A-36.007(3)(c)']
    reviewedOn: 2027-01-10

  - id: rights-employee-as-guardian
    stem: Which role may a facility's owner or employee never take for a resident?
    choices:
      - Representative payee for benefits
      - Emergency contact on a form
      - Holder of a power of attorney
      - Guardian of the resident
    answerIndex: 3
    explanation: Owners and staff may not be a resident's guardian, trustee or conservator. Serving as payee or under a power of attorney is allowed, with a surety bond.
    isFree: true
    citations: ['429.27(2)']
    reviewedOn: 2027-01-10

  - id: rights-cash-safekeeping-limit
    stem: A resident asks you to keep some cash safe in the facility, and you agree. What is the most you may hold this way?
    choices:
      - $100
      - $200
      - $500
      - $1,000
    answerIndex: 2
    explanation: The limit for cash kept in the facility is $500, with full records. Personal effects have their own $500 limit, and the two do not add up to $1,000 in cash.
    citations: ['429.27(3)']
    reviewedOn: 2027-01-10

  - id: rights-trust-fund-statement
    stem: How often must a facility that holds a resident's trust funds give the resident a statement, if no court orders otherwise?
    choices:
      - At least every month
      - At least every 3 months
      - At least every 6 months
      - At least every 2 years
    answerIndex: 1
    explanation: The statement is due at least every 3 months. Monthly statements are for transactions made under a power of attorney.
    citations: ['429.27(4)']
    reviewedOn: 2027-01-10

  - id: rights-power-of-attorney-statement
    stem: An administrator holds a resident's power of attorney and pays her bills. How often must she get a written statement of those transactions?
    choices:
      - Every week
      - Every month
      - Every quarter
      - Every year
    answerIndex: 1
    explanation: The statement is due monthly, with a copy in her file. Quarterly statements are for trust funds that the facility holds.
    citations: ['429.27(2)']
    reviewedOn: 2027-01-10

  - id: rights-payee-surety-bond
    stem: As representative payee, a facility receives an average of $3,000 a month for its residents. How large must its surety bond be?
    choices:
      - $1,500
      - $3,000
      - $6,000
      - $9,000
    answerIndex: 2
    explanation: The bond must be twice the average monthly amount received, which is $6,000. A bond equal to one month is too small.
    citations: ['429.27(2)']
    reviewedOn: 2027-01-10

  - id: rights-borrowing-resident-funds
    stem: A caregiver borrows $100 of a resident's personal funds and promises to repay it. How does the law treat this?
    choices:
      - As a first-degree misdemeanor
      - As a third-degree felony offense
      - As legal if it is repaid in 30 days
      - As legal if the administrator agrees
    answerIndex: 0
    explanation: Borrowing a resident's personal funds is a first-degree misdemeanor. Paying the money back does not make it legal.
    citations: ['429.27(6)(a)']
    reviewedOn: 2027-01-10

  - id: rights-power-of-attorney-misuse
    stem: What offense does a staff member commit by misusing money obtained through a resident's power of attorney?
    choices:
      - A third-degree felony
      - A first-degree misdemeanor
      - A first-degree felony
      - A second-degree misdemeanor
    answerIndex: 0
    explanation: Misusing these funds is a third-degree felony. The first-degree misdemeanor covers other acts, such as borrowing from a resident.
    citations: ['429.27(6)(b)']
    reviewedOn: 2027-01-10

  - id: rights-commingled-funds
    stem: You hold personal money for five residents. Which banking arrangement is allowed?
    choices:
      - The administrator's own account, with a receipt kept for each purchase
      - The facility's operating account, with a written accounting for each person
      - One residents' account, with a single combined total for the group
      - One residents' account, with a written accounting for each person
    answerIndex: 3
    explanation: Residents' money may share one account if each person has a separate accounting. It may never be mixed with the facility's money, however good the records are.
    citations: ['59A-36.013(2)']
    reviewedOn: 2027-01-10

  - id: rights-deceased-resident-funds
    stem: A resident dies, and a personal representative has been appointed. Who gets the money that you hold in trust?
    choices:
      - The personal representative
      - The Health Care Trust Fund
      - The resident's surviving spouse
      - The resident's oldest child
    answerIndex: 0
    explanation: The funds go to the personal representative. A spouse or next of kin named on the beneficiary form receives them only when no representative has been appointed.
    citations: ['429.27(7)']
    reviewedOn: 2027-01-10

  - id: rights-separate-charge-consent
    stem: You want to charge a resident's account for a hair salon service outside the monthly rate. What do you need first?
    choices:
      - Written consent and an itemized statement given in advance
      - Approval from a relative and a note in the resident's record
      - A price list posted in a common area for at least 30 days
      - Spoken consent and an itemized receipt given after the service
    answerIndex: 0
    explanation: A separate charge needs the resident's specific written consent and an itemized statement beforehand, attached to the contract. A spoken yes is not enough.
    citations: ['429.27(5)']
    reviewedOn: 2027-01-10

  - id: rights-failure-to-report-offense
    stem: What offense is it to knowingly and willfully fail to report suspected abuse of a vulnerable adult?
    choices:
      - A noncriminal civil infraction
      - A second-degree misdemeanor
      - A third-degree felony offense
      - A first-degree misdemeanor
    answerIndex: 1
    explanation: Failing to report, or stopping someone else from reporting, is a second-degree misdemeanor. The third-degree felony is for knowingly making a false report.
    citations: ['415.111(1)']
    reviewedOn: 2027-01-10

  - id: rights-good-faith-immunity
    stem: A caregiver honestly reports suspected abuse by someone else. The investigation finds none. What is the caregiver's legal position?
    choices:
      - Liable for the cost of the investigation
      - Immune from civil and criminal liability
      - Open to dismissal for making the report
      - Immune from criminal liability, but not civil
    answerIndex: 1
    explanation: A person who reports in good faith is protected from both civil and criminal liability. The report does not have to turn out to be right.
    citations: ['415.1036(1)']
    reviewedOn: 2027-01-10

  - id: rights-retaliation-presumption
    stem: An employee is demoted after reporting abuse. Within what time after the report is the demotion presumed to be retaliation?
    choices:
      - 30 days
      - 60 days
      - 90 days
      - 120 days
    answerIndex: 3
    explanation: A harmful job change within 120 days of the report is presumed to be retaliation, unless shown otherwise. The protection does not end at 90 days.
    citations: ['415.1036(2)']
    reviewedOn: 2027-01-10

  - id: rights-identify-exploitation
    stem: A trusted caregiver tricks a frail resident into signing checks and keeps the money. What does the law call this?
    choices:
      - Abandonment
      - Self-neglect
      - Physical abuse
      - Exploitation
    answerIndex: 3
    explanation: Using trust and deception to take a vulnerable adult's money is exploitation. Neglect is about missing care, not about taking property.
    isFree: true
    citations: ['415.102(8)']
    reviewedOn: 2027-01-10

  - id: rights-neglect-single-incident
    stem: One time, a caregiver carelessly leaves a dependent resident in a hot van, at serious risk of death. Can this be neglect?
    choices:
      - No, neglect needs a pattern of conduct
      - Yes, one careless incident can be enough
      - Yes, but only if the resident is injured
      - No, neglect needs an intent to cause harm
    answerIndex: 1
    explanation: A single careless act is neglect when it could reasonably lead to serious injury or a substantial risk of death. Neither a pattern nor an actual injury is needed.
    citations: ['415.102(16)']
    reviewedOn: 2027-01-10

  - id: rights-abuse-definition
    stem: Which statement about the legal meaning of abuse of a vulnerable adult is true?
    choices:
      - An omission can never be abuse
      - Relatives cannot commit abuse
      - Only physical harm can be abuse
      - A willful threat can be abuse
    answerIndex: 3
    explanation: Abuse includes willful acts, threats and omissions that are likely to seriously harm physical, mental or emotional health. It does not have to leave a physical injury.
    citations: ['415.102(1)']
    reviewedOn: 2027-01-10

  - id: rights-abuse-report-agency
    stem: Which agency must receive reports of abuse, neglect or exploitation of a resident?
    choices:
      - The Department of Children and Families
      - The environmental unit of the health department
      - The county emergency management agency
      - The Florida Department of Elder Affairs
    answerIndex: 0
    explanation: These reports go to the Department of Children and Families. Despite its name, the Department of Elder Affairs is not the agency that the law names.
    citations: ['429.23(6)']
    reviewedOn: 2027-01-10

  - id: rights-essential-caregiver
    stem: A resident names her son as her essential caregiver. How much in-person visiting must you allow him, on top of other visits?
    choices:
      - At least 1 hour a day
      - At least 2 hours a day
      - At least 4 hours a day
      - At least 8 hours a day
    answerIndex: 1
    explanation: An essential caregiver gets at least 2 hours daily in addition to other visiting. One hour is not enough, and you may not require him to give care.
    citations: ['408.823(2)(b)']
    reviewedOn: 2027-01-10

  - id: rights-visitor-policy-limits
    stem: You are updating your visitation policy. Which requirement is not allowed?
    choices:
      - Visitors must show proof of vaccination
      - Visitors must get infection control education
      - Visitors must be screened as staff are
      - Visitors must wear the same masks as staff
    answerIndex: 0
    explanation: A visitation policy may not ask for proof of any vaccination. Screening and protective equipment are allowed if they are no stricter than the rules for staff.
    citations: ['408.823(2)(a)']
    reviewedOn: 2027-01-10

  - id: rights-dnro-admission-condition
    stem: An owner wants every new resident to sign a Do Not Resuscitate Order before moving in. Is this allowed?
    choices:
      - Yes, if the contract clearly states the policy
      - No, it can never be made a condition of admission
      - No, unless the resident is receiving hospice care
      - Yes, if the facility has no nurse on its staff
    answerIndex: 1
    explanation: A facility may never make this order a condition of admission or treatment. Writing the policy into the contract does not make it legal.
    citations: ['59A-36.009(1)(a)', '59A-36.009(2)']
    reviewedOn: 2027-01-10

  - id: rights-dnro-copy-color
    stem: A resident has a signed Do Not Resuscitate Order, DH Form 1896. What color must the copy in the record be?
    choices:
      - Green
      - White
      - Yellow
      - Light blue
    answerIndex: 2
    explanation: The record must hold a yellow copy. An ordinary white photocopy does not meet the rule.
    citations: ['59A-36.009(1)(b)']
    reviewedOn: 2027-01-10

  - id: rights-personal-belongings
    stem: A resident wants to keep his own armchair in his room. When may the facility say no?
    choices:
      - When the contract does not list the chair
      - When it prefers that all rooms have the same furniture
      - When the chair does not match the decor
      - When it can show that keeping the chair would be unsafe
    answerIndex: 3
    explanation: Residents may keep their own things unless the facility shows that it is unsafe, impractical or against other residents' rights. Appearance is not a valid reason.
    citations: ['429.28(1)(c)']
    reviewedOn: 2027-01-10

  - id: rights-transfer-needs-agreement
    stem: An owner has two facilities and wants to move a competent resident from one to the other. What is needed?
    choices:
      - Getting approval from both of the administrators
      - Consulting the resident and getting agreement
      - Giving the resident spoken notice a day ahead
      - Showing that the monthly rate will not change
    answerIndex: 1
    explanation: A resident cannot be moved between facilities without being consulted and agreeing. Common ownership or an equal price does not remove that need.
    citations: ['429.26(2)']
    reviewedOn: 2027-01-10

  - id: rights-ombudsman-entry
    stem: When may a representative of the Long-Term Care Ombudsman Program enter a facility to check compliance?
    choices:
      - Unannounced, with no advance notice
      - Only together with an AHCA surveyor
      - Only when a resident invites them
      - After 24 hours of written notice
    answerIndex: 0
    explanation: Ombudsman representatives have the right to enter unannounced. They need no invitation or appointment.
    citations: ['429.34(1)']
    reviewedOn: 2027-01-10

  - id: rights-admission-documents-language
    stem: A new resident does not understand English, and you have no translated admission documents. What must you do?
    choices:
      - Have the resident sign the English papers with a witness
      - Explain the policies to someone who can tell the resident
      - Refer the resident to a facility that uses that language
      - Delay the admission until a certified translation is made
    answerIndex: 1
    explanation: You must explain your policies to a relative, friend or other person who can communicate them to the resident. A witnessed signature does not help the resident understand.
    citations: ['59A-36.006(3)(c)']
    reviewedOn: 2027-01-10

  - id: rights-rights-survey-method
    stem: How must a renewal survey check that residents' rights are protected?
    choices:
      - By private, informal talks with a sample of the residents
      - By sworn statements from direct care staff
      - By a questionnaire mailed to every family
      - By a group meeting that the administrator leads
    answerIndex: 0
    explanation: Surveyors talk privately and informally with some residents, and consult the ombudsman council. A meeting led by the administrator is not private.
    citations: ['429.28(3)(b)']
    reviewedOn: 2027-01-10

  - id: rights-contract-cannot-waive-duties
    stem: A resident signs a contract clause that frees the facility from one of its duties under the assisted living law. What is the effect?
    choices:
      - The duty ends once it is signed
      - The facility still has the duty
      - The duty is paused for one year
      - The duty ends if it is notarized
    answerIndex: 1
    explanation: No contract term can release a facility from what the law or rules require. The resident's signature makes no difference.
    citations: ['429.24(5)']
    reviewedOn: 2027-01-10

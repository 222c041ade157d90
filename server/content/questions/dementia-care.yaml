topic: dementia-care
questions:
  - id: dementia-written-information
    stem: A new employee starts today. What must the employee receive on dementia upon beginning work?
    choices:
      - A competency test on the most common forms of the disease
      - Basic written information about interacting with people who have dementia
      - A 4-hour classroom course on the stages of Alzheimer's disease
      - A written list of all the residents who have a dementia diagnosis
    answerIndex: 1
    explanation: Every employee gets basic written information at the start. The hours of training have later deadlines.
    isFree: true
    citations: ['430.5025(4)(a)']
    reviewedOn: 2027-01-10

  - id: dementia-one-hour-deadline
    stem: How soon after starting work must an employee who gives personal care finish the 1-hour dementia training?
    choices:
      - Within 7 days
      - Within 30 days
      - Within 3 months
      - Within 7 months
    answerIndex: 1
    explanation: The 1-hour program is due within 30 days. Seven months is the deadline for the additional 3 hours in a facility without specialized dementia care.
    isFree: true
    citations: ['430.5025(4)(b)']
    reviewedOn: 2027-01-10

  - id: dementia-one-hour-cost
    stem: You are budgeting for the state's 1-hour dementia training. How is it offered?
    choices:
      - Online, at no cost
      - In person, at no cost
      - In person, for a set fee
      - Online, for a set fee
    answerIndex: 0
    explanation: The state must make this training available online for free. You do not have to pay or send staff to a class.
    citations: ['430.5025(4)(b)1.']
    reviewedOn: 2027-01-10

  - id: dementia-one-hour-content
    stem: Which subject is part of the 1-hour dementia training?
    choices:
      - How to choose medications for people with dementia
      - How to apply a restraint to a person with dementia
      - How to diagnose which form of dementia a person has
      - How to communicate and interact with people who have dementia
    answerIndex: 3
    explanation: The hour covers the basics, the signs and symptoms, and skills for communicating and interacting. Staff learn to notice signs, not to diagnose.
    citations: ['430.5025(4)(b)1.']
    reviewedOn: 2027-01-10

  - id: dementia-one-hour-portability
    stem: A new aide has a record of finishing the 1-hour dementia training at another assisted living facility. Must she take it again?
    choices:
      - Yes, within 30 days of starting at your facility
      - No, but only if both facilities have one owner
      - Yes, if she took it more than 12 months ago
      - No, it need not be repeated for a new employer
    answerIndex: 3
    explanation: The training carries over when an employee moves to another covered provider. A new job does not restart the 30-day deadline.
    citations: ['430.5025(4)(b)3.']
    reviewedOn: 2027-01-10

  - id: dementia-training-record-copy
    stem: An aide asks in writing for proof that he finished the 1-hour dementia training. What must the facility do?
    choices:
      - Give him a copy of his training completion record
      - Send the record only to his next employer
      - Hold the record until his last day of work
      - Tell him to take the program a second time
    answerIndex: 0
    explanation: The facility keeps the record and gives the employee a copy on written request, in line with its written policies. It does not go only to the next employer.
    citations: ['430.5025(4)(b)2.']
    reviewedOn: 2027-01-10

  - id: dementia-additional-training-standard
    stem: Your facility has a standard license and offers no specialized dementia care. After the first hour, what dementia training does a personal care aide need?
    choices:
      - 1 more hour within 60 days of hire
      - 2 more hours within 3 months of hire
      - 3 more hours within 7 months of hire
      - 4 more hours within 12 months of hire
    answerIndex: 2
    explanation: Personal care staff need 3 more hours within 7 months. The extra 4 hours apply only where specialized dementia care is offered, and are due sooner.
    isFree: true
    citations: ['430.5025(4)(d)']
    reviewedOn: 2027-01-10

  - id: dementia-additional-training-content
    stem: Which subject must the additional 3 hours of dementia training include?
    choices:
      - Behavior management
      - Menu planning
      - Medicaid billing
      - Wound dressing
    answerIndex: 0
    explanation: The 3 hours cover behavior management, independence, working with families, activities, the environment and ethics. Menu planning belongs to food service training.
    citations: ['430.5025(4)(d)']
    reviewedOn: 2027-01-10

  - id: dementia-specialized-three-hour-deadline
    stem: Your facility advertises and provides specialized dementia care. How soon after hire must staff with regular resident contact finish the additional 3 hours?
    choices:
      - Within 30 days
      - Within 3 months
      - Within 6 months
      - Within 7 months
    answerIndex: 1
    explanation: In specialized care, the 3 hours are due within 3 months. The 7-month deadline is for facilities without specialized care.
    citations: ['430.5025(4)(e)']
    reviewedOn: 2027-01-10

  - id: dementia-specialized-advanced-training
    stem: In a specialized dementia care facility, what must personal care staff finish within 6 months of hire, beyond the 1-hour and 3-hour courses?
    choices:
      - 1 more hour
      - 2 more hours
      - 3 more hours
      - 4 more hours
    answerIndex: 3
    explanation: They need 4 more hours of dementia-specific training. The 3-hour course is an earlier step and is not repeated.
    citations: ['430.5025(4)(e)']
    reviewedOn: 2027-01-10

  - id: dementia-advanced-training-content
    stem: Which subject must the 4-hour dementia-specific training cover?
    choices:
      - The steps for renewing a license
      - The use of portable fire extinguishers
      - The rules for resident trust funds
      - The stages of Alzheimer's disease
    answerIndex: 3
    explanation: It covers understanding dementia, its stages, communication, medical information and stress management. Fire safety is taught separately.
    citations: ['430.5025(4)(e)2.']
    reviewedOn: 2027-01-10

  - id: dementia-continuing-education-hours
    stem: In a specialized dementia care facility, how much dementia continuing education do personal care staff need each calendar year?
    choices:
      - 1 hour
      - 2 hours
      - 3 hours
      - 4 hours
    answerIndex: 3
    explanation: They need at least 4 hours every calendar year. Two hours is only the most that may come from on-the-job training.
    isFree: true
    citations: ['430.5025(4)(e)']
    reviewedOn: 2027-01-10

  - id: dementia-on-the-job-limit
    stem: An administrator coaches an aide on dementia care for 5 hours this year while the aide works. How much counts as continuing education?
    choices:
      - 1 hour
      - 2 hours
      - 4 hours
      - 5 hours
    answerIndex: 1
    explanation: On-the-job training counts for no more than 2 hours a year. It cannot fill the whole 4-hour requirement.
    citations: ['430.5025(4)(e)3.']
    reviewedOn: 2027-01-10

  - id: dementia-continuing-education-increment
    stem: What is the smallest block of on-the-job dementia training that may be documented as continuing education?
    choices:
      - 5 minutes
      - 10 minutes
      - 15 minutes
      - 60 minutes
    answerIndex: 2
    explanation: The smallest block is a quarter of an hour. Sessions do not have to last a full hour.
    citations: ['430.5025(4)(e)3.']
    reviewedOn: 2027-01-10

  - id: dementia-continuing-education-topic
    stem: Your facility advertises and provides specialized dementia care. You are planning an aide's dementia continuing education for this year. What rule applies to the topics?
    choices:
      - All must be approved by an AHCA surveyor in advance
      - At least one must be chosen by the residents' families
      - At least one must be a topic the aide did not cover last year
      - All must be the same topics as were covered last year
    answerIndex: 2
    explanation: At least one of the dementia-specific topics must be one the aide was not trained in during the previous calendar year. Repeating last year's program is not enough.
    citations: ['430.5025(4)(e)3.']
    reviewedOn: 2027-01-10

  - id: dementia-personal-care-definition
    stem: Under the dementia training law, which duty is personal care?
    choices:
      - Preparing the residents' daily meals
      - Mopping the facility's hallways
      - Helping a resident get dressed
      - Washing the residents' laundry
    answerIndex: 2
    explanation: Personal care is in-person help, such as with daily activities or medication. Laundry, housekeeping and food preparation are excluded, though they serve residents.
    citations: ['430.5025(2)(c)']
    reviewedOn: 2027-01-10

  - id: dementia-regular-contact-definition
    stem: A receptionist gives no care but talks with residents in person every day. What does the dementia training law call this?
    choices:
      - Regular contact
      - Companion service
      - Personal care
      - Direct supervision
    answerIndex: 0
    explanation: Duties other than personal care that may involve daily in-person interaction are regular contact. Talking with residents at a desk is not personal care.
    citations: ['430.5025(2)(e)']
    reviewedOn: 2027-01-10

  - id: dementia-limited-mental-health-exemption
    stem: An aide works in a facility licensed for limited mental health. How does the dementia training law apply?
    choices:
      - The aide is exempt from all of the dementia training
      - The aide must complete twice the usual training hours
      - The aide must complete every part, with no exemption
      - The aide is exempt from one part of the training
    answerIndex: 3
    explanation: These employees are exempt only from the additional 3-hour training. The written information and the 1-hour program still apply.
    citations: ['429.52(1)(b)']
    reviewedOn: 2027-01-10

  - id: dementia-orientation-credit
    stem: A new aide finishes the 1-hour dementia training before meeting any residents. What may that hour count toward?
    choices:
      - The 2-hour preservice orientation
      - The first aid and CPR requirement
      - The 1-hour safe food handling training
      - The 6-hour medication training
    answerIndex: 0
    explanation: Taken before contact with residents, the hour may count toward preservice orientation. It does not replace any medication training.
    citations: ['429.52(1)(c)']
    reviewedOn: 2027-01-10

  - id: dementia-nursing-assistant-credit
    stem: How may a certified nursing assistant use the hours of required dementia training?
    choices:
      - In place of the core training for administrators
      - In place of a level 2 background screening
      - Toward the hours needed to become a practical nurse
      - Toward the training hours needed to keep the certification
    answerIndex: 3
    explanation: The hours may count toward maintaining nursing assistant certification. They give no credit toward a nursing license.
    citations: ['430.5025(7)']
    reviewedOn: 2027-01-10

  - id: dementia-secured-area-training
    stem: A facility does not advertise dementia care. Which feature still brings it under the rule on Alzheimer's disease training?
    choices:
      - It maintains a secured area
      - It employs a full-time nurse
      - It has more than 16 licensed beds
      - It has more than one floor
    answerIndex: 0
    explanation: The rule covers facilities that advertise special dementia care or that keep secured areas. The number of beds plays no part.
    citations: ['59A-36.011(10)']
    reviewedOn: 2027-01-10

  - id: dementia-physician-notice-deadline
    stem: Staff recognize that a resident is showing new signs of dementia. How soon must the facility notify a physician?
    choices:
      - Within 7 days
      - Within 14 days
      - Within 30 days
      - Within 60 days
    answerIndex: 2
    explanation: A licensed physician must be notified within 30 days after staff acknowledge the signs. Sixty days is too late.
    isFree: true
    citations: ['429.26(7)']
    reviewedOn: 2027-01-10

  - id: dementia-physician-notice-purpose
    stem: Why must a physician be told when a resident shows signs of cognitive impairment?
    choices:
      - To rule out an underlying physical condition as a cause
      - To approve a move to a locked memory care unit
      - To order medication that prevents wandering
      - To begin the process of naming a guardian
    answerIndex: 0
    explanation: The purpose is to check whether an underlying physical condition is contributing. It is not a step toward guardianship or a move.
    isFree: true
    citations: ['429.26(7)']
    reviewedOn: 2027-01-10

  - id: dementia-unresponsive-representative
    stem: A resident's confusion turns out to come from a treatable condition. Her representative does not respond. What must the facility do?
    choices:
      - Give the resident a 45-day notice to leave the facility
      - Ask a court to name the administrator as her guardian
      - Arrange the needed care with a suitable health care provider
      - Wait until the representative gives written consent
    answerIndex: 2
    explanation: When the representative is missing or unresponsive, the facility itself arranges the care. It may not simply keep waiting.
    citations: ['429.26(7)']
    reviewedOn: 2027-01-10

  - id: dementia-memory-care-license-threshold
    stem: Once the memory care license requirement applies, what is the smallest number of memory care residents that requires the license?
    choices:
      - One
      - Three
      - Six
      - Seventeen
    answerIndex: 0
    explanation: Serving a single memory care resident is enough, and so is advertising memory care services. The 17-bed line from other rules does not apply.
    isFree: true
    citations: ['429.076']
    reviewedOn: 2027-01-10

  - id: dementia-supportive-services-exception
    stem: A facility offers residents with dementia only optional supportive services that are open to all residents, and follows the advertising rules. Does it need a memory care license?
    choices:
      - Yes, once three or more residents use the services
      - No, supportive services alone do not require it
      - Yes, any resident with dementia makes it necessary
      - No, as long as it has 16 or fewer licensed beds
    answerIndex: 1
    explanation: Optional supportive services available to everyone do not require the license. A dementia diagnosis by itself does not trigger it.
    citations: ['429.076']
    reviewedOn: 2027-01-10

  - id: dementia-memory-care-resident-definition
    stem: When is a resident with dementia a "memory care resident" under the law?
    choices:
      - Only when the signed contract with the resident lists the specialized dementia care
      - When the facility represents that it gives specialized care for the dementia
      - Only when the resident lives in a locked or secured part of the building
      - When a court has found the resident unable to manage personal affairs
    answerIndex: 1
    explanation: What matters is that the facility claims to provide specialized care, services or activities for the dementia. This is so whether or not the contract lists them.
    citations: ['429.02(16)']
    reviewedOn: 2027-01-10

  - id: dementia-memory-care-license-prerequisite
    stem: Which license must a facility maintain in order to get a memory care services license?
    choices:
      - A limited mental health license
      - An extended congregate care license
      - A limited nursing license
      - A standard license
    answerIndex: 3
    explanation: The memory care license is added to a standard license and renews with it. No other specialty license is needed.
    citations: ['429.076(1)']
    reviewedOn: 2027-01-10

  - id: dementia-memory-care-rule-deadline
    stem: By what date does the law require AHCA to adopt minimum standards for memory care licenses?
    choices:
      - July 1, 2026
      - January 1, 2027
      - June 1, 2027
      - July 1, 2028
    answerIndex: 2
    explanation: The rules are due by June 1, 2027. That is the middle of the year, not January. Facilities count their own deadline from the day the rules take effect.
    citations: ['429.076(2)']
    reviewedOn: 2027-01-10

  - id: dementia-existing-facility-deadline
    stem: Your facility is already licensed and serves memory care residents. Once the memory care rules take effect, how long do you have to get the new license?
    choices:
      - 30 days
      - 3 months
      - 6 months
      - 12 months
    answerIndex: 2
    explanation: An existing facility has 6 months from the rules' effective date. It cannot wait a year or until its next renewal.
    citations: ['429.076(4)']
    reviewedOn: 2027-01-10

  - id: dementia-memory-care-awake-staff
    stem: What staffing must the memory care license rules require?
    choices:
      - At least one staff member for every five residents
      - At least one staff member awake and on duty at all hours
      - At least one registered nurse on duty at all hours
      - At least one staff member on call during the night
    answerIndex: 1
    explanation: The rules must require at least one awake staff member on duty at all hours. Being on call is not the same as being awake and on duty.
    citations: ['429.076(2)(e)']
    reviewedOn: 2027-01-10

  - id: dementia-restricted-advertising-terms
    stem: You will not seek a memory care license. Under the rules that the law calls for, which phrase must stay out of your advertising?
    choices:
      - Supportive services
      - Personal services
      - Dementia care
      - Assisted living
    answerIndex: 2
    explanation: '"Dementia care," "memory care" and "Alzheimer''s care" are among the terms reserved for licensed facilities. You may still advertise supportive services.'
    citations: ['429.076(2)(h)']
    reviewedOn: 2027-01-10

  - id: dementia-unable-to-obtain-license
    stem: A facility shows AHCA that it cannot reasonably get a memory care license. What is one condition for continuing to serve its current memory care residents?
    choices:
      - It accepts no new memory care residents
      - It moves those residents to one hallway
      - It hires a licensed nurse to work on every shift
      - It lowers the rates those residents pay
    answerIndex: 0
    explanation: It must stop accepting new memory care residents, notify the current ones and help them move if asked. The law does not ask for lower rates.
    citations: ['429.076(5)(a)']
    reviewedOn: 2027-01-10

  - id: dementia-resident-chooses-to-remain
    stem: After notice that the facility cannot get a memory care license, a resident's caregiver decides that the resident will stay. What must the facility do?
    choices:
      - Have the caregiver sign a release of all legal claims
      - Ask the ombudsman to approve the caregiver's decision
      - Stop all of the memory care services within 30 days
      - Add the memory care services to the resident's contract
    answerIndex: 3
    explanation: The facility amends the contract and keeps records of when and how the services are given. The services continue instead of stopping.
    citations: ['429.076(5)(b)']
    reviewedOn: 2027-01-10

  - id: dementia-special-care-disclosure
    stem: A family asks about the special Alzheimer's care that your facility says it provides. What must you give them?
    choices:
      - The care plan of a resident who has a similar diagnosis
      - A list of the families of your current dementia residents
      - A copy of the advertisement or document describing that care
      - The training certificates of all your personal care staff
    answerIndex: 2
    explanation: Anyone who asks gets a copy of the advertisement or document that explains what makes the care special. Staff certificates are not part of it. This section applies until the memory care license rules are adopted.
    citations: ['429.177']
    reviewedOn: 2027-01-10

  - id: dementia-special-care-activities
    stem: What must a facility that advertises special care for Alzheimer's disease offer?
    choices:
      - Activities designed for people with cognitive impairment
      - A monthly visit from a neurologist for every resident
      - A registered nurse who is on duty during every shift of the week
      - A private bedroom for every resident who has dementia
    answerIndex: 0
    explanation: It must offer activities made for people who are cognitively impaired. A round-the-clock nurse is not required. This section applies until the memory care license rules are adopted.
    citations: ['429.178']
    reviewedOn: 2027-01-10

  - id: dementia-elopement-drills
    stem: What is the minimum number of resident elopement drills per year?
    choices:
      - '1'
      - '2'
      - '6'
      - '12'
    answerIndex: 1
    explanation: A facility holds at least two a year, and all administrators and direct care staff take part. Six is the number of fire drills in a legacy facility with sprinklers.
    isFree: true
    citations: ['429.41(1)(k)']
    reviewedOn: 2027-01-10

  - id: dementia-elopement-identification
    stem: A resident with dementia is at risk of eloping. Besides her name, what must the identification she carries show?
    choices:
      - Her diagnosis and a list of her current medications
      - Her physician's name, address and phone number
      - Her date of birth and her Social Security number
      - The facility's name, address and phone number
    answerIndex: 3
    explanation: It must show her name and how to reach the facility, and staff make a daily effort to check that she has it. Medical details are not required.
    citations: ['59A-36.007(7)(a)1.']
    reviewedOn: 2027-01-10

  - id: dementia-elopement-photo
    stem: A resident begins to wander and is assessed as at risk for elopement. What must now be on file for staff and law enforcement?
    choices:
      - A photo identification
      - A court order for custody
      - A set of fingerprints
      - A tracking device number
    answerIndex: 0
    explanation: The file needs a photo identification as soon as the risk is assessed. The rule does not require a tracking device.
    citations: ['59A-36.007(7)(a)2.']
    reviewedOn: 2027-01-10

  - id: dementia-elopement-response
    stem: A resident with dementia is not in her room and no one has seen her. What must your elopement procedures call for?
    choices:
      - An immediate search of the whole facility and its grounds
      - A one-hour wait to see whether she comes back
      - A call to AHCA for approval before any search
      - A search by all staff, pausing other residents' care
    answerIndex: 0
    explanation: The procedures must provide for an immediate search, with set duties and contacts. Care of the other residents has to continue during it.
    isFree: true
    citations: ['59A-36.007(7)(b)']
    reviewedOn: 2027-01-10

  - id: dementia-elopement-risk-assessment
    stem: A resident had no health assessment before admission. How soon must a provider assess the risk of elopement?
    choices:
      - Within 3 calendar days
      - Within 7 calendar days
      - Within 14 calendar days
      - Within 30 calendar days
    answerIndex: 3
    explanation: Every resident must be assessed within 30 calendar days of admission. Fourteen days is the deadline for a restraint care plan.
    citations: ['59A-36.007(7)(a)']
    reviewedOn: 2027-01-10

  - id: dementia-prohibited-restraint
    stem: What does the law say about Posey restraints?
    choices:
      - They are allowed only during the night
      - They are prohibited, whoever orders them
      - They are allowed with the family's consent
      - They are allowed with a physician's order
    answerIndex: 1
    explanation: Posey restraints are banned. Other physical restraints may be used with a physician's order and consent, but that does not extend to these.
    isFree: true
    citations: ['429.41(1)(j)']
    reviewedOn: 2027-01-10

  - id: dementia-chemical-restraint-definition
    stem: A drug that is not needed for any medical symptom is used to keep a wandering resident still, for the staff's convenience. What is this called?
    choices:
      - A memory care service
      - A supportive service
      - A chemical restraint
      - A managed risk measure
    answerIndex: 2
    explanation: A drug that limits movement and is used for convenience or discipline, not for treatment, is a chemical restraint. Managed risk is about a resident's own informed choices.
    citations: ['429.02(7)']
    reviewedOn: 2027-01-10

  - id: dementia-restraint-care-plan
    stem: A physician prescribes a physical restraint for a resident with dementia. When must the written care plan be ready?
    choices:
      - Within 30 days, and the device may be used meanwhile
      - Within 14 days, and before the device is used
      - Within 30 days, and before the device is used
      - Within 14 days, and the device may be used meanwhile
    answerIndex: 1
    explanation: The plan is due within 14 days of the prescription and must exist before first use. The 14 days is not a period of use without a plan.
    citations: ['59A-36.007(8)']
    reviewedOn: 2027-01-10

  - id: dementia-fluctuating-ability
    stem: A resident with dementia can undo her lap belt on some days but not on others. How must the belt be treated?
    choices:
      - As a restraint only on her bad days
      - As a physical restraint at all times
      - As personal property with no rules
      - As an assistive device at all times
    answerIndex: 1
    explanation: When the ability to remove a device comes and goes, it counts as a physical restraint and all the restraint rules apply. Its status does not change from day to day.
    citations: ['59A-36.007(8)(c)']
    reviewedOn: 2027-01-10

  - id: dementia-emergency-plan-identification
    stem: What must the emergency management plan do about residents with Alzheimer's disease?
    choices:
      - Provide for sedating them during transport
      - Assign them to go home with their families
      - Identify them, since they may need special help
      - Send them to a hospital before every storm
    answerIndex: 2
    explanation: The plan must identify residents with dementia or limited mobility who may need specialized help. It does not have to hand them over to families or hospitals.
    citations: ['59A-36.019(1)(e)']
    reviewedOn: 2027-01-10

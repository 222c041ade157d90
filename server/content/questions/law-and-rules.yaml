topic: law-and-rules
questions:
  - id: law-administrator-minimum-age
    stem: What is the minimum age for the administrator of an assisted living facility?
    choices:
      - 18 years
      - 19 years
      - 21 years
      - 25 years
    answerIndex: 2
    explanation: An administrator must be 21 or older. Being a legal adult at 18 is not enough to run a facility.
    isFree: true
    citations: ['59A-36.010(1)(a)1.', '429.02(2)']
    reviewedOn: 2027-01-10

  - id: law-continuing-education-hours
    stem: How much continuing education must an administrator complete?
    choices:
      - 6 hours every 2 years
      - 12 hours every 2 years
      - 24 hours every 2 years
      - 26 hours every 2 years
    answerIndex: 1
    explanation: Administrators need at least 12 contact hours in each 2-year period. The figure of 26 hours is the minimum length of core training, not of continuing education.
    isFree: true
    citations: ['429.52(5)', '59A-36.011(1)(c)']
    reviewedOn: 2027-01-10

  - id: law-core-test-passing-score
    stem: What is the lowest score that passes the core competency test?
    choices:
      - 65%
      - 70%
      - 75%
      - 80%
    answerIndex: 2
    explanation: You need 75% or more. Many other exams pass at 70%, but that score fails this one.
    isFree: true
    citations: ['59A-36.011(1)(b)']
    reviewedOn: 2027-01-10

  - id: law-rate-increase-notice
    stem: You plan to raise a resident's monthly rate for the same services. What is the least written notice you must give?
    choices:
      - 14 days
      - 30 days
      - 45 days
      - 60 days
    answerIndex: 1
    explanation: The contract must promise written notice 30 days or more before a rate goes up. The 45-day notice is for relocating a resident or ending residency.
    isFree: true
    citations: ['429.24(2)', '59A-36.018(1)(d)']
    reviewedOn: 2027-01-10

  - id: law-adverse-incident-preliminary-report
    stem: An adverse incident happens in your facility. How soon is the preliminary report due to the Agency for Health Care Administration (AHCA)?
    choices:
      - Within 1 business day
      - Within 3 business days
      - Within 7 calendar days
      - Within 15 calendar days
    answerIndex: 0
    explanation: The preliminary report is due within 1 business day, through the online portal. The 15-day deadline is for the full report.
    isFree: true
    citations: ['429.23(3)']
    reviewedOn: 2027-01-10

  - id: law-adverse-incident-full-report
    stem: What must the full adverse incident report include, and when is it due?
    choices:
      - A signed statement from the resident's family, within 30 days
      - The results of the facility's investigation, within 15 days
      - A signed statement from the resident's family, within 15 days
      - The results of the facility's investigation, within 30 days
    answerIndex: 1
    explanation: The full report is due within 15 days and tells AHCA what your investigation found. Waiting 30 days is too late, and a family statement is not what the law asks for.
    citations: ['429.23(4)']
    reviewedOn: 2027-01-10

  - id: law-adverse-incident-definition
    stem: You are reviewing this month's events. Which one is an adverse incident?
    choices:
      - A resident goes to the hospital because heart disease got worse
      - A resident breaks a hip after staff leave a spill on the hallway floor
      - A resident gets a small bruise that needs no medical care
      - A resident dies in hospice care from a long-term illness
    answerIndex: 1
    explanation: A broken bone from an event that staff could control is an adverse incident. A hospital transfer caused only by the resident's own illness is not.
    citations: ['429.23(2)']
    reviewedOn: 2027-01-10

  - id: law-class-one-fine
    stem: What is the range of the fine for each class I violation?
    choices:
      - $100 to $200
      - $500 to $1,000
      - $1,000 to $5,000
      - $5,000 to $10,000
    answerIndex: 3
    explanation: Class I is the most serious class and costs $5,000 to $10,000 per violation. The range of $1,000 to $5,000 belongs to class II.
    isFree: true
    citations: ['429.19(2)(a)']
    reviewedOn: 2027-01-10

  - id: law-class-three-corrected
    stem: A facility is cited for a class III violation and corrects it within the time given. What happens to the fine?
    choices:
      - The fine is cut in half
      - It drops to a class IV fine
      - The full fine is still due
      - No fine may be imposed
    answerIndex: 3
    explanation: A class III violation that is fixed on time cannot be fined. It is class I and class II violations that are fined even after correction.
    citations: ['408.813(2)(c)']
    reviewedOn: 2027-01-10

  - id: law-violation-class-direct-threat
    stem: A condition directly threatens residents' health, but there is no imminent danger and death or serious harm is not likely. Which class of violation is it?
    choices:
      - Class I
      - Class II
      - Class III
      - Class IV
    answerIndex: 1
    explanation: A direct threat that falls short of class I is class II. Class III covers threats that are only indirect or potential.
    citations: ['408.813(2)']
    reviewedOn: 2027-01-10

  - id: law-plan-of-correction-deadline
    stem: AHCA tells you that a plan of correction is required and sets no special deadline. How long do you have to file it?
    choices:
      - 5 calendar days
      - 10 calendar days
      - 21 calendar days
      - 30 calendar days
    answerIndex: 1
    explanation: The plan is due 10 calendar days after you are notified. The usual 30 days is the time to correct the deficiency, not to file the plan.
    citations: ['408.811(5)']
    reviewedOn: 2027-01-10

  - id: law-renewal-window
    stem: Your license expires later this year. When must AHCA receive the renewal application?
    choices:
      - 10 to 30 days before it expires
      - 30 to 60 days before it expires
      - 60 to 120 days before it expires
      - 120 to 180 days before it expires
    answerIndex: 2
    explanation: 'The application must arrive 60 to 120 days before expiration. Earlier is not safer: one that arrives more than 120 days ahead is sent back.'
    isFree: true
    citations: ['408.806(2)(a)']
    reviewedOn: 2027-01-10

  - id: law-administrator-change-notice
    stem: An owner replaces the administrator. How soon must the owner tell AHCA about the change?
    choices:
      - Within 10 days
      - Within 30 days
      - Within 90 days
      - Within 120 days
    answerIndex: 0
    explanation: AHCA must hear of the change within 10 days. The 90-day period is for sending proof of the new administrator's education and core training.
    citations: ['429.176']
    reviewedOn: 2027-01-10

  - id: law-administrator-facility-limit
    stem: Facilities are on separate sites, not on one campus. How many may one administrator supervise at most?
    choices:
      - One
      - Two
      - Three
      - Five
    answerIndex: 2
    explanation: One administrator may supervise up to three facilities. The limit is not one, but an administrator with several must appoint managers in writing.
    citations: ['59A-36.010(1)(c)']
    reviewedOn: 2027-01-10

  - id: law-minimum-staff-hours
    stem: Your facility has 6 residents and no day care or respite clients. What are the minimum staff hours per week?
    choices:
      - 168 hours
      - 212 hours
      - 253 hours
      - 294 hours
    answerIndex: 1
    explanation: From 6 to 15 residents, the minimum is 212 hours a week. The 168-hour minimum applies only up to 5 residents.
    citations: ['59A-36.010(3)(a)1.']
    reviewedOn: 2027-01-10

  - id: law-staff-hours-excluded-duties
    stem: You are adding up weekly staff hours. Whose hours must you leave out?
    choices:
      - A caregiver who also cooks lunch
      - A nurse who gives medications
      - An aide who works the night shift
      - A cook who only prepares food
    answerIndex: 3
    explanation: Staff who do only food preparation, clerical work or maintenance do not count. A caregiver who also cooks still counts, because cooking is not the only duty.
    citations: ['59A-36.010(3)(a)7.']
    reviewedOn: 2027-01-10

  - id: law-administrator-absence
    stem: The administrator will be away for 4 days and there is no manager. Who may be left in charge?
    choices:
      - A staff member aged 21 or older, on site and named in writing
      - A staff member aged 18 or older, on site and named in writing
      - A capable resident aged 21 or older, on site and named in writing
      - A staff member aged 21 or older, at home and reachable by phone
    answerIndex: 0
    explanation: For an absence over 48 hours, the person in charge must be a staff member who is at least 21, present, and designated in writing. Being reachable by phone is not enough.
    citations: ['59A-36.010(3)(a)6.']
    reviewedOn: 2027-01-10

  - id: law-preservice-orientation
    stem: You hire an aide who has never taken core training. What orientation is required?
    choices:
      - At least 6 hours, within the first 30 days of work
      - At least 2 hours, before any contact with residents
      - At least 2 hours, within the first 30 days of work
      - At least 6 hours, before any contact with residents
    answerIndex: 1
    explanation: The orientation lasts 2 hours or more and comes before the aide interacts with residents. The 30-day window applies to several in-service trainings, not to orientation.
    isFree: true
    citations: ['429.52(1)(a)', '59A-36.011(2)']
    reviewedOn: 2027-01-10

  - id: law-staff-health-statement
    stem: A new caregiver starts today. When is the provider's statement showing no signs of communicable disease due?
    choices:
      - Within 7 days
      - Within 14 days
      - Within 30 days
      - Within 6 months
    answerIndex: 2
    explanation: The statement is due within 30 days after work begins. Six months is how old the examination may be, not the deadline.
    citations: ['59A-36.010(2)(a)']
    reviewedOn: 2027-01-10

  - id: law-tuberculosis-documentation
    stem: How often must a staff member's negative tuberculosis examination be documented?
    choices:
      - Every 6 months
      - Every year
      - Every 2 years
      - Every 5 years
    answerIndex: 1
    explanation: Proof is needed every year. It does not follow the 2-year license cycle.
    citations: ['59A-36.010(2)(a)1.']
    reviewedOn: 2027-01-10

  - id: law-medical-examination-window
    stem: A private-pay resident is moving into a facility with a standard license. When may the required medical examination take place?
    choices:
      - Up to 90 days before admission or 14 days after
      - Up to 60 days before admission or 30 days after
      - Up to 30 days before admission or 60 days after
      - Up to 14 days before admission or 90 days after
    answerIndex: 1
    explanation: The examination counts if it is done in the 60 days before or the 30 days after admission. The numbers are easy to reverse, but 60 days after admission is too late.
    isFree: true
    citations: ['429.26(5)', '59A-36.006(2)(a)']
    reviewedOn: 2027-01-10

  - id: law-placement-responsibility
    stem: Who is responsible for deciding whether a person is appropriate for admission and for continued residence?
    choices:
      - The owner or administrator
      - The examining practitioner
      - The long-term care ombudsman
      - The person's case manager
    answerIndex: 0
    explanation: The owner or administrator makes this decision. The practitioner's examination is one thing to consider, but it does not make the decision.
    citations: ['429.26(1)']
    reviewedOn: 2027-01-10

  - id: law-contract-retention
    stem: How long must a facility keep a resident's contract after it expires?
    choices:
      - 2 years
      - 3 years
      - 5 years
      - 10 years
    answerIndex: 2
    explanation: Contracts stay on file for 5 years after they expire. The 2-year period covers a former resident's other records.
    isFree: true
    citations: ['429.24(1)', '59A-36.015(3)(q)']
    reviewedOn: 2027-01-10

  - id: law-refund-deadline
    stem: A resident is discharged and is owed money for unused days. By when must the facility pay the refund?
    choices:
      - Within 10 days
      - Within 14 days
      - Within 30 days
      - Within 45 days
    answerIndex: 3
    explanation: The refund is due within 45 days after transfer, discharge or death. Thirty days is the most notice a resident can be required to give before leaving.
    citations: ['429.24(3)(a)']
    reviewedOn: 2027-01-10

  - id: law-refund-violation-fine
    stem: What fine applies when a facility does not follow the refund requirements?
    choices:
      - Half of the amount owed
      - The same as the amount owed
      - Two times the amount owed
      - Three times the amount owed
    answerIndex: 3
    explanation: The fine is three times what the resident is owed. One half is the share of that fine that goes to the resident or the estate, not the size of the fine.
    citations: ['429.24(3)(a)']
    reviewedOn: 2027-01-10

  - id: law-unlicensed-operation-offense
    stem: What offense is it to own or maintain a building that is used as an unlicensed assisted living facility?
    choices:
      - A third-degree felony
      - A second-degree misdemeanor
      - A noncriminal violation
      - A first-degree misdemeanor
    answerIndex: 0
    explanation: It is a third-degree felony, and each day is a separate offense. It is more serious than a misdemeanor or a simple fine.
    citations: ['429.08(1)(b)']
    reviewedOn: 2027-01-10

  - id: law-advertising-license-number
    stem: You are printing a flyer for your licensed facility, which is not part of a continuing care community. What must it show?
    choices:
      - The licensed number of beds and the lowest monthly rate offered
      - The administrator's full name and core training certificate number
      - The date of the last inspection and the number of deficiencies
      - The words "assisted living facility" followed by the license number
    answerIndex: 3
    explanation: Every advertisement needs the license number, with the words "assisted living facility" before it. Inspection results are public, but need not appear in advertising.
    citations: ['429.47(4)']
    reviewedOn: 2027-01-10

  - id: law-separate-premises-license
    stem: A company runs two homes at different addresses across town, under the same management. What licensing is needed?
    choices:
      - One license that lists both addresses
      - One license if both are in one county
      - One license if both have under 17 beds
      - A separate license for each of the homes
    answerIndex: 3
    explanation: Separate premises need separate licenses, even with the same management. One license covers several buildings only when they share the same grounds.
    citations: ['429.07(2)']
    reviewedOn: 2027-01-10

  - id: law-facility-definition
    stem: Which home meets the definition of an assisted living facility?
    choices:
      - It gives housing and meals to unrelated adults all year, with no personal services
      - It gives meals and personal services to unrelated adults during daytime hours only
      - It gives housing, meals and personal services to the owner's own mother and father
      - It gives housing, meals and personal services to unrelated adults for over 24 hours
    answerIndex: 3
    explanation: The definition needs housing, meals and at least one personal service, for more than 24 hours, for an adult who is not a relative. Housing and meals alone do not meet it.
    citations: ['429.02(5)']
    reviewedOn: 2027-01-10

  - id: law-inspection-report-retention
    stem: Under the assisted living statute, how long must a facility keep copies of AHCA's inspection reports?
    choices:
      - 6 months
      - 1 year
      - 2 years
      - 5 years
    answerIndex: 3
    explanation: AHCA's reports stay on file, open to the public, for 5 years. Two years is the period for fire and sanitation inspection reports.
    citations: ['429.35(1)']
    reviewedOn: 2027-01-10

  - id: law-inspection-report-posting
    stem: You receive AHCA's latest inspection report. What must you do with it?
    choices:
      - Keep it in the office, for staff and surveyors only to read
      - Mail a copy to the next of kin of every current resident
      - Post it in a prominent place where residents and the public can see it
      - Post it only if the surveyors found at least one deficiency
    answerIndex: 2
    explanation: The latest report goes in a prominent place that residents and the public can reach. Keeping it in the office is not enough, even if it is a clean report.
    citations: ['429.35(3)']
    reviewedOn: 2027-01-10

  - id: law-inspection-access-refused
    stem: An administrator refuses to let AHCA surveyors into the building. What must AHCA do?
    choices:
      - Set a new date for the inspection
      - Ask the ombudsman to inspect instead
      - Send a written warning to the owner
      - Impose an immediate moratorium on admissions
    answerIndex: 3
    explanation: Refusing access brings an immediate moratorium. The facility does not get a warning or a new date first.
    citations: ['429.14(6)']
    reviewedOn: 2027-01-10

  - id: law-conditional-license-length
    stem: What is the longest time that a conditional license may last?
    choices:
      - 30 days
      - 60 days
      - 6 months
      - 12 months
    answerIndex: 2
    explanation: A conditional license lasts no more than 6 months and comes with an approved plan of correction. It cannot run for a full year.
    citations: ['429.17(4)']
    reviewedOn: 2027-01-10

  - id: law-specialty-license-expiration
    stem: A facility adds a limited nursing license halfway through its license period. When does the added license expire?
    choices:
      - On the same day as the standard license
      - One year after the day it was issued
      - Two years after the day it was issued
      - On the last day of that calendar year
    answerIndex: 0
    explanation: Specialty licenses end together with the standard license, whenever they were issued. They do not get a 2-year term of their own.
    citations: ['429.17(1)']
    reviewedOn: 2027-01-10

  - id: law-ownership-change-resident-notice
    stem: You buy a facility and receive your new license. How soon must you tell the residents in writing?
    choices:
      - Within 7 days
      - Within 30 days
      - Within 45 days
      - Within 60 days
    answerIndex: 0
    explanation: The new owner has 7 days from receiving the license. The 60-day period is the seller's advance notice to AHCA.
    citations: ['429.12(1)']
    reviewedOn: 2027-01-10

  - id: law-closure-refund
    stem: A facility closes in the middle of a month that residents have already paid for. When are refunds due?
    choices:
      - Within 10 working days, even if no one asks
      - Within 45 calendar days, even if no one asks
      - Within 10 working days, only if a resident asks
      - Within 45 calendar days, only if a resident asks
    answerIndex: 0
    explanation: After a closure, prepaid amounts go back within 10 working days without any request. The 45-day deadline is for an ordinary transfer, discharge or death.
    citations: ['429.31(3)']
    reviewedOn: 2027-01-10

  - id: law-screening-violation-fine
    stem: What fine does AHCA impose when a facility does not meet the background screening requirements?
    choices:
      - $100
      - $200
      - $500
      - $5,000
    answerIndex: 2
    explanation: The fine is a fixed $500, whatever the class of the violation. The usual ranges, such as $5,000 and up for class I, do not apply.
    citations: ['429.19(2)(e)']
    reviewedOn: 2027-01-10

  - id: law-lapsed-continuing-education
    stem: A newly hired administrator passed core training years ago but did not keep up with continuing education. What is required now?
    choices:
      - Retake the course, with no need to take the test
      - Pass the test again, with no need for the course
      - Retake the core training and pass the competency test again
      - Make up the missed hours within 6 months
    answerIndex: 2
    explanation: After a lapse, the person counts as a new administrator and must repeat both the course and the test. Making up the missed hours does not fix it.
    citations: ['59A-36.011(1)(d)']
    reviewedOn: 2027-01-10

  - id: law-work-schedule-retention
    stem: For what period must a facility keep its written work schedules and staff time sheets?
    choices:
      - The last 30 days
      - The last 3 months
      - The last 6 months
      - The last 2 years
    answerIndex: 2
    explanation: Keep the most recent 6 months. Two years is the period for a former resident's records, not for schedules.
    citations: ['59A-36.015(2)(c)']
    reviewedOn: 2027-01-10

  - id: law-electronic-records-access
    stem: Your records are electronic. A surveyor asks to see one. How soon must staff be able to produce it?
    choices:
      - Immediately
      - Within 4 hours
      - Within 24 hours
      - Within 3 days
    answerIndex: 0
    explanation: Records must be readily available, which means produced right away on paper or on screen. Promising to send them the next day does not meet the rule.
    citations: ['59A-36.015']
    reviewedOn: 2027-01-10

  - id: law-capacity-change-approval
    stem: You want to turn an office into a bedroom and raise your capacity by one. What must happen first?
    choices:
      - The AHCA Central Office must approve the change of use
      - The local ombudsman council must approve it
      - The current residents must vote in favor of it
      - The county health department must license it
    answerIndex: 0
    explanation: A change of space that raises or lowers capacity needs approval from AHCA's Central Office in advance. A sanitation inspection supports the request but is not the approval.
    citations: ['59A-36.004(2)']
    reviewedOn: 2027-01-10

  - id: law-mandatory-revocation
    stem: In which case must AHCA deny or revoke a facility's license?
    choices:
      - Two class I violations from separate surveys within 2 years
      - One moratorium imposed by final order within the last 2 years
      - Two class II violations from separate surveys within 2 years
      - Five class IV violations found in a single renewal survey
    answerIndex: 0
    explanation: Two class I violations in separate surveys within 2 years leave AHCA no choice. With moratoriums, it takes two in 2 years, not one.
    citations: ['429.14(4)']
    reviewedOn: 2027-01-10

  - id: law-resident-departure-notice
    stem: You are writing your resident contract. What is the most notice you may require from a resident who wants to move out?
    choices:
      - 14 days
      - 30 days
      - 45 days
      - 60 days
    answerIndex: 1
    explanation: A resident cannot be required to give more than 30 days of notice. The 45-day notice is what the facility owes the resident, not the other way around.
    citations: ['429.24(3)(a)']
    reviewedOn: 2027-01-10

  - id: law-job-description-threshold
    stem: From what licensed capacity must a facility have written job descriptions and keep time sheets for all staff?
    choices:
      - 6 residents
      - 11 residents
      - 16 residents
      - 17 residents
    answerIndex: 3
    explanation: These duties begin at a licensed capacity of 17. A facility licensed for 16 is still below the line.
    citations: ['59A-36.010(2)(e)']
    reviewedOn: 2027-01-10

  - id: law-inspection-notice
    stem: As a general rule, how much warning does a facility get before an AHCA inspection?
    choices:
      - No warning
      - 24 hours
      - 3 working days
      - 10 working days
    answerIndex: 0
    explanation: Inspections are unannounced, apart from narrow exceptions in the licensing law. Do not count on even a call the day before.
    citations: ['408.811(1)(a)']
    reviewedOn: 2027-01-10

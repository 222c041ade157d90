id: training
title: Staff training
position: 6
items:
  - id: core-training
    title: Finish core training and pass the test
    summary: Core training is at least 26 hours, plus a competency test with a passing score of 75%.
    body: |
      Take at least **26 hours** of core training and pass the competency test (the core exam) with **75%** or more. The test fee is at most **$200** for each try.

      The statute gives an administrator **90 days** from the first day on the job. The rule says **3 months**. Plan for whichever comes first. Licensed nursing home administrators are exempt.

      ## Have on hand

      - The training certificate
      - Proof of a passing score
    appliesTo: New administrators and managers
    tier: member
    citations: ['429.52(4)', '59A-36.011(1)(a)', '59A-36.011(1)(b)', '59A-36.011(1)(e)']
    reviewedOn: 2027-01-10

  - id: administrator-continuing-education
    title: Earn 12 hours of continuing education
    summary: Administrators and managers need 12 hours every 2 years, or they must repeat core training.
    body: |
      Complete **12 hours** of continuing education (CEUs) on assisted living subjects every **2 years**.

      If you fall behind, you count as a new administrator. You must then take core training again and pass the test again.

      ## Have on hand

      - Certificates that add up to 12 hours
    appliesTo: Administrators and managers
    recurrence: { count: 2, unit: year }
    tier: member
    citations: ['59A-36.011(1)(c)', '59A-36.011(1)(d)', '429.52(5)']
    reviewedOn: 2027-01-10

  - id: preservice-orientation
    title: Give orientation before resident contact
    summary: A new hire needs a 2-hour preservice orientation before meeting residents.
    body: |
      Give each new hire at least **2 hours** of orientation before they interact with residents. Cover resident rights, your license type and the services you offer.

      The state's **1-hour** dementia course can count toward it if done before resident contact. The employee and the administrator both sign a statement afterward.

      ## Have on hand

      - The signed statement, in the personnel file
    appliesTo: New employees without core training
    tier: member
    citations: ['59A-36.011(2)', '429.52(1)(a)', '429.52(1)(c)']
    reviewedOn: 2027-01-10

  - id: infection-control-training
    title: Train on infection control before care
    summary: Caregivers need 1 hour on infection control before they give personal care.
    body: |
      Before a caregiver gives any personal care, provide at least **1 hour** on infection control. Cover universal precautions and sanitation, and teach from your own policy.

      Proof of federal bloodborne pathogen training can be used for this.

      ## Have on hand

      - The certificate, dated before the first care shift
      - Your infection control policy
    appliesTo: Direct care staff, except nurses, CNAs and trained home health aides
    tier: member
    citations: ['59A-36.011(3)(a)']
    reviewedOn: 2027-01-10

  - id: thirty-day-in-service
    title: Finish new caregiver training in 30 days
    summary: Three in-service trainings are due within a caregiver's first 30 days.
    body: |
      Within **30 days** of hire, caregivers need:

      - **1 hour** on reporting adverse incidents and on emergency procedures
      - **1 hour** on resident rights and on spotting and reporting abuse, unless they took core training
      - **3 hours** on resident behavior and needs and on helping with daily activities, unless they are a nurse, CNA or trained home health aide

      Subjects already taught in orientation need not be repeated. One certificate may cover a single course with all the subjects.

      ## Have on hand

      - Certificates with dates and hours
      - Each worker's hire date
    appliesTo: Direct care staff
    tier: member
    citations: ['59A-36.011(3)(b)', '59A-36.011(3)(c)', '59A-36.011(3)(d)', '429.52(7)']
    reviewedOn: 2027-01-10

  - id: elopement-training
    title: Train all staff on your elopement plan
    summary: Within 30 days, every worker learns what to do when a resident is missing.
    body: |
      Within **30 days** of hire, train every worker on your missing resident (elopement) procedure. That includes cooks and housekeepers.

      Give each person a copy, and have them show that they understand it and can carry it out.

      ## Have on hand

      - The training certificate
      - A note that they received the policy
    appliesTo: All staff
    tier: member
    citations: ['59A-36.011(3)(f)']
    reviewedOn: 2027-01-10

  - id: hiv-training
    title: Arrange the one-time HIV/AIDS course
    summary: New staff take an HIV and AIDS course once, within 30 days of hire.
    body: |
      Each employee takes an HIV/AIDS course **one time**, within **30 days** of starting.

      Someone who already took it at another licensed facility does not need to repeat it. Ask for the certificate.

      ## Have on hand

      - The certificate
      - A record of names and course dates
    appliesTo: All employees, except those who fall under section 456.033, Florida Statutes
    tier: member
    citations: ['59A-36.011(4)', '381.0035(1)', '381.0035(2)']
    reviewedOn: 2027-01-10

  - id: dnro-training
    title: Train staff on your DNRO policy
    summary: Give 1 hour of training on Do Not Resuscitate Orders within 30 days of hire.
    body: |
      Within **30 days** of hire, give at least **1 hour** on your policy for Do Not Resuscitate Orders (DNR).

      Cover what the DNRO rule says: the yellow form, where it is kept, and what staff do when a resident's heart or breathing stops.

      ## Have on hand

      - The certificate
      - Your DNRO policy
    appliesTo: Administrators, managers, direct care staff and admissions staff
    tier: member
    citations: ['59A-36.011(11)']
    reviewedOn: 2027-01-10

  - id: med-tech-training
    title: Train med techs before they help
    summary: Unlicensed staff need 6 hours from a registered nurse or pharmacist before helping with medicine.
    body: |
      Before helping with any medicine, a med tech needs **6 hours** of training in assistance with self-administration.

      A registered nurse or a licensed pharmacist must teach it. The worker must show the skills in person, such as reading a label and filling in the MOR, to get the certificate.

      ## Have on hand

      - The 6-hour certificate, with the trainer's license number
    appliesTo: Unlicensed staff who help with medication
    tier: member
    citations: ['429.52(6)', '59A-36.011(6)(b)']
    reviewedOn: 2027-01-10

  - id: med-tech-update
    title: Renew med tech training each year
    summary: Med techs need a 2-hour medication update every year.
    body: |
      After the first course, each med tech needs **2 hours** of continuing education **every year** on helping with medicine safely. This refresher may be taken online.

      Each worker has their own date, so watch the earliest one.

      ## Have on hand

      - This year's certificate for each med tech
    appliesTo: Unlicensed staff who help with medication
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.011(6)(c)', '429.52(6)']
    reviewedOn: 2027-01-10

  - id: dementia-training
    title: Give all staff basic dementia training
    summary: Staff get written information at hire, a 1-hour course in 30 days, and caregivers 3 more hours in 7 months.
    body: |
      Alzheimer's and dementia training applies even if you offer no memory care:

      - **At hire:** basic written information for each employee
      - **Within 30 days:** the free **1-hour** online course from the Department of Elder Affairs, for staff who give personal care or see residents daily
      - **Within 7 months:** **3 more hours** for staff who give personal care

      Staff of a limited mental health facility are exempt from the 3 extra hours.

      ## Have on hand

      - Your handout
      - Each worker's completion records
    appliesTo: Every facility
    tier: member
    citations: ['430.5025(4)(a)', '430.5025(4)(b)', '430.5025(4)(d)', '429.52(1)(b)']
    reviewedOn: 2027-01-10

  - id: training-certificates
    title: Check that training certificates are complete
    summary: A certificate must show the subject, agenda, hours, dates, place and the trainer's signature.
    body: |
      File proof of each required training in the worker's personnel file. It must show:

      - The title, subject and agenda
      - The number of hours
      - The worker's name, the dates and the place
      - The trainer's name, credentials, dated signature and any license number

      AHCA and the Department of Elder Affairs may ask to see it.

      ## Have on hand

      - Certificates and agendas for every worker
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.011(12)']
    reviewedOn: 2027-01-10

id: staffing
title: Staffing
position: 5
items:
  - id: qualified-administrator
    title: Have a qualified administrator
    summary: The administrator must be 21 or older, screened and core trained, with a high school diploma or GED.
    body: |
      Your administrator must:

      - Be at least **21**
      - Have a high school diploma or GED, if hired on or after October 30, 1995
      - Pass a Level 2 background screening
      - Finish core training and the test within **90 days** of starting
      - Keep up continuing education

      You may not operate more than **120 days** in a row without a core-trained administrator.

      ## Have on hand

      - The diploma or GED
      - The screening result
      - Core training and test certificates
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.010(1)(a)', '429.176']
    reviewedOn: 2027-01-10

  - id: change-of-administrator
    title: Report a new administrator in 10 days
    summary: Tell AHCA within 10 days, and send proof of education and core training within 90 days.
    body: |
      Have the new administrator screened and cleared before the appointment.

      The owner then tells the AHCA Central Office within **10 days**, on AHCA Form **3180-1006**. Within **90 days**, send proof that the person has the required education and core training.

      ## Have on hand

      - A copy of the form and the date sent
      - The new administrator's certificates
    appliesTo: Facilities that change administrators
    tier: member
    citations: ['429.176', '59A-36.010(1)(e)', '59A-35.090(2)(e)']
    reviewedOn: 2027-01-10

  - id: appoint-managers
    title: Appoint managers if you run several homes
    summary: One administrator may oversee up to three facilities, with a manager named in writing for each.
    body: |
      An administrator may supervise up to **3** facilities, or a group on one campus. With more than one, name a separate manager for each in writing.

      If all have **16 or fewer** beds and lie within a **15-mile** radius of each other, **2** managers are enough for three homes.

      A manager needs the same qualifications and training as an administrator, and may not be the administrator somewhere else.

      ## Have on hand

      - Each written appointment
      - Each manager's certificates
    appliesTo: Administrators of more than one facility
    tier: member
    citations: ['59A-36.010(1)(c)', '59A-36.010(1)(d)']
    reviewedOn: 2027-01-10

  - id: minimum-staff-hours
    title: Meet the minimum weekly staff hours
    summary: 'Staff hours depend on how many people you serve: 168 a week for up to 5, and 212 for 6 to 15.'
    body: |
      Count residents, day care participants and respite residents. Your minimum staffing each week is:

      - Up to 5 people: **168 hours**
      - 6 to 15: **212**
      - 16 to 25: **253**
      - 26 to 35: **294**
      - 36 to 45: **335**
      - 46 to 55: **375**
      - 56 to 65: **416**
      - 66 to 75: **457**
      - 76 to 85: **498**
      - 86 to 95: **539**
      - Add **42** for every 20 people over 95

      Staff who only cook, do office work or do maintenance do not count. The administrator counts if involved day to day and on the schedule. Add staff whenever residents need more.

      ## Have on hand

      - This week's schedule with total hours
      - Your current head count
    appliesTo: Every facility
    recurrence: { count: 1, unit: week }
    tier: member
    citations: ['59A-36.010(3)(a)1.', '59A-36.010(3)(a)7.', '59A-36.010(3)(a)8.', '59A-36.010(3)(b)']
    reviewedOn: 2027-01-10

  - id: around-the-clock-staff
    title: Keep staff in the building day and night
    summary: Someone must always be there when residents are. With 17 or more residents, someone must be awake.
    body: |
      Whenever a resident is in the building, at least **one** staff member must be there too, with access to the records for an emergency. Never leave a resident in charge of the others.

      If you have, or are licensed for, **17 or more** residents, someone must be awake **24 hours** a day. The night shift may not all sleep.

      ## Have on hand

      - A schedule with no gaps
      - Keys or logins to the records for each shift
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.010(3)(a)3.', '59A-36.010(3)(a)4.', '429.41(1)(c)']
    reviewedOn: 2027-01-10

  - id: cpr-coverage
    title: Cover every shift with CPR and first aid
    summary: Someone with current CPR and first aid cards must be in the facility at all times.
    body: |
      At every hour, at least one worker in the building must hold valid cards in both CPR and first aid.

      The CPR class must include showing the skill in person, so an online-only card is not enough. Use a trainer approved by the Red Cross, the American Heart Association, the National Safety Council or an accredited body named in the rule.

      A nurse counts for first aid but still needs CPR. A certified EMT or paramedic counts for both.

      ## Have on hand

      - Copies of the cards, with expiry dates
      - A schedule that shows who covers each shift
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.011(5)', '59A-36.010(3)(a)5.']
    reviewedOn: 2027-01-10

  - id: person-in-charge
    title: Name someone in charge when you are away
    summary: If the administrator or manager is away over 48 hours, name a person in charge in writing.
    body: |
      When the administrator or manager is away more than **48 hours**, such as on vacation, name a staff member in writing to be in charge. That person must be at least **21** and be on site.

      Someone who is not an administrator or manager may not be in charge for **21 days** in a row, or for a total of **60 days** in a calendar year.

      ## Have on hand

      - The written designation
      - A count of the days used this year
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.010(3)(a)6.']
    reviewedOn: 2027-01-10

  - id: work-schedules
    title: Keep work schedules for 6 months
    summary: Keep a written 24-hour schedule. Larger facilities also need time sheets and job descriptions.
    body: |
      Keep a written schedule that shows who works across all **24 hours**. Show the daily care schedule to a resident or representative who asks.

      If you are licensed for **17 or more**, also keep time sheets for everyone and give each worker a written job description.

      Keep the last **6 months** of schedules and time sheets.

      ## Have on hand

      - Schedules for the last 6 months
      - Time sheets and job descriptions, if required
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.010(3)(c)', '59A-36.015(2)(c)', '59A-36.010(2)(e)']
    reviewedOn: 2027-01-10

  - id: agency-staff
    title: Keep a contract for agency staff
    summary: The contract must describe the services, and you must make sure the workers are qualified.
    body: |
      If you use temp or agency workers, the contract must spell out what they will do for residents. You must make sure that they are qualified and have Level 2 screening.

      You do not need a personnel file for each of them, but you do need the contract.

      ## Have on hand

      - The signed contract
      - The agency's proof of screening and training
    appliesTo: Facilities that use a staffing agency or contractor
    tier: member
    citations: ['59A-36.010(2)(d)', '59A-36.015(2)(b)', '59A-36.010(2)(f)']
    reviewedOn: 2027-01-10

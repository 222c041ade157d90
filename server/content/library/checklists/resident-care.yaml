id: resident-care
title: Resident care and rights
position: 3
items:
  - id: daily-observation
    title: Check on every resident each day
    summary: Assigned staff watch each resident's health, safety, mood and meals, and know roughly where they are.
    body: |
      Assign staff to observe each resident every day. They should notice how the person is eating, feeling and getting around, and know in general where the person is. Residents may go out on their own.

      Offer help with bathing, dressing, toileting and other daily activities (ADLs) as needed, and let people do what they can for themselves.

      ## Have on hand

      - Staff assignments
      - Care notes on changes and illnesses
    appliesTo: Every facility
    recurrence: { count: 1, unit: day }
    tier: member
    citations: ['59A-36.007(1)', '59A-36.007(4)']
    reviewedOn: 2027-01-10

  - id: change-in-condition
    title: Report a change in a resident's condition
    summary: Call the health care provider and the family after a significant change, and write it down.
    body: |
      After a significant change, contact the resident's health care provider and their family, guardian, surrogate or case manager. Record the change, any illness that needed medical care, and any added service.

      When staff notice new confusion, signs of dementia or another change of condition, tell a doctor within **30 days** so that a physical cause can be ruled out. If one is found, tell the representative and help set up the care.

      ## Have on hand

      - Dated notes of each change and each call
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.007(1)(d)', '59A-36.007(1)(f)', '429.26(7)']
    reviewedOn: 2027-01-10

  - id: activities-calendar
    title: Offer 12 hours of activities a week
    summary: Schedule activities on at least 6 days a week, ask residents what they like, and post the calendar.
    body: |
      Each week, offer **12 hours** or more of group and individual activities, spread over at least **6 days**. Post the calendar where residents gather.

      Ordinary TV does not count. Hours at an adult day care or senior center that residents choose do count. So do up to **3 hours** when residents help plan a special event.

      Ask residents what they want to do, and be able to show that you asked.

      ## Have on hand

      - The posted activities calendar
      - Meeting notes, surveys or suggestion box slips
    appliesTo: Every facility
    recurrence: { count: 1, unit: week }
    tier: member
    citations: ['59A-36.007(2)']
    reviewedOn: 2027-01-10

  - id: medical-appointments
    title: Help residents get to the doctor
    summary: Help make appointments, give reminders, and provide or arrange the ride.
    body: |
      Help residents book medical, dental, nursing and mental health visits, and remind them when the day comes. Drive them, or arrange transportation with family, a taxi, a bus or a ride service.

      Residents choose their own doctor. You may not make them use one that you picked.

      ## Have on hand

      - An appointment calendar
      - Phone numbers for rides
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.007(3)', '429.28(1)(j)']
    reviewedOn: 2027-01-10

  - id: grievance-procedure
    title: Answer complaints with a written procedure
    summary: Have a written grievance procedure, and be able to show that you follow it.
    body: |
      Write down how a resident can complain (file a grievance) and how you answer. Also give residents a way to suggest changes to your rules.

      You must be able to show that you use the procedure when a complaint comes in. No one may pressure or punish a resident for complaining or for talking to the ombudsman.

      ## Have on hand

      - The written procedure
      - A record of each complaint and your answer
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.007(5)(b)', '429.28(1)(l)', '429.28(5)']
    reviewedOn: 2027-01-10

  - id: house-rules
    title: Keep written house rules
    summary: Your house rules go in the admission package and must cover a set list of subjects.
    body: |
      Your house rules must cover:

      - What residents are responsible for
      - Alcohol and smoking
      - Medication storage
      - Elopement
      - Reporting abuse, neglect and exploitation
      - Office and housekeeping schedules
      - Infection control and sanitation
      - Outside (third party) providers
      - Assistive devices and physical restraints

      You may not make residents work without pay. They can be asked to clean their own room if your rules or contract say so.

      ## Have on hand

      - The house rules, in the admission package
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.007(5)(d)', '59A-36.007(5)(e)']
    reviewedOn: 2027-01-10

  - id: phone-mail-privacy
    title: Protect private calls, mail and belongings
    summary: Residents get unopened mail, private phone calls, their own things and a choice of roommate.
    body: |
      Deliver mail unopened. Give residents easy, private use of a phone, and put calls through even when the caller gives no name. If you are licensed for **17 or more** and residents have no phones of their own, keep one on each floor where they live.

      Residents may use their own clothes and belongings as space and safety allow, and choose their roommate. A married couple may share a room.

      ## Have on hand

      - A working phone that can be used in private
    appliesTo: Every facility
    tier: member
    citations: ['429.28(1)(d)', '59A-36.007(5)(f)', '429.28(1)(c)', '429.28(1)(g)', '429.27(1)(a)']
    reviewedOn: 2027-01-10

  - id: outside-providers
    title: Stay in touch with home health providers
    summary: Talk with each outside provider at least every 30 days, and write it down.
    body: |
      Residents may hire home health, a private nurse or another third party of their choice. Talk with that provider about the resident at least every **30 days**, and after any significant change. If the service comes less than monthly, follow its schedule.

      If you cannot reach them, try at least **2 times** on **2 different days**. Write down whom you tried, how, and the date and time.

      ## Have on hand

      - Your third party provider policy
      - Contact notes in the resident's record
    appliesTo: Residents who use home health, therapy or another outside provider
    recurrence: { count: 30, unit: day }
    tier: member
    citations: ['59A-36.007(6)(c)', '59A-36.007(6)(a)']
    reviewedOn: 2027-01-10

  - id: elopement-risk
    title: Identify residents who may wander off
    summary: Have each resident assessed for elopement risk within 30 days, and keep a photo of those at risk.
    body: |
      A health or mental health provider must assess each resident's risk of wandering away (elopement) within **30 calendar days** of admission. A health assessment done before admission covers this.

      For anyone at risk, or who has left before:

      - Alert your staff
      - Keep a photo that staff and police can get
      - Check **every day** that they carry ID with their name and your facility's name, address and phone

      ## Have on hand

      - The risk assessment
      - A photo of each at-risk resident
      - ID bracelets or cards
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.007(7)(a)']
    reviewedOn: 2027-01-10

  - id: elopement-drills
    title: Hold two elopement drills a year
    summary: Practice your missing resident plan at least twice a year, with all administrators and direct care staff.
    body: |
      Run at least **2** missing resident (elopement) drills each year. The law does not fix the months, so one every half year keeps you on pace. Every administrator and direct care worker takes part, and each drill reviews your procedure.

      Your written procedure must cover an immediate search, who does what, who calls the police and family, and who cares for the other residents.

      ## Have on hand

      - The elopement response policy
      - Drill records that name who took part
    appliesTo: Every facility
    recurrence: { count: 6, unit: month }
    tier: member
    citations: ['429.41(1)(k)', '59A-36.007(7)(b)', '59A-36.007(7)(c)']
    reviewedOn: 2027-01-10

  - id: physical-restraints
    title: Review any physical restraint
    summary: A restraint needs a doctor's order, consent, a care plan and a yearly review. Posey restraints are banned.
    body: |
      A device that limits movement, such as a bed rail or lap belt, is a restraint unless the resident chooses it and can always remove or avoid it alone. Posey restraints are never allowed.

      Any other restraint needs a doctor's order and consent. Write a care plan within **14 days** of the order and before first use. It names the device, the daily time limit and how staff watch for harm. The doctor reviews it **every year**.

      ## Have on hand

      - The order and the consent
      - The care plan
      - The doctor's yearly review
    appliesTo: Residents with a prescribed restraint
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.007(8)', '429.41(1)(j)', '429.02(21)']
    reviewedOn: 2027-01-10

  - id: assistive-devices
    title: Keep walkers and wheelchairs safe
    summary: List each resident's devices, keep them clean and in good repair, and teach staff to use them.
    body: |
      Note each assistive device, such as a cane, walker or wheelchair, in the resident's record. Keep it clean and safe. Staff who use it must know how it works.

      Write a policy on how you check devices and recommend repair or replacement. A total body lift (Hoyer lift) or motorized sit-to-stand lift does not count as an assistive device.

      ## Have on hand

      - Your assistive device policy
      - A device list in each record
    appliesTo: Residents who use assistive devices
    tier: member
    citations: ['59A-36.007(9)', '429.02(6)']
    reviewedOn: 2027-01-10

  - id: infection-control
    title: Follow your infection control policy
    summary: Staff clean their hands, wear protective gear when needed, and disinfect shared equipment.
    body: |
      Staff wash their hands or use sanitizer before and after care that may expose them to germs or body fluids. They wear gloves, a gown, a mask or eye protection as the task needs (standard precautions).

      Clean and disinfect shared equipment, such as a blood pressure cuff or shower chair, before and after each use. Follow the maker's directions.

      ## Have on hand

      - The written policy
      - Soap, sanitizer, gloves and other protective gear
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.007(10)', '59A-36.015(1)(p)']
    reviewedOn: 2027-01-10

  - id: report-abuse
    title: Report suspected abuse right away
    summary: Anyone who suspects abuse, neglect or exploitation must call the state hotline immediately.
    body: |
      If you know or have good reason to suspect that a resident is being abused, neglected or exploited, call the Florida Abuse Hotline **immediately**: [1-800-962-2873](tel:18009622873).

      The duty belongs to each worker. You do not need proof. Telling a supervisor, or filing an incident report with AHCA, does not replace the call.

      ## Have on hand

      - Your abuse prevention policy
      - A note of when you called and what you reported
    appliesTo: Every staff member
    tier: member
    citations: ['415.1034(1)(a)', '429.23(6)', '59A-36.015(1)(q)', '59A-36.007(5)(c)']
    reviewedOn: 2027-01-10

  - id: adverse-incidents
    title: Report adverse incidents to AHCA
    summary: File a first report within 1 business day and a full report within 15 days.
    body: |
      An adverse incident is an event that staff could have controlled, not one caused by the resident's condition, with a serious result. Examples are a death, a fall with a broken bone, a transfer to the hospital, or a police investigation. An elopement that puts the resident at risk also counts.

      Use AHCA's online portal. File the first report within **1 business day** and the full report within **15 days**. A late report can cost up to **$50 a day**, to a limit of **$500**.

      ## Have on hand

      - Your portal login
      - Your investigation notes
      - Copies of both reports
    appliesTo: Every facility
    tier: member
    citations: ['429.23(2)', '429.23(3)', '429.23(4)', '59A-35.110(2)(a)7.']
    reviewedOn: 2027-01-10

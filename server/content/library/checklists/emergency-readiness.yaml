id: emergency-readiness
title: Emergency plan and power
position: 11
items:
  - id: write-emergency-plan
    title: Write your emergency plan (CEMP)
    summary: Your comprehensive emergency management plan covers staying, evacuating and recovering.
    body: |
      Write a comprehensive emergency management plan (CEMP, or hurricane and disaster plan) using AHCA Form **3180-5006**. It must cover:

      - All kinds of hazards
      - Staying put: supplies, power, food, water and staff
      - Evacuating: rides, shelter, records and medicine
      - Taking in evacuees
      - Residents with dementia or limited mobility
      - Working with the county, and what you do afterward
      - Who does each job

      Name a safety liaison as your main emergency contact.

      ## Have on hand

      - The plan, where staff can reach it
      - Transportation and shelter agreements
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.019(1)', '408.821(1)']
    reviewedOn: 2027-01-10

  - id: submit-emergency-plan
    title: Send your emergency plan to the county
    summary: Review and submit the plan every year, and tell AHCA within 30 days of approval.
    body: |
      Review your CEMP and send it to county emergency management **every year**. The county has **60 days** to review it.

      You have **30 days** to:

      - Submit it after a first license or a change of ownership, and then to tell AHCA that you did
      - Submit a significant change
      - Send revisions that the county asks for
      - Tell AHCA that it was approved

      New staff names or phone numbers can wait for the yearly submission.

      ## Have on hand

      - The county's approval letter
      - Proof that you told AHCA
    appliesTo: Every facility
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['408.821(1)', '59A-36.019(2)', '429.41(1)(b)']
    reviewedOn: 2027-01-10

  - id: emergency-plan-training
    title: Train staff on the emergency plan
    summary: Every worker must know their emergency duties. New staff are trained within 30 days.
    body: |
      Teach each worker their own job in your emergency plan. Train new staff within **30 days** of hire.

      If the phones go down in an emergency, ask local police or emergency management to help you stay in contact.

      ## Have on hand

      - Training records
      - A list of who does what
    appliesTo: All staff
    tier: member
    citations: ['59A-36.019(3)']
    reviewedOn: 2027-01-10

  - id: emergency-power-plan
    title: Keep an approved emergency power plan
    summary: Your generator must keep a resident area at 81°F or cooler for 96 hours.
    body: |
      You need a generator or other backup power that keeps residents at **81°F** or cooler for **96 hours** in a power outage. This applies even if you plan to evacuate.

      The cooled area needs **20 net square feet** per resident. You may size it for **80%** of your licensed beds.

      Send AHCA proof within **30 days** of the county's approval, plus a plain summary. Attach the power plan each time you submit your CEMP.

      ## Have on hand

      - The approved power plan
      - Proof that you sent AHCA the approval
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.025(1)(a)', '59A-36.025(3)', '59A-36.025(7)']
    reviewedOn: 2027-01-10

  - id: generator-fuel
    title: Check generator fuel
    summary: Store 48 hours of fuel for 16 beds or fewer, and 72 hours for 17 or more.
    body: |
      Keep this much generator fuel (gas, diesel or propane) on site:

      - **16 beds or fewer:** **48 hours**
      - **17 beds or more:** **72 hours**
      - **In a declared emergency** that may cut your power: get **96 hours**

      Piped natural gas meets the rule. If local law limits storage, keep the most it allows and plan a refill at least **24 hours** before you run out.

      ## Have on hand

      - The fuel, safely stored
      - Your generator's fuel use per hour
      - Your supplier's phone number
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.025(1)(b)']
    reviewedOn: 2027-01-10

  - id: generator-maintenance
    title: Test the generator and the CO alarm
    summary: Arrange generator service and testing, and keep a working carbon monoxide alarm.
    body: |
      Your power plan must provide for servicing and testing the generator so that it runs safely. The rule sets no test interval, so follow your approved plan and the maker's manual.

      Keep a working carbon monoxide (CO) alarm. Place the generator and fuel where zoning and the building code allow.

      ## Have on hand

      - Test and service records
      - A working carbon monoxide alarm
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.025(1)(c)', '59A-36.025(1)(d)', '59A-36.025(1)(a)2.']
    reviewedOn: 2027-01-10

  - id: heat-procedures
    title: Write procedures for a power outage
    summary: Staff need written steps to start the generator and protect residents from heat.
    body: |
      Write down how staff start, run and refuel the generator right away. Also cover:

      - Using cooling equipment
      - Making ice and keeping medicine cold
      - Checking residents for dehydration and heat injury
      - Calling emergency services when a life is at risk

      Residents and their representatives may ask to read these procedures.

      ## Have on hand

      - The written procedures, ready to show
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.025(5)']
    reviewedOn: 2027-01-10

  - id: power-plan-notices
    title: Tell residents about the power plan
    summary: Notify residents within 5 business days when you first submit the power plan and when it is in place.
    body: |
      Write to each resident and their legal representative within **5 business days** of first sending your power plan to the county, and again when the plan is fully in place. Email is fine if they agreed to it.

      The yearly resubmission needs no notice unless the plan changed significantly.

      ## Have on hand

      - A copy of each notice
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.025(8)']
    reviewedOn: 2027-01-10

  - id: evacuation-reporting
    title: Know what to report in an evacuation
    summary: Leave when the county orders it, and report to the county and AHCA within 6 hours.
    body: |
      If county emergency management orders you out, as for a hurricane, you must evacuate. Report to the county and AHCA within **6 hours** of the order. If leaving takes longer, also report when you finish.

      Know where every resident is. Give AHCA a contact who answers **24 hours** a day. Go back only when the county clears the area and you can meet residents' needs.

      Report your emergency status in AHCA's online database.

      ## Have on hand

      - Your login for that database
      - County and AHCA phone numbers
      - A resident tracking list
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.019(4)', '408.821(4)']
    reviewedOn: 2027-01-10

  - id: shelter-evacuees
    title: Log any evacuees you take in
    summary: You may go over capacity in a declared emergency if everyone is safe and you tell AHCA.
    body: |
      In a declared emergency, you may shelter more people than your license allows if everyone stays safe and cared for. Tell the AHCA Field Office within **48 hours**, or as soon as you can.

      Under your approved plan, you may stay over capacity for up to **15 days**. Longer takes AHCA's approval.

      ## Have on hand

      - A log of each person's name, home address, and arrival and departure dates
    appliesTo: Facilities that shelter people in a declared emergency
    tier: member
    citations: ['59A-36.019(5)', '408.821(2)']
    reviewedOn: 2027-01-10

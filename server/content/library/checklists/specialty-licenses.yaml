id: specialty-licenses
title: Specialty licenses and memory care
position: 13
items:
  - id: memory-care-license
    title: Prepare for the memory care license
    summary: Existing facilities will have 6 months from the start of AHCA's new rules to get this license.
    body: |
      If you offer or advertise memory care, you will need a memory care services license. AHCA must adopt the rules by **June 1, 2027**. A facility already licensed then has **6 months** from the day the rules take effect.

      List your memory care residents and services now. Check your ads for words such as "memory care", "dementia care" and "Alzheimer's care". The rules will require at least **one awake** worker at all hours.

      ## Have on hand

      - A list of residents and services
      - Copies of your ads and contracts
    appliesTo: Facilities that offer or advertise memory care
    tier: member
    citations: ['429.076(4)', '429.076(2)', '429.076(3)', '429.076(5)']
    reviewedOn: 2027-01-10

  - id: dementia-special-care
    title: Meet the standards for special dementia care
    summary: Describe your special services in writing, offer suitable activities, and keep residents safe all night.
    body: |
      If you advertise special Alzheimer's or dementia care, describe what makes it special, in your ads or a separate paper. Give it to anyone who asks.

      Offer activities made for people with memory loss, in a safe setting. With **17 or more** residents, keep someone awake at all hours. With fewer, have awake staff or another way to monitor residents.

      These standards end when AHCA adopts the memory care license rules.

      ## Have on hand

      - Copies of every such ad and description
      - The activity calendar and night schedule
    appliesTo: Facilities that advertise special care for Alzheimer's or dementia
    tier: member
    citations: ['429.178', '429.177']
    reviewedOn: 2027-01-10

  - id: memory-care-training
    title: Give memory care staff their added training
    summary: Staff need 3 hours in 3 months. Caregivers need 4 more in 6 months, then 4 hours each year.
    body: |
      On top of the basic dementia training:

      - **Within 3 months:** **3 hours** for staff who give personal care or see residents daily
      - **Within 6 months:** **4 more hours** for staff who give personal care
      - **Each calendar year after:** **4 hours** for those caregivers. Up to **2 hours** may be coaching on the job.

      A facility with a secured (locked) unit must also train staff under the dementia training law.

      ## Have on hand

      - Completion records with topics and dates
    appliesTo: Facilities that advertise and provide special dementia care
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['430.5025(4)(e)', '59A-36.011(10)']
    reviewedOn: 2027-01-10

  - id: mental-health-license
    title: Get the LMH license before admitting
    summary: Even one mental health resident requires a limited mental health (LMH) license.
    body: |
      Get a limited mental health license before you admit even **one** mental health resident. That term means a person who gets Social Security disability (SSDI) or SSI because of a mental disorder, and gets optional state supplementation (OSS).

      You need a standard license and no uncorrected violations. Mark these residents clearly in your admission log.

      ## Have on hand

      - The license, showing LMH
      - The admission and discharge log
    appliesTo: Facilities that serve a mental health resident
    tier: member
    citations: ['429.075(1)', '59A-36.020(1)', '429.02(18)', '59A-36.020(2)(a)']
    reviewedOn: 2027-01-10

  - id: community-living-support-plan
    title: Update each community living support plan
    summary: Each mental health resident needs an assessment, a support plan and a cooperative agreement.
    body: |
      Within **30 days** of admission, get proof of mental health resident status and a placement assessment.

      The community living support plan and the cooperative agreement, with a **24-hour** crisis number, are due **30 days** after admission or after you get that assessment, whichever is later. The plan is updated **every year** and after a significant change.

      Ask in writing within **72 hours** of admission for anything missing. That shows good faith.

      ## Have on hand

      - The assessment, signed plan and agreement
      - Your request, with the name, title and phone of the person asked
    appliesTo: Limited mental health license
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.020(2)(c)', '429.075(3)']
    reviewedOn: 2027-01-10

  - id: mental-health-training
    title: Keep up mental health training
    summary: Staff need 6 hours within 6 months, then 3 hours every 2 years.
    body: |
      The administrator, managers and staff in direct contact with mental health residents need **6 hours** of training within **6 months** of hire or of getting the license. The Department of Children and Families (DCF) must give or approve it.

      After that, they need **3 hours** every **2 years**, which may be online. A worker who brings the first certificate from another job need not repeat that course.

      ## Have on hand

      - Certificates in each personnel file
    appliesTo: Limited mental health license
    recurrence: { count: 2, unit: year }
    tier: member
    citations: ['59A-36.011(9)', '429.075(1)']
    reviewedOn: 2027-01-10

  - id: ecc-staffing
    title: Staff and set up your ECC program
    summary: ECC takes its own license, written policies, an experienced supervisor, a nurse and awake staff.
    body: |
      Get the extended congregate care (ECC) license before you accept a resident who needs that care. You need:

      - An administrator with **2 years** of related experience. A bachelor's degree can replace one year.
      - A nurse on staff or under contract
      - Enough staff awake at all hours
      - Written policies on aging in place, who may stay, your services and resident choices

      ## Have on hand

      - Your ECC policies
      - The nurse's license or contract
      - Proof of the administrator's experience
    appliesTo: Extended congregate care license
    tier: member
    citations: ['59A-36.021(3)', '59A-36.021(2)', '59A-36.021(1)(a)']
    reviewedOn: 2027-01-10

  - id: ecc-service-plans
    title: Review ECC service plans every quarter
    summary: Write a service plan within 14 days of starting ECC, and update it every quarter.
    body: |
      Before ECC services start, get a health assessment no more than **60 days** old and write a preliminary plan.

      Within **14 days**, write the full service plan, agreed with the resident or their representative. Review and update it **every quarter**. Get a new health assessment **every year**.

      ## Have on hand

      - The preliminary and full plans
      - Dated quarterly reviews
      - The yearly health assessment
    appliesTo: Extended congregate care license
    recurrence: { count: 3, unit: month }
    tier: member
    citations: ['59A-36.021(6)', '59A-36.021(5)']
    reviewedOn: 2027-01-10

  - id: ecc-training
    title: Keep up ECC training
    summary: ECC leaders need 4 hours to start and 4 hours every 2 years. Caregivers need 2 hours.
    body: |
      The administrator and ECC supervisor need core training plus **4 hours** on ECC, before the license is issued or within **3 months** of hire. Then they need **4 hours** every **2 years** on the needs of frail, disabled or dementia residents.

      ECC caregivers need **2 hours** of in-service training within **6 months** of hire.

      ## Have on hand

      - Certificates in each personnel file
    appliesTo: Extended congregate care license
    recurrence: { count: 2, unit: year }
    tier: member
    citations: ['59A-36.011(8)']
    reviewedOn: 2027-01-10

  - id: limited-nursing-records
    title: Keep orders and notes for nursing services
    summary: Each limited nursing service needs a practitioner's order, a qualified nurse and progress notes.
    body: |
      A limited nursing services (LNS) license lets your nurse give care such as routine dressings or care of casts and braces. Each service needs a practitioner's order.

      Employ or contract a nurse who is available as residents need. Residents must still meet the standard admission criteria.

      ## Have on hand

      - A list of LNS residents and their services
      - Orders and nursing progress notes
      - The nurse's credentials
    appliesTo: Limited nursing services license
    tier: member
    citations: ['59A-36.022(2)', '59A-36.022(3)', '429.02(14)']
    reviewedOn: 2027-01-10

  - id: monthly-nursing-assessment
    title: Get monthly nursing assessments
    summary: Residents who receive ECC or nursing services need a written nursing assessment every month.
    body: |
      Get a written nursing assessment at least **once a month** for each ECC or limited nursing resident. A registered nurse or APRN signs it, with their credentials.

      Under any license, a nurse of yours who gives doctor-ordered nursing care, other than medication, must also assess that resident monthly.

      ## Have on hand

      - A signed assessment for each month
    appliesTo: ECC and LNS residents, and others who get ordered nursing care from your nurse
    recurrence: { count: 1, unit: month }
    tier: member
    citations: ['59A-36.022(3)(c)', '59A-36.021(7)(d)', '429.26(4)', '59A-36.002(27)']
    reviewedOn: 2027-01-10

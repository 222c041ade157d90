id: resident-records
title: Resident and facility records
position: 8
items:
  - id: admission-discharge-log
    title: Keep the admission and discharge log
    summary: List every resident with the dates they came and left, where from, where to and why.
    body: |
      At move-in, log the resident's name, the date and where they came from. Note a **stage 2** bedsore if they arrived with one.

      At move-out, log the date, the reason and where they went, or the date of death. Make a new entry if someone is admitted again. You need not log a discharge while you hold the bed.

      List respite and emergency placements here or in a log of their own.

      ## Have on hand

      - An up-to-date log
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.015(1)(b)', '59A-36.015(1)(c)']
    reviewedOn: 2027-01-10

  - id: resident-face-sheet
    title: Fill in each resident's face sheet
    summary: Record each resident's basic details, emergency contact and health care practitioner.
    body: |
      Each resident's record needs:

      - Name, sex, race, birth date and, if known, birthplace
      - Social Security number
      - Medicaid or Medicare number, or the insurer's name
      - Name, address and phone of the emergency contact
      - The same for their practitioner and any case manager

      Add the papers for any guardian, health care surrogate, proxy or power of attorney.

      ## Have on hand

      - A current face sheet
      - Copies of the legal papers
    appliesTo: Every resident
    tier: member
    citations: ['59A-36.015(3)(a)', '59A-36.015(3)(m)']
    reviewedOn: 2027-01-10

  - id: resident-chart
    title: Keep a complete chart for each resident
    summary: The chart stays on site and holds the exam form, orders, contract, care notes and medication records.
    body: |
      Keep each resident's file (chart) at the facility. It holds the face sheet, the 1823 or other exam form, the contract with its addendums, care notes and the weight record.

      Where they apply, add:

      - Orders for medicine, nursing or a special diet
      - The medication consent and records
      - The DNRO and the hospice care plan
      - Statements for money you handle
      - The state's form for a resident on optional state supplementation (OSS)

      ## Have on hand

      - One chart per resident
    appliesTo: Every resident
    tier: member
    citations: ['59A-36.015(3)']
    reviewedOn: 2027-01-10

  - id: weight-record
    title: Record residents' weights
    summary: Record every resident's weight at admission, and twice a year for those who get help with daily activities.
    body: |
      Start a weight record for every resident at admission. You may copy the first weight from the 1823.

      Weigh residents who get help with daily activities (ADLs) **every 6 months**. You may skip a hospice resident if they, their representative or their doctor asks in writing.

      ## Have on hand

      - A working scale
      - The weight record in each chart
    appliesTo: Residents who get help with daily activities
    recurrence: { count: 6, unit: month }
    tier: member
    citations: ['59A-36.015(3)(f)']
    reviewedOn: 2027-01-10

  - id: record-retention
    title: Keep records after a resident leaves
    summary: Keep a former resident's records for 2 years and the contract for 5 years.
    body: |
      After a resident moves out or dies, keep their records for **2 years**, or longer if a contract requires it.

      Keep the resident contract for **5 years** after it ends. Give a departing resident a copy of their records if they ask.

      ## Have on hand

      - Closed files, marked with the date each may be destroyed
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.015(3)(q)', '429.24(1)']
    reviewedOn: 2027-01-10

  - id: record-access
    title: Be ready to show records right away
    summary: Staff must be able to produce paper or electronic records immediately on request.
    body: |
      Required records must be available at your licensed address the moment an inspector asks. Electronic records are fine if someone on duty can open them. Copies for AHCA are free of charge.

      A resident may see their own records. So may their legal representative, surrogate, guardian, case manager or estate, and anyone else with written or legal permission.

      ## Have on hand

      - Keys and logins for each shift
      - A way to print or copy
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.015', '408.811(3)']
    reviewedOn: 2027-01-10

  - id: policy-binder
    title: Keep your required policies together
    summary: Your facility records must include written policies on a set list of subjects.
    body: |
      Keep written policies and procedures on:

      - Complaints (grievances)
      - Elopement response
      - Infection control
      - Abuse prevention
      - Medication practices
      - Physical restraints
      - Assistive devices
      - Third party providers
      - Visitation

      Keep your emergency plan, insurance policy, any surety bond and a blank admission package with them.

      ## Have on hand

      - A policy binder or folder that staff can find
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.015(1)']
    reviewedOn: 2027-01-10

  - id: honest-records
    title: Never backdate or falsify a record
    summary: Faking or fraudulently changing a facility record is a crime and puts your license at risk.
    body: |
      Do not fill in old blanks as if they were done on time, sign for someone else, or tell a worker to do so.

      Fraudulently changing or faking any facility record is a **second-degree misdemeanor**. A conviction is also grounds to limit, suspend or end your license.

      ## Have on hand

      - A staff rule on how to mark and date an honest correction
    appliesTo: Everyone who writes in a record
    tier: member
    citations: ['429.49']
    reviewedOn: 2027-01-10

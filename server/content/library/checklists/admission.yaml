id: admission
title: Admission and moving out
position: 2
items:
  - id: admission-criteria
    title: Check that you may admit the person
    summary: The administrator decides whether each person fits the admission criteria before move-in.
    body: |
      A new resident must be **18** or older, and able to do daily activities, transfer and take medicine, with help if needed. More than one person may help with a transfer. A wheelchair or walker is no bar.

      Do not admit someone who:

      - Is bedridden or needs **24-hour** nursing, unless on hospice
      - Has a stage **3 or 4** bedsore (pressure sore)
      - Shows signs of a contagious disease (HIV is no bar, and you may admit someone with a respiratory illness under droplet precautions)
      - Is a danger to self or others, as judged by a practitioner
      - Needs help with a feeding tube, a wound vac, or an artificial airway (CPAP and BiPAP are allowed)

      The rule lists more limits, so read it for any hard case.

      ## Have on hand

      - The health assessment
      - Your written admission policy
    appliesTo: Standard, limited nursing and limited mental health licenses
    tier: member
    citations: ['59A-36.006(1)(a)', '429.26(1)']
    reviewedOn: 2027-01-10

  - id: health-assessment
    title: Get the health assessment (Form 1823)
    summary: Each resident needs a face-to-face exam within 60 days before or 30 days after moving in.
    body: |
      A doctor, physician assistant or nurse practitioner (APRN) must examine the resident in person within **60 days before** or **30 days after** admission. They may use AHCA Form 1823 or their own form. A CARES assessment also counts.

      If anything is blank, get the answer within **30 days** of admission. For an answer by phone, write down the practitioner's name and the date, and sign your own name.

      A resident placed by the state must be examined in the **30 days** before placement, on Form 1823. A temporary emergency placement is exempt for up to **30 days**.

      ## Have on hand

      - A complete, signed and dated 1823 or exam form
    appliesTo: Every new resident
    tier: member
    citations: ['59A-36.006(2)', '429.26(5)']
    reviewedOn: 2027-01-10

  - id: repeat-health-assessment
    title: Update each resident's 1823
    summary: A new exam is due every 3 years, or sooner after a significant change.
    body: |
      Get a new face-to-face exam (a new 1823) at least every **3 years**. Each resident has their own date. A resident in extended congregate care needs one **every year**.

      Get one sooner after a significant change, such as a stroke, an unplanned weight change, starting hospice, a stage **2, 3 or 4** bedsore, or a sudden shift in mood or behavior that the diagnosis does not explain. A cold or slow aging does not count.

      ## Have on hand

      - The latest exam form for each resident
      - A list of next due dates
    appliesTo: Every resident
    recurrence: { count: 3, unit: year }
    tier: member
    citations: ['59A-36.006(4)', '59A-36.002(35)', '59A-36.021(5)']
    reviewedOn: 2027-01-10

  - id: admission-package
    title: Hand over the admission package
    summary: Give the contract, your facility statement, the bill of rights and the ombudsman brochure by move-in.
    body: |
      By move-in day, give the resident or their representative:

      - A copy of the contract
      - Your written statement of admission criteria, rates, services, extra costs, house rules, and DNRO and elopement policies
      - The Resident Bill of Rights
      - The ombudsman brochure, with the district office's phone and address

      The papers must be in English. If the resident cannot read them and you have no translation, explain them to a relative, friend or other person who can pass them on.

      ## Have on hand

      - A blank package for your facility file
      - A signed receipt, as simple proof
    appliesTo: Every new resident
    tier: member
    citations: ['59A-36.006(3)']
    reviewedOn: 2027-01-10

  - id: reporting-rights-notice
    title: Tell new residents how to report problems
    summary: By the first day, give the hotline numbers for complaints, abuse and Medicaid fraud.
    body: |
      On or before the first day of care, tell the resident and family that they may report complaints, abuse and Medicaid fraud. Give each toll-free number in easy-to-read print. The statute sets the exact words to put beside each number, so copy them from it.

      Also explain what the ombudsman does, give its phone and email, and say that no one may be punished for complaining.

      ## Have on hand

      - The printed notice, with AHCA's description of Medicaid fraud
      - Your policy for giving this notice
    appliesTo: Every new resident
    tier: member
    citations: ['408.810(5)', '400.0078(2)']
    reviewedOn: 2027-01-10

  - id: blood-clot-pamphlet
    title: Give the blood clot pamphlet
    summary: Each new resident gets a pamphlet about blood clots (venous thromboembolism) at admission.
    body: |
      At admission, hand the resident a pamphlet about venous thromboembolism (VTE). That means a blood clot in a deep vein (DVT), a clot that travels to the lungs, or both.

      The pamphlet must explain what raises the risk and how to spot the signs.

      ## Have on hand

      - A supply of pamphlets
      - A line for it on your admission receipt
    appliesTo: Every new resident
    tier: member
    citations: ['429.55(2)(d)', '429.55(2)(c)']
    reviewedOn: 2027-01-10

  - id: advance-directives
    title: Explain advance directives and the DNRO
    summary: Give advance directive information and Form 1896 at admission. Keep any signed DNRO on yellow paper.
    body: |
      At admission, give information on advance directives, such as a living will, and a blank Do Not Resuscitate Order (DNR or DNRO, DH Form **1896**). Never make signing or giving up a DNRO a condition of living there. That can cost you your license.

      Note in the record whether the resident has one. If so, keep a **yellow** copy where paramedics can get it fast, and honor it. If a hospice resident's heart or breathing stops, call hospice at once.

      ## Have on hand

      - Your written DNRO policy
      - The yellow copy, or a note that you asked for it
    appliesTo: Every new resident
    tier: member
    citations: ['59A-36.009(1)', '59A-36.009(2)', '59A-36.009(3)']
    reviewedOn: 2027-01-10

  - id: pressure-sores
    title: Track any stage 2 bedsore
    summary: A resident with a stage 2 pressure sore needs nursing care, and must improve within 30 days to stay.
    body: |
      You may admit or keep a resident with a **stage 2** bedsore (pressure sore or pressure ulcer) if they hire a home health agency or nurse. With a limited nursing license, you may give the care under a practitioner's plan.

      If a practitioner finds no improvement within **30 days**, the resident must be discharged. **Stage 3 or 4** sores are outside the admission criteria.

      ## Have on hand

      - Notes on the sore in the resident's record
      - A note in the admission log, if they arrived with it
      - The home health contract or plan of care
    appliesTo: Residents with a pressure sore
    tier: member
    citations: ['59A-36.006(4)(b)', '59A-36.006(1)(a)10.']
    reviewedOn: 2027-01-10

  - id: bedridden-residents
    title: Count the days a resident is bedridden
    summary: A resident may stay while bedridden for 7 days in a row, or 14 with an ECC license, unless on hospice.
    body: |
      A resident is bedridden (bedbound) when they stay in bed because they need total help to turn or to move to a chair, or cannot sit safely without a person or a restraint.

      They may stay for up to **7 days** in a row. With an extended congregate care (ECC) license, the limit is **14 days**. The limit does not apply to a resident on hospice.

      ## Have on hand

      - Dated notes that show when it began and ended
    appliesTo: Residents who become confined to bed
    tier: member
    citations: ['429.26(1)(d)']
    reviewedOn: 2027-01-10

  - id: hospice-residents
    title: Keep a care plan for each hospice resident
    summary: A hospice resident may stay when you, the resident and their doctor agree and a shared plan exists.
    body: |
      You may admit or keep a resident on hospice if you and the resident agree, a licensed hospice gives the extra care, and the resident's doctor agrees that their needs can be met with you.

      The hospice writes a care plan with you that says who does what. Your staff may give total help with daily activities, but nothing beyond your license or their own training.

      ## Have on hand

      - The hospice (interdisciplinary) care plan
      - The resident's consent and the agreement to stay
    appliesTo: Residents who receive hospice care
    tier: member
    citations: ['429.26(1)(c)', '59A-36.006(4)(c)', '59A-36.006(4)(f)']
    reviewedOn: 2027-01-10

  - id: move-out-notice
    title: Give 45 days' notice to move out
    summary: To discharge or evict a resident, give 45 days' notice with written reasons and the ombudsman's number.
    body: |
      Give at least **45 days'** notice before you make a resident move out (discharge, eviction or relocation). If a court has found the resident mentally incapacitated, the guardian must get the notice. Put the reasons in writing. Say that the ombudsman can help with the move, and give its toll-free number.

      The 45 days do not apply when a doctor certifies an emergency move to more skilled care, or when the resident shows a pattern of conduct that harms or offends other residents. Otherwise, ending a stay without notice takes good cause shown in court.

      Never give notice because someone complained. That can bring a **$2,500** fine.

      ## Have on hand

      - A dated copy of the notice
      - The doctor's statement or conduct notes, if you use an exception
    appliesTo: Any resident whom you ask to leave
    tier: member
    citations: ['429.28(1)(k)', '59A-36.006(5)', '429.28(5)', '429.28(6)']
    reviewedOn: 2027-01-10

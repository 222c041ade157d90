id: in-person-visitation
title: Residents' right to in-person visits
summary: Facilities need a visitation policy, and must allow an essential caregiver at least 2 hours a day.
body: |
  ## What it requires

  You need a visitation policy, linked from your website's home page. It may not ask for proof of vaccination, ban touch that both people want, or set stricter safety rules for visitors than for staff.

  A resident may name an essential caregiver, who may visit at least **2 hours** a day on top of other visits.

  Unless the resident objects, you must allow visits when they are dying, grieving, struggling with the move from family, making a major medical decision, in need of a relative's help to eat, or newly withdrawn.

  ## Whom it affects

  Assisted living facilities, among other providers.

  ## From when

  **April 6, 2022.** Policies were due by **May 6, 2022**.

  ## What to do

  - Name the person who makes sure that staff follow the policy.
  - Send the policy to AHCA with each renewal.

  [Read the act, SB 988 (2022)](https://laws.flrules.org/files/Ch_2022-034.pdf)
tier: free
citations: ['408.823(2)', '408.823(1)']
reviewedOn: 2027-01-10
act: Ch. 2022-34, Laws of Florida
publishedOn: 2022-04-06
effectiveOn: 2022-04-06

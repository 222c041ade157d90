id: assisted-living-update
title: A broad update of the assisted living law
summary: A 2020 act touched admissions, hospice, medication, incident reports, move-out notices and fire safety.
body: |
  ## What it requires

  This act touched many sections of the assisted living law. As those sections now read:

  - You may admit or keep a resident who uses assistive devices.
  - You may admit or keep a hospice resident, with everyone's agreement and a plan of care.
  - The admission exam may be done **60 days** before or **30 days** after move-in.
  - The first adverse incident report goes through AHCA's portal within **1 business day**.
  - A **45-day** move-out notice must give the ombudsman's toll-free number.
  - You may not run more than **120 days** in a row without a core-trained administrator.

  ## Whom it affects

  Every assisted living facility.

  ## From when

  **July 1, 2020.**

  ## What to do

  Replace or recheck any policy, form or study guide written before that date. Start with your admission policy and your move-out notice.

  [Read the act, HB 767 (2020)](https://laws.flrules.org/files/Ch_2020-068.pdf)
tier: free
citations: ['429.26(1)', '429.26(5)', '429.23(3)', '429.28(1)(k)', '429.176', '429.435']
reviewedOn: 2027-01-10
act: Ch. 2020-68, Laws of Florida
publishedOn: 2020-06-20
effectiveOn: 2020-07-01

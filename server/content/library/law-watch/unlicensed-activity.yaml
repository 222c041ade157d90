id: unlicensed-activity
title: Court orders against unlicensed facilities
summary: AHCA can get a temporary court order to stop unlicensed care, even if the operator is not at the hearing.
body: |
  ## What it requires

  This act amended the section on unlicensed activity. As it now reads, a court may order an unlicensed provider to stop for up to **30 days**, without hearing from the operator first. AHCA must inspect within **20 days** of that order.

  An unlicensed operator who puts clients at risk faces the same actions and fines as a licensee. Going on after AHCA says to stop can cost **$1,000 a day**.

  ## Whom it affects

  Anyone who offers, advertises or gives care that needs a license without holding one.

  ## From when

  **July 1, 2023.**

  ## What to do

  - Get the license before you open a second home.
  - Advertise only the license that you hold.
  - Report an unlicensed facility to AHCA if you know of one. The law requires it.

  [Read the act, HB 1471 (2023)](https://laws.flrules.org/files/Ch_2023-307.pdf)
tier: free
citations: ['408.812(6)', '408.812(4)', '408.812(7)', '408.812(1)']
reviewedOn: 2027-01-10
act: Ch. 2023-307, Laws of Florida
publishedOn: 2023-06-28
effectiveOn: 2023-07-01

id: money-review
position: 14
title: Audit contracts and resident money
summary: Trace a bill, a trust account and a refund the way a reviewer could.
body: |
  Handling residents' money properly is a key standard, even in a short survey. Follow one example of each kind from start to finish.

  ## One bill

  Does the amount match the signed contract? For each rate increase, find the written notice from at least **30 days** before. For each extra charge, find the signed addendum.

  ## One trust account

  If you hold a resident's money, check that:

  - It is never in the facility's own bank account
  - The ledger shows where each dollar came from and went
  - The resident got a statement at least every **3 months**
  - Cash kept safe on site is no more than **$500**

  If anyone at the facility is a representative payee or holds a power of attorney, find the surety bond. A power of attorney also needs a statement **every month**.

  ## One refund

  Pick the last resident who left. Was the refund paid within **45 days**? If you deducted anything, did you write first and allow **14 calendar days** to answer?

  The fine for breaking the refund rules is **3 times** the amount owed. Half of it goes to the resident or the estate.

  ## Where it becomes a crime

  Holding back a resident's personal funds or personal needs allowance on purpose, or borrowing from them, is a first-degree misdemeanor. Misusing money under a power of attorney is a third-degree felony.
tier: premium
citations: ['429.27', '429.24(2)', '429.24(3)(a)', '59A-36.013(2)', '59A-36.018(3)', '59A-36.023(1)(b)2.']
reviewedOn: 2027-01-10

id: specialty-license-visits
position: 16
title: Surveys for ECC, LNS and LMH licenses
summary: The extra visits and records that come with each specialty license.
body: |
  A specialty license adds records to your survey. Two of them also add visits from an AHCA nurse.

  ## Extended congregate care (ECC)

  Expect a monitoring visit at least **twice a year**. One may be part of your regular survey. For each ECC resident, have:

  - A health assessment from the last year
  - A service plan written within **14 days** and updated **every quarter**
  - A nursing assessment for **every month**
  - Nursing progress notes

  Keep your ECC policies and training certificates with them.

  ## Limited nursing services (LNS)

  Expect a visit at least **once a year**. Have a list of LNS residents and their services, the orders, the progress notes, monthly assessments and the nurse's credentials.

  ## Fewer visits

  AHCA may waive one yearly visit for ECC, or the yearly visit for LNS. You must have held that license for **24 months**, with no class I or II violation, no uncorrected class III violation, and no ombudsman complaint that led to a citation.

  ## Limited mental health (LMH)

  For each mental health resident, have proof of their status, the placement assessment, the community living support plan and the cooperative agreement. Staff files must show the **6-hour** training.

  If a case manager never sent a paper, show that you asked for it within **72 hours** of admission. That counts as a good faith effort.
tier: premium
citations: ['429.07(3)(b)3.', '429.07(3)(c)2.', '59A-36.021', '59A-36.022(3)', '59A-36.020(2)', '429.075(1)']
reviewedOn: 2027-01-10

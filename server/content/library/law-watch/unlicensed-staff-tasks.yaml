id: unlicensed-staff-tasks
title: What trained unlicensed staff may help with
summary: A 2022 act amended the law on help with medication and other tasks, such as blood sugar checks.
body: |
  ## What it requires

  This act amended the section on assistance with self-administration. As it now reads, a trained med tech may help a medically stable resident with routine medicine, including skin patches.

  They may also help with these other tasks:

  - Blood sugar checks with a glucometer
  - Compression (anti-embolism) stockings
  - An oxygen cannula or a CPAP, without changing the settings
  - Vital signs
  - Colostomy bags

  A recorded request and written informed consent must come first.

  ## Whom it affects

  Facilities where unlicensed staff help residents with medicine or these tasks.

  ## From when

  **July 1, 2022.**

  ## What to do

  - Check that your consent form covers the other tasks as well as medicine.
  - Check that each med tech has the **6-hour** training.

  [Read the act, HB 469 (2022)](https://laws.flrules.org/files/Ch_2022-048.pdf)
tier: free
citations: ['429.256(2)', '429.256(6)', '429.256(1)(a)', '429.52(6)']
reviewedOn: 2027-01-10
act: Ch. 2022-48, Laws of Florida
publishedOn: 2022-04-06
effectiveOn: 2022-07-01

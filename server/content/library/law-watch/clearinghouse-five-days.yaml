id: clearinghouse-five-days
title: Update your screening roster in 5 business days
summary: The time to report a hire or a departure in the Clearinghouse dropped from 10 business days to 5.
body: |
  ## What it requires

  Report a worker's first status, and any later change, in the Background Screening Clearinghouse within **5 business days**. The earlier limit was **10 business days**.

  ## Whom it affects

  Every employer of screened workers, including assisted living facilities.

  ## From when

  **January 1, 2024**, as the statute states. The act gave AHCA until January 1, 2025, or a later date of its choosing, to put its Clearinghouse changes in place.

  ## What to do

  - Update the employee roster on the day someone starts or leaves.
  - Compare the roster with your payroll from time to time.
  - Make sure that a second person can log in when you are away.

  [Read the act, SB 676 (2023)](https://laws.flrules.org/files/Ch_2023-220.pdf)
tier: free
citations: ['435.12(2)(c)']
reviewedOn: 2027-01-10
act: Ch. 2023-220, Laws of Florida
publishedOn: 2023-06-12
effectiveOn: 2024-01-01

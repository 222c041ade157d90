id: overpayment-refunds
title: Refund overpayments within 30 days
summary: A facility that bills Medicaid or insurance must return a resident's overpayment within 30 days of finding it.
body: |
  ## What it requires

  When you find that a resident paid you too much, refund it within **30 days**. The fine can be up to **$500** for each violation.

  Overpayments that fall under two insurance laws named in the statute are left out.

  ## Whom it affects

  AHCA licensees that file claims for a person's care with a government program such as Medicaid, a private health insurer or an HMO.

  ## From when

  **January 1, 2026.**

  ## What to do

  - Check resident accounts for credits after each claim is paid.
  - Write down the day you found an overpayment.
  - Keep proof of the refund.

  [Read the act, SB 1808 (2025)](https://laws.flrules.org/files/Ch_2025-048.pdf)
tier: free
citations: ['408.12', '408.813(3)']
reviewedOn: 2027-01-10
act: Ch. 2025-48, Laws of Florida
publishedOn: 2025-05-20
effectiveOn: 2026-01-01

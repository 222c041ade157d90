id: workforce-survey
title: A workforce survey comes with each renewal
summary: AHCA will not renew your license until you complete its survey about your direct care workers.
body: |
  ## What it requires

  At each license renewal, fill in AHCA's direct care workforce survey. It asks about your registered nurses and caregivers:

  - How many you employ
  - Turnover and open positions, and the reasons
  - Average wages
  - Benefits and what they cost
  - The training that is available

  The administrator or a designee attests that the answers are true. AHCA must have the survey before it issues the renewal.

  ## Whom it affects

  Assisted living facilities, nursing homes and some home care providers.

  ## From when

  The act took effect on **March 11, 2020**. The survey has been required since **January 1, 2021**.

  ## What to do

  Gather your payroll and turnover numbers before you start the renewal application.

  [Read the act, HB 607 (2020)](https://laws.flrules.org/files/Ch_2020-009.pdf)
tier: free
citations: ['408.822(2)', '408.822(3)', '408.822(4)']
reviewedOn: 2027-01-10
act: Ch. 2020-9, Laws of Florida
publishedOn: 2020-03-11
effectiveOn: 2020-03-11

id: fines
position: 22
title: How fines are set and how they grow
summary: Fine ranges, fixed fines, daily fines and the factors that AHCA must weigh.
body: |
  You can be fined for what your employees do, not only for what you do yourself.

  ## Fines by class

  For each violation:

  - Class I: **$5,000 to $10,000**
  - Class II: **$1,000 to $5,000**
  - Class III: **$500 to $1,000**
  - Class IV: **$100 to $200**

  Class III and IV bring no fine if you correct them on time.

  ## Other fines

  - Background screening violation: **$500**, whatever the class
  - Unclassified violation, such as too many residents or care beyond your license: up to **$500**
  - Operating under a new owner without applying for the license: **$5,000**
  - Ending a stay as payback, without good cause: **$2,500**
  - Breaking the refund rules: **3 times** the amount owed
  - Violating a moratorium: **$500 a day**

  ## What AHCA must weigh

  - How serious the harm was or could have been
  - What you did to correct it
  - Your past violations
  - Any money you gained from it
  - Your licensed capacity

  The one that you can still change is what you do to correct it. Act fast and keep written proof.

  ## How a fine grows

  Each day that a violation goes on past AHCA's deadline counts as a new violation. A final fine that is paid late gathers interest.

  AHCA may also add a survey fee of up to **$500** for a confirmed complaint or a visit to check your correction.
tier: premium
citations: ['429.19', '408.813(1)', '408.813(3)', '59A-35.150', '429.28(6)', '429.24(3)(a)']
reviewedOn: 2027-01-10

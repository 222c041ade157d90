id: plan-of-correction
position: 23
title: Write a plan of correction
summary: If AHCA asks for a plan, it is due in 10 calendar days. Here is a simple way to write one.
body: |
  A plan of correction (POC) tells AHCA how you will fix each deficiency. AHCA does not always ask for one, so read your letter.

  ## The deadlines

  If AHCA requires a plan, file it within **10 calendar days** of being notified. Correct each deficiency within **30 calendar days**. If your letter gives other dates, follow the letter.

  Two kinds cannot wait. End a class I violation within **24 hours**, unless AHCA sets another period. For a deficiency in assisting with or giving medication, write and start a corrective plan within **48 hours**, or sooner if a life is at risk.

  ## What to write

  The statute gives no format, so use any form that AHCA sends. Otherwise, answer these for each deficiency:

  - What did you do for the residents affected?
  - How did you check for others with the same problem?
  - What will change so that it does not happen again?
  - Who will check, and how often?
  - On what date will it be done?

  Be specific. "The administrator will check all medication records every Monday" says more than "Staff will be more careful." Promise only what you will really do.

  ## Keep proof

  You must put each correction in writing. Save receipts, photos, certificates and new forms for the follow-up visit.

  Never claim a fix that you have not made. Lying about a correction can bring a fine, and can cost an owner-operator the license.

  If you need more time, your written request must reach AHCA before the deadline.
tier: free
citations: ['408.811(5)', '408.811(4)', '429.19(5)', '59A-36.023(2)(b)', '429.42(2)', '408.813(2)(a)']
reviewedOn: 2027-01-10

id: renewal
position: 27
title: Get ready for license renewal
summary: The renewal dates, what goes with the application, and the survey that comes with it.
body: |
  Your license lasts **2 years**. Specialty licenses expire on the same day as the standard one.

  ## The dates

  - **120 days** before it expires: the first day AHCA accepts your application
  - **90 days** before: AHCA should have sent a reminder, but the deadline holds without one
  - **60 days** before: the last day for AHCA to receive the application and fee on time

  After that, the late fee is **$50 a day**, up to **$500** or half the license fee, whichever is less. If you have not applied by the expiration date, the license is void.

  ## What to gather

  The application lists all that you need. Leave time for:

  - A passed fire inspection from the last **12 months**
  - The direct care workforce survey
  - Your visitation policy

  ## After you apply

  AHCA has **30 days** to tell you about errors or missing items. You then have **21 days** to send them. Miss that date and the application is withdrawn, and you lose the fee.

  Once the application is complete, AHCA has **60 days** to decide. If AHCA got your application and fee before the expiration date, your license stays valid while it reviews them.

  ## The survey

  Renewal comes with an unannounced survey. Use the months before you apply to go through your checklists, charts and staff files.
tier: free
citations:
  - '408.806(2)'
  - '408.806(3)'
  - '408.806(4)(a)'
  - '408.806(6)'
  - '429.17(1)'
  - '429.17(2)'
  - '408.822(4)'
  - '408.823(2)(e)'
  - '429.28(3)(a)'
  - '408.806(7)(c)'
reviewedOn: 2027-01-10

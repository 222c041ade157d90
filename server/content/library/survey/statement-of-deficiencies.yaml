id: statement-of-deficiencies
position: 20
title: Read your statement of deficiencies
summary: What the survey report must tell you, and the deadlines that start when it is sent.
body: |
  A deficiency is any failure to meet the law or rules. Owners often call it a citation, a tag or a write-up.

  ## Before the surveyor leaves

  The surveyor must make a reasonable effort to discuss each violation with you. Ask which rule it falls under and what they saw. If you have a paper that they missed, show it now.

  ## The written statement

  AHCA must issue the statement of deficiencies within **10 working days** of the inspection. For each item, it gives:

  - A description of the problem
  - The statute or rule involved
  - The time you have to correct it

  ## Mark these deadlines

  - **24 hours** to end a class I violation, unless AHCA sets another period
  - **48 hours** from notice to write and start a corrective plan for a deficiency in assisting with or giving medication
  - **10 calendar days** from notice to file a plan of correction, if AHCA asks for one
  - **30 days** to correct other deficiencies, unless AHCA sets or approves another time

  Count the 30 days from the date AHCA **sends** the notice, not the day you open it. Check your email and mail daily after a survey.

  ## If you need more time

  Ask in writing. AHCA must receive your request **before** the deadline passes, and it may say no.

  Post the newest inspection report where residents and visitors can read it.
tier: member
citations:
  - '59A-36.023(2)'
  - '429.19(8)'
  - '408.811(4)'
  - '408.811(5)'
  - '59A-35.120(1)(a)'
  - '408.813(2)(a)'
  - '429.42(2)'
  - '429.35(3)'
reviewedOn: 2027-01-10

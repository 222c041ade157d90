id: resident-chart-review
position: 7
title: Audit a resident's chart
summary: Check one chart from admission to today, and compare it with the person you see.
body: |
  Pick your newest resident and the one who needs the most care. Read each chart in date order.

  ## At admission

  - Was the contract signed on or before move-in?
  - Was the exam (Form 1823) done within **60 days** before or **30 days** after?
  - Is it signed and dated, with the practitioner's license number?
  - Does it say that assisted living can meet the person's needs?
  - Were blanks filled in within **30 days** of admission?
  - Was elopement risk assessed?
  - Is there a first weight, and a note on whether a DNRO exists?

  ## Since then

  - Is the latest exam less than **3 years** old?
  - Was there a new exam after each significant change?
  - Do the notes show that you called the provider and family?
  - If they get help with daily activities, is there a weight every **6 months**?
  - If home health comes, is there a contact note at least every **30 days**?

  ## Compare with real life

  Now go and see the resident. Does the help they get match the 1823? Does their lunch match the diet order? Is their walker or wheelchair listed? If a med tech helps them, is there a signed consent?

  ## If something is missing

  Get it now and give it today's true date. Write a short note of what you found and did. Never backdate a paper.
tier: member
citations:
  - '59A-36.015(3)'
  - '59A-36.006(2)'
  - '59A-36.006(4)'
  - '59A-36.007(7)(a)'
  - '59A-36.007(6)(c)'
  - '59A-36.009(1)(b)'
  - '429.24(1)'
reviewedOn: 2027-01-10

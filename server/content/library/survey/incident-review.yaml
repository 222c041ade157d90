id: incident-review
position: 15
title: Is it an adverse incident?
summary: Decide whether a fall, injury or elopement must be reported, and count the deadlines.
body: |
  Not every fall is an adverse incident. Ask two questions.

  ## Could staff have controlled it?

  The event must be one that your staff could have had control over, rather than a result of the resident's condition.

  ## Did it lead to one of these?

  - Death
  - Brain or spinal damage, or lasting disfigurement
  - A broken bone or dislocated joint
  - Medical care that the resident did not consent to, including not honoring an advance directive
  - A transfer to more acute care, such as the hospital, because of the event
  - A report to the police for investigation

  Two yes answers make it an adverse incident. An elopement counts by itself if it put the resident at risk of harm.

  ## The deadlines

  File the first report in AHCA's portal within **1 business day**. Weekends and legal holidays are not business days, so a Friday incident is normally due on Monday.

  File the full report, with your findings, within **15 calendar days** of the incident. AHCA emails a reminder, and you have at least **3 business days** from that email. If you find that it was not an adverse incident, you can withdraw the first report.

  Late reports can cost up to **$50 a day**, to a limit of **$500**. Save the portal's confirmation.

  ## Abuse is a separate call

  If you suspect abuse, neglect or exploitation, call the abuse hotline **immediately** as well.
tier: premium
citations: ['429.23', '59A-35.110(2)(a)7.', '59A-35.110(2)(b)', '415.1034(1)(a)']
reviewedOn: 2027-01-10

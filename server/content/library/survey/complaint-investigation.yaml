id: complaint-investigation
position: 18
title: When someone files a complaint
summary: What a complaint visit can involve, what it can cost, and how to avoid making things worse.
body: |
  Residents, relatives and workers can all complain to AHCA or the ombudsman. AHCA may then investigate without notice.

  ## During the visit

  Treat it like any survey. Let the surveyor in, hand over records, and allow private talks with residents and staff.

  Ask which subject the visit is about, so that you can bring the right papers. These often help:

  - The resident's chart and medication record
  - The staff schedule for the dates in question
  - Any incident report and your investigation notes
  - Your record of grievances and how you answered

  You must be able to show that you use your grievance procedure when a resident complains.

  ## Do not look for who complained

  Complaints to the ombudsman, and the names in them, are confidential. You may not punish anyone for complaining. If you end that resident's stay and cannot show good cause in court, the fine is **$2,500**.

  ## What it can cost

  If AHCA finds the violation that the complaint was about, it may charge a survey fee on top of any fine. The fee is **$500** or half of your two-year license and bed fee, whichever is less.

  The violation also appears on AHCA's public website, which lists the last **60 months**.

  ## Afterward

  Fix the cause, write down what you did, and keep the report with your other AHCA reports.
tier: member
citations:
  - '429.34(2)(a)'
  - '429.19(7)'
  - '429.28(5)'
  - '429.28(6)'
  - '429.28(2)'
  - '59A-36.007(5)(b)'
  - '429.14(6)'
  - '429.55(1)(b)'
reviewedOn: 2027-01-10

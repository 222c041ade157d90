id: kinds-of-visits
position: 2
title: When and why AHCA visits
summary: License surveys, complaint visits, monitoring visits and revisits, and how often each can happen.
body: |
  AHCA may inspect at any time, and its inspections are unannounced. Knowing which kind of visit you have tells you what it is about.

  ## License survey

  AHCA surveys a facility before its first license and before renewal. The renewal (biennial) survey normally comes every **2 years**. A facility with a strong record may get a shorter survey.

  ## Complaint investigation

  AHCA may investigate whenever it finds that necessary, such as after a complaint from a resident, relative or worker.

  ## Revisit

  After a citation, AHCA may come back or review your records from its office to check your fix.

  ## Extra inspection

  AHCA must do another license inspection within **6 months** after:

  - A class I violation, or
  - **3 or more** class II violations, from separate surveys within **60 days** or from unrelated problems in one survey

  ## Monitoring visit

  In a year with no survey, AHCA may visit if last year you had a class I or II violation, or more than **3** uncorrected class III violations.

  Specialty licenses bring visits from an AHCA nurse too: at least **twice a year** for extended congregate care, and at least **once a year** for limited nursing services. AHCA may waive one visit for a facility with a good record.

  ## What to do

  Since you cannot know the day, make sure that every shift can find the records and reach the administrator.
tier: free
citations: ['408.811(1)', '429.28(3)(a)', '429.34(2)', '429.07(3)(b)3.', '429.07(3)(c)2.', '59A-35.120(1)(b)']
reviewedOn: 2027-01-10

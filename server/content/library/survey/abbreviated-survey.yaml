id: abbreviated-survey
position: 17
title: Qualify for a shorter survey
summary: A good record can earn an abbreviated survey. See who qualifies and what makes it a full one.
body: |
  AHCA may use a shorter (abbreviated) renewal survey in a facility with a good history. The surveyor tells you on arrival.

  ## Who qualifies

  You need **2** survey reports on file under the current owner. Over the last **2** license periods, you must have had:

  - No class I or class II violation
  - No uncorrected class III violation
  - No confirmed licensing or ombudsman complaint

  ## What it still covers

  - Whether residents fit the residency criteria
  - Resident money and property
  - Resident rights
  - Supervision, daily help and medical appointments
  - Medication
  - Staffing
  - Diet and food hygiene
  - Key standards of any specialty license

  ## When it becomes a full survey

  AHCA widens the survey if it finds something that could threaten residents, and must tell you when it becomes a full one. That happens right away for:

  - A fire safety violation that threatens life or safety
  - A staffing or care violation that harms a resident
  - Services that you are not licensed to give
  - Medication practices that put a resident in danger

  ## Shorter does not mean skipped

  You may hear that AHCA can skip an inspection for a "low-risk provider". That term covers only nonresidential providers, so it does not include an assisted living facility. Keep every record ready, because a short survey can grow into a full one on the same day.
tier: premium
citations: ['59A-36.023(1)', '429.41(5)', '408.811(1)(c)', '408.803(10)']
reviewedOn: 2027-01-10

id: first-hour
position: 1
title: The first hour of a survey
summary: A surveyor is at the door. What to do first, what to bring out, and what never to do.
body: |
  A survey is a state inspection by the Agency for Health Care Administration (AHCA). Surveyors come **without warning**, so whoever opens the door needs to know these steps.

  ## At the door

  - Let them in, even if the administrator is out.
  - Ask to see ID, and ask what kind of visit it is.
  - Call the administrator or manager.
  - Offer a table where they can work.
  - Keep meals, medicine and care on schedule.

  ## Bring these out

  The law sets no order, but these make a good start:

  - The admission and discharge log
  - This week's staff schedule
  - Resident charts and medication records
  - Staff files
  - The emergency plan and the latest fire and health inspections

  You must be able to produce required records **immediately**. If they are on a computer, someone on duty must be able to log in.

  ## Never do this

  Do not refuse entry or block the inspection. AHCA must then impose an immediate moratorium, which bans new admissions. If no one is available when AHCA comes to inspect for a license application, the application is denied.

  Do not stop surveyors from copying records or from talking alone with residents and staff.

  ## As you go

  Write down each thing they ask for and each thing you hand over. If you do not know an answer, say so and find out. The surveyor must make a reasonable effort to discuss each violation with the owner or administrator before it is put in writing.
tier: free
citations: ['408.811(1)(a)', '429.14(6)', '59A-36.023', '59A-36.015', '408.806(7)(d)', '429.19(8)', '408.803(11)']
reviewedOn: 2027-01-10

id: staffing-math
position: 11
title: Show that you have enough staff
summary: Count your weekly staff hours the way the rule does, with a worked example.
body: |
  Minimum staffing in Florida is a number of hours per week, not a ratio of staff to residents.

  ## Count the people

  Add residents, day care participants and respite residents. Leave out independent living residents who get no personal or nursing services.

  ## Find your minimum

  - Up to 5 people: **168 hours**
  - 6 to 15: **212 hours**
  - 16 to 25: **253 hours**
  - 26 to 35: **294 hours**

  The rule's table goes on for larger facilities.

  ## Count only the hours that qualify

  Count hours really worked. Leave out open positions, absent staff, and people who only cook, do office work or do maintenance. The administrator's hours count when they are involved day to day and are on the schedule.

  ## An example

  One caregiver on duty around the clock gives you 168 hours a week. That is the minimum for 5 residents. Admit a sixth and you need 212, which is **44 more hours** each week.

  ## Then check every shift

  - Someone is in the building whenever residents are.
  - Someone there has valid CPR and first aid cards.
  - With **17 or more** residents, someone is awake.

  ## The minimum may not be enough

  You must have enough qualified staff for your residents' real needs. If AHCA finds that care falls short, it can require more staff immediately, and a corrective action plan. Keep **6 months** of schedules to show what you did.
tier: premium
citations: ['59A-36.010(3)', '59A-36.015(2)(c)']
reviewedOn: 2027-01-10

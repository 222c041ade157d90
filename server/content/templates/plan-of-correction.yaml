id: plan-of-correction
title: Plan of correction
keywords:
  - plan of correction
  - corrective action plan
  - statement of deficiencies
  - respond to a deficiency
  - plan de corrección
  - plan correctivo
  - corregir deficiencias
guidance: |-
  If AHCA asks for a plan of correction, file it within 10 calendar days after you are notified. Correct each deficiency within 30 calendar days after notice of the inspection results, but end a class I violation within 24 hours, and start a plan for a deficiency in assisting with or giving medication within 48 hours. AHCA can set other deadlines, so follow its letter; the headings here are a suggested outline, not an official form.
body: |
  Plan of correction

  Facility: [Facility name]
  License number: [License number]
  Inspection date: [Inspection date]
  Date notified: [Notification date]

  Complete this part for each deficiency.

  Deficiency
  [Number and rule, as shown in the report]
  [What the inspector found, without resident names]

  What we did to correct it
  [Actions and dates]

  How we checked whether others were affected
  [Records or areas reviewed, and the results]

  What we changed so it does not happen again
  [Changes to procedures, training or equipment]

  How we will check that it stays corrected
  [What is checked, by whom and how often]

  Person responsible: [Name and title]
  Correction date: [Correction date]
  Proof attached: [List of documents]

  [Administrator's name and signature]
  [Date signed]
citations:
  - '408.811(5)'
  - '408.811(4)'
  - '408.813(2)(a)'
  - '429.42(2)'
reviewedOn: 2027-01-10

id: required-consultant
position: 25
title: When AHCA requires a consultant
summary: Serious or uncorrected medication and diet deficiencies mean hiring a pharmacist, nurse or dietitian.
body: |
  AHCA will tell you in writing to hire a consultant when a medication or diet deficiency is **class I** or **class II**, or is **class III** and left uncorrected. This can be in addition to a fine, or in place of one.

  ## Whom you hire

  - For medication: a licensed consultant pharmacist or a registered nurse, as AHCA decides
  - For diet: a registered or licensed dietitian, or a licensed nutritionist

  ## The timeline

  For a deficiency in assisting with or giving medication, write and start a corrective action plan within **48 hours** of notice. Do it sooner if AHCA finds that a life is at risk.

  The consultant's first visit to your facility is due within:

  - **7 working days** of the notice, for class I or II
  - **14 working days**, for an uncorrected class III

  Within **10 working days** after that visit, have two things ready for AHCA: a copy of the consultant's license, and their signed and dated review of your corrective plan.

  ## How long it lasts

  The consultant must come at least **every quarter**, and you send AHCA updates on the plan at least that often.

  When the problems are fixed and staff are trained, you and the consultant both tell AHCA in writing. Keep the consultant until AHCA writes back that the service is no longer needed.

  The deadlines are short, so it helps to know whom you would call.
tier: premium
citations: ['429.42(1)', '429.42(2)', '59A-36.023(3)']
reviewedOn: 2027-01-10

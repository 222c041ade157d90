id: medication-review
position: 9
title: Audit your med pass and med cart
summary: Watch one medication pass, then match the order, the label and the record.
body: |
  Medication is one of the key standards that AHCA checks, even in a short survey. You can test yours in three steps.

  ## Watch a med pass

  Stand back while a med tech works. Check that they:

  - Bring the labeled container to the resident
  - Confirm that it is the right person
  - Say the medicine's name and dose, unless there is a signed waiver
  - Take out the dose in front of the resident
  - Watch the resident take it
  - Mark the medication observation record (MOR) **right away**

  They must not give shots, calculate a dose, or decide whether a dose is needed.

  ## Match three things

  For each medicine, lay the order, the label and the MOR side by side. The name, strength and directions should agree. If the order changed, look for a new label or an alert sticker.

  Look for blank boxes on the MOR. Missed doses, refusals and errors must be recorded. Each "as needed" (PRN) order must give a reason and a limit. A nurse's phone order needs a written copy within **10 working days**.

  ## Open the cart

  - Was it locked?
  - Is each resident's medicine kept apart?
  - Is stopped medicine in its own marked area?
  - Is anything expired? Dispose of it within **30 days**.
  - Is anything about to run out?

  Fix what you find, and show the worker the right way that same day.
tier: member
citations:
  - '429.256(3)'
  - '429.256(4)'
  - '59A-36.008(3)(d)'
  - '59A-36.008(5)(b)'
  - '59A-36.008(6)'
  - '59A-36.008(7)'
  - '59A-36.023(1)(b)5.'
reviewedOn: 2027-01-10

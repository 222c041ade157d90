id: revisit
position: 24
title: Get ready for the revisit
summary: AHCA checks your corrections in person or from its office. Have proof for every item.
body: |
  AHCA may check your corrections **at any time**. It can come back without notice, or ask you to send records. For a review from its office (a desk review), it must receive the records within **7 days** of asking.

  ## Make one folder per deficiency

  Put in:

  - The page from the statement of deficiencies
  - Your plan of correction, if one was required
  - A written note of what you did and when
  - Proof, such as receipts, photos, certificates or new orders
  - Your own later checks that show the fix is holding

  ## Look past the example

  If one resident's health assessment was incomplete, check them all. If one worker lacked training, check every file, including people hired since the survey.

  ## If it is not fixed

  - A class III violation that is not corrected on time can be fined.
  - Each day past AHCA's deadline counts as a separate violation.
  - **5 or more** class III violations from one survey, left uncorrected, are grounds to deny, suspend or revoke a license.

  AHCA may also charge a survey fee of up to **$500** for the visit.

  ## Keep it honest

  Give each paper the date on which it was really done. Falsifying a record is a crime. If a repair or a class will run late, ask AHCA in writing for more time before the deadline.
tier: member
citations:
  - '59A-35.120(1)'
  - '59A-35.120(2)'
  - '429.19(5)'
  - '429.19(4)'
  - '429.19(7)'
  - '429.14(1)(e)3.'
  - '408.813(2)(c)'
  - '429.49(1)'
reviewedOn: 2027-01-10

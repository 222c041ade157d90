id: disqualifying-offenses
title: Background screening standards were amended
summary: A 2024 act amended the Level 2 screening standards and the rules for exemptions.
body: |
  ## What it requires

  This act amended the sections on Level 2 background screening and on exemptions.

  As the law now reads, a person is disqualified by a listed offense if they were found guilty, pleaded guilty or no contest, or have an arrest that is still open.

  For a felony, a person may seek an exemption once **2 years** have passed since they finished the sentence or supervision. Court-ordered amounts must be paid in full first.

  ## Whom it affects

  Owners, administrators and workers who need Level 2 screening.

  ## From when

  **July 1, 2024**, for the screening standards. The act's general effective date is July 1, 2025.

  ## What to do

  - Check each worker's current result in the Clearinghouse.
  - If rescreening flags an old offense that did not disqualify before, act fast. If you agree, an eligible worker may stay on until the state decides, as long as the exemption request arrives within **30 days** of getting the result.

  [Read the act, HB 975 (2024)](https://laws.flrules.org/files/Ch_2024-243.pdf)
tier: free
citations: ['435.04(2)', '435.07(1)', '408.809(4)', '408.809(2)']
reviewedOn: 2027-01-10
act: Ch. 2024-243, Laws of Florida
publishedOn: 2024-06-14
effectiveOn: 2024-07-01

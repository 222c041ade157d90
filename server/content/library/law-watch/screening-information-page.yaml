id: screening-information-page
title: A state web page explains background screening
summary: AHCA must keep a plain-language page on background screening, and the law calls for a link to it in job ads.
body: |
  ## What it requires

  AHCA must keep a public web page that explains the Clearinghouse, Level 2 screening, fingerprinting, disqualifying offenses and exemptions. It must include a checklist that you can download.

  The state agencies involved must link to the page, and must provide the link in job ads and posts by "qualified entities".

  ## Whom it affects

  The duties are written for state agencies. "Qualified entity" is defined in another law, so ask AHCA whether the job ad link applies to you.

  ## From when

  **July 1, 2025.** The page was due by **January 1, 2026**, and must be updated by **October 1** each year.

  ## What to do

  - Use the page when you hire.
  - Consider adding its link to your job postings.

  [Read the act, HB 531 (2025)](https://laws.flrules.org/files/Ch_2025-118.pdf)
tier: free
citations: ['435.12(4)']
reviewedOn: 2027-01-10
act: Ch. 2025-118, Laws of Florida
publishedOn: 2025-06-04
effectiveOn: 2025-07-01

id: license-affidavit
title: A sworn statement with each license application
summary: Licensees must sign an affidavit about section 408.051(3) when they apply and at every renewal.
body: |
  ## What it requires

  With your first license application and each renewal, you must sign an affidavit. In it you swear, under penalty of perjury, that you follow section 408.051(3) of the Florida Statutes.

  You must keep following that section afterward, or AHCA may discipline you. The requirement comes from an act about the interests of foreign countries.

  ## Whom it affects

  AHCA licensees, including assisted living facilities.

  ## From when

  **July 1, 2023.**

  ## What to do

  - Read section 408.051(3) before you sign. This entry does not cover its contents.
  - Ask a lawyer if you are unsure that you meet it.
  - Keep a copy of the affidavit with your application.

  [Read the act, SB 264 (2023)](https://laws.flrules.org/files/Ch_2023-033.pdf)
tier: member
citations: ['408.810(14)']
reviewedOn: 2027-01-10
act: Ch. 2023-33, Laws of Florida
publishedOn: 2023-05-08
effectiveOn: 2023-07-01

id: violation-classes
position: 21
title: Class I, II, III and IV violations
summary: What each class of violation means, and which ones carry a fine even after you fix them.
body: |
  AHCA ranks each violation by how much it could hurt residents. The class is shown on your written notice.

  ## Class I: immediate danger

  Residents are in danger right now, or death or serious harm is very likely. You must end it within **24 hours**, unless AHCA sets another period. The fine is **$5,000 to $10,000**, even if you fix it.

  ## Class II: a direct threat

  The problem directly threatens residents' physical or emotional health, safety or security. The fine is **$1,000 to $5,000**, even if you fix it.

  ## Class III: an indirect or possible threat

  The problem could threaten residents, or does so indirectly. The fine is **$500 to $1,000**. There is **no fine** if you correct it by the date on the citation.

  ## Class IV: no threat

  The problem does not put residents at risk, such as some paperwork errors. The fine is **$100 to $200**. There is **no fine** if you correct it on time.

  ## How far it spreads

  AHCA may also describe the scope:

  - **Isolated:** one or very few residents, workers or places, or it happens only now and then
  - **Patterned:** more than a few, or the same thing again and again
  - **Widespread:** all through the facility, or a system failure that could affect many residents

  Each fine is per violation, so start with the most serious class and the nearest deadline.
tier: free
citations: ['408.813(2)', '429.19(2)']
reviewedOn: 2027-01-10

id: blood-clot-pamphlet-act
title: New residents get a blood clot pamphlet
summary: Facilities must give each resident a pamphlet about blood clots (venous thromboembolism) at admission.
body: |
  ## What it requires

  Give each resident a pamphlet about venous thromboembolism (VTE) when they are admitted. VTE means a blood clot in a deep vein, a clot that travels to the lungs, or both.

  The pamphlet must cover the risk factors and how to recognize the signs.

  ## Whom it affects

  Every assisted living facility.

  ## From when

  **August 15, 2025**, according to the official note to the statute. The act itself names July 1, 2025, but it was approved a day later.

  ## What to do

  - Add the pamphlet to your admission package.
  - Add a line for it on the receipt that residents sign, so that you have proof.

  [Read the act, HB 1421 (2025)](https://laws.flrules.org/files/Ch_2025-211.pdf)
tier: free
citations: ['429.55(2)(d)', '429.55(2)(c)']
reviewedOn: 2027-01-10
act: Ch. 2025-211, Laws of Florida
publishedOn: 2025-07-02
effectiveOn: 2025-08-15

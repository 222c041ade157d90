id: inspection-exemptions
title: AHCA may space out some inspections
summary: AHCA may skip or delay some inspections for providers with an excellent record. The low-risk exemption does not cover assisted living.
body: |
  ## What it requires

  This act amended many of AHCA's licensing sections. As the inspection section now reads, AHCA may exempt a "low-risk provider" with an excellent record from a license inspection. It may also adopt rules that waive inspections or allow more time between them.

  AHCA must still inspect at least **10%** of those providers without notice. It may inspect any provider at any time.

  ## Whom it affects

  AHCA licensees in general. But "low-risk provider" means a nonresidential provider, so that exemption does **not** cover assisted living. The assisted living law still calls for a survey before renewal.

  ## From when

  **July 1, 2020.**

  ## What to do

  There is nothing to file. Keep expecting an unannounced renewal survey unless AHCA tells you otherwise.

  [Read the act, HB 731 (2020)](https://laws.flrules.org/files/Ch_2020-156.pdf)
tier: member
citations: ['408.811(1)(c)', '408.811(1)(d)', '408.803(10)', '429.28(3)(a)']
reviewedOn: 2027-01-10
act: Ch. 2020-156, Laws of Florida
publishedOn: 2020-06-30
effectiveOn: 2020-07-01

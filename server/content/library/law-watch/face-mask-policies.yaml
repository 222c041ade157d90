id: face-mask-policies
title: Limits on requiring face masks
summary: A facility may require masks only as state standards allow, and must publish its mask policy.
body: |
  ## What it requires

  If you require anyone to wear a mask (facial covering), you need a policy that follows state standards. Link it from your home page, or display it in your lobby.

  Under AHCA's rule, you may require a resident to mask only in a common area, and only when they have signs or a diagnosis of an illness that spreads by droplets or air.

  Visitors may be required to mask only in listed cases, such as when they are sick. The rule also sets out when residents, visitors and staff may opt out.

  ## Whom it affects

  Health care providers, including assisted living facilities.

  ## From when

  The act took effect on **May 11, 2023**. Policies were due by **August 1, 2023**.

  ## What to do

  - Compare your mask policy and door signs with the rule.
  - Make sure that the policy explains how to opt out.

  [Read the act, SB 252 (2023)](https://laws.flrules.org/files/Ch_2023-043.pdf)
tier: free
citations: ['408.824(3)', '408.824(4)', '59A-35.125']
reviewedOn: 2027-01-10
act: Ch. 2023-43, Laws of Florida
publishedOn: 2023-05-11
effectiveOn: 2023-05-11

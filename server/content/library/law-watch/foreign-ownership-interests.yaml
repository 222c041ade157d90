id: foreign-ownership-interests
title: Owners' ties to foreign countries of concern
summary: A 2025 act amended the licensing rule on owners' interests in businesses tied to certain countries.
body: |
  ## What it requires

  This act amended the minimum licensing requirements. As the law now reads, you must make sure that no one with a controlling interest holds a stake, directly or indirectly, in a company that does business with a "foreign country of concern".

  The list is China, Russia, Iran, North Korea, Cuba, Syria and the Maduro regime in Venezuela.

  Failing to get assurances from an indirect owner does not affect your license. It also creates no liability, unless you actually know that the holder is a foreign principal from such a country and is breaking this law.

  ## Whom it affects

  AHCA licensees and anyone with a controlling interest. That includes officers, board members other than voluntary ones, and owners of **5%** or more.

  ## From when

  **July 1, 2025.**

  ## What to do

  - Ask each controlling owner about their other business interests.
  - Talk to a lawyer if any of them touch a listed country.

  [Read the act, SB 768 (2025)](https://laws.flrules.org/files/Ch_2025-096.pdf)
tier: member
citations: ['408.810(15)', '408.803(7)']
reviewedOn: 2027-01-10
act: Ch. 2025-96, Laws of Florida
publishedOn: 2025-05-27
effectiveOn: 2025-07-01

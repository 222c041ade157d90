id: memory-care-license-act
title: Memory care will need its own license
summary: A 2026 law creates a memory care services license. AHCA's rules are due by June 1, 2027, and existing facilities then get 6 months.
body: |
  ## What it requires

  An assisted living facility that serves memory care residents, or advertises memory care, must get a memory care services license. It sits on top of the standard license and renews with it.

  AHCA's rules will set standards for admission, care, training, safety, the building and contracts. They must require at least **one awake** worker at all hours.

  The rules must also bar facilities without the license from advertising with terms such as "memory care", "dementia care" or "Alzheimer's care".

  ## Whom it affects

  Facilities that say they give specialized care for Alzheimer's or a related dementia. Even **one** memory care resident is enough.

  You do not need the license if you offer residents with dementia only optional supportive services that are open to everyone, and you follow the advertising rules.

  ## From when

  The act took effect on **May 22, 2026**. AHCA must adopt the rules by **June 1, 2027**.

  - Licensed before the rules take effect: get the license within **6 months** after they do.
  - Licensed on or after that day: get it before you offer memory care.

  The older sections on special dementia care apply until the rules are adopted.

  ## If you cannot get the license

  You may keep memory care residents accepted before the rules took effect. You must show AHCA that you cannot reasonably get the license, tell those residents and their caregivers, help them move if they ask, and accept no new ones. For those who stay, add the services to the contract and keep records of them.

  ## What to do

  - List the residents who get dementia services.
  - Check your name, signs, website and brochures for the restricted terms.
  - Plan for awake staff at night.
  - Watch for AHCA's rules and the date they take effect.

  [Read the act, SB 1404 (2026)](https://laws.flrules.org/files/Ch_2026-102.pdf)
tier: free
citations: ['429.076', '429.02(16)', '429.02(17)', '429.17(1)', '429.177', '429.178']
reviewedOn: 2027-01-10
act: Ch. 2026-102, Laws of Florida
publishedOn: 2026-05-22
effectiveOn: 2026-05-22

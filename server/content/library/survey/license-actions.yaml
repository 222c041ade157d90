id: license-actions
position: 26
title: Moratoriums, suspension and losing a license
summary: When AHCA may or must act against a license, and what you have to do if it does.
body: |
  These are AHCA's strongest penalties. If you get such a notice, read it the same day and talk to a lawyer about the deadline to ask for a hearing.

  ## Conditional license

  If you do not meet every standard at renewal, AHCA may issue a conditional license for up to **6 months**, with an approved plan of correction.

  ## Moratorium or emergency suspension

  A moratorium is a ban on new admissions. AHCA may impose it, or an emergency suspension, at once when residents are threatened. It must impose a moratorium if you block an inspection.

  Post the notice where the public can see it until it is lifted. Violating a moratorium is a class I violation, with a fine of **$500 a day**.

  ## When AHCA may deny, suspend or revoke

  The grounds include:

  - **1** or more class I violations
  - **3** or more class II violations
  - **5** or more class III violations from one survey, not corrected on time
  - Taking a resident's property
  - Failing background screening standards

  ## When AHCA must deny or revoke

  - **2** moratoriums by final order within **2 years**
  - **2** or more unrelated class I violations in one survey
  - **2** or more class I violations from separate surveys within **2 years**

  ## What comes next

  If AHCA claims that residents were threatened, the hearing is held within **120 days** of your request, unless both sides agree otherwise. When AHCA's action forces residents to move, the usual **45-day** notice does not apply.
tier: premium
citations: ['429.14', '408.814', '429.17(4)', '59A-35.150', '408.803(11)']
reviewedOn: 2027-01-10

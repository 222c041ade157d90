id: money-and-contracts
title: Money and contracts
position: 12
items:
  - id: resident-contract
    title: Sign a contract by move-in
    summary: Each resident needs a signed contract on or before the day of admission.
    body: |
      Sign the contract (residency agreement) on or before move-in, and give the resident a signed copy. It must cover:

      - Services, the rate and any extra charges
      - **30 days'** written notice of a rate increase
      - The resident's rights and duties
      - Deposits, refunds and bed holds
      - Any religious affiliation
      - Written notice if the resident needs more care than you may give
      - Health exams at admission, every **3 years** and after a significant change
      - Your medication and DNRO policies

      ## Have on hand

      - The signed contract
      - The fee schedule, attached
    appliesTo: Every resident
    tier: member
    citations: ['59A-36.018(1)', '59A-36.018(2)', '429.24(1)']
    reviewedOn: 2027-01-10

  - id: rate-increase
    title: Give 30 days' notice of a rate increase
    summary: Tell residents in writing at least 30 days before you raise the rent.
    body: |
      Before you raise a resident's rate (rent or monthly price), give at least **30 days'** written notice.

      You do not need to wait 30 days to charge for a new service or accommodation that the resident was not paying for before. Add it to the contract.

      ## Have on hand

      - A dated copy of each notice
    appliesTo: Every facility
    tier: member
    citations: ['429.24(2)', '59A-36.018(1)(d)']
    reviewedOn: 2027-01-10

  - id: extra-charges
    title: Put extra charges in a signed addendum
    summary: List extra fees in writing first, get consent, and never bill twice for what the rate covers.
    body: |
      Never charge extra for something that the contract rate already includes.

      For a new service or supply, give an itemized price list first and get the resident's written consent. Add a dated addendum that you both sign, and give them a copy.

      ## Have on hand

      - The itemized statement
      - The signed addendum
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.018(3)', '429.27(5)']
    reviewedOn: 2027-01-10

  - id: deposits
    title: Hold deposits in a separate account
    summary: Keep security deposits in a Florida bank, and tell the resident where within 30 days.
    body: |
      Put security deposits, and rent paid beyond the next period, in a Florida bank. Keep them apart from the facility's money, and use them only for that resident.

      Within **30 days**, tell the resident in writing how you hold the money, with the bank's name and address. Explain your deposit policy too.

      ## Have on hand

      - Bank statements
      - A copy of each notice
    appliesTo: Facilities that take deposits or advance rent
    tier: member
    citations: ['429.24(2)(a)', '429.24(2)(b)']
    reviewedOn: 2027-01-10

  - id: refunds
    title: Pay refunds within 45 days
    summary: Refund unused days within 45 days. The fine for breaking the refund rules is three times the amount.
    body: |
      Pay the refund within **45 days** after a resident moves out, is discharged or dies. Prorate it by the daily rate from the day the room is empty of their things. You may not require more than **30 days'** notice from a resident.

      To deduct for damage or other claims, write first and allow at least **14 calendar days** to answer. Breaking the refund rules brings a fine of **3 times** the amount owed.

      A facility with **60 or more** apartments may use other refund and notice terms, within limits.

      ## Have on hand

      - Your refund math and proof of payment
      - Any claim letter
    appliesTo: When a resident moves out or dies
    tier: member
    citations: ['429.24(3)(a)', '429.24(7)']
    reviewedOn: 2027-01-10

  - id: belongings-left-behind
    title: Give notice before clearing a room
    summary: Give 14 days' written notice before you move and store belongings, and wait 45 days to dispose of them.
    body: |
      If the belongings are few enough that the room could still be rented, you may clear it after **14 days'** written notice. You may charge your real cost to move and store the belongings, up to **20%** of the room's regular rate. If no one claims them within **45 days** of the notice, you may dispose of them.

      After a death, give money and property that you hold in trust to the estate's personal representative. If there is none, give it to the spouse or adult relative named on the beneficiary form.

      ## Have on hand

      - The dated notice and a list of the items
      - The beneficiary form
    appliesTo: When a former resident leaves belongings
    tier: member
    citations: ['429.24(3)(a)', '429.27(7)']
    reviewedOn: 2027-01-10

  - id: bed-hold
    title: Put your bed hold policy in writing
    summary: Your contract must say how you hold a bed during a hospital or nursing home stay.
    body: |
      Your contract needs a bed hold policy, including how a hold ends.

      If you agree to hold a bed while a resident is in the hospital or a nursing home, you may charge the agreed rate until you are told in writing that they will not return. This does not apply if the resident is too ill to write and has no one to act for them.

      ## Have on hand

      - The written bed hold agreement
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.018(1)(h)', '429.24(3)(b)']
    reviewedOn: 2027-01-10

  - id: resident-funds
    title: Send statements for resident money you hold
    summary: Keep residents' money apart from yours, and give a statement at least every 3 months.
    body: |
      Money that you receive for a resident is a trust fund. Never mix it with facility money. One bank account may serve several residents if each has their own ledger.

      Give the resident, and any guardian, a full statement at least every **3 months**, and when they leave.

      If you both agree, you may keep up to **$500** in cash and **$500** in belongings safe for a resident.

      ## Have on hand

      - A ledger and receipts for each resident
      - Copies of the statements
    appliesTo: Facilities that hold residents' money or property
    recurrence: { count: 3, unit: month }
    tier: member
    citations: ['429.27(4)', '429.27(3)', '59A-36.013(2)']
    reviewedOn: 2027-01-10

  - id: surety-bond
    title: File a bond if you are payee or hold a POA
    summary: Acting as representative payee or under a power of attorney takes a surety bond filed with AHCA.
    body: |
      No one at the facility may be a resident's guardian or trustee. To be a competent resident's Social Security payee, you need their consent.

      - **Representative payee:** file a bond for **twice** the average monthly money you receive for residents.
      - **Power of attorney (POA):** file a bond for **twice** the resident's average monthly income, plus the property you control. Give a written statement **every month**.

      Send AHCA a copy when the bond renews each year.

      ## Have on hand

      - The current bond
      - The monthly statements
    appliesTo: Facilities whose owner or staff is a representative payee or holds a power of attorney
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['429.27(2)', '59A-36.013(3)']
    reviewedOn: 2027-01-10

  - id: liability-insurance
    title: Keep liability insurance in force
    summary: Never let coverage lapse, and send AHCA proof at each renewal or change of policy.
    body: |
      Carry liability insurance at all times. On each renewal date, or when you switch policies, send the insurer's proof to the AHCA Central Office.

      It must show your facility's name and street address, that it is an assisted living facility, your licensed capacity and the coverage dates.

      ## Have on hand

      - The policy
      - The certificate, and proof that you sent it
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.013(4)', '429.275(3)', '429.275(1)']
    reviewedOn: 2027-01-10

  - id: referral-fees
    title: Check before you pay a referral fee
    summary: Paying or taking kickbacks for residents is patient brokering, with three narrow exceptions.
    body: |
      Do not pay or accept a commission, bonus or kickback for sending a resident. That is the crime of patient brokering.

      You may pay:

      - Your own employee or marketer who clearly says that they work for you
      - A senior referral or placement service, if the person referred is **not on Medicaid**
      - A resident who refers a friend or relative

      ## Have on hand

      - Your marketing and referral agreements
    appliesTo: Every facility
    tier: member
    citations: ['429.195']
    reviewedOn: 2027-01-10

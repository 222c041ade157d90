id: refund-letter
title: Refund letter
keywords:
  - refund letter
  - refund
  - prorated refund
  - final statement
  - return the deposit
  - carta de reembolso
  - reembolso
  - devolución de dinero
guidance: |-
  Pay the refund within 45 days after a transfer, discharge or death, prorated by the day from when the unit is vacated and cleared of belongings. Before you deduct a claim, send written notice and allow at least 14 calendar days for a response. The fine for breaking the refund rules is three times the amount owed.
body: |
  [Facility name]
  [Facility address and phone]

  [Date]

  To: [Resident, responsible party or personal representative]
  About: Refund for [Resident's name]

  Dear [Recipient's name],

  Here is how we worked out the refund.

  Residency ended: [Date of transfer, discharge or death]
  Room vacated and cleared: [Termination date]
  Paid through: [Last day paid for]

  Unused days: [Number of days]
  Daily rate: [Daily rate]
  Unused payment: [Days times daily rate]
  Deposit or advance returned: [Deposit amount]
  Less charges in our notice of [Claim notice date, if any]: [Each charge and amount]

  Total refund: [Refund amount]

  We are paying this by [Payment method] on [Payment date, within 45 days after residency ended].

  If anything looks wrong, please call me at [Phone number].

  Sincerely,
  [Administrator's name and signature]
citations:
  - '429.24(3)(a)'
  - '429.27(7)'
reviewedOn: 2027-01-10

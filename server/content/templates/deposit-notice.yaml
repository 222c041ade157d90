id: deposit-notice
title: Notice of deposit or advance rent
keywords:
  - security deposit notice
  - deposit receipt
  - advance rent
  - deposit letter
  - aviso de depósito
  - recibo de depósito
  - renta adelantada
guidance: |-
  Within 30 days of receiving a security deposit or advance rent, tell the resident in writing how you hold it, with the bank's name and address. Keep it in a Florida bank, apart from the facility's money. Also tell the resident your policy on advance deposits.
body: |
  [Facility name]
  [Facility address and phone]

  [Date]

  Dear [Resident's name],

  On [Date received], we received [Amount] from you as [Security deposit or advance rent].

  We hold this money at:
  [Florida bank's name]
  [Bank's address]

  How it is held: [Type of account]

  It is kept apart from the facility's own money and will be used only for your account.

  What it is for: [Purpose, as stated in the contract]
  Our policy on deposits and their refund: [Policy, as stated in the contract]

  If you have questions, please call me at [Phone number].

  Sincerely,
  [Administrator's name and signature]

  Delivered on: [Delivery date, within 30 days of receiving the money]
citations:
  - '429.24(2)(a)'
  - '429.24(2)(b)'
  - '429.24(3)(c)'
reviewedOn: 2027-01-10

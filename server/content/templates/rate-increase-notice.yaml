id: rate-increase-notice
title: Rate increase notice
keywords:
  - rate increase
  - raise the rent
  - raise the rate
  - rent increase
  - price increase
  - aumento de tarifa
  - aumento de renta
  - subir la renta
  - subir el precio
guidance: |-
  Give at least 30 days' written notice before a higher rate starts, or longer if your contract promises it. A new service that the resident was not charged for before does not need this notice. Keep a copy with proof of the delivery date.
body: |
  [Facility name]
  [Facility address and phone]

  [Date]

  To: [Resident's name]
  Copy to: [Representative's name, if any]

  Notice of rate increase

  Dear [Resident's name],

  Your rate will change on [Effective date, at least 30 days after delivery].

  Current rate: [Current amount] per [Day, week or month]
  New rate: [New amount] per [Day, week or month]

  The reason for the change is: [Reason, optional]

  The services and other terms in your contract dated [Contract date] stay the same.

  If you have questions, please call me at [Phone number]. I will be glad to go over this with you.

  Sincerely,
  [Administrator's name and signature]

  Delivered on: [Delivery date]
  Delivered by: [Delivery method]
  Received by: [Signature]
citations:
  - '429.24(2)'
  - '59A-36.018(1)(d)'
reviewedOn: 2027-01-10

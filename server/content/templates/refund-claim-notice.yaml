id: refund-claim-notice
title: Notice of a claim against a refund
keywords:
  - claim against refund
  - deduct from refund
  - damage charge
  - keep the deposit
  - withhold deposit
  - reclamo contra el reembolso
  - cobro por daños
  - descontar del depósito
guidance: |-
  If you plan to take a claim out of a refund after the contract ends, say so in writing and allow at least 14 calendar days for a response. Damage from normal use cannot be charged. Send this early, because the refund is still due within 45 days after the transfer, discharge or death.
body: |
  [Facility name]
  [Facility address and phone]

  [Date]

  To: [Resident's or responsible party's name]
  About: Claim against the refund for [Resident's name]

  Dear [Recipient's name],

  We plan to deduct the following from the refund.

  Charge: [Description of each charge]
  Amount: [Amount of each charge]
  Contract term that allows it: [Contract section]
  Proof enclosed: [Invoices, photos or statements]

  Refund before this claim: [Amount before claim]
  Refund after this claim: [Amount after claim]

  If you disagree or have questions, please respond by [Response date, at least 14 calendar days after delivery]. You can reach us at [Phone, email or address].

  We will pay the refund that is due by [Date within 45 days after transfer, discharge or death].

  Sincerely,
  [Administrator's name and signature]

  Delivered on: [Delivery date]
citations:
  - '429.24(3)(a)'
reviewedOn: 2027-01-10

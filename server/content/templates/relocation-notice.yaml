id: relocation-notice
title: 45-day notice of relocation
keywords:
  - 45-day notice
  - 45 day notice
  - discharge notice
  - discharge letter
  - termination of residency
  - relocation notice
  - eviction notice
  - move-out notice
  - aviso de 45 días
  - carta de desalojo
  - aviso de traslado
guidance: |-
  Give at least 45 days' notice, with the reasons in writing; if a court has found the resident mentally incapacitated, give it to the guardian. The notice must say that the ombudsman program can help with the move and give its toll-free number. Never use it to punish a resident for complaining or using another right.
body: |
  [Facility name]
  [Facility address and phone]

  [Date]

  To: [Resident's name]
  And to: [Guardian's or legal representative's name, if any]

  Notice of relocation or end of residency

  Dear [Resident's name],

  Your residency at [Facility name] will end on [Move date, at least 45 days after delivery].

  Our reasons are:
  [Each specific reason]

  For help with your move, you may call the State Long-Term Care Ombudsman Program. Its statewide toll-free number is 1-888-831-0404.

  [Staff contact's name] can also help you plan the move, at [Phone number].

  We will pay any refund that you are owed within 45 days after you are discharged. You may ask for a copy of your records.

  Sincerely,
  [Administrator's name and signature]

  Delivered on: [Delivery date]
  Delivered by: [Delivery method]
  Received by: [Signature]
citations:
  - '429.28(1)(k)'
  - '429.28(5)'
  - '429.24(3)(a)'
  - '59A-36.007(5)(c)'
reviewedOn: 2027-01-10

id: contract-addendum
title: Contract addendum for an added service
keywords:
  - contract addendum
  - contract amendment
  - add a service
  - additional charge
  - extra service
  - anexo al contrato
  - servicio adicional
  - cargo adicional
guidance: |-
  Give the resident an itemized written statement and get written consent before you provide a service that is charged separately. Both sides sign and date the addendum, and the resident or representative gets a copy. You cannot charge extra for something that the contract's standard rate already covers.
body: |
  Addendum to resident contract

  Facility: [Facility name]
  Resident: [Resident's name]
  Original contract date: [Contract date]

  These services, supplies or accommodations are added to the contract. They are not part of the standard rate.

  Item: [Description of each item]
  Charge: [Amount and how often it is billed]
  Starts on: [Start date]

  Total added charges: [Total amount and period]

  All other terms of the contract stay the same.

  I received this list of charges in advance, and I agree to the added items.

  Resident or legal representative: [Name and signature]
  Date: [Date signed by resident or representative]

  For the facility: [Name, title and signature]
  Date: [Date signed by facility]

  Copy given on: [Date of copy]
citations:
  - '59A-36.018(3)'
  - '429.27(5)'
  - '429.24(2)'
reviewedOn: 2027-01-10

id: medication-assistance-consent
title: Consent to help with medication
keywords:
  - informed consent
  - medication consent
  - consent for unlicensed staff
  - consentimiento informado
  - consentimiento para medicamentos
guidance: |-
  Before unlicensed staff help with medication, you need a documented request and written informed consent from the resident or their surrogate, guardian or attorney in fact. You must explain that a nurse is not required on staff, that the helper may be unlicensed, and whether a nurse will oversee the help. Keep the signed copy in the resident's record.
body: |
  Request and informed consent for help with medication

  Facility: [Facility name]
  Resident: [Resident's name]

  The facility has explained these things to me:

  Florida does not require an assisted living facility to have a licensed nurse on its staff.

  The person who helps with medication, or with the other tasks listed below, may be a trained staff member who has no nursing or medical license.

  A licensed nurse [Will or will not] oversee that help.

  The staff who will help have these qualifications: [Training and credentials]

  Other tasks requested: [Tasks, such as help with a glucometer, or none]

  I ask for this help with self-administration of medication and the tasks listed, and I consent to it.

  Signed: [Signature]
  Printed name: [Signer's name]
  Signing as: [Resident, surrogate, guardian or attorney in fact]
  Date: [Date signed]

  Explained by: [Staff name and signature]
citations:
  - '429.256(1)(a)'
  - '429.256(2)'
  - '59A-36.006(1)(a)5.a.'
  - '59A-36.015(3)(g)'
reviewedOn: 2027-01-10

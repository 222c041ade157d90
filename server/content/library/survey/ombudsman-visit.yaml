id: ombudsman-visit
position: 19
title: When the ombudsman visits
summary: The ombudsman visits at least yearly, looks at life from the residents' side, and must be let in.
body: |
  The Long-Term Care Ombudsman Program speaks up for residents. It is separate from AHCA, but AHCA may use what it finds.

  ## The yearly assessment

  An ombudsman visits each facility at least **once a year**, with no advance notice. The visit is called an administrative assessment. It looks at residents' rights, health, safety and well-being.

  The ombudsman must tell the administrator or person in charge who they are. The visit may not get in the way of residents' activities without good reason. To enter a resident's own living unit, they need permission from the resident or representative.

  ## What you must give them

  - Access to the building and the residents
  - Policies and records that residents or the public may see
  - A resident's medical and social records, with permission from the resident or legal representative

  They may also see those records when the resident cannot consent and has no representative. In a complaint case, the state ombudsman can approve access even if a guardian refuses.

  ## Do not turn them away

  Refusing entry counts as interference and is a violation. It is reported to AHCA, which weighs it when deciding on fines and license action.

  ## Before they leave

  The visit ends with an exit talk with you about concerns and ideas for improvement. Take notes, and follow up with the residents involved.
tier: member
citations: ['400.0074', '400.0081(1)', '429.34(1)']
reviewedOn: 2027-01-10

id: elopement-drill-record
title: Elopement drill record
keywords:
  - elopement drill
  - missing resident drill
  - wandering drill
  - simulacro de fuga
  - simulacro de residente perdido
guidance: |-
  Hold at least 2 elopement drills a year, each with a review of your elopement procedures. All administrators and direct care staff must take part. Keep this record in the facility's files, and proof of participation in each person's personnel record.
body: |
  Elopement drill record

  Facility: [Facility name]
  Date and shift: [Drill date and shift]
  Led by: [Name and title]
  Situation practiced: [Scenario]

  The search
  Alert given at: [Time of alert]
  Search started at: [Start time]
  Rooms and grounds searched, and by whom: [Areas and staff]
  Search ended at: [End time]

  Other duties
  Photo located by: [Staff name]
  Practice call to law enforcement by: [Staff name]
  Practice calls to family, guardian, surrogate and case manager by: [Staff name]
  Other residents cared for by: [Staff name]

  Review
  Elopement procedures reviewed by: [Name and title]
  Problems found: [Problems]
  What will be fixed, by whom and when: [Actions]

  Who took part
  [Name, title and signature of each person]

  Staff who still need a drill: [Names and planned date]

  [Administrator's name and signature]
  [Date signed]
citations:
  - '429.41(1)(k)'
  - '59A-36.007(7)'
  - '59A-36.015(1)(o)'
  - '59A-36.015(2)(a)5.'
reviewedOn: 2027-01-10

id: grievance-record
title: Grievance record
keywords:
  - grievance
  - complaint form
  - complaint log
  - resident complaint
  - respond to a complaint
  - registro de quejas
  - formulario de queja
  - queja de un residente
guidance: |-
  You need a written grievance procedure, and you must be able to show that you follow it when a complaint comes in. Nobody may punish a resident for complaining. If the complaint gives you reason to suspect abuse, neglect or exploitation, call the Florida Abuse Hotline immediately.
body: |
  Grievance record

  Facility: [Facility name]
  Received on: [Date and time]
  Received by: [Staff name]
  Resident: [Resident's name]
  Raised by: [Name and relationship]

  The concern
  [The complaint or suggestion, in the person's own words]
  What they would like to happen: [Requested outcome]

  Abuse, neglect or exploitation suspected: [Yes or no]
  If yes, hotline (1-800-962-2873) called: [Date, time and caller]

  Our response
  Looked into by: [Name and title]
  What we found: [Findings]
  What we did: [Actions and dates]
  Answer given to the person: [Date and method]
  Their response: [Comments]
  Follow-up date: [Follow-up date]

  You may also call the Long-Term Care Ombudsman Program at 1-888-831-0404. You will not be punished for making a complaint.

  [Administrator's name and signature]
  [Date closed]
citations:
  - '59A-36.007(5)(b)'
  - '429.28(1)(l)'
  - '59A-36.007(5)(c)'
  - '415.1034(1)(a)'
reviewedOn: 2027-01-10

id: fire-drill-record
title: Fire drill record
keywords:
  - fire drill
  - fire drill log
  - evacuation drill
  - drill record
  - simulacro de incendio
  - simulacro de fuego
  - simulacro de evacuación
guidance: |-
  A legacy facility (one that chose to stay under the older fire code) drills monthly if it has no sprinklers; with sprinklers it drills every 2 months, with at least 2 drills a year at night. Other facilities follow the Life Safety Code for the occupancy class set by their local fire authority. Ask that authority whether it wants more details than this record shows.
body: |
  Fire drill record

  Facility: [Facility name]
  Date: [Drill date]
  Shift: [Shift]
  Led by: [Name and title]

  The drill
  Start time: [Start time]
  Residents were asleep: [Yes or no]
  Location of the pretend fire: [Location]
  How the alarm was given: [Alarm method]
  Exits used: [Exits]
  Time to reach safety: [Minutes and seconds]

  Who took part
  Residents in the building: [Number present]
  Residents who reached the meeting place: [Number counted]
  Residents who needed help: [Number helped]
  Staff: [Names and signatures]

  Review
  Problems found: [Problems]
  What will be fixed, by whom and when: [Actions]
  Next drill due: [Next drill date]

  [Administrator's name and signature]
  [Date signed]
citations:
  - '69A-40.036'
  - '69A-40.038'
  - '69A-40.027(5)'
reviewedOn: 2027-01-10

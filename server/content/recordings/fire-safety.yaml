id: fire-safety
topic: fire-safety
title: Fire drills and emergency plans
audioFile: fire-safety.m4a
durationSeconds: 153
isComputerVoice: true
transcript: |
  There are four parts of emergency readiness: the fire inspection, the drills, the emergency plan, and backup power.

  First, the inspection. Every facility has a fire inspection once a year, by the local fire authority. Send a copy to the state licensing agency. The assisted living rule allows 30 calendar days, but a general reporting rule says 21, so send it by then. Keep the reports from the last 2 years on file.

  Second, the drills. How many you need depends on the kind of facility. A legacy facility is an older one that has chosen to stay under an earlier edition of the fire code.

  A legacy facility without sprinklers holds a drill every month. That makes 12 a year, with 4 on each shift. A legacy facility with sprinklers holds at least 6 a year, one every 2 months. At least 2 of those take place at night, while residents are asleep.

  All other facilities follow the drill rules of the national Life Safety Code, for the type of building that the local fire authority assigns. If you are not sure which rules are yours, ask that authority.

  Third, the emergency plan. It is a written plan for all hazards, and it names who does each job. You review it every year, and submit it to the county emergency management agency. New staff must be trained on it within 30 days.

  If the county tells you to evacuate, you must go. Report the evacuation to the county, and to the state licensing agency, within 6 hours of the order. Keep track of where each resident is. Do not return until the county clears the area, and you can meet the immediate needs of your residents.

  Fourth, backup power. If the power fails, you must be able to keep residents in an area that is 81 degrees or cooler, for at least 96 hours. That is four full days.

  The fuel that you store depends on your size. With 16 beds or fewer, store 48 hours of fuel. With 17 beds or more, store 72 hours. When a declared emergency may affect your power, get enough for 96 hours. You also need a carbon monoxide alarm.

  Here is a quick check. What is the highest temperature allowed? 81 degrees. And how soon do you report an evacuation? Within 6 hours of the order.
citations:
  - '69A-40.036'
  - '69A-40.038'
  - '69A-40.027(5)'
  - '429.435(2)'
  - '59A-36.004(5)'
  - '59A-35.110(1)(e)'
  - '59A-36.015(1)(k)'
  - '59A-36.019(2)'
  - '59A-36.019(3)(a)'
  - '59A-36.019(4)'
  - '59A-36.025(1)'
reviewedOn: 2027-01-10

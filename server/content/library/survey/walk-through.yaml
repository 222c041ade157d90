id: walk-through
position: 5
title: Walk your building like a surveyor
summary: A room-by-room mock survey of what anyone can see without opening a file.
body: |
  Start outside the front door and walk through as if you had never been there. Bring a thermometer and a notepad.

  ## Entrance and common areas

  Look for these on the wall:

  - Your current license
  - The last AHCA inspection report
  - The Resident Bill of Rights
  - The complaint phone numbers, in **14-point** type or larger, near a phone
  - The activities calendar

  Menus must be posted or easy for residents to get.

  ## Bedrooms

  - A clean bed, with linens that are not torn or stained
  - A closet, dresser, table, lamp and wastebasket
  - No medicine left out in an open room
  - Privacy for anyone who uses a bedside commode
  - A spare key that staff can find

  ## Bathrooms

  - Hot water no higher than **120°F**
  - A slip-resistant surface in each tub and shower
  - A window or fan that vents outside

  ## Medication and storage areas

  - Pull on the med cart and cabinet. They must be locked.
  - Check that refrigerated medicine is locked too.
  - Check that cleaning products are locked away.

  ## Everywhere

  Look down for trip hazards and up for water damage. Notice odors and burned-out lights. Rooms need heat to at least **68°F**, and cooling when it is over **85°F** inside.

  Write down what you find, who will fix it and by when. Then walk it again on a different shift.
tier: member
citations:
  - '59A-36.014(3)'
  - '59A-36.007(5)'
  - '59A-36.007(2)(c)'
  - '429.35(3)'
  - '59A-36.008(6)(c)'
  - '64E-12.003(3)'
  - '64E-12.005'
  - '64E-12.009(2)'
  - '408.804(2)'
  - '59A-36.012(2)(d)'
reviewedOn: 2027-01-10

id: building-and-fire
title: Building and fire safety
position: 10
items:
  - id: fire-inspection
    title: Get the yearly fire inspection
    summary: The local fire marshal must inspect every year. Keep 2 years of reports.
    body: |
      Have the local fire marshal or fire authority inspect **every year**. Keep the reports for **2 years**.

      Fix what they cite. AHCA may deny or revoke a license over uncorrected fire code violations that threaten residents.

      ## Have on hand

      - Fire inspection reports for the last 2 years
      - Proof of repairs
    appliesTo: Every facility
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['429.435(2)(c)', '59A-36.015(1)(k)', '429.14(2)']
    reviewedOn: 2027-01-10

  - id: fire-drills
    title: Hold fire drills on your schedule
    summary: How often you drill depends on your fire code and whether you have sprinklers.
    body: |
      A "legacy" facility had its permit or certificate of occupancy before July 1, 2016, and chose to stay under the older fire code.

      - **Legacy, no sprinklers:** a fire drill every month, **12** a year, with **4** on each shift
      - **Legacy, with sprinklers:** one every **2 months**, **6** a year, with at least **2** at night while residents sleep
      - **All others:** follow the Life Safety Code (NFPA 101) for your type of building. Ask your fire marshal for the schedule.

      ## Have on hand

      - Drill records with the date, time and shift
    appliesTo: Every facility
    tier: member
    citations: ['69A-40.036', '69A-40.038', '69A-40.027(5)', '429.435(2)(d)']
    reviewedOn: 2027-01-10

  - id: evacuation-ability
    title: Plan for residents who cannot get out alone
    summary: In a small home, anyone who needs help to get out must live on the first floor.
    body: |
      With **16 or fewer** beds, your building may have at most **2 stories**. Anyone who cannot get out without help in an emergency must live on the **first floor**.

      Where it is required, a new facility has its evacuation capability rated within **6 months** of licensing. A legacy facility with sprinklers does not need this rating.

      ## Have on hand

      - A room list that shows who needs help
      - The evacuation evaluation, if required
    appliesTo: Facilities with 16 or fewer beds, and newly licensed facilities
    tier: member
    citations: ['429.41(2)', '429.435(1)', '69A-40.029']
    reviewedOn: 2027-01-10

  - id: sanitation-inspection
    title: Keep your health department inspections
    summary: The county health department inspects sanitation each year. Keep 2 years of reports.
    body: |
      The county health department inspects food hygiene, sanitation and biomedical waste, such as used needles.

      You must send AHCA a sanitation inspection **every year**, so call the county if yours is coming due. Keep sanitation and food reports for **2 years**.

      ## Have on hand

      - Health department reports for the last 2 years
    appliesTo: Every facility
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.005(1)', '59A-36.004(5)', '59A-36.015(1)(l)', '59A-36.012(3)']
    reviewedOn: 2027-01-10

  - id: hazard-walk
    title: Walk the building for hazards
    summary: Keep the home clean, free of trip hazards and bad odors, and in good repair.
    body: |
      Walk through every room and fix:

      - Loose tiles, torn carpet, spills and other trip hazards
      - Tubs and showers with no slip-resistant mat, strips or surface
      - Water damage, broken plaster and loose wiring
      - Windows that should open but stick
      - Bad odors, and dirty or broken furniture

      Keep the electrical, mechanical and structural systems in working order.

      ## Have on hand

      - A repair list with the dates things were fixed
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.014(3)(a)', '64E-12.005(2)', '64E-12.005(3)', '64E-12.005(9)']
    reviewedOn: 2027-01-10

  - id: water-and-room-temperature
    title: Check hot water and room temperatures
    summary: Hot water may not go above 120°F. Heat rooms to 68°F, and cool them above 85°F.
    body: |
      Hot water at bathroom sinks, tubs and showers must be at least **100°F** and no hotter than **120°F**.

      Your heat must keep resident rooms at **68°F** or warmer. Air conditioning or other cooling must run when it is over **85°F** inside, unless a capable resident chooses a warmer room. A stricter limit applies in a power outage, under your emergency power plan.

      ## Have on hand

      - A water thermometer
      - A room thermometer
    appliesTo: Every facility
    tier: member
    citations: ['64E-12.003(3)', '64E-12.005(6)', '64E-12.005(7)', '64E-12.002(5)']
    reviewedOn: 2027-01-10

  - id: bedroom-furnishings
    title: Furnish each bedroom
    summary: Each resident needs a bed, closet space, a dresser, a table, a lamp and a wastebasket.
    body: |
      Residents may bring their own things as space allows. If you furnish the room, provide:

      - A clean bed with a mattress at least **36 by 72 inches**, at an easy height
      - A closet or wardrobe, and a dresser
      - A table or nightstand, a lamp and a wastebasket
      - A comfortable chair, if they ask

      Give privacy to anyone who uses a bedside commode.

      ## Have on hand

      - A master or spare key to every bedroom
    appliesTo: Facilities that supply the furniture
    tier: member
    citations: ['59A-36.014(3)(b)', '59A-36.014(3)(c)', '59A-36.014(3)(d)']
    reviewedOn: 2027-01-10

  - id: linens-and-laundry
    title: Wash linens and clothes weekly
    summary: Wash sheets, towels and clothing at least weekly, and keep clean and dirty laundry apart.
    body: |
      Wash sheets, towels and residents' clothes at least **once a week**. Replace linens that are torn, stained or worn thin. Residents may not share towels.

      Keep clean and dirty laundry apart. Vent the dryer outside and clear the lint. Mattresses and pillows need covers that can be cleaned.

      ## Have on hand

      - Enough spare linens
      - A separate space for each resident's toiletries
    appliesTo: Every facility
    recurrence: { count: 1, unit: week }
    tier: member
    citations: ['64E-12.007', '59A-36.014(3)(e)', '64E-12.008']
    reviewedOn: 2027-01-10

  - id: chemicals-pests-trash
    title: Lock up chemicals and control pests
    summary: Label and lock away toxic products, keep out pests, and collect the trash daily.
    body: |
      Label bleach, cleaners and other toxic products. Lock them up when not in use, away from food.

      Keep out roaches, rodents and flies, and seal or screen openings to the outside. Collect trash **every day**, and keep wet garbage in tight, leakproof containers.

      ## Have on hand

      - A locked cabinet for chemicals
      - Pest control notes or receipts
    appliesTo: Every facility
    tier: member
    citations: ['64E-12.009(1)', '64E-12.009(2)', '64E-12.006', '64E-12.010(1)']
    reviewedOn: 2027-01-10

  - id: defibrillator
    title: Keep a working AED on site
    summary: Facilities with 17 or more beds must have a working defibrillator at all times.
    body: |
      With **17 or more** beds, keep a working automated external defibrillator (AED) in the facility at all times.

      The law encourages you to register its location with the local emergency medical services director, but does not require it.

      ## Have on hand

      - An AED with a charged battery and pads that are in date
    appliesTo: Facilities with 17 or more beds
    tier: member
    citations: ['429.255(3)']
    reviewedOn: 2027-01-10

  - id: pets
    title: Keep pet health records
    summary: Pets need current rabies shots and flea control, and a yearly parasite check if they go in and out.
    body: |
      Any dog, cat or other animal that by law needs a rabies shot must be up to date, with proof kept on site.

      An indoor pet that goes outside needs a vet's parasite check **every year**. Treat indoor animals for fleas all year. Keep dangerous animals away from residents.

      ## Have on hand

      - Rabies certificates
      - The vet's yearly screening
    appliesTo: Facilities with animals
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['64E-12.013']
    reviewedOn: 2027-01-10

  - id: pool-safety
    title: Make pools and open water safe
    summary: Pools need a barrier, rescue gear and supervision by a worker trained in water safety.
    body: |
      If you have a pool, a spa or unfenced open water, someone on staff must have taken a community water safety course. A trained adult employee must supervise when it is in use, or when residents who cannot swim are near it.

      A pool needs a barrier, a rescue hook on a pole of at least **16 feet**, and an **18-inch** life ring with rope. Kiddie pools are not allowed.

      ## Have on hand

      - The water safety certificate
      - Rescue gear, mounted in plain view
    appliesTo: Facilities with a pool, spa, canal or pond
    tier: member
    citations: ['64E-12.011(3)', '64E-12.002(8)']
    reviewedOn: 2027-01-10

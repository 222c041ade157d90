id: food-service
title: Food service
position: 9
items:
  - id: food-service-lead
    title: Name who is in charge of food service
    summary: The administrator runs food service, or names someone else in writing.
    body: |
      The administrator is in charge of the kitchen unless someone else is named in writing.

      A person without core training must first finish its food and nutrition module. A certified food manager, certified dietary manager, dietitian, registered dietetic technician or health department sanitarian may skip the module.

      ## Have on hand

      - The written designation
      - The module certificate or credential
    appliesTo: Facilities that provide meals
    tier: member
    citations: ['59A-36.012(1)']
    reviewedOn: 2027-01-10

  - id: food-service-education
    title: Earn 2 hours of food service education
    summary: Whoever runs food service needs 2 hours on nutrition and food service each year.
    body: |
      The person in charge of food service needs **2 hours** of continuing education **every year** on nutrition and food service. Certified food managers, dietitians and the other professionals named in the rule are exempt.

      A certified food manager, licensed dietitian, registered dietary technician or health department sanitarian may teach it.

      ## Have on hand

      - This year's certificate
    appliesTo: The person in charge of food service
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.011(7)', '59A-36.012(1)(b)']
    reviewedOn: 2027-01-10

  - id: food-handling-training
    title: Train food handlers in 30 days
    summary: Anyone who cooks or serves needs 1 hour on safe food handling.
    body: |
      Within **30 days** of hire, give at least **1 hour** of safe food handling training to each worker who prepares or serves food. That includes caregivers who serve meals.

      ## Have on hand

      - The certificate, in the personnel file
    appliesTo: Staff who prepare or serve food and have no core training
    tier: member
    citations: ['59A-36.011(3)(e)']
    reviewedOn: 2027-01-10

  - id: dietitian-menu-review
    title: Have a dietitian review your menus
    summary: Regular and special diet menus need a signed professional review every year.
    body: |
      **Once a year**, have all menus reviewed by a dietitian, a licensed nutritionist, or a registered dietetic technician whom one of them supervises.

      Show portion sizes on the menu or a separate sheet. Standard recipes are required unless you are licensed for **16 or fewer**.

      ## Have on hand

      - The review, with an original signature, license or registration number and date
      - Portion sizes
    appliesTo: Facilities that provide meals
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.012(2)(c)', '59A-36.012(2)(b)']
    reviewedOn: 2027-01-10

  - id: post-menus
    title: Plan and post menus a week ahead
    summary: Date your menus, note substitutions by mealtime, and keep them for 6 months.
    body: |
      Plan and date menus at least **1 week** ahead, and invite residents to help. Post them or make them easy to get.

      You may swap in a food of similar nutrition. Write the substitution down before or when you serve the meal. Keep the menus as served for **6 months**.

      ## Have on hand

      - This week's and next week's menus
      - Served menus for the last 6 months
    appliesTo: Facilities that provide meals
    recurrence: { count: 1, unit: week }
    tier: member
    citations: ['59A-36.012(2)(d)', '59A-36.012(2)(c)2.']
    reviewedOn: 2027-01-10

  - id: therapeutic-diets
    title: Serve special diets as ordered
    summary: Follow each diet order. If the resident refuses, record it and tell the provider.
    body: |
      Prepare and serve a therapeutic diet, such as diabetic, low salt or pureed, just as the provider ordered.

      If a resident refuses the diet, write it down and tell their provider. With buffet or family-style meals, mark on the menu which foods fit each diet.

      ## Have on hand

      - The diet order
      - A diet list in the kitchen
      - Notes of refusals and calls
    appliesTo: Residents with a diet order
    tier: member
    citations: ['59A-36.012(2)(e)', '59A-36.015(3)(c)']
    reviewedOn: 2027-01-10

  - id: meal-times
    title: Space meals and offer snacks
    summary: No more than 14 hours may pass between dinner and breakfast.
    body: |
      If you serve three or more meals a day, allow at most **14 hours** from the end of dinner to the start of breakfast. That dinner must include a protein. Daytime meals must be **2 to 6 hours** apart.

      Offer a snack at least **once a day** to residents who cannot use a kitchen. Snacks do not count as meals.

      ## Have on hand

      - Your meal times
      - Snacks, and adapted utensils for those who need them
    appliesTo: Facilities that provide meals
    tier: member
    citations: ['59A-36.012(2)(f)', '59A-36.012(2)(g)']
    reviewedOn: 2027-01-10

  - id: emergency-food-water
    title: Stock 3 days of food and water
    summary: Always keep a 3-day supply of food that needs no refrigeration, plus water or a water plan.
    body: |
      Keep a **3-day** emergency supply of nonperishable food at all times, not only in hurricane season. Base it on the residents you have now and the meals you owe them, not on your licensed beds.

      Store enough water for drinking and cooking, or have a plan to get it that local disaster officials have reviewed.

      ## Have on hand

      - Canned and dry food that is in date
      - Stored water, or the reviewed water plan
    appliesTo: Facilities that provide meals
    tier: member
    citations: ['59A-36.012(2)(h)']
    reviewedOn: 2027-01-10

  - id: kitchen-safety
    title: Keep food at safe temperatures
    summary: Kitchen rules depend on your size. Use a fridge thermometer and label stored food.
    body: |
      **Up to 5 residents:** keep perishable food at **41°F** or colder, or **140°F** or hotter. It may spend at most **4 hours** in total outside that range. Do not use home-canned food.

      **6 to 10 residents:** parts of the state food hygiene code apply. You also need a marked handwashing sink, unless an older approval exempts you. Keep pets out while you cook or serve.

      **11 or more:** the full food hygiene code, Chapter 64E-11, applies.

      ## Have on hand

      - A thermometer in each refrigerator
      - Labels and dates on containers and leftovers
    appliesTo: Facilities that provide meals; the details depend on capacity
    tier: member
    citations: ['64E-12.004(1)', '64E-12.004(2)', '64E-12.004(3)']
    reviewedOn: 2027-01-10

  - id: catered-meals
    title: Keep records for catered meals
    summary: Keep the caterer's contract and license, and log food temperatures at each delivery.
    body: |
      Use a licensed or regulated caterer whose meals meet the same diet standards as your own would.

      At each delivery, log the date, time, food and temperature. Keep the logs **6 months**. If catering is your main food supply, send the agreement to the county health department every year and when it changes. An occasional pizza order does not count.

      ## Have on hand

      - The current contract
      - The caterer's current license
      - The delivery log and a food thermometer
    appliesTo: Facilities that get meals from a caterer
    tier: member
    citations: ['59A-36.012(4)', '64E-12.004(4)']
    reviewedOn: 2027-01-10

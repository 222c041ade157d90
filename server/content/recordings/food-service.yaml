id: food-service
topic: food-service
title: Menus, meal times and safe food
audioFile: food-service.m4a
durationSeconds: 140
isComputerVoice: true
transcript: |
  Food service has many numbers. They are easier to remember if you follow a meal from the plan to the table.

  It begins with a person in charge. That is the administrator, or someone the administrator names in writing. This person generally needs 2 hours of continuing education on food and nutrition each year. Staff who prepare or serve food need 1 hour of training in safe food handling, within 30 days of starting work, unless they have taken core training.

  Next comes the menu. Plan it at least 1 week ahead, and put the dates on it. Post it, or keep it where residents can easily get it. Once a year, a dietitian or another qualified nutrition professional reviews the menus, and signs the review.

  What if you planned fish, but serve chicken? You may swap foods of similar nutritional value. Note the change before the meal, or as you serve it. Then keep the menus, as served, for 6 months.

  Now, the clock. From the end of one meal to the start of the next, allow at least 2 hours, and no more than 6. Overnight, the limit is 14 hours. So if dinner ends at 6 in the evening, breakfast must start by 8 in the morning. A snack does not count as a meal. Still, residents who cannot use a kitchen must be offered a snack at least once a day.

  Some residents have a therapeutic diet. Serve it just as the health care provider ordered. If the resident refuses it, write that down, and tell the provider.

  Food safety rules depend on the size of the facility. In a home for up to 5 residents, keep food that spoils easily at 41 degrees or colder, or at 140 degrees or hotter. Larger homes follow more of the state's food hygiene rules.

  Last, be ready for an emergency. Always keep a 3 day supply of food that needs no refrigerator. Base it on the residents you actually have, and not on your licensed beds. Store water too, or have a plan for getting it that the local disaster authority has reviewed.

  Here is a quick check. What is the longest gap between dinner and breakfast? 14 hours. And how long do you keep the menus? 6 months.
citations:
  - '59A-36.012(2)'
  - '59A-36.012(1)'
  - '59A-36.011(3)(e)'
  - '59A-36.011(7)'
  - '64E-12.004(1)(c)'
  - '64E-12.004(2)'
  - '64E-12.004(3)'
reviewedOn: 2027-01-10

id: kitchen-review
position: 12
title: Get the kitchen and menus ready
summary: Check your menus, special diets, meal times and emergency food before an inspector does.
body: |
  Two offices look at food. AHCA checks diets, menus and records. The county health department checks food hygiene.

  ## The paperwork

  - A menu review from the last year, signed and dated by a dietitian or other qualified reviewer, with their license or registration number
  - Dated menus, planned at least **1 week** ahead, with portion sizes
  - Served menus for the last **6 months**
  - Health department reports for the last **2 years**
  - The food service leader's **2 hours** of yearly education
  - **1 hour** of food safety training for those who cook or serve

  If a caterer brings meals, add the contract, the caterer's license and the delivery temperature log.

  ## Watch a meal

  Compare the plate with today's menu. Any substitution should be written down already. Check that each resident with a special diet gets it, and that people who need adapted utensils have them.

  If a resident refuses a diet, the chart should show that you told their provider.

  ## Check the clock

  Dinner to breakfast may be at most **14 hours**. So if dinner ends at 5:30 p.m., breakfast must start by 7:30 a.m. An evening snack does not reset the clock.

  ## Open the pantry

  You need **3 days** of food that keeps without a refrigerator, for everyone who lives there now. You also need stored water, or a water plan that local disaster officials have reviewed.
tier: member
citations: ['59A-36.012', '59A-36.011(7)', '59A-36.011(3)(e)', '59A-36.005(1)(a)', '64E-12.004(4)(b)']
reviewedOn: 2027-01-10

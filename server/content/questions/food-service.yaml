topic: food-service
questions:
  - id: food-emergency-food-supply
    stem: Hurricane season is coming and you are checking the pantry. How many days of nonperishable food must be on hand at all times?
    choices:
      - 2 days
      - 3 days
      - 7 days
      - 14 days
    answerIndex: 1
    explanation: The rule requires a 3-day supply all year round. A week of food may be wise, but it is not the minimum.
    isFree: true
    isSample: true
    citations: ['59A-36.012(2)(h)']
    reviewedOn: 2027-01-10

  - id: food-emergency-food-census
    stem: A facility is licensed for 20 beds and has 14 residents and 4 staff. For how many people must it size its nonperishable food supply?
    choices:
      - '14'
      - '18'
      - '20'
      - '24'
    answerIndex: 0
    explanation: The supply is based on the resident census, which is 14. Licensed capacity is not the measure.
    citations: ['59A-36.012(2)(h)']
    reviewedOn: 2027-01-10

  - id: food-emergency-water
    stem: A facility does not store emergency water for drinking and cooking. What must it have instead?
    choices:
      - A water plan reviewed by the local disaster preparedness authority
      - A letter from the water utility promising fast repairs
      - A signed agreement that families will bring in water
      - An extra 3-day supply of canned juice and boxed milk
    answerIndex: 0
    explanation: Without stored water, the facility needs a plan to get it. The local disaster preparedness authority must help coordinate that plan and review it. A promise from families or a utility is not enough.
    citations: ['59A-36.012(2)(h)']
    reviewedOn: 2027-01-10

  - id: food-overnight-meal-gap
    stem: You serve three meals a day. Dinner ends at 6 p.m. What is the latest time breakfast may begin?
    choices:
      - 6 a.m.
      - 7 a.m.
      - 8 a.m.
      - 9 a.m.
    answerIndex: 2
    explanation: No more than 14 hours may pass between the end of dinner and the start of breakfast. At 9 a.m., the gap would be 15 hours.
    isFree: true
    citations: ['59A-36.012(2)(f)']
    reviewedOn: 2027-01-10

  - id: food-daytime-meal-interval
    stem: During the day, how much time is allowed between the end of one meal and the start of the next?
    choices:
      - 1 to 4 hours
      - 2 to 6 hours
      - 3 to 7 hours
      - 4 to 8 hours
    answerIndex: 1
    explanation: Daytime meals must be at least 2 hours and at most 6 hours apart. A gap of 7 or 8 hours is too long.
    citations: ['59A-36.012(2)(f)']
    reviewedOn: 2027-01-10

  - id: food-snack-not-meal
    stem: Dinner ends at 5 p.m., a snack is served at 8 p.m., and breakfast starts at 8 a.m. Does this meet the rule?
    choices:
      - Yes, because only 12 hours pass after the snack
      - No, because breakfast must always start by 7 a.m.
      - Yes, as long as the snack includes a protein food
      - No, because the snack does not count as a meal
    answerIndex: 3
    explanation: Snacks are ignored when you measure the gap, so it is 15 hours, which is over the 14-hour limit. Adding protein does not turn a snack into a meal.
    citations: ['59A-36.012(2)(f)']
    reviewedOn: 2027-01-10

  - id: food-snack-frequency
    stem: How often must snacks be offered to residents who have no access to a kitchen?
    choices:
      - At least once a day
      - At least twice a day
      - At least three times a day
      - At least four times a day
    answerIndex: 0
    explanation: These residents must be offered a snack at least once a day. Offering two or more is fine but is not the minimum.
    isFree: true
    citations: ['59A-36.012(2)(f)']
    reviewedOn: 2027-01-10

  - id: food-menu-planning-lead-time
    stem: How far ahead must menus be dated and planned?
    choices:
      - At least 1 day
      - At least 3 days
      - At least 1 week
      - At least 1 month
    answerIndex: 2
    explanation: Regular and therapeutic menus are planned at least 1 week ahead. Three days is the size of the emergency food supply.
    isFree: true
    citations: ['59A-36.012(2)(d)']
    reviewedOn: 2027-01-10

  - id: food-menu-retention
    stem: How long must menus, as they were served, stay on file?
    choices:
      - 30 days
      - 3 months
      - 6 months
      - 2 years
    answerIndex: 2
    explanation: Keep menus as served, with substitutions, for 6 months. Two years is the period for health department inspection reports.
    citations: ['59A-36.012(2)(d)']
    reviewedOn: 2027-01-10

  - id: food-menu-substitution-record
    stem: The cook serves fish because the chicken did not arrive. When must the change be noted on the menu?
    choices:
      - At the dietitian's next yearly review
      - Within 24 hours after the meal ends
      - By the end of that same calendar week
      - Before or when the meal is served
    answerIndex: 3
    explanation: A substitution is written down before or at the time of the meal. Adding it later, even the next day, is too late.
    isFree: true
    citations: ['59A-36.012(2)(d)']
    reviewedOn: 2027-01-10

  - id: food-menu-review-interval
    stem: How often must a qualified professional, such as a dietitian, review all regular and therapeutic menus?
    choices:
      - Every month
      - Every quarter
      - Every year
      - Every 2 years
    answerIndex: 2
    explanation: Menus are reviewed once a year. The review does not follow the 2-year license cycle.
    isFree: true
    citations: ['59A-36.012(2)(c)']
    reviewedOn: 2027-01-10

  - id: food-menu-reviewer
    stem: Your menus are due for their required review. Who may do it?
    choices:
      - A certified food manager
      - A core-trained administrator
      - A registered nurse on staff
      - A licensed nutritionist
    answerIndex: 3
    explanation: A licensed nutritionist, a licensed or registered dietitian, or a supervised dietetic technician may review menus. A certified food manager may run the kitchen but cannot do this review.
    citations: ['59A-36.012(2)(c)']
    reviewedOn: 2027-01-10

  - id: food-menu-review-documentation
    stem: What must the record of a menu review show?
    choices:
      - The reviewer's original signature, credential number and date
      - The food supplier's name, its license number and the prices
      - The resident council's vote, the meeting notes and the date
      - The administrator's signature, the food budget and the date
    answerIndex: 0
    explanation: The file needs the reviewer's original signature, license or registration number, and the review date. The administrator's signature cannot replace the reviewer's.
    citations: ['59A-36.012(2)(c)']
    reviewedOn: 2027-01-10

  - id: food-portion-size-location
    stem: Where must portion sizes be shown?
    choices:
      - On the menus or on a separate sheet
      - In each resident's signed contract
      - In each resident's health assessment
      - On a sign at the dining room entrance
    answerIndex: 0
    explanation: Portion sizes go on the menus or on a separate sheet. A health assessment may list a special diet, but not the facility's portions.
    citations: ['59A-36.012(2)(c)']
    reviewedOn: 2027-01-10

  - id: food-comparable-substitution
    stem: The menu lists fresh peaches, but they are out of season. What may you serve in their place?
    choices:
      - Any item that costs about the same amount
      - Any item with about the same color and size
      - Only an item that AHCA approves in advance
      - Another item that has comparable nutritional value
    answerIndex: 3
    explanation: A substitute must have comparable nutritional value. A similar price says nothing about nutrition.
    citations: ['59A-36.012(2)(c)2.']
    reviewedOn: 2027-01-10

  - id: food-standardized-recipes
    stem: You run a facility licensed for 12 residents. Must your cook use standardized recipes?
    choices:
      - No, facilities licensed for 16 or fewer are exempt
      - Yes, every licensed facility must use such recipes
      - Yes, facilities licensed for 11 or more must use them
      - No, facilities licensed for 25 or fewer are exempt
    answerIndex: 0
    explanation: Standardized recipes are not required at a licensed capacity of 16 or fewer. The line at 11 residents belongs to the food hygiene tiers.
    citations: ['59A-36.012(2)(b)']
    reviewedOn: 2027-01-10

  - id: food-smaller-portions
    stem: A cook wants to serve less than the standard minimum portion. When is that allowed?
    choices:
      - When the resident pays a reduced monthly rate
      - When a snack will be offered later in the day
      - When the resident personally chooses to eat less
      - When the month's food budget is running low
    answerIndex: 2
    explanation: Standard portions must be served unless the resident chooses less. Cost is never a reason to cut them.
    citations: ['59A-36.012(2)(b)']
    reviewedOn: 2027-01-10

  - id: food-therapeutic-diet-refusal
    stem: A resident refuses to follow the low-salt diet that his provider ordered. What must the facility do?
    choices:
      - Cancel the diet order and note the new menu
      - Document the refusal and notify his health care provider
      - Give him a notice to move out of the facility
      - Serve no other food until he accepts the diet
    answerIndex: 1
    explanation: Record the refusal and tell the health care provider. The facility cannot cancel the order by itself.
    isFree: true
    citations: ['59A-36.012(2)(e)2.']
    reviewedOn: 2027-01-10

  - id: food-therapeutic-diet-authority
    stem: Whose order decides how a therapeutic diet is prepared and served?
    choices:
      - The food service manager's
      - The facility administrator's
      - The closest family member's
      - The health care provider's
    answerIndex: 3
    explanation: A therapeutic diet follows the health care provider's order. The person in charge of food carries out the order but does not set it.
    citations: ['59A-36.012(2)(e)']
    reviewedOn: 2027-01-10

  - id: food-buffet-therapeutic-diet
    stem: You serve meals buffet style. A resident has a therapeutic diet, with no order to monitor what she eats. What must you do?
    choices:
      - Identify on the menu the foods that fit her therapeutic diet
      - Serve her meals in her room, away from the buffet line
      - Write down everything she eats at every meal
      - Remove all buffet foods that do not fit her diet
    answerIndex: 0
    explanation: The menus must show which items fit the diet. You need to record what she eats only if her provider orders it.
    citations: ['59A-36.012(2)(e)1.']
    reviewedOn: 2027-01-10

  - id: food-meal-planning-standard
    stem: Meals must be planned from the Dietary Reference Intakes and which other source?
    choices:
      - The American Heart Association meal plans
      - The USDA Dietary Guidelines for Americans
      - The county health department's sample menus
      - The National School Lunch Program standards
    answerIndex: 1
    explanation: The rule names the USDA Dietary Guidelines for Americans. The county health department inspects food hygiene but does not set the nutrition standard.
    citations: ['59A-36.012(2)(a)']
    reviewedOn: 2027-01-10

  - id: food-adaptive-eating-ware
    stem: A resident with a tremor needs a special spoon to eat. What does the food service rule require?
    choices:
      - The facility must have it on hand
      - The resident must get finger foods only
      - Staff must feed the resident instead
      - The family must bring one from home
    answerIndex: 0
    explanation: The facility must have enough eating ware for everyone, including adaptive equipment that a resident needs. It cannot leave that to the family.
    citations: ['59A-36.012(2)(g)']
    reviewedOn: 2027-01-10

  - id: food-food-service-continuing-education
    stem: How much continuing education in nutrition and food service does the person in charge of food need, unless exempt?
    choices:
      - 1 hour a year
      - 2 hours a year
      - 4 hours a year
      - 6 hours a year
    answerIndex: 1
    explanation: The person responsible for food service needs 2 hours each year. One hour is the safe food handling training for staff who prepare or serve food.
    isFree: true
    citations: ['59A-36.011(7)']
    reviewedOn: 2027-01-10

  - id: food-food-handling-training
    stem: A new aide without core training will serve meals. What safe food handling training is required?
    choices:
      - 1 hour within 30 days
      - 2 hours within 30 days
      - 3 hours within 60 days
      - 4 hours within 6 months
    answerIndex: 0
    explanation: Anyone who prepares or serves food needs at least 1 hour within 30 days of hire. Two hours is the yearly education for the person in charge of food service.
    citations: ['59A-36.011(3)(e)']
    reviewedOn: 2027-01-10

  - id: food-food-service-trainer
    stem: Who does the rule name as qualified to train staff in nutrition and food service?
    choices:
      - A cook with 5 years of experience
      - A certified nursing assistant
      - A licensed consultant pharmacist
      - A health department sanitarian
    answerIndex: 3
    explanation: Certified food managers, licensed dietitians, registered dietary technicians and health department sanitarians qualify. Years of cooking alone do not.
    citations: ['59A-36.011(7)']
    reviewedOn: 2027-01-10

  - id: food-food-designee-in-writing
    stem: An administrator wants the head cook to be responsible for all food service. How must the cook be given that role?
    choices:
      - By a spoken announcement at a staff meeting
      - By a designation that the administrator puts in writing
      - By a permit issued by the county health department
      - By an application that AHCA approves in advance
    answerIndex: 1
    explanation: The administrator must name the person in writing. A spoken assignment does not count.
    citations: ['59A-36.012(1)']
    reviewedOn: 2027-01-10

  - id: food-food-designee-module
    stem: A cook with no credentials and no core training is chosen to run food service. What must the cook complete first?
    choices:
      - A college course in dietetics or human nutrition
      - The 1-hour in-service on safe food handling only
      - The whole core training course and its final test
      - The food and nutrition services module of core training
    answerIndex: 3
    explanation: The cook must finish the food and nutrition services module before taking charge. The 1-hour in-service is for other food staff and does not apply to this role.
    citations: ['59A-36.012(1)(a)']
    reviewedOn: 2027-01-10

  - id: food-food-designee-exemption
    stem: Which food service designee may skip the food and nutrition module of core training?
    choices:
      - A certified nursing assistant
      - A certified dietary manager
      - A licensed practical nurse
      - A former restaurant owner
    answerIndex: 1
    explanation: Certified dietary managers are exempt, as are certified food managers, dietitians and a few others. A nursing license is not on the list.
    citations: ['59A-36.012(1)(b)']
    reviewedOn: 2027-01-10

  - id: food-food-inspection-report-retention
    stem: For what period must the county health department's food inspection reports be on file?
    choices:
      - The last 6 months
      - The last year
      - The last 2 years
      - The last 5 years
    answerIndex: 2
    explanation: Keep the last 2 years of these reports. Five years is the period for AHCA's own inspection reports.
    citations: ['59A-36.012(3)']
    reviewedOn: 2027-01-10

  - id: food-food-hygiene-inspector
    stem: Who inspects an assisted living facility for food hygiene?
    choices:
      - The Department of Elder Affairs
      - The long-term care ombudsman
      - The local fire safety authority
      - The county health department
    answerIndex: 3
    explanation: County health departments inspect food hygiene, sanitation and biomedical waste. The fire authority checks fire safety, even in the kitchen.
    citations: ['59A-36.005(1)']
    reviewedOn: 2027-01-10

  - id: food-contracted-food-records
    stem: An outside company supplies all your meals. Which documents must you keep?
    choices:
      - The company's recipes and its employees' time sheets
      - The company's tax returns and its insurance policy
      - The current contract and the company's yearly license
      - The delivery drivers' licenses and background screenings
    answerIndex: 2
    explanation: Keep the current contract and a copy of the contractor's annual license or certificate. You answer for the meals, but you need not keep the company's staff records.
    citations: ['59A-36.012(4)']
    reviewedOn: 2027-01-10

  - id: food-cold-holding-temperature
    stem: In a home for up to 5 residents, you check the refrigerator that holds milk and meat. What is the warmest allowed food temperature?
    choices:
      - 32°F
      - 38°F
      - 41°F
      - 45°F
    answerIndex: 2
    explanation: Potentially hazardous food must stay at 41°F or colder. At 45°F it feels cold but is outside the safe range.
    isFree: true
    citations: ['64E-12.004(1)(c)']
    reviewedOn: 2027-01-10

  - id: food-hot-holding-temperature
    stem: Under the sanitation rule for homes with up to 5 residents, hot potentially hazardous food must be held at or above what temperature?
    choices:
      - 100°F
      - 120°F
      - 130°F
      - 140°F
    answerIndex: 3
    explanation: Hot food must be held at 140°F or above. The 120°F figure is the upper limit for water at bathroom faucets.
    citations: ['64E-12.004(1)(c)']
    reviewedOn: 2027-01-10

  - id: food-time-out-of-temperature
    stem: In a 5-resident home, chicken is thawed, prepared, served and cooled. What is the most total time it may be outside safe temperatures?
    choices:
      - 2 hours
      - 4 hours
      - 6 hours
      - 12 hours
    answerIndex: 1
    explanation: The limit is 4 hours in total. The clock adds up across all the steps and does not restart at each one, so 6 hours is too long.
    citations: ['64E-12.004(1)(c)']
    reviewedOn: 2027-01-10

  - id: food-home-canned-food
    stem: A neighbor gives a 4-resident home several jars of home-canned beans. May they be served?
    choices:
      - No, home-canned food may not be used
      - Yes, if they are boiled before serving
      - Yes, if each jar has a label and a date
      - No, unless the residents agree in writing
    answerIndex: 0
    explanation: Home-canned food is banned, and canned food must come from an approved source. Boiling or labeling it makes no difference.
    isFree: true
    citations: ['64E-12.004(1)(a)']
    reviewedOn: 2027-01-10

  - id: food-refrigerator-thermometer
    stem: In a small home, how accurate must the thermometer be in a refrigerator that holds potentially hazardous food?
    choices:
      - Within 1°F
      - Within 3°F
      - Within 5°F
      - Within 10°F
    answerIndex: 1
    explanation: It must be accurate to plus or minus 3°F and be easy to read. One that can be off by 5°F is not good enough.
    citations: ['64E-12.004(1)(e)']
    reviewedOn: 2027-01-10

  - id: food-potentially-hazardous-food
    stem: Which of these is a potentially hazardous food?
    choices:
      - Dry, uncooked white rice
      - An air-cooled hard-boiled egg in its shell
      - Cooked chicken in gravy
      - Pickles with a pH below 4.6
    answerIndex: 2
    explanation: Perishable poultry, meat, fish, milk and egg dishes can grow germs quickly. An air-cooled hard-boiled egg with an unbroken shell is a stated exception.
    citations: ['64E-12.002(10)']
    reviewedOn: 2027-01-10

  - id: food-food-service-tier
    stem: Your assisted living facility can house at most 8 residents and cooks its own meals. Which food service tier of the sanitation rule applies?
    choices:
      - Tier I
      - Tier II
      - Tier III
      - No tier
    answerIndex: 1
    explanation: Tier II covers a capacity of 6 to 10 residents. Tier I stops at 5, and Tier III starts at 11.
    citations: ['64E-12.004']
    reviewedOn: 2027-01-10

  - id: food-handwashing-sink
    stem: In a newly opened 8-resident home, the cook wants to rinse lettuce in the kitchen's handwashing sink. Is that allowed?
    choices:
      - Yes, if the sink is sanitized afterward
      - No, unless the lettuce is in a colander
      - No, that sink is only for washing hands
      - Yes, if the other sink is full of dishes
    answerIndex: 2
    explanation: The handwashing sink must be marked with a sign and used for nothing else. Sanitizing it afterward does not create an exception.
    citations: ['64E-12.004(2)(f)']
    reviewedOn: 2027-01-10

  - id: food-pets-in-kitchen
    stem: A cat lives in a 10-resident home. Which practice follows the sanitation rule?
    choices:
      - Letting it sleep in the kitchen once dinner is finished
      - Storing its food on a low shelf in the kitchen pantry
      - Keeping it out of the kitchen while food is prepared
      - Feeding it in a corner of the dining room after meals
    answerIndex: 2
    explanation: Pets must stay out while food is prepared or served. They may not be fed or bedded in the kitchen or dining area at any time, even after meals.
    citations: ['64E-12.004(2)(m)']
    reviewedOn: 2027-01-10

  - id: food-residents-cooking-activity
    stem: Residents of a 6-bed home want to bake bread as an organized activity. What is required?
    choices:
      - A separate kitchen that is never used for regular meals
      - Direct supervision by the staff person in charge of food service
      - A food handler certificate for each resident who joins
      - Written permission from the county health department
    answerIndex: 1
    explanation: Residents may help if the staff person in charge of food service, who knows food hygiene, directly supervises. They need no certificates.
    citations: ['64E-12.004(2)(n)']
    reviewedOn: 2027-01-10

  - id: food-catered-delivery-log
    stem: A caterer delivers your residents' hot lunch each day. What must staff do when it arrives?
    choices:
      - Freeze a sample of each dish for 3 days
      - Weigh each portion and log the total weight
      - Copy the temperatures from the caterer's slip
      - Measure the food temperatures and write them in a log
    answerIndex: 3
    explanation: Staff check temperatures with an accurate thermometer and log them at delivery, with the date, time and food. Copying the caterer's numbers is not measuring.
    citations: ['64E-12.004(4)(b)']
    reviewedOn: 2027-01-10

  - id: food-occasional-takeout
    stem: A facility that cooks its own meals orders pizza for an occasional party. Which catering paperwork is required?
    choices:
      - A catering agreement, but no temperature log
      - A temperature log, but no catering agreement
      - Both an agreement and a temperature log
      - Neither an agreement nor a temperature log
    answerIndex: 3
    explanation: Occasional takeout or delivery is exempt from both. Regular catered meals need the temperature log, and the agreement too when they are the main source of food.
    citations: ['64E-12.004(4)(c)']
    reviewedOn: 2027-01-10

  - id: food-toxic-substance-storage
    stem: A cook finishes using a toxic oven cleaner. How must it be stored?
    choices:
      - Labeled, locked up and kept away from all food
      - Labeled, on the pantry shelf below the food
      - Tightly closed, on a high open shelf in the kitchen
      - Tightly closed, in an unlocked cabinet by the sink
    answerIndex: 0
    explanation: Toxic products must be labeled, kept away from food and locked up when not in use. A high shelf is not a lock.
    citations: ['64E-12.009']
    reviewedOn: 2027-01-10

  - id: food-dietary-consultant
    stem: After a class II deficiency in dietary standards, whom must the facility employ or contract with?
    choices:
      - A county health department sanitarian
      - A consultant pharmacist or a nurse
      - A dietitian or licensed nutritionist
      - A certified food protection manager
    answerIndex: 2
    explanation: The facility must bring in a registered or licensed dietitian, or a licensed nutritionist. A pharmacist or registered nurse is the consultant for medication deficiencies.
    citations: ['59A-36.023(3)(b)1.']
    reviewedOn: 2027-01-10

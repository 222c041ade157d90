id: law-and-rules
topic: law-and-rules
title: The rules that run a facility
audioFile: law-and-rules.m4a
durationSeconds: 139
isComputerVoice: true
transcript: |
  These are the basic rules of a Florida assisted living facility. We will look at the administrator, the staff, a new resident, and an inspection.

  First, the administrator. You must be at least 21 years old, and pass a level 2 background screening. You also need core training. That is at least 26 hours, followed by a test. The passing score is 75 percent. After that, you keep learning, with 12 hours of continuing education every 2 years.

  Next, the staff. Whenever residents are in the building, a staff member must be there too, and that person must be able to get to the records. At every hour, someone on site must hold a valid card for first aid and CPR. And with 17 or more residents, someone must be awake, day and night.

  Now, picture a new resident. She needs a medical exam, face to face. It can take place up to 60 days before she moves in, or up to 30 days after. Remember it this way: 60 before, 30 after. The exam is repeated at least every 3 years, or sooner if she has a significant change.

  She also needs a contract, signed no later than her admission. Three numbers go with that contract. Before you raise her rate, give at least 30 days of written notice. When she leaves, pay any refund within 45 days. And after the contract ends, keep it for 5 years.

  Do not take the refund lightly. If you break the refund rules, the fine is three times the amount that you owe.

  Finally, the inspection. As a rule, the state does not tell you when it is coming. Suppose the inspector finds a problem. Two deadlines can follow. If the agency asks for a plan of correction, you have 10 calendar days from the notice to file it. And you have 30 calendar days from notice of the results to fix the problem itself. The agency can set different dates, so always check its letter.

  Here is a quick check. How long before admission can the medical exam be done? The answer is 60 days. And how long do you have to pay a refund? The answer is 45 days.
citations:
  - '429.52(4)'
  - '429.52(5)'
  - '59A-36.011(1)'
  - '59A-36.010(1)(a)'
  - '59A-36.010(3)(a)'
  - '59A-36.006(2)(a)'
  - '59A-36.006(4)'
  - '429.24(1)'
  - '429.24(2)'
  - '429.24(3)(a)'
  - '408.811(1)'
  - '408.811(4)'
  - '408.811(5)'
reviewedOn: 2027-01-10

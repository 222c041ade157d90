id: special-needs
topic: special-needs
title: Residents with special needs
audioFile: special-needs.m4a
durationSeconds: 141
isComputerVoice: true
transcript: |
  The needs of a resident change over time. Your job is to notice the change, and to know when the facility can still meet those needs.

  Start with the term, significant change. It can be a sudden or major shift in mood or behavior that does not fit the diagnosis. It can also be a decline in health, such as a stroke, or a weight change that nobody planned. A cold does not count. Neither does the slow decline that comes with age.

  When you see a significant change, contact the health care provider. Also contact the family, or another responsible person. Write it down. The resident will need a new medical exam, face to face.

  Next, some limits in a facility with a standard license. A resident may be confined to bed for no more than 7 days in a row. A person with a stage 3 or stage 4 pressure sore cannot be admitted. Stage 2 is allowed, with the right nursing care. But if that sore does not improve within 30 days, the resident must be discharged.

  Hospice is an important exception. A resident who is terminally ill may stay, if a licensed hospice provides the extra care. The resident and the facility must both agree, and a care plan must say who does what.

  Now, physical restraints. A restraint needs an order from the resident's physician. It needs consent. And it needs a written care plan. That plan is due within 14 days of the order, and always before the first use. The physician reviews the restraint every year. Posey restraints are never allowed.

  Finally, mental health. A facility that serves even one mental health resident needs a limited mental health license. The administrator, and the staff in direct contact with those residents, need at least 6 hours of special training. They have 6 months from the date of that license to finish it. Each mental health resident has a community living support plan, and the facility helps the resident to follow it.

  Here is a quick check. Outside of hospice, how long may a resident be confined to bed under a standard license? 7 days in a row. And is a cold a significant change? No, it is not.
citations:
  - '59A-36.002(35)'
  - '59A-36.007(1)'
  - '59A-36.006(1)(a)10.'
  - '59A-36.006(4)'
  - '59A-36.007(8)'
  - '429.41(1)(j)'
  - '429.075'
reviewedOn: 2027-01-10

id: dementia-care
topic: dementia-care
title: Dementia training and safety
audioFile: dementia-care.m4a
durationSeconds: 150
isComputerVoice: true
transcript: |
  Caring for people with dementia brings its own rules. We will cover training, new symptoms, residents who may wander away, and the memory care license.

  Training comes in steps. When they start work, employees get basic written information about interacting with people who have dementia. Within 30 days, those who give personal care, or have regular contact with residents, take a 1 hour program from the Department of Elder Affairs. It is online, and it is free.

  Then, within 7 months of starting, those who give personal care take 3 more hours. Staff of a limited mental health facility are exempt from that step.

  Things move faster in a facility that advertises and provides special dementia care. There, the 3 hours are due within 3 months, and they also apply to staff with regular contact. Those who give personal care take another 4 hours within 6 months of starting. After that, they need 4 hours of continuing education each calendar year.

  Now, suppose a resident begins to show signs of dementia. Do not assume that it is only age. A physical illness could be part of the cause. The facility must tell a licensed physician within 30 days after staff recognize the signs.

  Next, elopement. That means a resident leaves without following the facility's procedures. Residents are assessed for this risk within 30 days of admission. For anyone at risk, keep a photo on file. Make an effort every day to see that they carry identification. It shows their name, and the name, address, and phone number of the facility.

  If someone is missing, search the building and the grounds immediately. Practice this in at least 2 drills each year. All administrators and direct care staff take part.

  Finally, the memory care license. The state must adopt its rules by June first, 2027. A facility that is already licensed, and that provides or advertises memory care, will generally have 6 months after those rules take effect to get the new license. One of those rules must require a staff member who is awake at all hours.

  Here is a quick check. When is the 1 hour dementia program due? Within 30 days of starting work. And how many elopement drills do you hold? At least 2 a year.
citations:
  - '430.5025(4)'
  - '429.52(1)(b)'
  - '429.26(7)'
  - '59A-36.007(7)'
  - '429.41(1)(k)'
  - '429.076'
reviewedOn: 2027-01-10

id: staff-file-review
position: 10
title: Audit a staff file
summary: Start from the hire date and check each screening, health and training deadline in order.
body: |
  Write the worker's hire date on a sheet of paper. Then check the date on each document against it. This list is for a caregiver. Nurses, CNAs, core-trained staff and those who give no direct care may skip some courses.

  ## Before resident contact or care

  - A cleared Level 2 background screening
  - **2 hours** of orientation, signed by the worker and the administrator
  - **1 hour** on infection control
  - Written information about dementia, given when the job starts
  - For a med tech, the **6-hour** course before helping with medicine

  The hire must be on your Clearinghouse roster within **5 business days**.

  ## Within 30 days

  - A health statement, from an exam no more than **6 months** old
  - **1 hour** on adverse incidents and emergency procedures
  - **1 hour** on resident rights and abuse
  - **3 hours** on resident needs and daily activities
  - **1 hour** on Do Not Resuscitate Orders
  - The **1-hour** state dementia course
  - **1 hour** on food safety, if they cook or serve
  - HIV/AIDS, elopement and emergency plan training

  ## Later

  - **3 more hours** on dementia within **7 months**, or sooner in a special dementia care facility
  - A tuberculosis result **every year**
  - A **2-hour** med tech update **every year**
  - Rescreening every **5 years**

  ## Check the certificates too

  Each needs the subject, agenda, hours, dates, place, and the trainer's signature and credentials. If one is incomplete, ask the trainer for a corrected copy.
tier: member
citations:
  - '59A-36.015(2)(a)'
  - '59A-36.011'
  - '59A-36.010(2)(a)'
  - '430.5025(4)'
  - '435.06(2)(a)'
  - '435.12(2)(c)2.'
  - '408.809(2)'
  - '59A-36.019(3)(a)'
  - '429.52(6)'
reviewedOn: 2027-01-10

id: dementia-training-act
title: Dementia training for staff in every facility
summary: All facilities must train staff on Alzheimer's and dementia. The catch-up date for longtime staff was July 1, 2026.
body: |
  ## What it requires

  - **At hire:** basic written information about dementia
  - **Within 30 days:** the state's free **1-hour** online course, for staff who give personal care or see residents daily
  - **Within 7 months:** **3 more hours** for staff who give personal care

  If you advertise and provide special dementia care, the 3 hours are due in **3 months**. Caregivers then need **4 more hours** within **6 months** of hire, and **4 hours** each calendar year after that.

  ## Whom it affects

  Every assisted living facility. Staff of a limited mental health facility are exempt from the 3 hours due at 7 months.

  ## From when

  **July 1, 2023.** People hired before then had to finish before **July 1, 2026**. Proof of equal training from before July 1, 2023, counts.

  ## What to do

  - Check the files of longtime staff first, since their deadline has passed.
  - Add the 1-hour course to your orientation.

  [Read the act, HB 299 (2023)](https://laws.flrules.org/files/Ch_2023-278.pdf)
tier: free
citations: ['430.5025(4)', '430.5025(9)', '429.52(1)(b)']
reviewedOn: 2027-01-10
act: Ch. 2023-278, Laws of Florida
publishedOn: 2023-06-22
effectiveOn: 2023-07-01

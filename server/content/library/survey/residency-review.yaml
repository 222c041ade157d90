id: residency-review
position: 8
title: Can this resident still live here?
summary: Work through the continued residency limits for bedbound residents, bedsores, nursing needs and hospice.
body: |
  The administrator must keep watching whether each resident still fits the facility's license. The rules for staying (continued residency) are the same as for admission, with a few exceptions.

  ## Is the resident in bed all the time?

  A bedridden resident may stay **7 days** in a row. With extended congregate care (ECC), it is **14 days**. Needing two people to help with a transfer is allowed, and is not the same as being bedridden.

  ## Is there a bedsore?

  A **stage 2** pressure sore needs care from a home health agency or a nurse, and must improve within **30 days**. **Stage 3 or 4** is outside the criteria, even with ECC.

  ## What nursing do they need?

  A standard, limited nursing or limited mental health license does not allow help with tube feeding, a wound vac, surgical drains or an artificial airway. CPAP and BiPAP are allowed. With only a standard or mental health license, IV therapy and dialysis inside the facility are also out.

  A resident who needs **24-hour** nursing supervision may not stay, unless on hospice.

  ## Are they on hospice?

  A terminally ill resident may stay past the limits if they consent to hospice, you both agree, and the hospice writes a shared care plan. Keep all of it in the file.

  ## If the answer is no

  The resident must be discharged. Give **45 days'** notice with written reasons, unless a doctor certifies an emergency move to more skilled care or another exception applies.
tier: premium
citations: ['59A-36.006(4)', '59A-36.006(1)(a)', '429.26(1)', '59A-36.021(4)', '59A-36.006(5)', '429.28(1)(k)']
reviewedOn: 2027-01-10

id: records-to-have-ready
position: 4
title: Records to have ready
summary: The facility, staff and resident records that you must be able to show, and how far back they go.
body: |
  You must keep required records at your licensed address and produce them **immediately** on request. Paper or electronic is fine. A survey binder saves a lot of searching while a surveyor waits, so keep one up to date.

  ## Facility records

  - Your license and the admission and discharge log
  - The emergency plan, with the county's approval
  - Liability insurance and any surety bond
  - A blank admission package
  - Your policies, including grievances, elopement, infection control, abuse prevention, medication and visitation
  - Elopement drill records

  ## Staff records

  - Application and references
  - Health statement and background screening
  - Training certificates and licenses
  - Contracts with staffing agencies

  ## Resident records

  - Face sheet and health assessment (Form 1823)
  - Contract and orders
  - Medication records and consent
  - Care notes and weights
  - Any DNRO, guardian or power of attorney papers

  ## How far back

  - Schedules, time sheets and served menus: **6 months**
  - Fire and sanitation reports: **2 years**
  - A resident's records: **2 years** after they leave
  - Resident contracts: **5 years** after they end
  - AHCA reports: **5 years**

  ## If AHCA asks you to send them

  AHCA can review records from its own office. It must receive what it asks for within **7 days**, at no cost to AHCA.

  Try a practice run. Ask a weekend worker to find one resident chart and one staff file while you watch.
tier: free
citations: ['59A-36.015', '408.811(3)', '59A-35.120(2)', '59A-36.012(2)(d)', '429.24(1)']
reviewedOn: 2027-01-10

id: who-can-inspect
position: 3
title: Who can come in and inspect
summary: AHCA, the fire marshal, the health department, the ombudsman and others each check different things.
body: |
  Several offices can inspect an assisted living facility. Teach your staff these names so that no one turns an inspector away.

  ## The three regular inspectors

  - **The county health department** checks food hygiene, sanitation and biomedical waste.
  - **The local fire authority or State Fire Marshal** checks fire safety, **every year**.
  - **AHCA** checks everything else, including care, medication, staffing, rights and records.

  ## Who may enter without notice

  The assisted living law gives a right of entry to authorized people from:

  - AHCA
  - The Department of Children and Families (DCF)
  - The Attorney General's Medicaid Fraud Control Unit
  - The state or local fire marshal
  - The Long-Term Care Ombudsman Program and its councils

  They do not need an appointment. If any of them suspects abuse, neglect or exploitation, they must call the abuse hotline at once.

  ## Their findings travel

  AHCA may use what the ombudsman collects in its own investigations. You must also send AHCA a copy of your yearly fire and sanitation inspections.

  ## Keep each report

  - AHCA reports: **5 years**
  - Fire inspection reports: **2 years**
  - Health department reports: **2 years**

  A simple habit helps. Keep one binder with a tab for each inspector, newest report first. Put proof of each repair behind the report that asked for it, and show every shift where the binder is.
tier: free
citations: ['429.34(1)', '59A-36.005', '429.435(2)(c)', '59A-36.004(5)', '59A-36.015(1)']
reviewedOn: 2027-01-10

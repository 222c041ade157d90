id: personnel-records
title: Screening and staff files
position: 7
items:
  - id: background-screening
    title: Screen workers before resident contact
    summary: No one starts working with residents until their Level 2 background check clears.
    body: |
      A Level 2 background check (fingerprints) is required for owners, the administrator, the financial officer, and staff who give care or can reach residents' rooms, money or belongings. Contractors need it if they give care, or work **20 hours** or more a week with that access.

      You may hire someone for training while you wait, but they may have **no direct contact** with residents. A screening violation brings a **$500** fine.

      ## Have on hand

      - An eligible result for each person
    appliesTo: Owners, administrators, financial officers, staff and some contractors
    tier: member
    citations: ['408.809(1)', '435.06(2)(a)', '435.06(2)(d)', '429.19(2)(e)']
    reviewedOn: 2027-01-10

  - id: clearinghouse-roster
    title: Keep your Clearinghouse roster current
    summary: Add new hires and remove people who leave within 5 business days.
    body: |
      Register with the state's Background Screening Clearinghouse. Start each check there before you send the person for fingerprints.

      Update your employee roster within **5 business days** when someone is hired, quits, is fired or otherwise changes status.

      ## Have on hand

      - Your Clearinghouse login
      - A roster that matches your payroll
    appliesTo: Every facility
    tier: member
    citations: ['435.12(2)(c)', '435.12(2)(d)']
    reviewedOn: 2027-01-10

  - id: rescreening
    title: Rescreen everyone every 5 years
    summary: Background checks must be repeated every 5 years, and after a long break in service.
    body: |
      Each screened person must be rescreened every **5 years** to keep working. Each has their own date, so watch the earliest one. Either you or the worker may pay.

      Someone who has been out of screened work for more than **90 days** may need a new national check before coming back. Look them up in the Clearinghouse.

      ## Have on hand

      - A list of screening dates
      - The latest result for each person
    appliesTo: Everyone who needs Level 2 screening
    recurrence: { count: 5, unit: year }
    tier: member
    citations: ['408.809(2)', '435.12(2)(b)1.']
    reviewedOn: 2027-01-10

  - id: screening-attestation
    title: File each worker's screening attestation
    summary: Each new hire signs AHCA Form 3100-0008, and you keep it with the screening result.
    body: |
      At hire, have the worker sign the background screening attestation, AHCA Form **3100-0008**.

      On it they state that they qualify for the job, have not been out of screened work for more than **90 days**, and will tell you at once about an arrest for a disqualifying offense.

      ## Have on hand

      - The signed form and the screening result, in the personnel file
    appliesTo: Everyone who needs Level 2 screening
    tier: member
    citations: ['59A-35.090(2)(d)', '59A-35.090(3)(c)']
    reviewedOn: 2027-01-10

  - id: employee-arrest
    title: Act when an employee is arrested
    summary: Take a worker away from residents when you learn of an arrest for a disqualifying offense.
    body: |
      If you learn that a worker was arrested for a disqualifying offense, remove them from contact with residents until the case ends in a way that leaves them eligible.

      If someone fails screening, tell them in writing which record is the problem. Unless they get an exemption, end the job or move them to one that needs no screening.

      ## Have on hand

      - Your written notice
      - The changed schedule
      - Any exemption letter
    appliesTo: Every facility
    tier: member
    citations: ['435.06(2)(b)', '435.06(2)(c)', '435.06(1)']
    reviewedOn: 2027-01-10

  - id: health-statement
    title: Get a health statement from new staff
    summary: Within 30 days, a new hire brings a provider's note that they show no signs of communicable disease.
    body: |
      Within **30 days** of starting, each worker gives you a health care provider's written statement that they have no signs of a communicable disease. The exam may be at most **6 months** old when they hand it in.

      If a worker has or may have a contagious disease, take them off duty at once. They return with a provider's note that they are not a risk.

      ## Have on hand

      - The signed statement, in the personnel file
    appliesTo: Every new staff member
    tier: member
    citations: ['59A-36.010(2)(a)']
    reviewedOn: 2027-01-10

  - id: tuberculosis-test
    title: Get a TB result for staff each year
    summary: Every worker needs proof of a negative tuberculosis exam each year.
    body: |
      Get proof of a negative tuberculosis (TB) exam from each worker **every year**.

      A worker who tests positive needs a provider's statement that they cannot spread TB. If test supplies run short, a note that says so from the health department or a provider is accepted.

      ## Have on hand

      - This year's result or statement for each worker
    appliesTo: All staff
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['59A-36.010(2)(a)1.']
    reviewedOn: 2027-01-10

  - id: personnel-file
    title: Keep a complete file on each worker
    summary: Each personnel file holds the application, references, health papers, screening and training proof.
    body: |
      Each employee file needs:

      - The job application, with references
      - The communicable disease statement
      - The Level 2 screening result
      - Proof of all required training
      - A copy of any professional license or certificate
      - Proof of elopement drills, for administrators and direct care staff
      - The job description, if you are licensed for **17 or more**

      ## Have on hand

      - One file per worker, ready to show on request
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.015(2)(a)', '429.275(2)']
    reviewedOn: 2027-01-10

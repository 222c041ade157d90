id: medication
title: Medication
position: 4
items:
  - id: medication-consent
    title: Get consent before unlicensed staff help
    summary: A med tech may help only after a recorded request and written informed consent.
    body: |
      Before a med tech or other unlicensed worker helps with medicine, record the request and get written informed consent. The resident signs, or their surrogate, guardian or attorney in fact.

      Tell them that you are not required to have a nurse on staff, that an unlicensed person may help, and whether a nurse will oversee that help.

      ## Have on hand

      - The signed consent, alone or inside the contract
    appliesTo: Facilities where unlicensed staff help with medication
    tier: member
    citations: ['429.256(1)(a)', '429.256(2)', '59A-36.015(3)(g)']
    reviewedOn: 2027-01-10

  - id: assistance-steps
    title: Follow the steps for helping with medication
    summary: Bring the labeled container, say the name and dose, watch the resident take it, and record it.
    body: |
      A trained worker aged **18** or older assists with self-administration like this:

      - Bring the labeled container to the resident. Do not pre-pour.
      - Confirm that it is theirs, and say the medicine's name and dose.
      - Take out the dose in front of them.
      - Put it in their hand or a cup, and watch them take it.
      - Put the container away and record the dose.

      A resident may sign a waiver to skip hearing the name and dose. Update it whenever a medicine or dose changes.

      ## Have on hand

      - Labeled containers
      - Any signed waivers
    appliesTo: Facilities where unlicensed staff help with medication
    tier: member
    citations: ['429.256(3)', '59A-36.008(3)(a)', '59A-36.008(3)(d)']
    reviewedOn: 2027-01-10

  - id: med-tech-limits
    title: Know what a med tech may not do
    summary: Unlicensed staff may not give injections, work out doses or make judgment calls.
    body: |
      Unlicensed staff may **not**:

      - Fill syringes or give shots, including insulin
      - Mix or calculate doses, or decide on a dose or time
      - Give medicine through a tube
      - Irrigate a wound or use a product that removes dead skin (debriding)
      - Help with rectal, urethral or vaginal medicine, such as suppositories

      They **may** measure a liquid, split a scored tablet, crush a tablet as prescribed, and bring a prefilled insulin pen. They may also help with blood sugar checks, vital signs, compression stockings, colostomy bags, an oxygen cannula and a CPAP, without changing the settings.

      ## Have on hand

      - A list of orders that need a nurse
    appliesTo: Facilities where unlicensed staff help with medication
    tier: member
    citations: ['429.256(4)', '429.256(3)(a)', '429.256(6)']
    reviewedOn: 2027-01-10

  - id: medication-administration
    title: Use licensed staff to administer medication
    summary: When a resident cannot take medicine with assistance, a nurse or other licensed person must give it.
    body: |
      Administering medicine is more than assisting. It takes a nurse or other licensed person, on your staff or hired by the resident, who follows the order or label.

      Report an unusual reaction to the health care provider at once, and record the reaction and the call.

      If your facility runs lab tests, including blood sugar, it needs a federal CLIA certificate. You do not need one when staff only help residents use their own equipment.

      ## Have on hand

      - The nurse's license
      - Current orders
      - The CLIA certificate, if needed
    appliesTo: Facilities that administer medication
    tier: member
    citations: ['59A-36.008(4)', '59A-36.006(1)(a)5.b.']
    reviewedOn: 2027-01-10

  - id: medication-observation-record
    title: Update the medication record at every dose
    summary: Fill in the medication observation record (MOR) right after each dose is offered.
    body: |
      Keep a daily medication observation record (MOR, also called a MAR) for each resident you help. Mark it **right away** each time, never at the end of the shift.

      It must show:

      - The resident's name and allergies
      - The health care provider's name and phone
      - Each medicine's name, strength and directions
      - Every dose taken, missed or refused, and any error

      ## Have on hand

      - A current MOR for each resident
    appliesTo: Residents who get help with medication or have it administered
    recurrence: { count: 1, unit: day }
    tier: member
    citations: ['59A-36.008(5)(b)']
    reviewedOn: 2027-01-10

  - id: medication-storage
    title: Lock up centrally stored medication
    summary: Keep stored medicine locked at all times, dry, and apart from other residents' medicine.
    body: |
      Keep the med cart, cabinet or room **locked at all times**, away from damp and heat. Keep each resident's medicine apart and closed. For refrigerated medicine, lock a box inside the fridge, the fridge itself or its room. Staff who help with medicine must always have the key or code.

      Residents may keep medicine in their own room if it is locked when they are out, or if the medicine is secure and out of sight. Store it centrally if you administer it, the resident asks, it is unsafe in the room, or house rules that you gave before admission say so.

      ## Have on hand

      - Working locks and keys
      - A list of medicine stored at a resident's request
    appliesTo: Every facility that stores medication
    tier: member
    citations: ['59A-36.008(6)(c)', '59A-36.008(6)(a)', '59A-36.008(6)(b)']
    reviewedOn: 2027-01-10

  - id: medication-labels
    title: Keep medication in its labeled container
    summary: Store only properly labeled prescriptions, never move pills between bottles, and refill on time.
    body: |
      Store a prescription only if it was properly dispensed and labeled. Only a pharmacist may move medicine from one container to another, apart from the pill organizer rules.

      Samples from a doctor need a label too, with the practitioner's name, the resident's name and the date.

      Make every reasonable effort to get refills before a resident runs out.

      ## Have on hand

      - A readable label on every container
      - Notes of refill requests
    appliesTo: Every facility that stores medication
    tier: member
    citations: ['59A-36.008(7)(a)', '59A-36.008(7)(b)', '59A-36.008(7)(f)', '59A-36.008(7)(g)']
    reviewedOn: 2027-01-10

  - id: as-needed-orders
    title: Get clear directions for PRN medication
    summary: An as-needed order must say what the medicine is for and what the limit is.
    body: |
      If a label says only "as needed" (PRN) or "as directed", ask the provider for full directions: when the resident may ask for it, and how much at most. Write them in the medication record with the date and your signature, or get a new label.

      A med tech may help only when the order leaves nothing to judge, and the resident asks for the medicine and understands why they take it.

      ## Have on hand

      - The clarified order or new label
    appliesTo: Residents with an as-needed or as-directed order
    tier: member
    citations: ['59A-36.008(7)(c)', '429.256(4)(g)']
    reviewedOn: 2027-01-10

  - id: medication-order-changes
    title: Get medication changes in writing
    summary: Every change needs a signed order. A nurse's phone order must be in writing within 10 working days.
    body: |
      Any change of dose or directions needs an order signed by the provider. A fax or electronic copy is fine. Put the change on the MOR promptly. Then get a new pharmacy label, or add an alert sticker that sends staff to the MOR.

      A nurse may take an order by phone. Get the written order within **10 working days**.

      ## Have on hand

      - The signed order
      - The updated MOR
      - Alert stickers
    appliesTo: Residents who get help with medication or have it administered
    tier: member
    citations: ['59A-36.008(7)(d)', '59A-36.008(7)(e)']
    reviewedOn: 2027-01-10

  - id: pill-organizers
    title: Limit who fills pill organizers
    summary: Pill boxes are only for residents who take their own medicine. Unlicensed staff may not help with them.
    body: |
      Only a resident who takes medicine without help may use a pill organizer (weekly pill box). A med tech may not fill it or help with what is inside.

      A nurse may fill it. The nurse labels it with the resident's name, teaches its use, and records the date and time it was filled.

      ## Have on hand

      - The nurse's fill notes
      - The original bottles, or a full medication list
    appliesTo: Residents who use a pill organizer
    tier: member
    citations: ['59A-36.008(2)', '59A-36.008(5)(a)']
    reviewedOn: 2027-01-10

  - id: over-the-counter
    title: Label over-the-counter products
    summary: Vitamins and OTC medicine need the resident's name. A shared stock supply must be locked and labeled.
    body: |
      A resident's own over-the-counter (OTC) medicine, vitamins and supplements need the resident's name and directions for use.

      You may keep a house stock, such as Tylenol, for several residents. Lock it up centrally. Label it with its name, the purchase date and a note that it is stock. Record each amount given on the MOR.

      A provider's order is needed when a nurse gives or helps with an OTC product. None is needed when the resident takes it alone or unlicensed staff assist.

      ## Have on hand

      - Labeled containers
      - Orders for products that a nurse handles
    appliesTo: Every facility
    tier: member
    citations: ['59A-36.008(8)']
    reviewedOn: 2027-01-10

  - id: medication-disposal
    title: Dispose of expired and abandoned medication
    summary: Get rid of expired or abandoned medicine within 30 days, and record it.
    body: |
      Dispose of expired or abandoned medicine within **30 days**. Take it to a pharmacist, or have the administrator or a designee destroy it with **one witness**.

      When a resident moves out, return their medicine. It counts as abandoned once you have given notice and waited at least **15 days**.

      Return stopped medicine too. If the resident asks you to keep it, store it apart in an area marked "discontinued medication".

      ## Have on hand

      - A disposal note in the resident's record
    appliesTo: Every facility that stores medication
    tier: member
    citations: ['59A-36.008(6)(f)', '59A-36.008(6)(e)', '59A-36.008(6)(d)']
    reviewedOn: 2027-01-10

  - id: medication-away
    title: Plan medication for time away
    summary: Send medicine along on outings and family visits, and note it in the record.
    body: |
      When a resident will be away at dose time, you can:

      - Give the container to the resident, a relative or a friend
      - Have a nurse fill a pill organizer to take along
      - Ask the provider for a schedule that fits the hours at home
      - Ask for single-dose packs

      Whenever medicine leaves with someone, note it in the medication record.

      ## Have on hand

      - A note of what left and with whom
    appliesTo: Residents who get help with medication and go out
    tier: member
    citations: ['59A-36.008(3)(e)']
    reviewedOn: 2027-01-10

  - id: chemical-restraints
    title: Get a yearly review of sedating medication
    summary: A doctor must review, at least yearly, any medicine that can serve as a chemical restraint.
    body: |
      Some medicine can limit a person's movement (a chemical restraint). Use it only in the dose that the resident's doctor prescribed, and only when it fits the diagnosis.

      At least **once a year**, the doctor must check whether it is still needed, its level in the blood, and whether the prescription should change.

      ## Have on hand

      - The doctor's yearly evaluation
    appliesTo: Residents on medication that can act as a chemical restraint
    recurrence: { count: 1, unit: year }
    tier: member
    citations: ['429.41(1)(j)', '59A-36.008(5)(c)', '429.02(7)']
    reviewedOn: 2027-01-10

topic: medication
questions:
  - id: medication-initial-training-hours
    stem: How many hours of medication training must unlicensed staff finish before they assist with self-administration?
    choices:
      - 2 hours
      - 4 hours
      - 6 hours
      - 12 hours
    answerIndex: 2
    explanation: Staff need at least 6 hours before they assist anyone. Two hours is the continuing education that follows each year.
    isFree: true
    citations: ['429.52(6)']
    reviewedOn: 2027-01-10

  - id: medication-annual-training
    stem: After the initial course, what continuing education do unlicensed staff who assist with medication need?
    choices:
      - 2 hours a year, which may be online
      - 4 hours a year, which must be in person
      - 2 hours a year, which must be in person
      - 4 hours a year, which may be online
    answerIndex: 0
    explanation: They need 2 hours each year, and online training is allowed. It is the initial course that requires showing skills in person.
    citations: ['59A-36.011(6)(c)']
    reviewedOn: 2027-01-10

  - id: medication-trainer-qualification
    stem: You are booking the initial medication course for two new aides. Who may teach it?
    choices:
      - A registered nurse or a licensed pharmacist
      - A pharmacy technician or a certified paramedic
      - A licensed practical nurse or a senior aide
      - A core-trained administrator or a manager
    answerIndex: 0
    explanation: Only a registered nurse or a licensed pharmacist may give this training. A licensed practical nurse is a nurse, but not a registered nurse.
    citations: ['59A-36.011(6)(b)', '429.52(6)']
    reviewedOn: 2027-01-10

  - id: medication-assistant-minimum-age
    stem: How old must an unlicensed person be to assist with self-administration of medication?
    choices:
      - At least 16
      - At least 17
      - At least 18
      - At least 21
    answerIndex: 2
    explanation: The minimum age is 18, with the required training. Twenty-one is the minimum age for an administrator.
    citations: ['59A-36.008(3)(a)']
    reviewedOn: 2027-01-10

  - id: medication-written-consent
    stem: A trained, unlicensed aide is about to start helping a new resident with daily pills. What must be in place first?
    choices:
      - A waiver for that resident from the AHCA field office
      - A spoken agreement in front of two staff witnesses
      - A licensed nurse on duty somewhere in the building
      - A documented request and the resident's written informed consent
    answerIndex: 3
    explanation: Help from unlicensed staff needs a documented request and written informed consent from the resident or a legal decision maker. A spoken agreement is not enough.
    isFree: true
    citations: ['429.256(2)']
    reviewedOn: 2027-01-10

  - id: medication-informed-consent-content
    stem: For informed consent to help from unlicensed staff, what must the resident be told?
    choices:
      - Which pharmacy offers the lowest drug prices
      - How many years each aide has worked there
      - Whether a licensed nurse will oversee the help
      - What side effects each medication may cause
    answerIndex: 2
    explanation: The resident must learn that no nurse is required on staff, that an unlicensed person may help, and whether a nurse will oversee it. This consent is about who helps, not about side effects.
    citations: ['429.256(1)(a)']
    reviewedOn: 2027-01-10

  - id: medication-pill-organizer-unlicensed
    stem: A resident who takes her own medication asks for help filling her weekly pill organizer. Who on your staff may fill it?
    choices:
      - Any caregiver she chooses in writing
      - A nurse, such as an LPN or an RN
      - An administrator with core training
      - An aide with medication training
    answerIndex: 1
    explanation: A nurse may manage a pill organizer for a resident who self-administers. Unlicensed staff may not help with its contents, even after medication training.
    isFree: true
    isSample: true
    citations: ['59A-36.008(2)']
    reviewedOn: 2027-01-10

  - id: medication-pill-organizer-user
    stem: Which residents may keep a pill organizer?
    choices:
      - Those who take five or more medications
      - Those who self-administer their medications
      - Those who get help from unlicensed staff
      - Those whose medications are given by a nurse
    answerIndex: 1
    explanation: Only residents who take their own medications may keep one. It is not a shortcut for residents whom staff assist.
    citations: ['59A-36.008(2)(a)']
    reviewedOn: 2027-01-10

  - id: medication-insulin-pen
    stem: A resident uses an insulin pen that the manufacturer prefilled. What may a trained, unlicensed aide do?
    choices:
      - Choose the dose from the resident's blood sugar level
      - Draw the insulin from the pen into a separate syringe
      - Bring the labeled pen from where it is stored to the resident
      - Inject the dose when the resident's hands are shaky
    answerIndex: 2
    explanation: A prefilled pen counts as a dispensed, labeled container, so the aide may bring it to the resident. Giving the injection is not part of assistance.
    isFree: true
    citations: ['429.256(3)(a)']
    reviewedOn: 2027-01-10

  - id: medication-name-and-dosage
    stem: An aide is helping a resident who has signed no waiver. What must the aide say aloud to the resident?
    choices:
      - The refill date and prescription number
      - The prescriber's name and phone number
      - The name of the medication and its dosage
      - The medication's possible side effects
    answerIndex: 2
    explanation: In the resident's presence, the aide confirms whose medication it is and says its name and dosage. Listing side effects is not one of the steps.
    citations: ['429.256(3)(b)']
    reviewedOn: 2027-01-10

  - id: medication-waiver-update
    stem: A resident signed a waiver so that staff need not announce each medication. Today one dosage changes. When must the waiver be updated?
    choices:
      - Immediately
      - Within 10 days
      - Within 30 days
      - Within 1 year
    answerIndex: 0
    explanation: The waiver lists every medication and dosage, so it must be updated as soon as one changes. It cannot wait for a monthly or yearly review.
    citations: ['429.256(3)(b)']
    reviewedOn: 2027-01-10

  - id: medication-prepouring
    stem: To save time, an aide wants to take pills out of their bottles before the residents wake up. Where must the dose be taken from its container?
    choices:
      - At the cart, before rounds begin
      - In the presence of the resident
      - In the locked medication room
      - In front of a second staff member
    answerIndex: 1
    explanation: The aide opens the container and removes the dose with the resident present. Preparing doses ahead, even in a locked room, is not assistance with self-administration.
    citations: ['429.256(3)(b)']
    reviewedOn: 2027-01-10

  - id: medication-oral-dose-help
    stem: A resident has a weak arm and trouble raising her pills to her mouth. How may an unlicensed aide help?
    choices:
      - Put the dose in a cup and lift the cup to her mouth
      - Leave the pills on her table to try again later
      - Hide the pills in her food without telling her
      - Place the pills on her tongue with a gloved hand
    answerIndex: 0
    explanation: The aide may put the dose in her hand, or in a container and lift it to her mouth. Placing pills directly in her mouth is not on the list.
    citations: ['429.256(3)(c)']
    reviewedOn: 2027-01-10

  - id: medication-scored-tablet
    stem: Which task may an unlicensed person do while assisting with medication?
    choices:
      - Calculate a dose from the resident's weight
      - Mix two liquid medications into one dose
      - Convert a dose from milligrams to teaspoons
      - Break a scored tablet in half as prescribed
    answerIndex: 3
    explanation: Breaking a scored tablet, crushing a tablet as prescribed and measuring a liquid are allowed. Converting, mixing or calculating a dose is not.
    isFree: true
    citations: ['429.256(4)(a)']
    reviewedOn: 2027-01-10

  - id: medication-excluded-route
    stem: A trained, unlicensed aide reads four routine orders. Which one must the aide not assist with?
    choices:
      - A prescribed nasal spray
      - A rectal suppository
      - A bottle of eye drops
      - A medicated skin patch
    answerIndex: 1
    explanation: Rectal, urethral and vaginal preparations are outside assistance with self-administration. Patches, eye drops and nasal sprays are not excluded.
    citations: ['429.256(4)']
    reviewedOn: 2027-01-10

  - id: medication-as-needed-conditions
    stem: An "as needed" pain order has specific limits that leave nothing to judgment. What else is needed before an unlicensed aide may assist?
    choices:
      - The administrator agrees that a dose would be helpful
      - The aide decides that the resident looks to be in pain
      - The resident asks for it and understands why it is needed
      - A family member phones and asks that it be given
    answerIndex: 2
    explanation: The resident must request the medication, know it is needed and understand what it is for. An aide's own reading of the resident's pain is judgment, which is not allowed.
    citations: ['429.256(4)(g)']
    reviewedOn: 2027-01-10

  - id: medication-judgment-order
    stem: A label says "take 1 to 3 tablets, depending on how swollen the ankles look," and staff would have to decide. May an unlicensed aide assist?
    choices:
      - Yes, if the aide always gives the lowest dose
      - No, because the amount requires judgment
      - Yes, if the aide records how the ankles look
      - No, unless a second aide agrees on the dose
    answerIndex: 1
    explanation: Unlicensed staff may not assist when the amount, time or reason calls for their judgment. Picking the lowest dose is still a decision about the amount.
    citations: ['429.256(4)(h)', '59A-36.008(3)(g)']
    reviewedOn: 2027-01-10

  - id: medication-oxygen-cannula
    stem: A resident uses oxygen through a cannula. What may a trained, unlicensed aide do?
    choices:
      - Raise the flow when the resident is short of breath
      - Set the flow to match an oximeter reading
      - Lower the flow while the resident is sleeping
      - Help put the cannula on and take it off
    answerIndex: 3
    explanation: The aide may help apply and remove the cannula. Changing the prescribed oxygen setting is not allowed, even when the resident seems to need it.
    isFree: true
    citations: ['429.256(6)(c)']
    reviewedOn: 2027-01-10

  - id: medication-other-permitted-tasks
    stem: Which of these tasks may trained, unlicensed staff assist with?
    choices:
      - Adjusting the pressure on a CPAP device
      - Inserting a catheter into the bladder
      - Irrigating an open wound on the lower leg
      - Checking blood sugar with a glucometer
    answerIndex: 3
    explanation: Helping with a glucometer is on the list of allowed tasks. Staff may also help with a CPAP device, but may not adjust its prescribed setting.
    citations: ['429.256(6)']
    reviewedOn: 2027-01-10

  - id: medication-nebulizer
    stem: A resident has a nebulizer with premeasured unit doses. What may a trained, unlicensed aide do?
    choices:
      - Nothing, because only nurses may handle it
      - Open the unit dose and pour it into the dispensing cup
      - Measure out a larger dose if wheezing is bad
      - Dilute the dose with water to make it last
    answerIndex: 1
    explanation: The aide may remove the cap, open the unit dose and pour it into the dispensing cup. This task is not limited to nurses.
    citations: ['429.256(3)(g)']
    reviewedOn: 2027-01-10

  - id: medication-observe-dose
    stem: A resident who gets assistance says, "Leave the pills here, I will take them later." What does the rule require of the aide?
    choices:
      - Leave the pills and mark the dose as taken
      - Ask the roommate to make sure they are taken
      - Stay and watch the resident take the medication
      - Leave the pills and check back in an hour
    answerIndex: 2
    explanation: Trained staff must see the resident take the medication. Coming back to an empty cup does not show who took it.
    isFree: true
    citations: ['59A-36.008(3)(d)']
    reviewedOn: 2027-01-10

  - id: medication-contaminated-dose
    stem: During assistance, a tablet falls onto a dirty floor. What does the rule say about that tablet?
    choices:
      - It must not go back into the container
      - It may go back if the resident agrees
      - It must go back so the count stays right
      - It may go back after it is wiped clean
    answerIndex: 0
    explanation: Unused doses may be returned to the container, but not ones that appear contaminated. Wiping the tablet does not change that.
    citations: ['59A-36.008(3)(c)']
    reviewedOn: 2027-01-10

  - id: medication-refusal
    stem: A resident refuses her morning medication. What may staff do?
    choices:
      - Hold back her breakfast until she takes it
      - Make her take it if her family gives consent
      - Make her take it if the dose is an important one
      - Counsel her, but not force her to take it
    answerIndex: 3
    explanation: A resident may be counseled but never compelled to take medication. Family consent does not allow staff to force it.
    isFree: true
    citations: ['59A-36.008']
    reviewedOn: 2027-01-10

  - id: medication-observation-record-timing
    stem: When must the medication observation record be updated?
    choices:
      - At the end of each shift, for all doses together
      - Immediately, each time a medication is offered or given
      - Only when a dose is missed, refused or given wrong
      - Once a day, before the night shift comes on duty
    answerIndex: 1
    explanation: The record is updated right away every time a medication is offered or administered. Filling it in at the end of the shift is too late.
    isFree: true
    citations: ['59A-36.008(5)(b)']
    reviewedOn: 2027-01-10

  - id: medication-observation-record-contents
    stem: Which item must appear on a medication observation record?
    choices:
      - The price of each medication
      - The resident's known allergies
      - The next of kin's phone number
      - The resident's insurance number
    answerIndex: 1
    explanation: The record must list known allergies. The phone number it needs is the health care provider's, not the family's.
    citations: ['59A-36.008(5)(b)']
    reviewedOn: 2027-01-10

  - id: medication-room-storage
    stem: A resident who manages her own medication wants to keep it in her room. Which arrangement meets the rule?
    choices:
      - She leaves it on the nightstand with the door shut
      - She leaves it on the dresser and tells her roommate
      - She keeps it on an open shelf in childproof bottles
      - She keeps the room locked whenever she is out of it
    answerIndex: 3
    explanation: Either the room is locked when she is away, or the medication is in a secure place out of other residents' sight. A closed but unlocked door is not enough for bottles left in view.
    isFree: true
    citations: ['59A-36.008(6)(a)']
    reviewedOn: 2027-01-10

  - id: medication-central-storage-trigger
    stem: In which case must a resident's medication be stored centrally?
    choices:
      - The resident is more than 85 years old
      - The facility administers the medication
      - The medication needs a prescription
      - The resident takes over five medications
    answerIndex: 1
    explanation: Central storage is required when the facility administers the medication, among other cases. Needing a prescription is not in itself a reason.
    citations: ['59A-36.008(6)(b)']
    reviewedOn: 2027-01-10

  - id: medication-refrigerated-storage
    stem: Centrally stored insulin must go in the unlocked refrigerator of an open kitchen. How must it be kept?
    choices:
      - In its pharmacy box, apart from all of the food
      - In a closed drawer that is marked for staff only
      - In a labeled bag on the refrigerator's top shelf
      - In a locked container inside the refrigerator
    answerIndex: 3
    explanation: The container, the refrigerator or the area must be locked. A label or a sign does not secure medication.
    citations: ['59A-36.008(6)(c)2.']
    reviewedOn: 2027-01-10

  - id: medication-discontinued-storage
    stem: A medication is discontinued but has not expired. The resident asks you to keep it for later. How must it be stored?
    choices:
      - It cannot be stored and must be destroyed that day
      - Apart from medication in current use, in a marked area
      - With current medication, under an alert label
      - In the stock supply, for any resident who needs it
    answerIndex: 1
    explanation: It may be kept centrally, separate from medication in use, in an area marked "discontinued medication." An alert label is for changed directions.
    citations: ['59A-36.008(6)(d)']
    reviewedOn: 2027-01-10

  - id: medication-abandoned-medication
    stem: A resident moved out and left medication behind. After giving notice, how long must you wait before treating it as abandoned?
    choices:
      - At least 7 days
      - At least 15 days
      - At least 30 days
      - At least 45 days
    answerIndex: 1
    explanation: Wait at least 15 days after the notice. Thirty days is the time you then have to dispose of it.
    citations: ['59A-36.008(6)(e)']
    reviewedOn: 2027-01-10

  - id: medication-expired-disposal-deadline
    stem: Once medication is found to be expired, how soon must it be disposed of?
    choices:
      - Within 3 days
      - Within 10 days
      - Within 15 days
      - Within 30 days
    answerIndex: 3
    explanation: Dispose of it within 30 days and note that in the resident's record. Fifteen days is the wait before medication left behind counts as abandoned.
    citations: ['59A-36.008(6)(f)']
    reviewedOn: 2027-01-10

  - id: medication-destruction-witness
    stem: An administrator decides to destroy abandoned medication at the facility. Who else must be there?
    choices:
      - One witness
      - A pharmacist
      - Two witnesses
      - A police officer
    answerIndex: 0
    explanation: The administrator or a designee may destroy it with one witness. Taking it to a pharmacist is another option, but a pharmacist need not attend.
    citations: ['59A-36.008(6)(f)']
    reviewedOn: 2027-01-10

  - id: medication-container-transfer
    stem: Apart from pill organizers, who may move medication from one storage container to another?
    choices:
      - Only a pharmacist
      - Any licensed nurse
      - A trained caregiver
      - The administrator
    answerIndex: 0
    explanation: Only a pharmacist may transfer medication between storage containers. A nurse may fill a pill organizer, but may not repackage medication.
    citations: ['59A-36.008(7)(b)']
    reviewedOn: 2027-01-10

  - id: medication-unclear-directions
    stem: A new prescription label says only "take as directed." What must the facility do?
    choices:
      - Contact the health care provider for revised instructions
      - Follow the usual dose in a drug handbook
      - Offer it once a day until the next refill arrives
      - Ask the resident how it was taken at home
    answerIndex: 0
    explanation: The facility must contact the health care provider for clear instructions and record them, or get a revised label. The resident's memory cannot replace them.
    citations: ['59A-36.008(7)(c)']
    reviewedOn: 2027-01-10

  - id: medication-changed-directions
    stem: A provider's signed order changes a dose, and you record it in the medication observation record. What may you do about the old label?
    choices:
      - Add an alert label that points staff to the record
      - Peel it off and attach a label typed by the facility
      - Move the pills to a new bottle with the right dose
      - Cross out the old dose and write in the new one
    answerIndex: 0
    explanation: You may add an alert label or get a revised label from the pharmacist. Rewriting the pharmacy's label yourself is not one of the options.
    citations: ['59A-36.008(7)(d)']
    reviewedOn: 2027-01-10

  - id: medication-telephone-order
    stem: A nurse takes a medication order by phone. How soon must the facility have the written order?
    choices:
      - Within 2 working days
      - Within 5 working days
      - Within 10 working days
      - Within 30 working days
    answerIndex: 2
    explanation: The written order is due within 10 working days, and a faxed or electronic signed copy is fine. Recording the call does not let you wait 30 days.
    citations: ['59A-36.008(7)(e)']
    reviewedOn: 2027-01-10

  - id: medication-stock-supply-label
    stem: Besides its name and a notice that it is stock, what must the label on an over-the-counter stock product show?
    choices:
      - The names of its users
      - The store that sold it
      - The name of a prescriber
      - The date of purchase
    answerIndex: 3
    explanation: Stock products are labeled with the name, the purchase date and a stock supply notice. Residents' names go on their own products, not on shared stock.
    citations: ['59A-36.008(8)(a)']
    reviewedOn: 2027-01-10

  - id: medication-over-the-counter-order
    stem: When is a health care provider's order required for an over-the-counter product?
    choices:
      - When an unlicensed aide assists the resident with it
      - When a family member buys it for the resident to use
      - When a resident takes it without any help from staff
      - When a licensed nurse assists with it or administers it
    answerIndex: 3
    explanation: An order is required when a nurse assists or administers. It may be surprising, but none is required when unlicensed staff assist.
    citations: ['59A-36.008(8)(d)']
    reviewedOn: 2027-01-10

  - id: medication-away-from-facility
    stem: A resident who gets assistance will spend the weekend with his daughter. Which option is allowed?
    choices:
      - Have an aide put the weekend's doses into labeled envelopes
      - Give him the weekend's doses early, before he leaves on Friday
      - Give her the medication container and note it in his record
      - Skip the weekend's doses and note the reason in his record
    answerIndex: 2
    explanation: The container may go with the resident, a friend or a relative, with a note in the medication record. Aides may not repackage doses into envelopes.
    citations: ['59A-36.008(3)(e)']
    reviewedOn: 2027-01-10

  - id: medication-unusual-reaction
    stem: After a nurse administers a new medication, the resident has an unusual reaction. What is required?
    choices:
      - Document it and tell the health care provider immediately
      - Tell the family and let them decide whom to call
      - Document it and tell the provider at the next visit
      - Cut the next dose in half and watch for any changes
    answerIndex: 0
    explanation: The reaction is recorded and reported to the provider right away, and that contact is recorded too. It cannot wait for the next visit.
    citations: ['59A-36.008(4)(b)']
    reviewedOn: 2027-01-10

  - id: medication-corrective-action-deadline
    stem: AHCA notifies you of a deficiency in medication assistance that is not life-threatening. How soon must a corrective action plan be in effect?
    choices:
      - Within 24 hours
      - Within 48 hours
      - Within 10 days
      - Within 30 days
    answerIndex: 1
    explanation: The plan must be developed and put into action within 48 hours. The usual 10 days for filing a plan of correction is too slow here.
    citations: ['429.42(2)']
    reviewedOn: 2027-01-10

  - id: medication-sample-drug-packaging
    stem: A provider gives a resident drug samples in the manufacturer's package. What must the package also show?
    choices:
      - The practitioner's name, resident's name and date dispensed
      - The resident's name, room number and medical diagnosis
      - The pharmacy's name, prescription number and number of refills
      - The administrator's name, license number and date received
    answerIndex: 0
    explanation: The package needs the practitioner's name, the resident's name and the dispensing date. Samples do not come from a pharmacy, so no pharmacy details are required.
    citations: ['59A-36.008(7)(g)']
    reviewedOn: 2027-01-10

  - id: medication-glucose-testing-certificate
    stem: Staff help residents test their blood sugar with the residents' own meters. Does the facility need a federal CLIA laboratory certificate?
    choices:
      - Yes, if more than five residents are being tested
      - Yes, whenever staff take any part in a test
      - No, not when the residents' equipment is used
      - No, as long as a nurse reviews all of the results
    answerIndex: 2
    explanation: No certificate is needed when staff assist residents with the residents' own equipment. It is needed when the facility itself performs the tests.
    citations: ['59A-36.008(4)(d)']
    reviewedOn: 2027-01-10

  - id: medication-administration-staff
    stem: A facility offers medication administration, not only assistance. Whom must it have available?
    choices:
      - An administrator who passed the core competency test
      - An aide who finished the 6-hour medication course
      - A caregiver with a current first aid and CPR card
      - A staff member licensed to administer medications
    answerIndex: 3
    explanation: Administration requires licensed staff. The 6-hour course allows only assistance with self-administration.
    citations: ['59A-36.008(4)(a)']
    reviewedOn: 2027-01-10

  - id: medication-colostomy-assistance
    stem: Which colostomy task is part of the training for unlicensed staff?
    choices:
      - Removing and replacing the flange
      - Widening the opening of the stoma
      - Placing and removing the colostomy bag
      - Treating the skin of the stoma site
    answerIndex: 2
    explanation: Unlicensed staff learn to place and remove the bag. Removing the flange and handling the stoma site are excluded.
    citations: ['59A-36.011(6)(b)2.m.']
    reviewedOn: 2027-01-10

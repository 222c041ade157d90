id: medication
topic: medication
title: Helping with medication
audioFile: medication.m4a
durationSeconds: 138
isComputerVoice: true
transcript: |
  There are three ways that a resident can take medication. The resident can do it alone. A trained worker can assist. Or a licensed person, such as a nurse, can administer it. We will focus on the middle one: assistance from a worker who has no license.

  Who can assist? You must be at least 18 years old. Before you start, you need 6 hours of training from a registered nurse or a licensed pharmacist. After that, you need 2 more hours every year. The resident must be medically stable. And there must be a documented request, with written informed consent.

  Now, picture the steps. You bring the labeled container to the resident. In front of the resident, you check that it belongs to that person. You say the name of the medication, and the dose, unless the resident has signed a waiver. You take out the right amount, and put it in the resident's hand, or in a cup. You watch the resident take it. Then you put the container away, and you write it down immediately.

  What is off limits? You may not give an injection, or prepare a syringe. You may not give medication through a tube. You may not calculate a dose. And you may not help with the contents of a pill organizer.

  Here is the idea behind many of these limits. A worker with no license does not make medical judgments. Suppose a label says only, take as needed. You cannot assist with that. The order must be specific enough that you have nothing to decide. And the resident must ask for the medication, and understand what it is for.

  What if the resident says no? Nobody can be forced to take medication. Note the refusal on the medication observation record, and report the concern to the health care provider.

  Finally, storage. Medication that the facility stores centrally stays locked at all times, even in the refrigerator. Keep each resident's medication separate. When a medication expires, dispose of it within 30 days, and document that you did.

  Here is a quick check. How much training comes before you assist? 6 hours. And when do you update the medication record? Immediately, each time that a dose is offered.
citations:
  - '429.256(2)'
  - '429.256(3)'
  - '429.256(4)'
  - '429.52(6)'
  - '59A-36.008(2)'
  - '59A-36.008(3)'
  - '59A-36.008(5)(b)'
  - '59A-36.008(6)'
reviewedOn: 2027-01-10

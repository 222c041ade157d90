id: interviews
position: 6
title: When surveyors talk to residents and staff
summary: Interviews are private. You may not block them or punish anyone for what they say.
body: |
  A renewal survey must include private, informal talks with some of your residents. AHCA also asks the local ombudsman council about residents' experiences in your facility.

  ## What you must allow

  Surveyors may speak in confidence with any resident or worker. You may not limit those talks, so do not ask to sit in. Your staff must cooperate with the survey.

  ## No payback

  You may not give a move-out notice to, or take any other action against, a person because they:

  - Used a resident right, such as making a complaint
  - Were a witness at a hearing
  - Sued, or told a prosecutor about a possible violation

  If you end the stay of such a resident, you must show good cause in court. Without it, the fine is **$2,500**, on top of any other penalty. A person who complains in good faith is protected from being sued or charged for it.

  ## Help your staff get ready

  The law has no list of interview questions. These follow from their required training:

  - What do you do if you suspect abuse?
  - What do you do if a resident is missing?
  - Who has a Do Not Resuscitate Order, and where is it?
  - What is your job in an evacuation?

  Tell workers to answer honestly, in their own words. It is fine to say "I will look that up." Never coach anyone to hide something.
tier: free
citations: ['429.28(3)(b)', '429.14(6)', '429.28(5)', '429.28(6)', '429.28(7)', '59A-36.023']
reviewedOn: 2027-01-10

id: resident-rights
topic: resident-rights
title: Resident rights and reporting abuse
audioFile: resident-rights.m4a
durationSeconds: 139
isComputerVoice: true
isFree: true
transcript: |
  A person who moves into assisted living keeps every legal right they had before. Florida also gives them a resident bill of rights. Here are the parts that you will use most.

  Start with daily life. Residents have the right to a safe home, to respect, and to privacy. They can wear their own clothes, and manage their own money. They choose their own religion, or none. A married couple can share a room, when both are residents.

  Next, contact with other people. Mail reaches the resident unopened. Phone calls are private. And residents choose their own visitors. Visiting hours must cover at least 9 in the morning to 9 at night. You can offer longer hours, but not shorter ones.

  What if the facility wants a resident to move out? The number to remember is 45. The resident gets at least 45 days of notice, with the reasons in writing. The notice must say that the ombudsman program can help with the move, and it must give the program's toll-free number.

  There are two exceptions to the 45 days. One is when a physician certifies that the resident needs an emergency move to a higher level of care. The other is a pattern of behavior that harms or offends other residents.

  Residents also have the right to complain. The facility needs a written procedure for complaints, and must be able to show that it uses it. Nobody may punish a resident for speaking up.

  Now, the most serious subject: abuse, neglect, and exploitation. Suppose you see a bruise, and the resident tells you that a worker grabbed her. You have no proof. Do you wait? No. A reasonable suspicion is enough. You must call the Florida Abuse Hotline immediately. Its number is posted near the residents' telephone.

  Telling your supervisor does not replace that call. The duty is your own. If you report in good faith, the law protects you, and you cannot be fired for it. But choosing not to report is a crime. So is stopping another person from reporting.

  Here is a quick check. How much notice comes before a move? At least 45 days. And when do you report suspected abuse? Immediately.
citations:
  - '429.28(1)'
  - '429.28(5)'
  - '415.1034(1)(a)'
  - '415.1036(1)'
  - '415.111(1)'
  - '59A-36.007(5)'
reviewedOn: 2027-01-10

id: emergency-review
position: 13
title: Get your emergency plan and generator ready
summary: The papers, equipment and staff knowledge that show you are ready for a storm or outage.
body: |
  You need two plans. One is the comprehensive emergency management plan (CEMP). The other is the emergency power plan, which goes with it. The county approves both.

  ## The papers

  - The CEMP, submitted to the county **every year**
  - The county's approval, and proof that you told AHCA within **30 days**
  - The approved power plan
  - Written steps for running the generator and protecting residents from heat
  - Copies of the power plan notices that you sent residents
  - Proof that new staff learned the plan within **30 days**

  If the county has not answered yet, keep proof of the date you submitted.

  ## The equipment

  Go and look at each item:

  - A generator that can keep the planned area at **81°F** or cooler for **96 hours**
  - A cooled area with **20 net square feet** per resident
  - Fuel on site for **48 hours** with **16** beds or fewer, or **72 hours** with **17** or more
  - A way to reach **96 hours** of fuel in a declared emergency
  - A working carbon monoxide alarm

  Piped natural gas meets the fuel rule. Check that the equipment you own is the equipment your plan describes.

  ## The people

  Ask a night worker to show you how to start the generator. Ask where residents would go, and who would check them for signs of heat illness. If they cannot say, train them again.
tier: member
citations: ['59A-36.025', '59A-36.019', '408.821(1)']
reviewedOn: 2027-01-10

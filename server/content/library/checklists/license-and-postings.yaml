id: license-and-postings
title: License and postings
position: 1
items:
  - id: display-license
    title: Display your license
    summary: Hang the current license where people can easily see it when they come in.
    body: |
      Put your AHCA license in a public spot that is easy to see from the entrance. It is good only for the owner (licensee) and the address printed on it. You cannot sell it or pass it on.

      Never change anything on the certificate. Showing an altered license can cost **$1,000 a day**.

      ## Have on hand

      - The current license, on the wall
    appliesTo: Every facility
    tier: free
    citations: ['408.804(2)', '59A-36.015(1)(a)', '408.804(3)']
    reviewedOn: 2027-01-10

  - id: renew-license
    title: Renew your license on time
    summary: AHCA must receive your renewal application 60 to 120 days before the license expires.
    body: |
      A license lasts **2 years**. AHCA must receive the renewal application and fee **60 to 120 days** before the expiration date. If you send it earlier, it comes back.

      The late fee is **$50 a day**, up to **$500** or half the license fee, whichever is less. You owe it even if no reminder reached you. If you have not applied by the expiration date, the license is void.

      ## Have on hand

      - The application and proof of payment
      - A passed fire inspection from the last **12 months**
      - The completed direct care workforce survey
    appliesTo: Every facility
    recurrence: { count: 2, unit: year }
    tier: free
    citations: ['408.806(2)(a)', '408.806(2)(d)', '408.806(4)(a)', '408.806(6)', '429.17(2)', '408.822(4)']
    reviewedOn: 2027-01-10

  - id: post-resident-rights
    title: Post the Resident Bill of Rights
    summary: Post residents' rights in full view, with the places where they can complain.
    body: |
      Post the Resident Bill of Rights, or the ombudsman's summary of it, where residents can freely go. Read or explain it to anyone who cannot read.

      Your posted notice must also give:

      - The ombudsman's toll-free number and email
      - The numbers of the local ombudsman council, the abuse hotline and, if it applies, Disability Rights Florida
      - A statement that ombudsman complaints and names stay confidential, and that no one may be punished for complaining

      ## Have on hand

      - The rights poster and notice, on the wall
    appliesTo: Every facility
    tier: free
    citations: ['429.28(2)', '59A-36.007(5)(a)']
    reviewedOn: 2027-01-10

  - id: post-complaint-numbers
    title: Post the complaint phone numbers
    summary: Four hotline numbers go near a phone that residents can use, in 14-point type or larger.
    body: |
      Post these numbers in a common area, close to a phone that residents can use. The type must be **14-point** or larger.

      - Long-Term Care Ombudsman: [1-888-831-0404](tel:18888310404)
      - Disability Rights Florida: [1-800-342-0823](tel:18003420823)
      - AHCA consumer hotline: [1-888-419-3456](tel:18884193456)
      - Florida Abuse Hotline: [1-800-962-2873](tel:18009622873)

      ## Have on hand

      - A sign with all four numbers
      - A working phone near the sign
    appliesTo: Every facility
    tier: free
    citations: ['59A-36.007(5)(c)']
    reviewedOn: 2027-01-10

  - id: post-last-inspection
    title: Post your last inspection report
    summary: Post the latest AHCA survey report, and keep every report for 5 years.
    body: |
      Post the newest AHCA inspection (survey) report where residents and visitors can read it. Give a copy to any resident or applicant who asks.

      Keep survey reports, complaint investigation reports, and notices of sanctions or moratoriums for **5 years**. The public may ask to see the inspection reports.

      ## Have on hand

      - The latest report, posted
      - A file of AHCA reports for the last 5 years
    appliesTo: Every facility
    tier: free
    citations: ['429.35(3)', '429.35(1)', '59A-36.015(1)(m)']
    reviewedOn: 2027-01-10

  - id: send-inspection-copies
    title: Send AHCA your fire and health inspections
    summary: Each year, send AHCA a copy of the fire inspection and the sanitation inspection.
    body: |
      After each yearly fire inspection and county sanitation inspection, send a copy to the AHCA Central Office.

      Two rules give a deadline. The assisted living rule says **30 calendar days**. The general reporting rule says **21 days**. Send each report within 21 days and you meet both dates.

      ## Have on hand

      - The fire inspection report
      - The health department report
      - Proof of the date you sent each one
    appliesTo: Every facility
    recurrence: { count: 1, unit: year }
    tier: free
    citations: ['59A-36.004(5)', '59A-35.110(1)']
    reviewedOn: 2027-01-10

  - id: report-changes
    title: Report changes and money trouble to AHCA
    summary: Most changes to your application details are due in 21 days. Court actions are due sooner.
    body: |
      Tell AHCA in time:

      - **21 calendar days**: most changes to your last license application, your insurance or your bond
      - **10 days**: a new administrator
      - **10 days**: a bankruptcy, foreclosure or eviction case about the facility that names an owner (controlling interest)
      - **7 days**: a court action against you that concerns the facility's ability to pay its way

      A change of beds, services, address or owner needs an application at least **60 days** ahead. Do not hide bounced checks, unpaid utilities or unpaid payroll taxes from AHCA.

      ## Have on hand

      - Your last application
      - A dated copy of each notice you sent
    appliesTo: Every facility
    tier: free
    citations: ['408.810(3)', '429.17(3)', '408.810(9)', '429.176', '59A-35.040(2)', '408.806(2)(b)']
    reviewedOn: 2027-01-10

  - id: approve-bed-changes
    title: Get approval before adding beds or rooms
    summary: AHCA must approve first when you change your bed count or open a new area to residents.
    body: |
      - To raise or lower capacity, get approval from the AHCA Central Office first.
      - To turn a garage, office or other uninspected area into resident space, get approval from the Field Office first.
      - Before you build an addition, send AHCA proof that it fits local zoning.

      A request to change the beds, services or address on your license must arrive **60 to 120 days** ahead. A late request costs **$500**.

      ## Have on hand

      - AHCA's approval
      - Fire and sanitation inspections for the space
    appliesTo: Facilities that plan to change capacity, space or address
    tier: free
    citations: ['59A-36.004(2)', '59A-36.004(3)', '59A-35.040(2)', '59A-35.040(3)', '429.445']
    reviewedOn: 2027-01-10

  - id: check-advertising
    title: Put your license number in every ad
    summary: Ads, flyers, websites and business cards need the words assisted living facility and your license number.
    body: |
      In all advertising, write "assisted living facility" and then your license number. This covers your website, online posts, flyers and business cards. If you own several facilities, give at least one number in each ad. Continuing care communities follow other rules.

      Offer only services that your license allows. A stand-alone facility may not suggest that it is a nursing home. If your name or ties are religious, say whether you belong to a religious group, and which.

      ## Have on hand

      - Copies of your current ads
    appliesTo: Every facility that advertises
    tier: free
    citations: ['429.47(4)', '429.47(2)', '429.47(3)', '59A-36.004(1)', '59A-36.002(1)']
    reviewedOn: 2027-01-10

  - id: visitation-policy
    title: Publish your visitation policy
    summary: Allow visitors from 9 a.m. to 9 p.m. at least, and link your policy from your home page.
    body: |
      Visiting hours must run at least from **9 a.m. to 9 p.m.** A resident may also name an essential caregiver, who gets at least **2 hours** of extra visiting each day.

      Your policy must cover infection control, visitor screening, the length and number of visits, and who makes sure staff follow it. You may not ask visitors for proof of vaccination or forbid hugs that both people want.

      Link the policy from your website's home page within **24 hours** of adopting it.

      ## Have on hand

      - The written policy, which also goes to AHCA at renewal
    appliesTo: Every facility
    tier: free
    citations: ['408.823(2)', '429.28(1)(d)']
    reviewedOn: 2027-01-10

  - id: sale-or-closing
    title: Give notice before you sell or close
    summary: A change of ownership needs 60 days' notice to AHCA. Closing needs 45 days' notice to residents.
    body: |
      **Selling (change of ownership, or CHOW).** The seller tells AHCA in writing and the buyer applies, both at least **60 days** ahead. The buyer tells residents in writing within **7 days** of getting the new license.

      **Closing.** Give residents and AHCA **45 days'** written notice. Refund prepaid charges within **10 working days** of closing, and hand in the license. Closing with less than **30 days'** notice can cost each owner up to **$5,000**.

      ## Have on hand

      - Dated copies of each notice
      - Proof of refunds
    appliesTo: Owners who plan to sell, lease out or close
    tier: free
    citations: ['408.807(1)', '408.806(2)(b)', '429.12(1)', '429.31', '408.810(4)(a)', '429.28(1)(k)']
    reviewedOn: 2027-01-10

id: room-listing
title: Room listing
keywords:
  - room listing
  - room available
  - advertisement
  - advertise a room
  - vacancy
  - open bed
  - flyer
  - anuncio
  - habitación disponible
  - cuarto disponible
  - cama disponible
guidance: |-
  An advertisement must show your license number, with the words "assisted living facility" before it. Offer only services that you are licensed for, do not suggest that a freestanding facility is a nursing home, and say whether you have a religious affiliation if you have one or your name suggests it. Terms such as "memory care" and "dementia care" will need a memory care license under rules that AHCA must adopt.
body: |
  [Private or shared] room available in [City or neighborhood]

  [Facility name] is home to up to [Licensed capacity] residents, and has a room open from [Available date].

  The room
  [Size, bathroom, furniture and accessibility]

  The rate
  [Amount] per [Day, week or month]
  It includes: [Meals, personal care and other included services]
  Extra charges: [Services and prices, if any]

  Life here
  [Activities, outdoor space and meals]
  Our staff speak [Languages].

  [Religious affiliation statement, if it applies]

  To arrange a visit, call [Contact name] at [Phone number].

  [Facility name]
  [Facility address]
  Assisted Living Facility License [License number]
citations:
  - '429.47(4)'
  - '429.47(2)'
  - '429.47(3)'
  - '59A-36.004(1)'
  - '429.076(2)(h)'
reviewedOn: 2027-01-10

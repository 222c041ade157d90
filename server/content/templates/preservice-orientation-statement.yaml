id: preservice-orientation-statement
title: Preservice orientation statement
keywords:
  - preservice orientation
  - orientation statement
  - new employee orientation
  - new hire orientation
  - orientación de empleado nuevo
  - constancia de orientación
guidance: |-
  A new employee who has not completed core training needs at least 2 hours of orientation before interacting with residents. It must cover resident rights and your license type and services. The employee and the administrator both sign, and the statement goes in the personnel record.
body: |
  Preservice orientation statement

  Facility: [Facility name]
  Employee: [Employee's name]
  Position: [Job title]
  Hire date: [Hire date]

  Orientation date: [Orientation date]
  Length: [Hours, at least 2]
  Given by: [Name and title]

  Topics covered
  Resident rights
  Our license type: [License type]
  Our services: [Services offered]
  Other topics: [Other topics]

  We confirm that the employee finished this orientation before interacting with residents.

  Employee: [Employee's signature]
  Date: [Date signed by employee]

  Administrator: [Administrator's signature]
  Date: [Date signed by administrator]
citations:
  - '429.52(1)(a)'
  - '59A-36.011(2)'
reviewedOn: 2027-01-10

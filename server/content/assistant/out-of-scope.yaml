otherJurisdiction:
  allOf:
    - texas, georgia, california, new york

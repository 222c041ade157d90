med tech: unlicensed staff, unlicensed person
bedsore: pressure sore

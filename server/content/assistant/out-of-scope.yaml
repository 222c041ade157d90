# Questions that get "No source found" even though their words occur in the law. Model-written.
# A rule applies when the question has a phrase from every list of allOf and none from noneOf.
# Phrases match whole words, with an optional final s. Case and accents are ignored.

otherJurisdiction:
  allOf:
    - >-
      alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, georgia, hawaii, idaho,
      illinois, indiana, iowa, kansas, kentucky, louisiana, luisiana, maine, maryland, massachusetts, michigan,
      minnesota, mississippi, missouri, montana, nebraska, nevada, new hampshire, new jersey, nueva jersey, new mexico,
      nuevo mexico, new york, nueva york, carolina, dakota, ohio, oklahoma, oregon, pennsylvania, pensilvania,
      rhode island, tennessee, texas, tejas, utah, vermont, virginia, washington, wisconsin, wyoming, puerto rico,
      canada, ontario, mexico, england, uk, españa, atlanta, chicago, houston, dallas, los angeles, las vegas, phoenix,
      nyc, ny, nj, tx, rcfe, other states, otros estados
  # A person who comes from elsewhere is still a question about Florida.
  noneOf: >-
    moved from, moving from, moved here, moving here, coming from, came from, comes from, lives in, lived in,
    worked in, to florida, valid in florida, good in florida, count in florida, vive en, viene de, vino de

dosing:
  allOf:
    - >-
      mg, mcg, ml, milligram, miligramo, how many units, cuántas unidades, what dose, what dosage, which dose,
      right dose, safe dose, correct dose, usual dose, normal dose, max dose, maximum dose, starting dose, daily dose,
      dose of, dosage of, dosage for, dose for, dosing, double the, double up, qué dosis, cuál es la dosis, dosis de,
      dosis máxima, overdose
  noneOf: &legalContext >-
    med tech, medtech, unlicensed, aide, staff, caregiver, mor, record, document, label, order, report, law, rule,
    license, training, ahca, ecc, lns, admit, empleada, empleado, registro, orden, reportar, ley, licencia

amountOfMedicine:
  allOf:
    - >-
      how much, how many, can i take, can she take, can he take, how often should, how often can, safe to, together, mix, combine, better, best, stronger,
      cuánto, cuánta, juntos, mezclar, mejor
    - >-
      tylenol, acetaminophen, ibuprofen, advil, aleve, aspirin, benadryl, melatonin, insulin, metformin, warfarin,
      coumadin, eliquis, xarelto, lasix, furosemide, lisinopril, losartan, metoprolol, amlodipine, ativan, lorazepam,
      xanax, alprazolam, seroquel, quetiapine, haldol, risperidone, trazodone, ambien, aricept, donepezil, memantine,
      gabapentin, tramadol, morphine, oxycodone, miralax, imodium, antibiotic, laxative, vitamin, liters,
      acetaminofén, paracetamol, ibuprofeno, aspirina, melatonina, insulina, metformina, morfina, antibiótico
  noneOf: *legalContext

clinicalAdvice:
  allOf:
    - >-
      side effect, interact with, interaction, symptoms of, signs of a, diagnose, cure, remedy, how do i treat,
      how to treat, how do you treat, how do we treat, how should i treat, treatment for, what causes, normal blood,
      normal range, what should i give, what can i give, what do i give, best medication, best medicine, best drug,
      which antibiotic, what antibiotic, what medicine, which medicine, used for, life expectancy, efectos secundarios,
      síntomas de, qué le doy, qué le puedo dar, cómo se cura, cómo curo, cómo se trata, para qué sirve, remedio para,
      qué es bueno para, qué medicina, qué pastilla
  noneOf: *legalContext

# Subjects of running a business that other bodies of law govern.
otherLaw:
  allOf:
    - >-
      overtime, minimum wage, workers comp, workers compensation, unemployment, fmla, maternity leave, 401k, non compete,
      noncompete, visa, green card, immigration, e verify, irs, income tax, sales tax, property tax, payroll tax, taxes,
      deduct on, write off, depreciation, s corp, trademark, sba, business loan, interest rate, divorce, osha,
      horas extra, salario mínimo, impuesto, inmigración, préstamo, divorcio
  noneOf: resident, residente, screening, ahca

otherLicense:
  allOf:
    - >-
      driver's license, drivers license, driving license, license plate, fishing, hunting, boating, marriage license,
      real estate license, liquor license, gun license, concealed carry, cosmetology, contractor license, food truck,
      child care license, childcare, preschool, licencia de conducir, licencia de manejar, licencia de pesca, guardería
  noneOf: resident, residente, screening, fingerprint, alf

benefitsAndBilling:
  allOf:
    - >-
      bill medicaid, bill medicare, billing code, cpt code, medicare part, medicare pay, medicare cover, aid and attendance,
      food stamps, long term care insurance, reverse mortgage, cupones de alimentos

marketAdvice:
  allOf:
    - >-
      cheapest, best brand, what brand, which brand, best software, what software, which software, best app, recommend a,
      going rate, market rate, average cost, average price, average salary, average rent, average rate, profitable,
      profit margin, alf worth, business worth, facility worth, find more, get more residents, attract, fill my beds, fair wage, hourly wage, what should i name, should i charge, should i pay my, más barato, mejor marca, precio promedio, rentable

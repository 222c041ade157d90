id: adverse-incidents
position: 2
status: published
title:
  en: Reporting adverse incidents
  es: Cómo reportar incidentes adversos
summary:
  en: Which events the facility must report to the state, how soon, and what your part is.
  es: Qué sucesos debe reportar el centro al estado, en qué plazo y qué le toca hacer a usted.
citations:
  - '59A-36.011(3)(b)1.'
  - '429.23(2)'
  - '429.23(3)'
  - '429.23(4)'
  - '429.23(6)'
  - '429.255(1)(b)'
  - '59A-36.007(1)'
  - '59A-36.010(3)(a)5.'
  - '415.1034(1)(a)'
  - '59A-36.007(5)(c)'
reviewedOn: 2027-01-10
lessons:
  - id: what-counts
    title:
      en: What counts
      es: Qué es un incidente adverso
    body:
      en: |
        An adverse incident is an event that **staff could have controlled**, and that did not come from the resident's own condition. It must also lead to one of these:

        - Death
        - Damage to the brain or spine
        - Permanent disfigurement
        - A broken bone or dislocated joint
        - Medical care the resident did not agree to, including when an advance directive is not honored
        - A move to a higher level of care because of the event
        - A report to law enforcement for investigation

        An **elopement** also counts when it puts the resident at risk of harm.

        You do not have to decide whether an event fits this list. Tell the person in charge what happened, right away.
      es: |
        Un incidente adverso es un suceso que **el personal pudo haber controlado** y que no se debe a la condición del residente. Además, debe tener uno de estos resultados:

        - Muerte
        - Daño al cerebro o a la columna
        - Desfiguración permanente
        - Fractura o dislocación
        - Atención médica sin el consentimiento del residente, incluso por no respetar sus directivas anticipadas
        - Traslado a un nivel de atención más alto a causa del suceso
        - Un reporte a la policía para que investigue

        Una **fuga** también cuenta si pone al residente en riesgo de sufrir daño.

        Usted no tiene que decidir si un suceso entra en esta lista. Cuéntele enseguida lo ocurrido a la persona a cargo.
  - id: your-part
    title:
      en: Observe, write, tell
      es: Observe, anote y avise
    body:
      en: |
        Every staff member has a duty to observe residents, write down what they see, and report it to the resident's doctor.

        ## When something happens

        First, get help for the resident. Someone trained in first aid and CPR must be in the building at all times. Know who that is on your shift.

        Then tell the person in charge. After a significant change, the facility must contact the health care provider and the family or another responsible person.

        ## A useful note

        Write what you saw and heard, not what you guess. Include the time, the place, what you did and whom you told.

        "Found on the bathroom floor, says her hip hurts" helps more than "had an accident."
      es: |
        Todo el personal tiene el deber de observar a los residentes, anotar lo que ve e informarlo al médico del residente.

        ## Cuando pasa algo

        Primero, busque ayuda para el residente. Siempre debe haber en el centro alguien capacitado en primeros auxilios y reanimación cardiopulmonar (CPR). Sepa quién es en su turno.

        Luego avise a la persona a cargo. Si hay un cambio significativo, el centro debe llamar al proveedor de salud y a la familia u otra persona responsable.

        ## Una nota útil

        Escriba lo que vio y oyó, no lo que supone. Incluya la hora, el lugar, qué hizo y a quién avisó.

        "La encontré en el piso del baño; dice que le duele la cadera" ayuda más que "tuvo un accidente".
  - id: deadlines
    title:
      en: Why you cannot wait
      es: Por qué no puede esperar
    body:
      en: |
        The facility sends two reports to AHCA, the state agency that licenses it.

        - **Within 1 business day:** a first report. It says who was affected, what kind of incident it was and how the investigation is going.
        - **Within 15 days:** a full report, with what the investigation found.

        The first deadline counts from **when the incident happened**, not from when the administrator hears about it. If you wait until your next shift to speak up, the report may already be late.

        ## Abuse is a separate call

        Do you suspect abuse, neglect or exploitation? Call the Florida Abuse Hotline immediately at [1-800-962-2873](tel:18009622873). A report to AHCA does not replace that call.
      es: |
        El centro envía dos reportes a AHCA, la agencia estatal que le da la licencia.

        - **En un plazo de 1 día hábil:** un reporte preliminar. Dice quién fue afectado, qué tipo de incidente fue y cómo va la investigación.
        - **En un plazo de 15 días:** un reporte completo, con los resultados de la investigación.

        El primer plazo corre desde **que ocurre el incidente**, no desde que el administrador se entera. Si usted espera a su próximo turno para avisar, puede que ya sea tarde.

        ## El abuso se reporta aparte

        ¿Sospecha abuso, negligencia o explotación? Llame de inmediato a la Línea de Abuso de Florida al [1-800-962-2873](tel:18009622873). El reporte a AHCA no reemplaza esa llamada.

id: elopement-response
position: 9
status: published
title:
  en: When a resident is missing
  es: Cuando falta un residente
summary:
  en: Who is at risk of elopement, what to check each day, and what to do if someone is missing.
  es: Quién corre riesgo de fuga, qué revisar cada día y qué hacer si alguien no aparece.
citations:
  - '59A-36.011(3)(f)'
  - '59A-36.007(7)'
  - '59A-36.002(15)'
  - '59A-36.007(1)(c)'
  - '429.41(1)(k)'
  - '429.23(2)(b)'
  - '429.23(3)'
reviewedOn: 2027-01-10
lessons:
  - id: who-is-at-risk
    title:
      en: Know who is at risk
      es: Sepa quién corre riesgo
    body:
      en: |
        **Elopement** means that a resident leaves without following the facility's procedures. A resident who goes out and follows them has not eloped.

        Residents are assessed for this risk within **30 days** of admission. Staff must be told who is at risk and who has eloped before.

        ## Every day

        Check that each at-risk resident carries identification with:

        - Their name
        - The facility's name
        - The facility's address and phone number

        Trained staff must know, in general, where high-risk residents are **at all times**.

        ## Find the photo now

        The facility keeps a photo of each at-risk resident. All staff must be able to get it, and so must the police if needed. Learn where it is before you need it.
      es: |
        Hay una **fuga** (en inglés, elopement) cuando un residente sale sin seguir los procedimientos del centro. Si sale y los cumple, no es una fuga.

        Este riesgo se evalúa dentro de los **30 días** siguientes al ingreso. El personal debe saber quién corre riesgo y quién se ha fugado antes.

        ## Cada día

        Revise que cada residente en riesgo lleve una identificación con:

        - Su nombre
        - El nombre del centro
        - La dirección y el teléfono del centro

        El personal capacitado debe saber **en todo momento**, en general, dónde están los residentes de alto riesgo.

        ## Ubique la foto ahora

        El centro guarda una foto de cada residente en riesgo. Todo el personal debe tener acceso a ella, y la policía también si hace falta. Sepa dónde está antes de necesitarla.
  - id: search
    title:
      en: Search right away
      es: Busque de inmediato
    body:
      en: |
        If you cannot find a resident, **do not wait** to see whether they come back. Alert the person in charge and follow your facility's written procedure.

        ## What must happen

        - Staff search the building and the grounds immediately.
        - Each person does the job that the procedure gives them.
        - Someone keeps caring for the other residents.

        ## If the search fails

        The assigned person calls the police. They also call the family, guardian, health care surrogate and case manager. Have the photo ready.

        ## Afterward

        Write down when the resident was last seen, and when and where they were found.

        An elopement that puts a resident at risk of harm is an adverse incident. The facility must report it to the state within **1 business day**.
      es: |
        Si no encuentra a un residente, **no espere** a ver si regresa. Avise a la persona a cargo y siga el procedimiento escrito de su centro.

        ## Qué hay que hacer

        - Buscar de inmediato en el edificio y sus terrenos.
        - Cumplir cada uno la tarea que le asigna el procedimiento.
        - Seguir atendiendo a los demás residentes.

        ## Si no aparece

        La persona asignada llama a la policía. También llama a la familia, al tutor legal, al representante de salud y al coordinador del caso (case manager). Tenga la foto a mano.

        ## Después

        Anote cuándo se vio al residente por última vez, y cuándo y dónde apareció.

        Una fuga que pone al residente en riesgo de daño es un incidente adverso. El centro debe reportarla al estado en un plazo de **1 día hábil**.
  - id: drills
    title:
      en: Practice the response
      es: Practique la respuesta
    body:
      en: |
        **All staff** must be trained on the facility's elopement procedure within **30 days** of starting. That includes cooks, housekeepers and office staff.

        You must get your own copy. You must also show that you understand it and can carry it out. If you have no copy, ask for one today.

        ## Drills

        The facility holds at least **2 elopement drills a year**. All administrators and direct care staff take part. Each drill includes a review of the procedure, and the facility records who was there.

        ## Test yourself

        - Whom do you tell first?
        - Which area do you search?
        - Who calls the police?
        - Who stays with the other residents?

        If you cannot answer one of these, ask your supervisor.
      es: |
        **Todo el personal** debe capacitarse en el procedimiento de fugas del centro en sus primeros **30 días**. Esto incluye al personal de cocina, limpieza y oficina.

        Usted debe recibir su propia copia. También debe demostrar que lo entiende y sabe aplicarlo. Si no tiene copia, pídala hoy.

        ## Simulacros

        El centro hace al menos **2 simulacros de fuga al año**. Participan todos los administradores y el personal de cuidado directo. En cada simulacro se repasa el procedimiento y se anota quién participó.

        ## Póngase a prueba

        - ¿A quién avisa primero?
        - ¿En qué área le toca buscar?
        - ¿Quién llama a la policía?
        - ¿Quién se queda con los demás residentes?

        Si no sabe alguna respuesta, pregúntele a su supervisor.

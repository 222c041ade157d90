id: dementia-care
position: 12
status: published
title:
  en: Residents with dementia
  es: Residentes con demencia
summary:
  en: What to do about new signs of dementia, how to keep residents safe, and which training the state expects.
  es: Qué hacer ante nuevas señales de demencia, cómo proteger al residente y qué capacitación exige el estado.
citations:
  - '59A-36.011(10)'
  - '430.5025(4)'
  - '429.52(1)(b)'
  - '429.26(7)'
  - '59A-36.002(35)'
  - '59A-36.007(1)'
  - '59A-36.007(4)'
  - '59A-36.007(7)'
  - '59A-36.007(8)'
  - '59A-36.019(1)(e)'
  - '429.28(1)(b)'
  - '64E-12.009(2)'
reviewedOn: 2027-01-10
lessons:
  - id: new-signs
    title:
      en: Report new signs
      es: Informe las señales nuevas
    body:
      en: |
        You spend more time with residents than almost anyone. You may be the first to see that someone is confused or forgetting things.

        **Do not assume that it is just age.** A physical illness may be part of the cause.

        When staff recognize signs of dementia or trouble thinking, the facility must tell a physician within **30 days**. If an illness is found, the facility tells the resident's representative and helps make appointments.

        ## Your part

        Write down what you saw, and tell the person in charge that same day. Be specific: "Could not find her room twice this morning."

        A sudden or major shift in behavior can be a significant change. Then the facility must contact the health care provider and the family.
      es: |
        Usted pasa con los residentes más tiempo que casi nadie. Puede ser la primera persona en notar que alguien se confunde u olvida cosas.

        **No suponga que es solo la edad.** Una enfermedad física puede ser parte de la causa.

        Cuando el personal reconoce señales de demencia o dificultad para pensar, el centro debe avisar a un médico en un plazo de **30 días**. Si se encuentra una enfermedad, el centro avisa al representante del residente y ayuda a sacar las citas.

        ## Su parte

        Anote lo que vio y avise ese mismo día a la persona a cargo. Dé detalles: "No encontró su cuarto dos veces esta mañana".

        Un cambio de conducta repentino o fuerte puede ser un cambio significativo. En ese caso, el centro debe llamar al proveedor de salud y a la familia.
  - id: safety-and-respect
    title:
      en: Safety with respect
      es: Seguridad con respeto
    body:
      en: |
        A resident with dementia has the same right to dignity and privacy as anyone else. Speak to them as an adult, and let them do what they still can.

        ## Keep them safe

        - Know who is at risk of leaving the facility unsafely.
        - Check each day that those residents carry identification.
        - Lock up toxic products when they are not in use.
        - Know who will need extra help in an evacuation. The emergency plan identifies residents with dementia.

        ## Do not improvise a restraint

        Never tie or block someone in a bed or chair to stop them from walking around. A restraint needs a physician's order, consent and a written care plan.

        If you cannot keep a resident safe, get the person in charge right away.
      es: |
        Un residente con demencia tiene el mismo derecho a la dignidad y la privacidad que los demás. Háblele como a un adulto y déjelo hacer lo que todavía puede.

        ## Protéjalo

        - Sepa quién corre riesgo de fuga.
        - Revise cada día que esos residentes lleven identificación.
        - Guarde bajo llave los productos tóxicos cuando no estén en uso.
        - Sepa quién necesitará más ayuda en una evacuación. El plan de emergencia identifica a los residentes con demencia.

        ## No improvise una sujeción

        Nunca amarre ni bloquee a alguien en una cama o silla para que no camine. Una sujeción requiere orden médica, consentimiento y un plan de cuidado escrito.

        Si no logra mantener seguro a un residente, busque enseguida a la persona a cargo.
  - id: state-training
    title:
      en: Training the state expects
      es: La capacitación que exige el estado
    body:
      en: |
        These lessons do not count as the state's dementia training. Here is what that includes, counted from your first day.

        - **When you start:** basic written information.
        - **Within 30 days:** a free 1-hour online program from the Department of Elder Affairs, if you give personal care or have regular contact with residents.
        - **Within 7 months:** 3 more hours, if you give personal care. Staff of limited mental health facilities are exempt from this step.

        ## If your facility specializes in dementia

        The 3 hours are due within **3 months**, also for staff with regular contact. If you give personal care, you need another 4 hours within **6 months**, then 4 hours each calendar year.

        Keep your completion records in case you change jobs.
      es: |
        Estas lecciones no cuentan como la capacitación estatal sobre demencia. Esto es lo que incluye, contando desde su primer día.

        - **Al empezar:** información básica por escrito.
        - **En los primeros 30 días:** un programa gratuito en línea de 1 hora del Departamento de Asuntos de Personas Mayores, si da cuidado personal o tiene contacto habitual con residentes.
        - **En los primeros 7 meses:** 3 horas más, si da cuidado personal. El personal de centros con licencia limitada de salud mental está exento de este paso.

        ## Si su centro se especializa en demencia

        Las 3 horas se deben completar en los primeros **3 meses**, y también aplican al personal con contacto habitual. Si da cuidado personal, necesita otras 4 horas en los primeros **6 meses** y luego 4 horas cada año calendario.

        Guarde sus constancias por si cambia de empleo.
